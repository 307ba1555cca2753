import pytest

from builders import build_configuration


@pytest.fixture
def device_ids(network, join_network):
    """Two devices, in phase 1 of a refresh to generation 1."""
    device_ids = network.add_devices(2)
    join_network("member").post("/leave")
    return device_ids


def acknowledge_phase(client, device_ids, key_phase):
    configurations = [
        build_configuration(device_id, keyGeneration=1, keyPhase=key_phase)
        for device_id in device_ids
    ]
    client.put("/configurations", {"configurations": configurations})


def get_phase(network):
    refresh = network.get()["keyRefresh"]
    return refresh and refresh["phase"]


def test_removal_adds_new_keys_and_keeps_the_old_ones(network, device_ids, dump_database):
    generations = network.get("/keys")["generations"]

    keys = {generation[name] for generation in generations for name in ("netKey", "appKey")}
    assert len(keys) == 4
    assert not any(key in dump_database() for key in keys)


def test_each_phase_waits_for_every_device(network, gateway, device_ids):
    phases = []
    for key_phase in (1, 2, 0):
        for device_id in device_ids:
            acknowledge_phase(gateway, [device_id], key_phase)
            phases.append(get_phase(network))

    assert phases == [1, 2, 2, 3, 3, None]


def test_member_cannot_advance_the_phase(network, join_network, device_ids):
    acknowledge_phase(join_network("member"), device_ids, key_phase=0)

    assert get_phase(network) == 1


def test_network_without_devices_finishes_at_once(network, join_network):
    join_network("member").post("/leave")

    assert (network.get()["keyGeneration"], get_phase(network)) == (1, None)


def test_owner_continues_without_a_named_device(network, device_ids):
    acknowledge_phase(network, device_ids[:1], key_phase=1)

    network.post("/key-refresh/skip", {"deviceIds": device_ids[1:]})

    assert get_phase(network) == 2
    assert network.get()["keyRefresh"]["skippedDeviceIds"] == device_ids[1:]


@pytest.mark.parametrize("is_forced", [False, True])
def test_removing_the_last_pending_device_advances(network, device_ids, is_forced):
    acknowledge_phase(network, device_ids[:1], key_phase=1)

    network.post("/devices/remove", {"deviceIds": device_ids[1:], "isForced": is_forced})

    assert get_phase(network) == 2


def test_device_commissioned_offline_does_not_block_a_later_phase(network, device_ids):
    acknowledge_phase(network, device_ids, key_phase=1)
    network.add_devices(1, first_address=3, keyGeneration=0)

    acknowledge_phase(network, device_ids, key_phase=2)

    assert get_phase(network) == 3


def test_removal_during_a_refresh_queues_another(network, join_network, device_ids):
    join_network("member").post("/leave")
    assert network.get()["keyRefresh"]["isAnotherQueued"]
    assert network.get()["keyGeneration"] == 1

    network.post("/key-refresh/skip", {"deviceIds": device_ids[1:]})
    acknowledge_phase(network, device_ids[:1], key_phase=0)

    refresh = network.get()["keyRefresh"]
    assert (network.get()["keyGeneration"], refresh["phase"]) == (2, 1)
    assert (refresh["isAnotherQueued"], refresh["skippedDeviceIds"]) == (False, [])
