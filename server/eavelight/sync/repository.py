"""Reads and writes synced records in bulk, so that every change reaches the change feed."""

from collections.abc import Collection, Iterable
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select

from eavelight.database.bulk import is_any_of, upsert_rows
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.networks.models import NetworkRow
from eavelight.schemas import Record, RecordT
from eavelight.sync.models import SyncedRow, TombstoneRow
from eavelight.sync.revisions import increment_revision
from eavelight.sync.schemas import TombstoneKind

CreationT = TypeVar("CreationT", bound=Record)


class Repository(Generic[RecordT]):
    """Maps each field of `schema` to the column of `model` that has the same name."""

    def __init__(self, model: type[SyncedRow], schema: type[RecordT]) -> None:
        self.model = model
        self.schema = schema

    def find_all(self, network: NetworkRow, *conditions: ColumnElement[bool]) -> list[RecordT]:
        field_names = list(self.schema.model_fields)
        rows = db.session.execute(
            select(*(self.model.__table__.c[name] for name in field_names))
            .where(self.model.network_id == network.id, *conditions)
            .order_by(self.model.revision, self.model.id)
        ).all()
        return [
            self.schema.model_validate(dict(zip(field_names, row, strict=True))) for row in rows
        ]

    def find_by_ids(self, network: NetworkRow, ids: Iterable[UUID]) -> dict[UUID, RecordT]:
        """Omit the IDs that are unknown or deleted."""
        records = self.find_all(network, is_any_of(self.model.id, ids))
        return {record.id: record for record in records}

    def count_records(self, network: NetworkRow, *conditions: ColumnElement[bool]) -> int:
        statement = select(func.count()).where(self.model.network_id == network.id, *conditions)
        return db.session.scalars(statement).one()

    def save_all(self, network: NetworkRow, records: Collection[RecordT]) -> None:
        if not records:
            return
        feed_columns = {"network_id": network.id, "revision": increment_revision(network)}
        upsert_rows(self.model, [vars(record) | feed_columns for record in records])


class DeletableRepository(Repository[RecordT]):
    """Leaves a permanent tombstone for each deleted record, so that a delete always wins."""

    def __init__(self, model: type[SyncedRow], schema: type[RecordT], kind: TombstoneKind) -> None:
        super().__init__(model, schema)
        self.kind = kind

    def get_by_id(self, network: NetworkRow, record_id: UUID) -> RecordT:
        return self.get_by_ids(network, [record_id])[record_id]

    def get_by_ids(self, network: NetworkRow, ids: Collection[UUID]) -> dict[UUID, RecordT]:
        """Raise not_found for an unknown ID and record_deleted for a deleted one."""
        records = self.get_unless_deleted(network, ids)
        self.check_not_deleted(network, set(ids) - records.keys())
        return records

    def get_unless_deleted(self, network: NetworkRow, ids: Collection[UUID]) -> dict[UUID, RecordT]:
        """Raise not_found for an unknown ID, and omit the deleted ones."""
        records = self.find_by_ids(network, ids)
        missing_ids = set(ids) - records.keys()
        if unknown_ids := missing_ids - self.find_deleted(network, missing_ids).keys():
            message = f"{self.kind.title()} {min(unknown_ids)} does not exist."
            raise ApiError(ErrorCode.NOT_FOUND, message)
        return records

    def find_deleted(self, network: NetworkRow, ids: Collection[UUID]) -> dict[UUID, RecordT]:
        """Return the deleted records among `ids`, as they were when they were deleted."""
        if not ids:
            return {}
        rows = db.session.execute(
            select(TombstoneRow.id, TombstoneRow.deleted_record)
            .filter_by(network_id=network.id, kind=self.kind)
            .where(is_any_of(TombstoneRow.id, ids))
        )
        return {record_id: self.schema.model_validate(record) for record_id, record in rows}

    def check_not_deleted(self, network: NetworkRow, ids: Collection[UUID]) -> None:
        if deleted_records := self.find_deleted(network, ids):
            message = f"{self.kind.title()} {min(deleted_records)} was deleted."
            raise ApiError(ErrorCode.RECORD_DELETED, message)

    def filter_new(self, network: NetworkRow, creations: list[CreationT]) -> list[CreationT]:
        """Omit the creations that were applied before; raise record_deleted for a deleted ID."""
        ids = [creation.id for creation in creations]
        self.check_not_deleted(network, ids)
        existing_records = self.find_by_ids(network, ids)
        return [creation for creation in creations if creation.id not in existing_records]

    def check_limit(
        self, network: NetworkRow, limit: int, *conditions: ColumnElement[bool]
    ) -> None:
        """Call this after saving: the error rolls the transaction back."""
        if self.count_records(network, *conditions) > limit:
            message = f"A network holds up to {limit:,} {self.kind}s."
            raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)

    def delete_all(self, network: NetworkRow, records: Collection[RecordT]) -> None:
        if not records:
            return
        shared_columns = {
            "network_id": network.id,
            "revision": increment_revision(network),
            "kind": self.kind,
        }
        upsert_rows(
            TombstoneRow,
            [{"id": record.id, "deleted_record": record, **shared_columns} for record in records],
        )
        db.session.execute(
            delete(self.model)
            .filter_by(network_id=network.id)
            .where(is_any_of(self.model.id, (record.id for record in records)))
            .execution_options(synchronize_session=False)
        )
