from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.database.base import Base, get_current_time
from eavelight.networks.columns import NetworkId

# Distinguishes a gateway's token from a session's.
GATEWAY_TOKEN_PREFIX = "gateway_"
# A gateway sends a heartbeat every 20 s, so this is two missed heartbeats.
HEARTBEAT_TIMEOUT = timedelta(seconds=50)


class GatewayRow(Base):
    __tablename__ = "gateways"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    network_id: Mapped[NetworkId] = mapped_column(unique=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    version: Mapped[str] = mapped_column(default="")
    socket_id: Mapped[str | None] = mapped_column(unique=True)
    was_mesh_connected: Mapped[bool] = mapped_column(default=False)  # At the last heartbeat.
    last_seen_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_online(self) -> bool:
        """A process that crashes leaves `socket_id` set, so presence also needs a heartbeat."""
        if self.socket_id is None or self.last_seen_at is None:
            return False
        return get_current_time() - self.last_seen_at < HEARTBEAT_TIMEOUT

    @property
    def is_mesh_connected(self) -> bool:
        return self.is_online and self.was_mesh_connected


class PairingCodeRow(Base):
    """A network's latest pairing code."""

    __tablename__ = "pairing_codes"

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    issuer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]
