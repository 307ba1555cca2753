from unittest.mock import Mock

import pytest

from builders import LATE_TIME, build_group, build_health, create_id
from eavelight.rate_limits import limiter
from eavelight.realtime.sockets import socketio
from tests.clients import read_events


@pytest.mark.parametrize("auth", [None, {}, {"token": 7}, {"token": "garbage"}])
def test_connection_needs_a_valid_token(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_revision_reaches_only_the_networks_members_and_gateway(
    network, join_network, gateway, sign_in
):
    clients = [join_network("member"), gateway, sign_in("neighbor@example.com")]
    sockets = [client.connect_socket() for client in clients]

    network.add_devices(2)

    expected = {"networkId": network.id, "revision": network.get()["revision"]}
    assert [read_events(socket, "revision") for socket in sockets] == [[expected], [expected], []]


def test_socket_follows_a_network_created_after_it_connected(owner):
    socket = owner.connect_socket()

    network = owner.create_network()
    network.add_group()

    assert [event["name"] for event in socket.get_received()] == ["networks", "revision"]


def test_rolled_back_write_announces_nothing(network):
    socket = network.connect_socket()
    body = {"newGroups": [build_group()], "devices": [{"id": create_id()}]}

    network.post("/devices/bulk-edit", body, error="not_found")

    assert socket.get_received() == []


def test_status_event_omits_outdated_reports(network):
    first_id, second_id = network.add_devices(2)
    network.report_status([build_health([first_id], observedAt=LATE_TIME)])
    socket = network.connect_socket()

    network.report_status([build_health([first_id, second_id])])

    assert read_events(socket, "status") == [
        {"networkId": network.id, "health": [build_health([second_id])], "lightStates": []}
    ]


def test_sign_out_closes_only_that_sessions_socket(owner, sign_in):
    sockets = [owner.connect_socket(), sign_in("owner@example.com").connect_socket()]

    owner.post("/auth/sign-out")

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_network_deletion_notifies_members_and_disconnects_the_gateway(
    network, join_network, gateway
):
    member_socket = join_network("member").connect_socket()
    gateway_socket = gateway.connect_socket()

    network.delete()

    assert read_events(member_socket, "networks") == [{}]
    assert not gateway_socket.is_connected()


def test_write_with_several_events_waits_for_redis_once(network, join_network, monkeypatch):
    member = join_network("member")
    socket, path = member.connect_socket(), network.get_membership_path(member)
    ping_redis = Mock(return_value=False)
    monkeypatch.setattr(limiter.storage, "check", ping_redis)

    network.delete(path)

    assert not socket.is_connected()
    assert ping_redis.call_count == 1
