"""Runs migrations on the caller's `database_url` attribute, or else on DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import NullPool, create_engine

import eavelight.app  # noqa: F401  # Importing the application registers every model.
from eavelight.database.base import Base
from eavelight.database.session import parse_database_url

database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
if not database_url:
    raise SystemExit("DATABASE_URL is not set.")

with create_engine(parse_database_url(database_url), poolclass=NullPool).begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
