import hashlib

from sqlalchemy import delete

from eavelight.access.permissions import NetworkAccess
from eavelight.activity.schemas import ActivityAction
from eavelight.activity.service import record_activity
from eavelight.database.session import db
from eavelight.errors.exceptions import ApiError
from eavelight.errors.schemas import ErrorCode
from eavelight.networks.models import NetworkRow
from eavelight.photos.encoding import encode_photo
from eavelight.photos.models import PhotoRow
from eavelight.sync.revisions import increment_revision

VERSION_LENGTH = 16


def load_photo(network: NetworkRow) -> bytes:
    if row := db.session.get(PhotoRow, network.id):
        return row.jpeg
    raise ApiError(ErrorCode.NOT_FOUND, f"Network {network.id} has no photo.")


def save_photo(access: NetworkAccess, upload: bytes) -> None:
    network = access.network
    jpeg = encode_photo(upload)
    db.session.merge(PhotoRow(network_id=network.id, jpeg=jpeg))
    network.photo_version = hashlib.sha256(jpeg).hexdigest()[:VERSION_LENGTH]
    increment_revision(network)
    record_activity(access, ActivityAction.PHOTO_CHANGED, [network.name])


def delete_photo(access: NetworkAccess) -> None:
    network = access.network
    if network.photo_version is None:
        return
    db.session.execute(delete(PhotoRow).filter_by(network_id=network.id))
    network.photo_version = None
    increment_revision(network)
    record_activity(access, ActivityAction.PHOTO_REMOVED, [network.name])
