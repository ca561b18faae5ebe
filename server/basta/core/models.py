"""The declarative base and the column types that every feature's models share."""

from datetime import datetime
from typing import Annotated, Literal, get_args
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, DateTime, Double, MetaData, Text, column
from sqlalchemy.orm import DeclarativeBase, mapped_column

from basta.core.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: DateTime(timezone=True),
        float: Double(),
        str: Text(),
        Literal: Text(),
    }


def constrain_to_literal(column_name: str, literal_type: object) -> CheckConstraint:
    """Restrict a text column to the values of a `Literal` type."""
    return CheckConstraint(column(column_name).in_(get_args(literal_type)), name=column_name)
