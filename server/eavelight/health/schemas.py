from typing import Literal

from eavelight.schemas import Schema


class Health(Schema):
    """`degraded` means that Redis is unavailable. Records still sync."""

    status: Literal["ok", "degraded"]
