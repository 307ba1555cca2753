from functools import partial

import pytest

from builders import create_id
from tests.clients import read_events

LEASE_REQUEST = {"ivIndex": 0, "isRenewal": False}


def test_role_change_notifies_the_user_and_changes_the_keys_they_get(network, join_network):
    network.add_devices(1)
    member = join_network("member")
    socket = member.connect_socket()
    key_version = member.get()["keyVersion"]

    network.patch(network.get_membership_path(member), {"role": "installer"})

    assert read_events(socket, "networks") == [{}]
    assert member.get()["keyVersion"] > key_version
    assert len(member.get("/keys")["deviceKeys"]) == 1


def test_last_owner_cannot_leave_or_be_removed_or_demoted(network):
    network.create_invite_code(role="owner")
    path = network.get_membership_path(network)

    network.post("/leave", error="last_owner")
    network.delete(path, error="last_owner")
    network.patch(path, {"role": "member"}, error="last_owner")

    assert [item["role"] for item in network.get("/members")["members"]] == ["owner", "owner"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_two_owners_cannot_both_give_up_ownership(network, join_network, run_race, method):
    requests = [
        partial(owner.send, method, network.get_membership_path(owner), {"role": "member"})
        for owner in (network, join_network("owner"))
    ]

    assert run_race(*requests) == ["last_owner", "ok"]


def test_two_owners_cannot_remove_each_other(network, join_network, run_race):
    other = join_network("owner")

    results = run_race(
        partial(network.send, "DELETE", network.get_membership_path(other)),
        partial(other.send, "DELETE", network.get_membership_path(network)),
    )

    assert results == ["not_found", "ok"]


def test_owner_id_moves_when_the_first_owner_leaves(network, join_network):
    other = join_network("owner")

    network.post("/leave")

    assert other.get()["ownerId"] == other.account.get("/me")["id"]
    assert network.account.get("/networks") == {"networks": []}


def test_removal_closes_sockets_and_ends_events(network, join_network):
    member = join_network("member")
    socket = member.connect_socket()

    network.delete(network.get_membership_path(member))
    new_socket = member.connect_socket()
    network.add_group()

    assert not socket.is_connected()
    assert new_socket.get_received() == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_codes_that_a_former_owner_could_read_are_revoked(network, join_network, sign_in, method):
    other = join_network("owner")
    invite_codes = [network.create_invite_code(), other.create_invite_code()]
    pairing_code = other.post("/gateway/pairing-code")["code"]

    network.request(method, network.get_membership_path(other), {"role": "member"})

    guest = sign_in("guest@example.com")
    for code in invite_codes:
        guest.post("/invites/accept", {"code": code}, error="invite_unknown")
    guest.post("/gateways/pair", {"code": pairing_code, "name": "Van"}, error="invalid_code")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_invites_stay_open_when_an_installer_loses_the_role(network, join_network, sign_in, method):
    path = network.get_membership_path(join_network("installer"))
    code = network.create_invite_code()

    network.request(method, path, {"role": "member"})

    assert sign_in("guest@example.com").accept_invite(code).id == network.id


def test_removal_disables_the_hook_tokens_that_the_person_saw(network, join_network, relay):
    other = join_network("owner")
    kept_hook, ended_hook = network.create_hook("voice"), other.create_hook("voice")

    network.delete(network.get_membership_path(other))

    ended_hook.client.post("", {"phrase": "off"}, error="unauthenticated")
    kept_hook.client.post("", {"phrase": "off"})


def test_removal_releases_the_controller_address(network, join_network):
    member = join_network("member")
    old_lease = member.put(f"/controllers/{create_id()}/lease", LEASE_REQUEST)

    member.post("/leave")

    new_lease = network.put(f"/controllers/{create_id()}/lease", LEASE_REQUEST)
    assert new_lease["address"] == old_lease["address"]
    assert new_lease["sequenceStart"] == old_lease["sequenceEnd"]


def test_repeated_removal_refreshes_the_keys_once(network, join_network):
    path = network.get_membership_path(join_network("member"))

    network.delete(path)
    network.delete(path)

    assert network.get()["keyGeneration"] == 1


def test_activity_records_each_step(network, join_network):
    path = network.get_membership_path(join_network("member"))
    network.patch(path, {"role": "installer"})
    network.delete(path)

    actions = [entry["action"] for entry in network.get("/activity?limit=4")["entries"]]

    assert actions == ["memberRemoved", "roleChanged", "memberJoined", "inviteCreated"]
