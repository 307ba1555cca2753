import pytest

from builders import create_id
from tests.clients import run_concurrently

LEASE_SIZE = 2**18
CREATOR_ID = create_id()


@pytest.fixture
def network(owner):
    return owner.create_network(controllerId=CREATOR_ID)


def request_lease(client, controller_id=None, iv_index=0, is_renewal=False):
    """Return (address, IV index, start, end). Without an ID, the controller is a new one."""
    path = f"/controllers/{controller_id or create_id()}/lease"
    lease = client.put(path, {"ivIndex": iv_index, "isRenewal": is_renewal})
    return lease["address"], lease["ivIndex"], lease["sequenceStart"], lease["sequenceEnd"]


def request_block(client, kind):
    block = client.post("/address-blocks", {"kind": kind, "controllerId": CREATOR_ID})
    return block["start"], block["end"]


def add_light(network, replay_list_size):
    [device_id] = network.add_devices(1)
    network.patch("/devices", {"devices": [{"id": device_id, "replayListSize": replay_list_size}]})


def test_creator_holds_the_lease_that_it_used_offline(network):
    assert request_lease(network, CREATOR_ID) == (0x7FFF, 0, 0, LEASE_SIZE)


def test_second_phone_gets_its_own_address(join_network):
    assert request_lease(join_network("member")) == (0x7FFE, 0, 0, LEASE_SIZE)


def test_another_user_cannot_take_a_lease_by_its_controller_id(join_network):
    assert request_lease(join_network("member"), CREATOR_ID)[0] == 0x7FFE


def test_renewal_extends_the_lease(network):
    assert request_lease(network, CREATOR_ID, is_renewal=True) == (0x7FFF, 0, 0, 2 * LEASE_SIZE)


def test_new_iv_index_restarts_the_sequence(network):
    request_lease(network, CREATOR_ID, is_renewal=True)

    assert request_lease(network, CREATOR_ID, iv_index=3) == (0x7FFF, 3, 0, LEASE_SIZE)
    assert network.get()["ivIndex"] == 3


def test_implausible_iv_index_is_rejected(network):
    body = {"ivIndex": 43, "isRenewal": False}

    assert network.get_invalid_fields("PUT", f"/controllers/{CREATOR_ID}/lease", body) == [
        "ivIndex"
    ]


def test_address_released_by_sign_out_is_reassigned_above_its_lease(owner, join_network):
    member = join_network("member")

    owner.post("/auth/sign-out")

    assert request_lease(member) == (0x7FFF, 0, LEASE_SIZE, 2 * LEASE_SIZE)


def test_reassigned_address_never_returns_to_an_earlier_iv_index(owner, network, join_network):
    member = join_network("member")
    request_lease(network, CREATOR_ID, iv_index=2)

    owner.post("/auth/sign-out")

    assert request_lease(member) == (0x7FFF, 2, LEASE_SIZE, 2 * LEASE_SIZE)


def test_twelve_reinstalls_fit_a_replay_list_of_ten(network, sign_in):
    add_light(network, replay_list_size=10)
    sequence_ends = {0x7FFF: LEASE_SIZE}

    for _ in range(12):
        phone = sign_in("owner@example.com").open_network(network.id)
        address, _, start, end = request_lease(phone)
        assert start >= sequence_ends.get(address, 0)
        sequence_ends[address] = end

    assert len(sequence_ends) == 10


def test_full_replay_list_displaces_the_least_recently_used_address(network):
    add_light(network, replay_list_size=2)
    tablet_id = create_id()
    request_lease(network, tablet_id)
    request_lease(network, CREATOR_ID)

    assert request_lease(network) == (0x7FFE, 0, LEASE_SIZE, 2 * LEASE_SIZE)
    assert request_lease(network, tablet_id) == (0x7FFF, 0, LEASE_SIZE, 2 * LEASE_SIZE)


def test_full_replay_list_never_displaces_another_user(network, join_network):
    add_light(network, replay_list_size=1)
    body = {"ivIndex": 0, "isRenewal": False}

    response = join_network("member").send("PUT", f"/controllers/{create_id()}/lease", body)

    assert (response.status_code, response.json["code"]) == (409, "no_controller_address")


def test_gateway_gets_the_whole_sequence_range(gateway):
    assert request_lease(gateway) == (0x7FFE, 0, 0, 2**24)


def test_exhausted_address_is_reused_only_under_a_new_iv_index(network, gateway, execute_sql):
    request_lease(gateway)
    execute_sql("DELETE FROM gateways")

    assert request_lease(network)[0] == 0x7FFD
    assert request_lease(network, iv_index=1) == (0x7FFE, 1, 0, LEASE_SIZE)


def test_concurrent_phones_get_different_addresses(network):
    leases = run_concurrently(request_lease, [network] * 6)

    assert len({lease[0] for lease in leases}) == 6


def test_blocks_follow_those_of_the_creator(network):
    assert request_block(network, "unicast") == (0x0201, 0x0401)
    assert request_block(network, "group") == (0xC021, 0xC041)


def test_concurrent_blocks_do_not_overlap(network):
    blocks = run_concurrently(lambda kind: request_block(network, kind), ["unicast"] * 3)

    assert sorted(blocks) == [(0x0201, 0x0401), (0x0401, 0x0601), (0x0601, 0x0801)]


def test_blocks_skip_an_address_that_the_server_assigned(network):
    group_id = network.add_group()

    assert network.get_records("groups")[group_id]["meshGroupAddress"] == 0xC021
    assert request_block(network, "group") == (0xC022, 0xC042)


def test_blocks_end_at_the_unicast_limit(network):
    network.add_devices(1, first_address=31_990)

    assert request_block(network, "unicast") == (31_991, 32_001)
    network.post(
        "/address-blocks", {"kind": "unicast", "controllerId": CREATOR_ID}, error="limit_exceeded"
    )
