"""Creates, migrates and drops databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from eavelight.settings import SERVER_DIRECTORY

CONFIGURED_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql://localhost/eavelight")
CONNECT_TIMEOUT_SECONDS = 5


def get_configured_database_name() -> str:
    return CONFIGURED_URL.database or "eavelight"


def build_database_url(database_name: str) -> str:
    """Return the URL of a database on the PostgreSQL server of DATABASE_URL."""
    url = CONFIGURED_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(
        build_database_url("postgres"), autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_name: str) -> str:
    """Create the database if it is missing, migrate it, and return its URL."""
    with connect_to_server() as connection:
        matches = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if matches.rowcount == 0:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(database_name)))
    database_url = build_database_url(database_name)
    command.upgrade(build_alembic_config(database_url), "head")
    return database_url


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_name = f"eavelight_temporary_{uuid4().hex}"
    try:
        yield prepare_database(database_name)
    finally:
        with connect_to_server() as connection:
            statement = SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(Identifier(database_name)))
