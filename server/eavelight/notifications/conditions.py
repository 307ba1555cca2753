"""The condition behind each kind of notification, as a query for (network_id, subject) rows."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Select, Subquery, exists, func, select

from eavelight.configurations.models import HAS_ACTIVE_DEVICE, ConfigurationRow
from eavelight.devices.models import DeviceRow
from eavelight.devices.schemas import DeviceState
from eavelight.gateways.models import HEARTBEAT_TIMEOUT, GatewayRow
from eavelight.notifications.schemas import NotificationKind
from eavelight.schedules.models import ScheduleRow
from eavelight.schedules.schemas import SyncState

EXPIRY_REMINDER_PERIOD = timedelta(days=7)
# A gateway extends the schedules by itself, so a network with an active one needs no reminder.
ACTIVE_GATEWAY_PERIOD = timedelta(days=1)


def select_offline_gateways() -> Select[Any, Any]:
    return select(GatewayRow.network_id, GatewayRow.id.label("subject")).where(
        GatewayRow.socket_id.is_(None) | (GatewayRow.last_seen_at < func.now() - HEARTBEAT_TIMEOUT)
    )


def select_offline_devices() -> Select[Any, Any]:
    return select(DeviceRow.network_id, DeviceRow.id.label("subject")).where(
        DeviceRow.state == DeviceState.OFFLINE, ~DeviceRow.is_removal_pending
    )


def select_failed_schedules() -> Select[Any, Any]:
    return select(ScheduleRow.network_id, ScheduleRow.id.label("subject")).where(
        ScheduleRow.sync_state == SyncState.FAILED
    )


def select_schedule_expiries() -> Select[Any, Any]:
    """The subject is the earliest validUntil, so that an extended table gets its own reminder."""
    network_id = ConfigurationRow.network_id
    has_active_gateway = exists().where(
        GatewayRow.network_id == network_id,
        GatewayRow.last_seen_at > func.now() - ACTIVE_GATEWAY_PERIOD,
    )
    has_enabled_schedule = exists().where(
        ScheduleRow.network_id == network_id, ScheduleRow.enabled, ~ScheduleRow.is_removal_pending
    )
    return (
        select(network_id, func.min(ConfigurationRow.schedule_valid_until).label("subject"))
        .where(
            ConfigurationRow.schedule_valid_until < func.now() + EXPIRY_REMINDER_PERIOD,
            HAS_ACTIVE_DEVICE,
            has_enabled_schedule,
            ~has_active_gateway,
        )
        .group_by(network_id)
    )


QUERY_BUILDERS_BY_KIND = {
    NotificationKind.SCHEDULE_FAILED: select_failed_schedules,
    NotificationKind.SCHEDULE_EXPIRING: select_schedule_expiries,
    NotificationKind.GATEWAY_OFFLINE: select_offline_gateways,
    NotificationKind.DEVICES_OFFLINE: select_offline_devices,
}


def select_subjects(kind: NotificationKind) -> Subquery:
    return QUERY_BUILDERS_BY_KIND[kind]().subquery()
