from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from eavelight.schemas import Schema


class AddressKind(StrEnum):
    UNICAST = auto()
    GROUP = auto()


class AddressBlock(Schema):
    """The addresses from `start` up to, but not including, `end`."""

    kind: AddressKind
    start: int
    end: int


class AddressBlockRequest(Schema):
    kind: AddressKind
    controller_id: UUID


class ControllerLease(Schema):
    """A source address and its sequence numbers up to, but not including, `sequenceEnd`."""

    address: int
    iv_index: int
    sequence_start: int
    sequence_end: int


class LeaseRequest(Schema):
    iv_index: int = Field(ge=0, le=0xFFFFFFFF, description="The IV index used to transmit.")
    is_renewal: bool
