from functools import partial

from builders import create_id


def test_deletes_the_account_and_its_unshared_networks(owner, network, gateway, dump_database):
    network.add_devices(2)
    network.create_invite_code()
    network.create_hook("ifttt")
    sockets = [owner.connect_socket(), gateway.connect_socket()]

    owner.delete("/me", headers={"Idempotency-Key": create_id()})

    owner.get("/me", error="unauthenticated")
    assert not any(socket.is_connected() for socket in sockets)
    assert "owner@example.com" not in dump_database()
    assert network.id not in dump_database()


def test_last_owner_of_a_shared_network_loses_nothing(owner, join_network):
    owner.create_network(name="Cabin")
    join_network("member")

    assert "Front House" in owner.delete("/me", error="last_owner")["message"]
    assert len(owner.get("/networks")["networks"]) == 2


def test_shared_network_passes_to_the_other_owner_with_new_keys(owner, join_network):
    other = join_network("owner")

    owner.delete("/me")

    assert other.get()["ownerId"] == other.account.get("/me")["id"]
    assert other.get()["keyGeneration"] == 1


def test_two_owners_cannot_both_abandon_a_member(owner, join_network, run_race):
    accounts = [owner, join_network("owner").account]
    join_network("member")

    results = run_race(*(partial(account.send, "DELETE", "/me") for account in accounts))

    assert results == ["last_owner", "ok"]
