from eavelight.access.blueprint import GuardedBlueprint
from eavelight.access.callers import UserCaller
from eavelight.notifications import service
from eavelight.notifications.schemas import NotificationList, NotificationReadRequest

blueprint = GuardedBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.require_user
@blueprint.output(NotificationList)
def list_notifications(caller: UserCaller) -> NotificationList:
    """List the user's latest notifications, newest first."""
    return NotificationList(notifications=service.list_notifications(caller.id))


@blueprint.post("/notifications/read")
@blueprint.require_user
@blueprint.input(NotificationReadRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def mark_notifications_as_read(caller: UserCaller, body: NotificationReadRequest) -> None:
    service.mark_as_read(caller.id, body.notification_ids)
