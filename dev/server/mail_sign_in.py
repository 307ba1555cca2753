"""Signs in to a running server with the code that it sends to a MailSink."""

import re

import requests

from mail_sink import MailSink
from polling import TIMEOUT_SECONDS, wait_until


def post_json(url: str, body: dict[str, str]) -> requests.Response:
    response = requests.post(url, json=body, timeout=TIMEOUT_SECONDS)
    response.raise_for_status()
    return response


def request_sign_in_code(server_url: str, email: str) -> None:
    post_json(f"{server_url}/auth/code", {"email": email})


def verify_mailed_code(server_url: str, email: str, mail_sink: MailSink) -> str:
    """Wait for the code, and return the session's token."""
    messages = wait_until(lambda: mail_sink.find_messages(email))
    [code] = re.findall(r"\d{8}", messages[0]["body"])
    response = post_json(f"{server_url}/auth/verify", {"email": email, "code": code})
    return str(response.json()["token"])
