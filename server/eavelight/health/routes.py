from apiflask import APIBlueprint
from sqlalchemy import select

from eavelight.database.session import db
from eavelight.health.schemas import Health
from eavelight.health.service import is_redis_available

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(Health)
def check_health() -> Health:
    """Succeed if this process can query the database."""
    db.session.execute(select(1))
    return Health(status="ok" if is_redis_available() else "degraded")
