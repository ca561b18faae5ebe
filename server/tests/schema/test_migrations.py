from pathlib import Path

import psycopg
import pytest
from alembic import command
from sqlalchemy import CheckConstraint, inspect

from basta.core.models import Base
from dev import databases

# One file per release, named after its Alembic revision, with rows in every table.
RELEASED_DATA_PATHS = sorted((Path(__file__).parent / "released_data").glob("*.sql"))


@pytest.fixture
def database_url():
    with databases.create_temporary_database() as url:
        yield url


def read_rows(database_url):
    with psycopg.connect(database_url) as connection:
        table_names = connection.execute(
            "SELECT tablename FROM pg_tables"
            " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
        ).fetchall()
        return {
            name: [row for (row,) in connection.execute(f"SELECT to_jsonb(t) FROM {name} t")]
            for (name,) in table_names
        }


def test_models_match_the_migrations(dependencies):
    # Raises if Alembic would generate any operation.
    assert command.check(databases.build_alembic_config(dependencies.settings.database_url)) is None


def test_check_constraints_match_the_migrations(app):
    inspector = inspect(app.extensions["engine"])
    tables = Base.metadata.sorted_tables

    migrated_names = {
        check["name"] for table in tables for check in inspector.get_check_constraints(table.name)
    }

    assert migrated_names == {
        constraint.name
        for table in tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }


def test_downgrade_removes_every_table(database_url):
    databases.migrate_database(database_url)

    command.downgrade(databases.build_alembic_config(database_url), "base")

    assert read_rows(database_url) == {}


@pytest.mark.parametrize("data_path", RELEASED_DATA_PATHS, ids=lambda path: path.stem)
def test_upgrade_keeps_the_data_of_a_release(database_url, data_path):
    databases.migrate_database(database_url, data_path.stem)
    with psycopg.connect(database_url) as connection:
        connection.execute(data_path.read_text(encoding="utf-8"))
    released_rows = read_rows(database_url)

    databases.migrate_database(database_url)

    upgraded_rows = read_rows(database_url)
    for table_name, rows in released_rows.items():
        assert rows, f"{data_path.name} has no row for {table_name}"
        for row in rows:
            assert any(row.items() <= upgraded.items() for upgraded in upgraded_rows[table_name])
