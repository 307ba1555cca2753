"""Device health and light state. They change often, so they bypass the change feed."""

from collections.abc import Callable
from datetime import datetime
from typing import TypeVar

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from eavelight.database.bulk import Rows, build_row_source, is_any_of
from eavelight.database.session import db
from eavelight.devices.models import DeviceRow
from eavelight.devices.schemas import DeviceState
from eavelight.networks.models import NetworkRow
from eavelight.realtime.sockets import emit_to_network
from eavelight.status.schemas import DeviceHealth, LightStateUpdate, NetworkStatus, StatusEvent
from eavelight.sync.merging import is_superseded

ReportT = TypeVar("ReportT", DeviceHealth, LightStateUpdate)


def load_status(network: NetworkRow, *conditions: ColumnElement[bool]) -> NetworkStatus:
    """Return one entry for each set of devices that share a report."""
    device_ids = select(func.array_agg(DeviceRow.id).label("device_ids")).where(
        DeviceRow.network_id == network.id, *conditions
    )
    health_columns = (DeviceRow.observed_at, DeviceRow.state)
    health_rows = db.session.execute(
        device_ids.add_columns(*health_columns)
        .where(DeviceRow.observed_at.is_not(None))
        .group_by(*health_columns)
        .order_by(DeviceRow.observed_at)
    )
    light_columns = (
        DeviceRow.changed_at,
        DeviceRow.is_manual,
        DeviceRow.light_state.label("state"),
    )
    light_rows = db.session.execute(
        device_ids.add_columns(*light_columns)
        .where(DeviceRow.changed_at.is_not(None))
        .group_by(*light_columns)
        .order_by(DeviceRow.changed_at)
    )
    return NetworkStatus(
        health=[DeviceHealth(**row) for row in health_rows.mappings()],
        light_states=[LightStateUpdate(**row) for row in light_rows.mappings()],
    )


def report_status(network: NetworkRow, status: NetworkStatus) -> None:
    """Store and announce the parts of `status` that are the latest for their devices."""
    health = filter_latest(
        network, status.health, DeviceRow.observed_at, lambda report: report.observed_at
    )
    light_states = filter_latest(
        network, status.light_states, DeviceRow.changed_at, lambda report: report.changed_at
    )
    save_health(network, health)
    save_light_states(network, light_states)
    if health or light_states:
        event = StatusEvent(network_id=network.id, health=health, light_states=light_states)
        emit_to_network(network.id, "status", event)


def filter_latest(
    network: NetworkRow,
    reports: list[ReportT],
    time_column: InstrumentedAttribute[datetime | None],
    get_time: Callable[[ReportT], datetime],
) -> list[ReportT]:
    """Narrow each report to the network's devices for which it is the latest."""
    if not reports:
        return []
    reported_ids = {device_id for report in reports for device_id in report.device_ids}
    rows = db.session.execute(
        select(DeviceRow.id, time_column)
        .filter_by(network_id=network.id)
        .where(is_any_of(DeviceRow.id, reported_ids))
    )
    stored_times = dict(rows.all())

    latest_reports = []
    # Reversed after a stable sort, so that the later of two reports with equal times wins.
    for report in sorted(reports, key=get_time)[::-1]:
        device_ids = [
            device_id
            for device_id in report.device_ids
            if device_id in stored_times
            and is_superseded(stored_times.pop(device_id), get_time(report))
        ]
        if device_ids:
            latest_reports.append(report.model_copy(update={"device_ids": device_ids}))
    return latest_reports[::-1]


def save_health(network: NetworkRow, reports: list[DeviceHealth]) -> None:
    rows = [
        {"ids": report.device_ids, "state": report.state, "observed_at": report.observed_at}
        for report in reports
    ]
    online_rows = [
        {**row, "last_seen_at": row["observed_at"]}
        for row in rows
        if row["state"] is DeviceState.ONLINE
    ]
    update_device_rows(network, online_rows)
    update_device_rows(network, [row for row in rows if row["state"] is not DeviceState.ONLINE])


def save_light_states(network: NetworkRow, reports: list[LightStateUpdate]) -> None:
    rows = [
        {
            "ids": report.device_ids,
            "light_state": report.state,
            "changed_at": report.changed_at,
            "is_manual": report.is_manual,
        }
        for report in reports
    ]
    update_device_rows(network, rows)


def update_device_rows(network: NetworkRow, rows: Rows) -> None:
    """Write the columns of each row to all devices in its `ids`."""
    if not rows:
        return
    column_names = [name for name in rows[0] if name != "ids"]
    reports = build_row_source(DeviceRow, rows)
    source = select(
        func.unnest(reports.c.ids).label("id"), *(reports.c[name] for name in column_names)
    ).subquery()
    db.session.execute(
        update(DeviceRow)
        .where(DeviceRow.network_id == network.id, DeviceRow.id == source.c.id)
        .values({name: source.c[name] for name in column_names})
        .execution_options(synchronize_session=False)
    )
