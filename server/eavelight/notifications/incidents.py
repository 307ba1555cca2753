"""Tracks how long each problem has lasted, so that one outage is one notification."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Text, cast, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from eavelight.database.session import db
from eavelight.notifications.conditions import select_subjects
from eavelight.notifications.models import IncidentRow
from eavelight.notifications.schemas import NotificationKind

# A restart of the gateway, the router or this server is not an outage.
REPORT_DELAYS_BY_KIND = {
    NotificationKind.GATEWAY_OFFLINE: timedelta(minutes=5),
    NotificationKind.DEVICES_OFFLINE: timedelta(minutes=5),
}
# A problem that returns within this period is the same incident.
RECOVERY_PERIOD = timedelta(minutes=30)
# Health reports for a large site arrive over hours. An incident that follows an open one within
# this period belongs to the same outage.
OUTAGE_MERGE_PERIOD = timedelta(hours=24)


def update_incidents(kind: NotificationKind) -> set[UUID]:
    """Return the IDs of the networks that have a new outage of `kind` to report."""
    record_detections(kind)
    delete_resolved_incidents(kind)
    reported_network_ids = find_recently_reported_networks(kind)
    return mark_due_incidents(kind) - reported_network_ids


def record_detections(kind: NotificationKind) -> None:
    subjects = select_subjects(kind)
    detections = select(
        subjects.c.network_id,
        cast(kind, IncidentRow.kind.type),
        cast(subjects.c.subject, Text),
        func.now(),
        func.now(),
    )
    key_names = ["network_id", "kind", "subject"]
    db.session.execute(
        insert(IncidentRow)
        .from_select([*key_names, "first_detected_at", "last_detected_at"], detections)
        .on_conflict_do_update(index_elements=key_names, set_={"last_detected_at": func.now()})
    )


def delete_resolved_incidents(kind: NotificationKind) -> None:
    # now() is constant within a transaction, so this matches what `record_detections` did not.
    is_absent = IncidentRow.last_detected_at < func.now()
    has_recovered = IncidentRow.last_detected_at < func.now() - RECOVERY_PERIOD
    db.session.execute(
        delete(IncidentRow)
        .filter_by(kind=kind)
        .where((is_absent & IncidentRow.reported_at.is_(None)) | has_recovered)
    )


def find_recently_reported_networks(kind: NotificationKind) -> set[UUID]:
    statement = select(IncidentRow.network_id).where(
        IncidentRow.kind == kind, IncidentRow.reported_at > func.now() - OUTAGE_MERGE_PERIOD
    )
    return set(db.session.scalars(statement.distinct()))


def mark_due_incidents(kind: NotificationKind) -> set[UUID]:
    """Mark the incidents that have outlasted their delay as reported, and return their networks."""
    delay = REPORT_DELAYS_BY_KIND.get(kind, timedelta(0))
    statement = (
        update(IncidentRow)
        .filter_by(kind=kind, reported_at=None)
        .where(IncidentRow.first_detected_at <= func.now() - delay)
        .values(reported_at=func.now())
    )
    return set(db.session.scalars(statement.returning(IncidentRow.network_id)))
