"""Mesh keys, which are stored only in encrypted form."""

from uuid import UUID

from sqlalchemy import select

from eavelight.access.permissions import NetworkAccess
from eavelight.crypto import Cipher
from eavelight.database.bulk import upsert_rows
from eavelight.database.session import db
from eavelight.keys.models import DeviceKeyRow, KeyGenerationRow
from eavelight.keys.schemas import KeyGeneration, NetworkKeys
from eavelight.networks.models import NetworkRow
from eavelight.sync.revisions import increment_revision


def increment_key_version(network: NetworkRow) -> None:
    """Make the network's controllers fetch their keys again."""
    network.key_version += 1
    increment_revision(network)


def store_network_keys(network: NetworkRow, net_key: str, app_key: str) -> None:
    """Store the keys of `network.key_generation`."""
    cipher = Cipher(network.id.bytes)
    db.session.add(
        KeyGenerationRow(
            network_id=network.id,
            generation=network.key_generation,
            encrypted_net_key=cipher.encrypt(net_key),
            encrypted_app_key=cipher.encrypt(app_key),
        )
    )


def store_device_keys(network: NetworkRow, keys_by_device_id: dict[UUID, str]) -> None:
    cipher = Cipher(network.id.bytes)
    rows = [
        {"network_id": network.id, "device_id": device_id, "encrypted_key": cipher.encrypt(key)}
        for device_id, key in keys_by_device_id.items()
    ]
    upsert_rows(DeviceKeyRow, rows)
    increment_key_version(network)


def load_keys(access: NetworkAccess) -> NetworkKeys:
    network = access.network
    return NetworkKeys(
        key_version=network.key_version,
        generations=load_generations(network),
        device_keys=load_device_keys(network) if access.has_device_keys else {},
    )


def load_generations(network: NetworkRow) -> list[KeyGeneration]:
    cipher = Cipher(network.id.bytes)
    rows = db.session.scalars(
        select(KeyGenerationRow)
        .filter_by(network_id=network.id)
        .order_by(KeyGenerationRow.generation)
    )
    return [
        KeyGeneration(
            generation=row.generation,
            net_key=cipher.decrypt(row.encrypted_net_key),
            app_key=cipher.decrypt(row.encrypted_app_key),
        )
        for row in rows
    ]


def load_device_keys(network: NetworkRow) -> dict[str, str]:
    cipher = Cipher(network.id.bytes)
    rows = db.session.execute(
        select(DeviceKeyRow.device_id, DeviceKeyRow.encrypted_key).filter_by(network_id=network.id)
    )
    return {str(device_id): cipher.decrypt(encrypted_key) for device_id, encrypted_key in rows}
