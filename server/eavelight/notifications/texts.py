"""The title and body of each kind of notification."""

from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import select

from eavelight.database.session import db
from eavelight.devices.models import DeviceRow
from eavelight.networks.models import NetworkRow
from eavelight.notifications.conditions import QUERY_BUILDERS_BY_KIND, select_subjects
from eavelight.notifications.schemas import NotificationKind
from eavelight.schedules.models import ScheduleRow

MAX_LISTED_NAME_COUNT = 3


class NotificationText(NamedTuple):
    title: str
    body: str


def describe_offline_gateway(network: NetworkRow) -> NotificationText:
    return NotificationText(
        "Gateway offline",
        f"Remote control of {network.name} is unavailable. "
        "Check the gateway's power and internet connection.",
    )


def describe_offline_devices(network: NetworkRow) -> NotificationText:
    names = load_subject_names(network, NotificationKind.DEVICES_OFFLINE, DeviceRow)
    return NotificationText(
        "1 device offline" if len(names) == 1 else f"{len(names):,} devices offline",
        f"{format_names(names)} stopped responding. Check the power.",
    )


def describe_failed_schedules(network: NetworkRow) -> NotificationText:
    names = load_subject_names(network, NotificationKind.SCHEDULE_FAILED, ScheduleRow)
    return NotificationText(
        "Schedule didn't reach your lights",
        f"{format_names(names)} couldn't be updated on every light. "
        "Open Schedules in Eavelight to try again.",
    )


def describe_schedule_expiry(network: NetworkRow) -> NotificationText:
    subjects = select_subjects(NotificationKind.SCHEDULE_EXPIRING)
    statement = select(subjects.c.subject).where(subjects.c.network_id == network.id)
    valid_until = db.session.scalars(statement).one().astimezone(ZoneInfo(network.timezone))
    return NotificationText(
        "Schedules need a refresh",
        f"Your lights have their schedules until {valid_until:%B} {valid_until.day}. "
        "Open Eavelight near the lights to send them the dates after that.",
    )


def load_subject_names(
    network: NetworkRow, kind: NotificationKind, model: type[DeviceRow | ScheduleRow]
) -> list[str]:
    subjects = QUERY_BUILDERS_BY_KIND[kind]().where(model.network_id == network.id)
    return list(db.session.scalars(subjects.with_only_columns(model.name).order_by(model.name)))


def format_names(names: list[str]) -> str:
    """Return "A", "A and B", or "A, B, C and 9 more"."""
    parts = names[:MAX_LISTED_NAME_COUNT]
    if len(names) > len(parts):
        parts.append(f"{len(names) - len(parts):,} more")
    return parts[0] if len(parts) == 1 else f"{', '.join(parts[:-1])} and {parts[-1]}"


TEXT_BUILDERS_BY_KIND = {
    NotificationKind.SCHEDULE_FAILED: describe_failed_schedules,
    NotificationKind.SCHEDULE_EXPIRING: describe_schedule_expiry,
    NotificationKind.GATEWAY_OFFLINE: describe_offline_gateway,
    NotificationKind.DEVICES_OFFLINE: describe_offline_devices,
}
