"""The base model and the constrained types that every domain's schemas share."""

import unicodedata
from collections.abc import Hashable
from datetime import UTC, datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from eavelight.limits import MAX_DEVICE_COUNT, MAX_GROUP_COUNT, MAX_NAME_LENGTH

MAX_INTEGER = 2**31 - 1  # PostgreSQL's integer type
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(3000, 1, 1, tzinfo=UTC)

# PostgreSQL cannot store NUL in text.
TEXT_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        extra="forbid",
        from_attributes=True,
        serialize_by_alias=True,
        validate_by_name=True,
    )

    def get_set_fields(self) -> dict[str, object]:
        """Return the fields that the request contained, by attribute name."""
        return {name: getattr(self, name) for name in self.model_fields_set}


class Record(Schema):
    id: UUID


HashableT = TypeVar("HashableT", bound=Hashable)
RecordT = TypeVar("RecordT", bound=Record)


def remove_duplicates(values: list[HashableT]) -> list[HashableT]:
    return list(dict.fromkeys(values))


def check_unique_ids(records: list[RecordT]) -> list[RecordT]:
    seen_ids: set[UUID] = set()
    for record in records:
        if record.id in seen_ids:
            raise ValueError(f"id {record.id} occurs more than once")
        seen_ids.add(record.id)
    return records


def normalize_name(name: str) -> str:
    """Compose accents and collapse whitespace, so that names that look equal compare equal."""
    normalized_name = " ".join(unicodedata.normalize("NFC", name).split())
    if not 1 <= len(normalized_name) <= MAX_NAME_LENGTH:
        raise ValueError(f"name must have 1 to {MAX_NAME_LENGTH} characters")
    return normalized_name


def convert_to_utc(timestamp: datetime) -> datetime:
    if not MIN_TIMESTAMP <= timestamp < MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return timestamp.astimezone(UTC)


Deduplicated = AfterValidator(remove_duplicates)
UniqueIds = AfterValidator(check_unique_ids)

Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN
    ),
    AfterValidator(normalize_name),
]
ShortText = Annotated[str, StringConstraints(max_length=64, pattern=TEXT_PATTERN)]
Hex128 = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
Counter = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
DeviceIds = Annotated[list[UUID], Field(max_length=MAX_DEVICE_COUNT), Deduplicated]
GroupIds = Annotated[list[UUID], Field(max_length=MAX_GROUP_COUNT), Deduplicated]
