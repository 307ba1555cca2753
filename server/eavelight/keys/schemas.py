from datetime import datetime
from typing import Literal
from uuid import UUID

from eavelight.schemas import DeviceIds, Schema


class KeyGeneration(Schema):
    generation: int
    net_key: str
    app_key: str


class NetworkKeys(Schema):
    """`deviceKeys` maps device IDs to keys. It is empty for a caller who may not commission."""

    key_version: int
    generations: list[KeyGeneration]
    device_keys: dict[str, str]


class KeyRefresh(Schema):
    """A Key Refresh from `keyGeneration - 1` to `keyGeneration`."""

    phase: Literal[1, 2, 3]
    started_at: datetime
    skipped_device_ids: list[UUID]
    is_another_queued: bool


class KeyRefreshSkip(Schema):
    device_ids: DeviceIds
