import json
from typing import get_type_hints

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text

from eavelight.database.base import Base
from eavelight.openapi.document import DOCUMENT_PATH
from eavelight.schemas import Schema

LIST_CHECKS_AND_ENUMS = """
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'c' AND connamespace = current_schema()::regnamespace
    UNION ALL
    SELECT typname, enumlabel FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid
    WHERE typnamespace = current_schema()::regnamespace
"""


def test_openapi_document_is_current(app):
    assert json.loads(DOCUMENT_PATH.read_text()) == app.spec, "Run `npm run generate:api`."


def test_views_return_their_declared_output(app):
    """APIFlask serializes whichever model a view returns, so another model would leak fields."""
    for endpoint, view in app.view_functions.items():
        return_type = (
            get_type_hints(view).get("return")
            if "." in endpoint and not endpoint.startswith("openapi.")
            else None
        )
        if isinstance(return_type, type) and issubclass(return_type, Schema):
            assert view._spec["response"]["schema"] is return_type, endpoint


def test_migrations_create_the_models_tables(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_migrations_create_the_models_checks_and_enums(engine):
    """Alembic compares neither. The second schema is rolled back."""
    with engine.connect() as connection:
        migrated = set(connection.execute(text(LIST_CHECKS_AND_ENUMS)))
        connection.execute(text("CREATE SCHEMA expected; SET LOCAL search_path = expected"))
        Base.metadata.create_all(connection)

        assert migrated == set(connection.execute(text(LIST_CHECKS_AND_ENUMS)))
