"""A network's revision, which orders its writes."""

from uuid import UUID

from sqlalchemy import select

from eavelight.database.base import get_current_time
from eavelight.database.session import db
from eavelight.networks.models import NetworkRow
from eavelight.realtime.sockets import emit_to_network
from eavelight.sync.schemas import RevisionEvent


def lock_network(network_id: UUID) -> None:
    """Wait for other writes to the network. Call this before reading any of its rows."""
    db.session.execute(
        select(NetworkRow.id).filter_by(id=network_id).with_for_update(key_share=True)
    )


def increment_revision(network: NetworkRow) -> int:
    """Return this transaction's revision of a locked network, and announce it on commit.

    Only the first call in a transaction increments.
    """
    incremented_ids: set[UUID] = db.session.info.setdefault("incremented_network_ids", set())
    if network.id not in incremented_ids:
        incremented_ids.add(network.id)
        network.revision += 1
        network.updated_at = get_current_time()
        event = RevisionEvent(network_id=network.id, revision=network.revision)
        emit_to_network(network.id, "revision", event)
    return network.revision
