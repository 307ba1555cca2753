"""Serves the built web console."""

from pathlib import PurePosixPath

from apiflask import APIBlueprint
from flask import Response, send_from_directory

from eavelight.settings import get_settings

ASSET_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' blob: data:; font-src 'self' data:; "
        "style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
}

blueprint = APIBlueprint("console", __name__, url_prefix="/console", enable_openapi=False)


@blueprint.get("/")
@blueprint.get("/<path:path>")
def get_console_file(path: str = "") -> Response:
    is_client_route = not PurePosixPath(path).suffix
    file_path = "index.html" if is_client_route else path
    # The names under assets/ contain a hash of the content, so those files never change.
    max_age = ASSET_MAX_AGE_SECONDS if file_path.startswith("assets/") else None
    response = send_from_directory(get_settings().console_directory, file_path, max_age=max_age)
    response.headers.update(SECURITY_HEADERS)
    return response
