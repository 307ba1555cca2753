"""Clients that reach a running server over loopback."""

from functools import partial

import requests
import socketio
from werkzeug import Response

from polling import TIMEOUT_SECONDS


class LiveServer:
    """Has the part of Flask's test interface that `Client` uses."""

    def __init__(self, url):
        self.url = url

    def test_client(self):
        return self

    def open(self, path, method, **options):
        response = requests.request(method, self.url + path, timeout=TIMEOUT_SECONDS, **options)
        return Response(response.content, response.status_code, dict(response.headers))


class LiveSocket:
    """Records events, and acknowledges commands as a gateway does. Tests reconnect explicitly."""

    def __init__(self, url, token):
        self.events = {"command": [], "gateway": [], "notification": [], "revision": []}
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        for name in self.events:
            self.client.on(name, partial(self.record_event, name))
        self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def record_event(self, name, payload):
        self.events[name].append(payload)
        return {"errorCode": None, "summary": "Done"}

    def send_heartbeat(self):
        return self.client.call("heartbeat", {"isMeshConnected": True}, timeout=TIMEOUT_SECONDS)

    def get_command_sequences(self):
        return [command["sequence"] for command in self.events["command"]]
