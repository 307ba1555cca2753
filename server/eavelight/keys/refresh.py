"""Key Refresh. The server generates the keys and owns the phase; controllers update the devices."""

import secrets
from uuid import UUID

from sqlalchemy import ColumnElement, select

from eavelight.configurations.models import HAS_ACTIVE_DEVICE, ConfigurationRow
from eavelight.database.bulk import is_any_of
from eavelight.database.session import db
from eavelight.keys.models import KeyRefreshRow
from eavelight.keys.service import increment_key_version, store_network_keys
from eavelight.networks.models import NetworkRow
from eavelight.sync.merging import merge_members
from eavelight.sync.repositories import device_repository
from eavelight.sync.revisions import increment_revision

KEY_BYTE_COUNT = 16
LAST_PHASE = 3


def start_key_refresh(network: NetworkRow) -> None:
    """Start a refresh, or queue one: the removed party has the keys of a refresh in progress."""
    if network.key_refresh:
        network.key_refresh.is_another_queued = True
        increment_revision(network)
        return
    network.key_generation += 1
    net_key, app_key = secrets.token_hex(KEY_BYTE_COUNT), secrets.token_hex(KEY_BYTE_COUNT)
    store_network_keys(network, net_key, app_key)
    network.key_refresh = KeyRefreshRow(phase=1)
    db.session.flush()
    increment_key_version(network)
    advance_key_refresh(network)


def skip_devices(network: NetworkRow, device_ids: list[UUID]) -> None:
    """Continue without these devices. Does nothing if the refresh has already ended."""
    devices = device_repository.get_unless_deleted(network, device_ids)
    if refresh := network.key_refresh:
        refresh.skipped_device_ids = merge_members(refresh.skipped_device_ids, devices, [])
        increment_revision(network)
        advance_key_refresh(network)


def advance_key_refresh(network: NetworkRow) -> None:
    """Pass each completed phase. Call this after devices acknowledge or are removed."""
    refresh = network.key_refresh
    while refresh and not has_pending_device(network, refresh):
        increment_revision(network)
        if refresh.phase == LAST_PHASE:
            finish_key_refresh(network, refresh)
            return
        refresh.phase += 1


def finish_key_refresh(network: NetworkRow, refresh: KeyRefreshRow) -> None:
    network.key_refresh = None
    db.session.flush()
    if refresh.is_another_queued:
        start_key_refresh(network)


def has_pending_device(network: NetworkRow, refresh: KeyRefreshRow) -> bool:
    pending_devices = select(ConfigurationRow.id).where(
        ConfigurationRow.network_id == network.id,
        build_pending_condition(network.key_generation, refresh.phase),
        ~is_any_of(ConfigurationRow.id, refresh.skipped_device_ids),
        HAS_ACTIVE_DEVICE,
    )
    return db.session.scalars(select(pending_devices.exists())).one()


def build_pending_condition(generation: int, phase: int) -> ColumnElement[bool]:
    """Match the configurations that have not acknowledged `phase`.

    A device that is uploaded with old keys after phase 1 was commissioned offline. Like a skipped
    device, it gets its keys later over a direct connection, so the refresh does not wait for it.
    """
    if phase == 1:
        return ConfigurationRow.key_generation < generation
    has_new_keys = ConfigurationRow.key_generation == generation
    return has_new_keys & ConfigurationRow.key_phase.between(1, phase - 1)
