"""HTTP clients that assert the outcome of each request."""

from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod
from typing import NamedTuple

from builders import (
    build_device,
    build_effect,
    build_group,
    build_invite,
    build_network,
    build_scene,
    build_schedule,
    create_id,
)
from eavelight.realtime.sockets import socketio


class Client:
    def __init__(self, app, token=None, prefix=""):
        self.app = app
        self.token = token
        self.prefix = prefix

    def send(self, method, path="", json=None, headers=None, **options):
        """Return the response, whatever its status."""
        authorization = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if json is not None:
            options["json"] = json
        return self.app.test_client().open(
            self.prefix + path, method=method, headers=authorization | (headers or {}), **options
        )

    def request(self, method, path="", json=None, *, error=None, **options):
        """Return the JSON body, after asserting success or else the code `error`."""
        response = self.send(method, path, json, **options)
        body = response.get_json(silent=True)
        assert (body["code"] if response.status_code >= 400 else None) == error, body
        return body

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_invalid_fields(self, method, path, json=None, **options):
        body = self.request(method, path, json, error="invalid_request", **options)
        return [item["field"] for item in body["fields"]]

    def create_network(self, **fields):
        return self.open_network(self.post("/networks", build_network(**fields))["id"])

    def open_network(self, network_id):
        return NetworkClient(self, network_id)

    def accept_invite(self, code):
        return self.open_network(self.post("/invites/accept", {"code": code})["id"])

    def connect_socket(self, **auth):
        return socketio.test_client(self.app, auth={"token": self.token, **auth})


class Hook(NamedTuple):
    id: str
    token: str
    client: Client


class NetworkClient(Client):
    """Paths are relative to one network. The `add_` methods return the new IDs."""

    def __init__(self, account, network_id):
        super().__init__(account.app, account.token, f"/networks/{network_id}")
        self.account = account
        self.id = network_id

    def get_records(self, table_name):
        return {record["id"]: record for record in self.get("/changes?limit=10000")[table_name]}

    def add_devices(self, count, first_address=1, **fields):
        devices = [build_device(first_address + index, **fields) for index in range(count)]
        self.post("/devices", {"devices": devices})
        return [device["id"] for device in devices]

    def add_group(self, **fields):
        group = build_group(**fields)
        self.post("/groups", group)
        return group["id"]

    def add_scene(self, group_id, **fields):
        scene = build_scene(**fields)
        self.post(f"/groups/{group_id}/scenes", scene)
        return scene["id"]

    def add_effect(self, **fields):
        effect = build_effect(**fields)
        self.put("/effects", {"effects": [effect]})
        return effect["id"]

    def add_schedule(self, group_id, **fields):
        schedule = build_schedule(group_id, **fields)
        self.put("/schedules", {"schedules": [schedule]})
        return schedule["id"]

    def add_failed_schedule(self):
        states = [{"id": self.add_schedule(self.add_group()), "syncState": "failed"}]
        self.post("/schedules/sync-states", {"states": states, "removedIds": []})
        return states[0]["id"]

    def create_invite_code(self, **fields):
        return self.post("/invites", build_invite(**fields))["inviteCode"]

    def get_membership_path(self, member):
        user_id = member.account.get("/me")["id"]
        members = self.get("/members")["members"]
        return next(f"/members/{item['id']}" for item in members if item["userId"] == user_id)

    def pair_gateway(self):
        body = {"code": self.post("/gateway/pairing-code")["code"], "name": "Garage"}
        token = Client(self.app).post("/gateways/pair", body)["token"]
        return Client(self.app, token).open_network(self.id)

    def create_hook(self, kind):
        """Return the integration's ID, its token, and a client for its URL."""
        integration_id = create_id()
        token = self.post("/integrations", {"id": integration_id, "kind": kind})["token"]
        return Hook(integration_id, token, Client(self.app, prefix=f"/hooks/{kind}/{token}"))

    def report_status(self, health=(), light_states=()):
        self.post("/status", {"health": health, "lightStates": light_states})


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def read_events(socket, name):
    return [event["args"][0] for event in socket.get_received() if event["name"] == name]
