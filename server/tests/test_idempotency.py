from datetime import timedelta

from builders import build_group, create_id
from tests.clients import run_concurrently

HEADERS = {"Idempotency-Key": "edit-1"}
BLOCK_REQUEST = {"kind": "unicast", "controllerId": create_id()}


def request_block(client):
    return client.post("/address-blocks", BLOCK_REQUEST, headers=HEADERS)


def test_retry_does_not_undo_a_later_edit(network):
    first_response = network.patch("", {"name": "First"}, headers=HEADERS)
    network.patch("", {"name": "Second"})

    assert network.patch("", {"name": "First"}, headers=HEADERS) == first_response
    assert network.get()["name"] == "Second"


def test_concurrent_duplicates_are_applied_once(network):
    blocks = run_concurrently(request_block, [network] * 4)

    assert {block["start"] for block in blocks} == {0x0201}


def test_keys_of_different_users_are_independent(network, join_network):
    assert request_block(network) != request_block(join_network("installer"))


def test_rejected_write_does_not_consume_its_key(network):
    network.post("/groups", build_group(name=""), headers=HEADERS, error="invalid_request")

    network.post("/groups", build_group(), headers=HEADERS)

    assert len(network.get_records("groups")) == 1


def test_retried_network_deletion_succeeds(network):
    network.delete(headers=HEADERS)

    assert network.send("DELETE", headers=HEADERS).status_code == 204


def test_key_cannot_be_reused_for_another_route(network):
    request_block(network)

    assert network.get_invalid_fields("POST", "/groups", build_group(), headers=HEADERS) == [
        "Idempotency-Key"
    ]


def test_session_extension_does_not_commit_part_of_a_write(owner, execute_sql, monkeypatch):
    monkeypatch.setattr("eavelight.accounts.sessions.SESSION_EXTENSION_INTERVAL", timedelta(0))

    owner.post("/invites/accept", {"code": "ABCD2345"}, headers=HEADERS, error="invite_unknown")

    assert execute_sql("SELECT key FROM idempotency_keys") == []
