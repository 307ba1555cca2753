from uuid import UUID

from sqlalchemy import select, update

from eavelight.access.schemas import Role
from eavelight.database.base import get_current_time
from eavelight.database.bulk import is_any_of
from eavelight.database.session import db
from eavelight.members.models import IS_ACTIVE_MEMBERSHIP
from eavelight.members.service import find_memberships
from eavelight.networks.models import NetworkRow
from eavelight.notifications.models import NotificationRow
from eavelight.notifications.schemas import Notification, NotificationKind
from eavelight.notifications.texts import TEXT_BUILDERS_BY_KIND
from eavelight.realtime.sockets import emit_to_user

MAX_LISTED_NOTIFICATION_COUNT = 200


def notify_members(network: NetworkRow, kind: NotificationKind) -> None:
    """Notify each member whose settings enable `kind`. Only owners get e-mail."""
    text = TEXT_BUILDERS_BY_KIND[kind](network)
    for member in find_memberships(network, IS_ACTIVE_MEMBERSHIP):
        user = member.get_user()
        if not user.notification_settings[kind]:
            continue
        row = NotificationRow(
            user=user,
            network_id=network.id,
            network_name=network.name,
            kind=kind,
            title=text.title,
            body=text.body,
            is_mail_pending=member.role is Role.OWNER and user.notification_settings["email"],
        )
        db.session.add(row)
        db.session.flush()
        emit_to_user(user.id, "notification", Notification.model_validate(row))


def list_notifications(user_id: UUID) -> list[Notification]:
    rows = db.session.scalars(
        select(NotificationRow)
        .filter_by(user_id=user_id)
        .order_by(NotificationRow.created_at.desc())
        .limit(MAX_LISTED_NOTIFICATION_COUNT)
    )
    return [Notification.model_validate(row) for row in rows]


def mark_as_read(user_id: UUID, notification_ids: list[UUID]) -> None:
    db.session.execute(
        update(NotificationRow)
        .filter_by(user_id=user_id, read_at=None)
        .where(is_any_of(NotificationRow.id, notification_ids))
        .values(read_at=get_current_time())
    )
