from functools import partial

import pytest

from builders import build_group, build_scene


def get_names(network):
    return sorted(group["name"] for group in network.get("/groups")["groups"])


@pytest.mark.parametrize(
    ("stored_name", "requested_name", "expected_name"),
    [
        ("Porch", "Porch", "Porch 2"),
        ("Front porch", " FRONT  PORCH ", "FRONT PORCH 2"),
        ("Pat's deck", "Pat\u2019s deck", "Pat\u2019s deck 2"),
        ("a" * 80, "a" * 80, "a" * 78 + " 2"),
        ("a" * 77 + " bc", "a" * 77 + " bc", "a" * 77 + " 2"),
    ],
)
def test_name_in_use_gets_a_number(network, stored_name, requested_name, expected_name):
    network.add_group(name=stored_name)

    group_id = network.add_group(name=requested_name)

    assert network.get_records("groups")[group_id]["name"] == expected_name


def test_numbered_group_keeps_its_members_and_scenes(network):
    device_ids, scene = network.add_devices(2), build_scene()
    network.add_group(name="Porch")

    group_id = network.add_group(name="Porch", deviceIds=device_ids, scenes=[scene])

    assert network.get_records("groups")[group_id]["deviceIds"] == device_ids
    assert network.get_records("scenes")[scene["id"]]["groupId"] == group_id


def test_bulk_edit_uses_the_lowest_unused_numbers(network):
    network.add_group(name="Porch 3")
    groups = [build_group(name="Porch") for _ in range(3)]

    network.post("/devices/bulk-edit", {"newGroups": groups, "devices": []})

    assert get_names(network) == ["Porch", "Porch 2", "Porch 3", "Porch 4"]


def test_concurrent_creations_get_distinct_names(network, run_race):
    groups = [build_group(name="Porch") for _ in range(2)]

    run_race(*(partial(network.send, "POST", "/groups", group) for group in groups))

    assert get_names(network) == ["Porch", "Porch 2"]


def test_name_of_a_deleted_group_is_free(network):
    network.delete(f"/groups/{network.add_group(name='Porch')}")

    network.add_group(name="Porch")

    assert get_names(network) == ["Porch"]


def test_name_in_another_network_is_free(owner, network):
    owner.create_network().add_group(name="Porch")

    network.add_group(name="Porch")

    assert get_names(network) == ["Porch"]
