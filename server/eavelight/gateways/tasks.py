from celery import shared_task

from eavelight.database.session import commit
from eavelight.gateways.presence import mark_silent_gateways_offline


@shared_task
def expire_gateway_presence() -> None:
    """Announce the gateways whose disconnection no process recorded."""
    mark_silent_gateways_offline()
    commit()
