from typing import Literal

from eavelight.schemas import Schema


class Health(Schema):
    status: Literal["ok"]
