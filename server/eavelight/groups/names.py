"""Keeps the names of a network's groups and zones distinct.

A name that is in use gets a number. Rejecting it would discard the rest of an offline edit.
"""

import unicodedata
from collections import defaultdict
from itertools import count
from uuid import UUID

from sqlalchemy import select

from eavelight.database.bulk import is_any_of
from eavelight.database.session import db
from eavelight.groups.models import GroupRow
from eavelight.limits import MAX_NAME_LENGTH
from eavelight.networks.models import NetworkRow


def fold_name(name: str) -> str:
    """Ignore letter case, and the typographic apostrophe that phone keyboards insert."""
    folded_name = unicodedata.normalize("NFKC", name).casefold()
    return folded_name.replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")


def choose_distinct_names(network: NetworkRow, requested_names: dict[UUID, str]) -> dict[UUID, str]:
    """Return each group's requested name, or that name with the lowest unused number from 2."""
    other_names = select(GroupRow.name).where(
        GroupRow.network_id == network.id, ~is_any_of(GroupRow.id, requested_names)
    )
    used_keys = {fold_name(name) for name in db.session.scalars(other_names)}
    counters: defaultdict[str, count[int]] = defaultdict(lambda: count(2))
    distinct_names = {}
    for group_id, requested_name in requested_names.items():
        name = requested_name
        while fold_name(name) in used_keys:
            name = append_number(requested_name, next(counters[fold_name(requested_name)]))
        used_keys.add(fold_name(name))
        distinct_names[group_id] = name
    return distinct_names


def append_number(name: str, number: int) -> str:
    """Truncate `name` if the result would exceed MAX_NAME_LENGTH."""
    suffix = f" {number}"
    return name[: MAX_NAME_LENGTH - len(suffix)].rstrip() + suffix
