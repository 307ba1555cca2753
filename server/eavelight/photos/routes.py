from apiflask import FileSchema
from flask import Response, request

from eavelight.access.blueprint import NETWORK_PATH, GuardedBlueprint
from eavelight.access.callers import get_caller_key
from eavelight.access.permissions import NetworkAccess
from eavelight.access.schemas import Permission
from eavelight.limits import MAX_PHOTO_BYTES
from eavelight.networks.schemas import Network
from eavelight.networks.service import serialize_network
from eavelight.photos import service
from eavelight.photos.schemas import PhotoUpload
from eavelight.rate_limits import limiter, scale_limit

MULTIPART_OVERHEAD_BYTES = 64 * 1024


blueprint = GuardedBlueprint("photos", __name__, url_prefix=NETWORK_PATH)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.get("/photo")
@blueprint.require_permission(Permission.CONTROL)
@blueprint.output(FileSchema(type="string", format="binary"), content_type="image/jpeg")
def get_photo(access: NetworkAccess) -> Response:
    response = Response(service.load_photo(access.network), mimetype="image/jpeg")
    response.headers["Cache-Control"] = "private, no-cache"
    response.add_etag()
    response.make_conditional(request)
    return response


@blueprint.put("/photo")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.input(PhotoUpload, location="files", arg_name="body")
@blueprint.output(Network)
@limiter.limit(scale_limit(30, "hour"), key_func=get_caller_key)
def upload_photo(access: NetworkAccess, body: PhotoUpload) -> Network:
    service.save_photo(access, body.photo.read())
    return serialize_network(access)


@blueprint.delete("/photo")
@blueprint.require_permission(Permission.MANAGE)
@blueprint.output({}, status_code=204)
def delete_photo(access: NetworkAccess) -> None:
    service.delete_photo(access)
