from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from eavelight.addresses.schemas import AddressKind
from eavelight.database.base import Base
from eavelight.networks.columns import NetworkId

SEQUENCE_NUMBER_COUNT = 2**24


class ControllerAddressRow(Base):
    """A source address and its latest lease.

    The row outlives its holder, because devices remember the address's last sequence number.
    Deleting the session or the gateway releases the address.
    """

    __tablename__ = "controller_addresses"
    __table_args__ = (
        CheckConstraint("address BETWEEN 1 AND 32767", name="unicast_address"),
        CheckConstraint("sequence_start BETWEEN 0 AND sequence_end - 1", name="sequence_order"),
        CheckConstraint(f"sequence_end <= {SEQUENCE_NUMBER_COUNT}", name="sequence_range"),
        CheckConstraint("num_nonnulls(session_id, gateway_id) <= 1", name="one_holder"),
        UniqueConstraint("session_id", "network_id", "controller_id"),
    )

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    address: Mapped[int] = mapped_column(primary_key=True)
    caller_id: Mapped[UUID]  # The user or the gateway of the latest lease.
    controller_id: Mapped[UUID]
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("sessions.id", ondelete="SET NULL"))
    gateway_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("gateways.id", ondelete="SET NULL"), index=True
    )
    iv_index: Mapped[int] = mapped_column(BigInteger)
    sequence_start: Mapped[int]
    sequence_end: Mapped[int]
    last_used_at: Mapped[datetime]

    @property
    def is_released(self) -> bool:
        return self.session_id is None and self.gateway_id is None


class AddressBlockRow(Base):
    """Addresses that one controller may assign while it is offline."""

    __tablename__ = "address_blocks"
    __table_args__ = (CheckConstraint('start < "end"', name="not_empty"),)

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    start: Mapped[int] = mapped_column(primary_key=True)
    end: Mapped[int]
    kind: Mapped[AddressKind]
    controller_id: Mapped[UUID]


class AssignedAddressRow(Base):
    """An address that an element or a group has or once had. The primary key prevents reuse."""

    __tablename__ = "assigned_addresses"

    network_id: Mapped[NetworkId] = mapped_column(primary_key=True)
    address: Mapped[int] = mapped_column(primary_key=True)
