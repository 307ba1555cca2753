from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base, get_current_time
from eavelight.networks.columns import NetworkId

# Distinguishes a gateway's token from a session's.
GATEWAY_TOKEN_PREFIX = "gateway_"


class GatewayRow(Base):
    __tablename__ = "gateways"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    network_id: Mapped[NetworkId] = mapped_column(unique=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    version: Mapped[str] = mapped_column(default="")
    is_online: Mapped[bool] = mapped_column(default=False)
    is_mesh_connected: Mapped[bool] = mapped_column(default=False)
    last_seen_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
