"""Statements that carry any number of rows in one parameter, and so cost one query."""

from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    SQLColumnExpression,
    TableValuedAlias,
    Text,
    Uuid,
    any_,
    column,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert

from eavelight.database.base import Base
from eavelight.database.session import db

Rows = Sequence[Mapping[str, object]]


def is_any_of(id_column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, which needs a parameter for each ID."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def build_row_source(model: type[Base], rows: Rows) -> TableValuedAlias:
    """Return `rows` as a table. Each key names a column of `model`, or is `ids`, a UUID array."""
    columns = [
        column(name, ARRAY(Uuid) if name == "ids" else model.__table__.c[name].type)
        for name in rows[0]
    ]
    document = literal(to_json(rows, by_alias=True).decode(), Text).cast(JSON)
    return func.json_to_recordset(document).table_valued(*columns).render_derived(with_types=True)


def upsert_rows(model: type[Base], rows: Rows) -> None:
    """Insert `rows`. Where a primary key exists, update the columns that `rows` name."""
    if not rows:
        return
    column_names = list(rows[0])
    key_names = [key_column.name for key_column in model.__table__.primary_key]
    statement = insert(model).from_select(column_names, select(build_row_source(model, rows)))
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=key_names,
            set_={name: statement.excluded[name] for name in column_names if name not in key_names},
        )
    )
