from uuid import UUID

from sqlalchemy import BigInteger, Boolean, Index, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base, JsonObject
from eavelight.networks.columns import NetworkId
from eavelight.sync.schemas import TombstoneKind

# True for every row. PostgreSQL uses the feed index only for a query that repeats this predicate.
# Otherwise its cached foreign key checks can prefer that index to the primary key, and then scan a
# whole network for each row of a bulk write.
FEED_INDEX_PREDICATE = literal_column("revision > 0", Boolean)


class SyncedRow(Base):
    """A row of the change feed. Its ID is unique only within its network."""

    __abstract__ = True

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)


def build_feed_index() -> Index:
    return Index(None, "network_id", "revision", "id", postgresql_where=FEED_INDEX_PREDICATE)


def build_unique_index(column_name: str) -> Index:
    """Make a column unique in its network. The predicate hides it from foreign key checks."""
    return Index(
        None, column_name, "network_id", unique=True, postgresql_where=FEED_INDEX_PREDICATE
    )


class TombstoneRow(SyncedRow):
    __tablename__ = "tombstones"
    __table_args__ = (build_feed_index(),)

    kind: Mapped[TombstoneKind] = mapped_column(primary_key=True)
    # Resolves references in edits that were made offline before the deletion.
    deleted_record: Mapped[JsonObject]
