"""Writes server/openapi.json."""

import json

from eavelight.app import create_api
from eavelight.openapi.document import DOCUMENT_PATH

DOCUMENT_PATH.write_text(json.dumps(create_api().spec, indent=2) + "\n", newline="\n")
