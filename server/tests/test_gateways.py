from functools import partial

import pytest

from eavelight.gateways.tasks import expire_gateway_presence
from eavelight.maintenance.tasks import purge_expired_rows
from tests.clients import read_events


@pytest.fixture
def pairing_request(network):
    return {"code": network.post("/gateway/pairing-code")["code"], "name": "Garage"}


def read_presence(socket):
    gateways = [event["gateway"] for event in read_events(socket, "gateway")]
    return [(gateway["isOnline"], gateway["isMeshConnected"]) for gateway in gateways]


def test_typed_code_pairs_and_no_secret_is_stored(
    network, anonymous, pairing_request, dump_database
):
    code = pairing_request["code"]
    assert code not in dump_database()

    body = {"code": f" {code[:4]}-{code[4:]} ".lower(), "name": "Garage"}
    credentials = anonymous.post("/gateways/pair", body)

    assert network.get()["gatewayId"] == credentials["gatewayId"]
    assert credentials["token"] not in dump_database()


def test_code_pairs_one_of_two_gateways(anonymous, pairing_request, run_race):
    request = partial(anonymous.send, "POST", "/gateways/pair", pairing_request)

    assert run_race(request, request) == ["invalid_code", "ok"]


def test_expired_code_is_refused_and_purged(anonymous, pairing_request, execute_sql):
    execute_sql("UPDATE pairing_codes SET expires_at = expires_at - interval '10 minutes'")

    anonymous.post("/gateways/pair", pairing_request, error="invalid_code")
    purge_expired_rows()

    assert execute_sql("SELECT * FROM pairing_codes") == []


def test_new_code_replaces_the_previous_one(network, anonymous, pairing_request):
    network.post("/gateway/pairing-code")

    anonymous.post("/gateways/pair", pairing_request, error="invalid_code")


def test_guesses_are_limited(anonymous, pairing_request):
    for _ in range(10):
        anonymous.post("/gateways/pair", {"code": "WRONG", "name": "Van"}, error="invalid_code")

    anonymous.post("/gateways/pair", pairing_request, error="rate_limited")


def test_unpairing_closes_the_socket_and_refreshes_the_keys(network, gateway_socket):
    socket = network.connect_socket()

    network.delete("/gateway")

    assert not gateway_socket.is_connected()
    assert read_events(socket, "gateway") == [{"networkId": network.id, "gateway": None}]
    assert (network.get()["gateway"], network.get()["keyGeneration"]) == (None, 1)


def test_pairing_revokes_the_previous_gateway(network, gateway):
    replacement = network.pair_gateway()

    gateway.get(error="unauthenticated")
    assert replacement.get()["keyGeneration"] == 1


def test_presence_changes_are_announced_without_a_revision(network, gateway):
    socket = network.connect_socket()
    revision = network.get()["revision"]

    gateway_socket = gateway.connect_socket(version="1.2.0")
    for _ in range(2):
        acknowledgment = gateway_socket.emit("heartbeat", {"isMeshConnected": True}, callback=True)
    gateway_socket.disconnect()

    assert acknowledgment.keys() == {"serverTime"}
    assert read_presence(socket) == [(True, False), (True, True), (False, False)]
    assert (network.get()["revision"], network.get()["gateway"]["version"]) == (revision, "1.2.0")


def test_new_socket_replaces_the_previous_one(network, gateway, gateway_socket):
    gateway.connect_socket()

    assert not gateway_socket.is_connected()
    assert network.get()["gateway"]["isOnline"]


def test_silent_gateway_is_offline_until_its_next_heartbeat(network, gateway_socket, execute_sql):
    socket = network.connect_socket()
    execute_sql("UPDATE gateways SET last_seen_at = now() - interval '1 minute'")
    assert not network.get()["gateway"]["isOnline"]

    expire_gateway_presence()
    expire_gateway_presence()
    gateway_socket.emit("heartbeat", {"isMeshConnected": True})

    assert read_presence(socket) == [(False, False), (True, True)]


def test_malformed_heartbeat_changes_nothing(network, gateway_socket):
    gateway_socket.emit("heartbeat", "offline")

    assert network.get()["gateway"]["isMeshConnected"]


def test_user_cannot_send_a_heartbeat(network, gateway):
    socket = network.connect_socket()

    socket.emit("heartbeat", {"isMeshConnected": True})

    assert not socket.is_connected()
    assert not network.get()["gateway"]["isOnline"]
