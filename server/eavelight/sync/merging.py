"""Rules that merge edits from controllers that did not see each other's changes."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from eavelight.database.base import get_current_time
from eavelight.schemas import remove_duplicates


def is_superseded(stored_time: datetime | None, reported_time: datetime) -> bool:
    """The latest report wins. A stored time in the future came from a wrong clock, and loses."""
    return stored_time is None or stored_time <= reported_time or stored_time > get_current_time()


def merge_members(
    member_ids: list[UUID], added_ids: Iterable[UUID], removed_ids: Iterable[UUID]
) -> list[UUID]:
    """Append `added_ids`, then remove `removed_ids`. Existing members keep their order."""
    excluded_ids = set(removed_ids)
    all_ids = remove_duplicates([*member_ids, *added_ids])
    return [member_id for member_id in all_ids if member_id not in excluded_ids]


def reorder_members(member_ids: list[UUID], ordered_ids: list[UUID]) -> list[UUID]:
    """Put the members among `ordered_ids` first, in that order."""
    indexes = {member_id: index for index, member_id in enumerate(ordered_ids)}
    return sorted(member_ids, key=lambda member_id: indexes.get(member_id, len(indexes)))
