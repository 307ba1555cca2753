from http import HTTPStatus
from typing import NoReturn

from apiflask import HTTPError
from flask import Request


class ApiRequest(Request):
    @property
    def is_json(self) -> bool:
        """Also recognize JSON by its content: `curl -d` labels it a form, and IFTTT plain text."""
        return super().is_json or self.get_data().lstrip().startswith(b"{")

    def on_json_loading_failed(self, error: ValueError | None) -> NoReturn:
        raise HTTPError(HTTPStatus.BAD_REQUEST, f"The body is not valid JSON: {error}")
