from uuid import UUID

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.schedules import service
from eavelight.schedules.schemas import (
    ScheduleList,
    ScheduleSyncReport,
    ScheduleUpdate,
    ScheduleWriteBatch,
)
from eavelight.sync.repositories import schedule_repository

blueprint = GuardedBlueprint("schedules", __name__, url_prefix=NETWORK_PATH)


@blueprint.get("/schedules")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output(ScheduleList)
def list_schedules(access: NetworkAccess) -> ScheduleList:
    return ScheduleList(schedules=schedule_repository.find_all(access.network))


@blueprint.put("/schedules")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(ScheduleWriteBatch, arg_name="body")
@blueprint.output({}, status_code=204)
def save_schedules(access: NetworkAccess, body: ScheduleWriteBatch) -> None:
    """Create or replace the listed schedules. Others are unchanged."""
    service.save_schedules(access, body.schedules)


@blueprint.patch("/schedules/<uuid:schedule_id>")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.input(ScheduleUpdate, arg_name="body")
@blueprint.output({}, status_code=204)
def update_schedule(access: NetworkAccess, schedule_id: UUID, body: ScheduleUpdate) -> None:
    service.update_schedule(access, schedule_id, body)


@blueprint.delete("/schedules/<uuid:schedule_id>")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output({}, status_code=204)
def delete_schedule(access: NetworkAccess, schedule_id: UUID) -> None:
    service.delete_schedule(access, schedule_id)


@blueprint.post("/schedules/sync-states")
@blueprint.require_permission(Permission.CONTROL, admits_gateway=True)
@blueprint.input(ScheduleSyncReport, arg_name="body")
@blueprint.output({}, status_code=204)
def report_sync_states(access: NetworkAccess, body: ScheduleSyncReport) -> None:
    service.apply_sync_report(access.network, body)
