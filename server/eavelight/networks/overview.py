"""Device and schedule counts for all of a user's networks, in one query."""

from sqlalchemy import ColumnElement, ScalarSelect, func, select

from eavelight.access.permissions import NetworkAccess
from eavelight.configurations.models import HAS_ACTIVE_DEVICE, ConfigurationRow
from eavelight.database.bulk import is_any_of
from eavelight.database.session import db
from eavelight.devices.models import DeviceRow
from eavelight.devices.schemas import DeviceState
from eavelight.networks.models import NetworkRow
from eavelight.networks.schemas import NetworkOverview
from eavelight.networks.service import serialize_network
from eavelight.schedules.models import ScheduleRow
from eavelight.schedules.schemas import SyncState


def select_count(
    model: type[DeviceRow | ScheduleRow], *conditions: ColumnElement[bool]
) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(model.network_id == NetworkRow.id, ~model.is_removal_pending, *conditions)
        .scalar_subquery()
    )


def build_overviews(accesses: list[NetworkAccess]) -> list[NetworkOverview]:
    networks = {access.network.id: serialize_network(access) for access in accesses}
    subqueries = {
        "online_device_count": select_count(DeviceRow, DeviceRow.state == DeviceState.ONLINE),
        "offline_device_count": select_count(DeviceRow, DeviceRow.state == DeviceState.OFFLINE),
        "failed_device_count": select_count(DeviceRow, DeviceRow.state == DeviceState.FAILED),
        "schedule_count": select_count(ScheduleRow),
        "pending_schedule_count": select_count(
            ScheduleRow, ScheduleRow.sync_state == SyncState.PENDING
        ),
        "failed_schedule_count": select_count(
            ScheduleRow, ScheduleRow.sync_state == SyncState.FAILED
        ),
        "schedule_valid_until": (
            select(func.min(ConfigurationRow.schedule_valid_until))
            .where(ConfigurationRow.network_id == NetworkRow.id, HAS_ACTIVE_DEVICE)
            .scalar_subquery()
        ),
    }
    rows = db.session.execute(
        select(NetworkRow.id, *subqueries.values())
        .where(is_any_of(NetworkRow.id, networks))
        .order_by(NetworkRow.created_at, NetworkRow.id)
    )
    return [
        NetworkOverview(network=networks[row.id], **dict(zip(subqueries, row[1:], strict=True)))
        for row in rows
    ]
