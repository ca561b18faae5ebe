"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of the Alembic config."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import basta.core.job_outbox  # noqa: F401 - declares a table
from basta.core.database import parse_database_url
from basta.core.features import import_feature_modules
from basta.core.models import Base

import_feature_modules("models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
