from sqlalchemy import select

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.models import ActivityRow
from eavelight.activity.schemas import ActivityAction, ActivityEntry, ActivityPage, ActivityQuery
from eavelight.database.session import db
from eavelight.networks.models import NetworkRow


def record_activity(
    access: NetworkAccess, action: ActivityAction, subject_names: list[str]
) -> None:
    """Add one entry for all of `subject_names`, or none if the list is empty."""
    if not subject_names:
        return
    db.session.add(
        ActivityRow(
            network_id=access.network.id,
            actor_name=access.caller.name,
            action=action,
            subject_name=subject_names[0] if len(subject_names) == 1 else None,
            subject_count=len(subject_names),
        )
    )


def load_activity_page(network: NetworkRow, query: ActivityQuery) -> ActivityPage:
    statement = select(ActivityRow).filter_by(network_id=network.id)
    if query.cursor:
        statement = statement.where(ActivityRow.sequence < int(query.cursor))
    rows = db.session.scalars(
        statement.order_by(ActivityRow.sequence.desc()).limit(query.limit + 1)
    ).all()
    page_rows = rows[: query.limit]
    return ActivityPage(
        entries=[ActivityEntry.model_validate(row) for row in page_rows],
        cursor=str(page_rows[-1].sequence) if len(rows) > query.limit else None,
    )
