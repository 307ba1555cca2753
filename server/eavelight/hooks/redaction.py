"""Keeps webhook tokens, which are part of the URL, out of the logs."""

import logging
import re

from flask import Flask

from eavelight.integrations.models import HOOK_TOKEN_PREFIX

TOKEN_PATTERN = re.compile(rf"{HOOK_TOKEN_PREFIX}[0-9a-f]{{8,}}")
SERVER_LOGGER_NAMES = ["gunicorn.access", "gunicorn.error", "werkzeug"]


def install_token_redaction(app: Flask) -> None:
    """Filter each logger that writes request paths."""
    for logger in [app.logger, *map(logging.getLogger, SERVER_LOGGER_NAMES)]:
        logger.addFilter(redact_tokens)


def redact_tokens(record: logging.LogRecord) -> bool:
    record.msg = TOKEN_PATTERN.sub("[redacted]", record.getMessage())
    record.args = None
    return True
