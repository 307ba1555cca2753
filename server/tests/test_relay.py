from datetime import UTC, datetime, timedelta

import pytest

from builders import build_command_request
from tests.clients import read_events


def test_command_reaches_the_gateway_unchanged_with_an_expiry(join_network, relay):
    relay.acknowledgment["summary"] = "Roofline: 37 %"
    member = join_network("member")
    start_time = datetime.now(UTC)

    assert member.post("/commands", build_command_request()) == {"summary": "Roofline: 37 %"}

    [command] = relay.commands
    expires_at = datetime.fromisoformat(command.pop("expiresAt"))
    assert command == build_command_request()
    assert start_time <= expires_at - timedelta(seconds=5) <= datetime.now(UTC)


def test_network_without_a_gateway_is_refused(network):
    network.post("/commands", build_command_request(), error="no_gateway")


def test_command_for_an_offline_gateway_is_not_kept(network, gateway):
    network.post("/commands", build_command_request(), error="gateway_offline")

    assert read_events(gateway.connect_socket(), "command") == []


def test_gateway_without_a_mesh_connection_is_refused(network, gateway_socket):
    gateway_socket.emit("heartbeat", {"isMeshConnected": False})

    network.post("/commands", build_command_request(), error="gateway_out_of_range")


def test_unacknowledged_command_expires(network, gateway_socket, monkeypatch):
    monkeypatch.setattr("eavelight.commands.relay.ACKNOWLEDGMENT_TIMEOUT_SECONDS", 0)
    # The test client disables this option, which `call` requires.
    monkeypatch.setattr("eavelight.commands.relay.socketio.server.async_handlers", True)

    network.post("/commands", build_command_request(), error="command_expired")

    assert len(read_events(gateway_socket, "command")) == 1


def test_waiting_command_holds_no_database_connection(network, gateway_socket, engine, monkeypatch):
    def report_connection_count(*_arguments, **_options):
        return {"errorCode": None, "summary": str(engine.pool.checkedout())}

    monkeypatch.setattr("eavelight.commands.relay.socketio.call", report_connection_count)

    assert network.post("/commands", build_command_request()) == {"summary": "0"}


def test_gateways_error_reaches_the_caller(network, relay):
    relay.acknowledgment = {"errorCode": "unknown_name", "summary": "No group is named Shed."}

    response = network.post("/commands", build_command_request(), error="unknown_name")

    assert response["message"] == "No group is named Shed."


@pytest.mark.parametrize(
    "acknowledgment", [None, "done", {"errorCode": "unauthenticated", "summary": None}]
)
def test_unexpected_acknowledgment_is_a_service_error(network, relay, acknowledgment):
    relay.acknowledgment = acknowledgment

    network.post("/commands", build_command_request(), error="service_unavailable")


def test_gateway_in_the_same_process_needs_no_redis(network, relay, start_redis_outage):
    start_redis_outage()

    network.post("/commands", build_command_request())

    assert len(relay.commands) == 1


def test_gateway_in_another_process_is_not_called_without_redis(
    network, relay, execute_sql, start_redis_outage
):
    execute_sql("UPDATE gateways SET socket_id = 'in-another-process'")
    start_redis_outage()

    network.post("/commands", build_command_request(), error="service_unavailable")

    assert relay.commands == []
