import pytest

from builders import build_group, create_id
from tests.clients import run_concurrently


def test_group_list_matches_the_change_feed(network):
    group_id = network.add_group(deviceIds=network.add_devices(2))
    network.delete(f"/groups/{network.add_group()}")

    assert network.get("/groups")["groups"] == [network.get_records("groups")[group_id]]


def test_group_list_identifies_the_fans(network):
    _light_id, fan_id = network.add_devices(2)

    network.patch("/devices", {"devices": [{"id": fan_id, "kind": "fan"}]})

    assert network.get("/groups")["fanIds"] == [fan_id]


def test_concurrent_membership_edits_merge(network):
    first_id, second_id, third_id = network.add_devices(3)
    group_id = network.add_group(deviceIds=[first_id, second_id])
    edits = [{"addDeviceIds": [third_id]}, {"removeDeviceIds": [first_id]}, {"name": "Eaves"}]

    run_concurrently(lambda edit: network.patch(f"/groups/{group_id}", edit), edits)

    group = network.get_records("groups")[group_id]
    assert (group["name"], group["deviceIds"]) == ("Eaves", [second_id, third_id])


def test_stale_order_neither_adds_nor_drops_members(network):
    first_id, second_id, third_id, outside_id = network.add_devices(4)
    group_id = network.add_group(deviceIds=[first_id, second_id, third_id])

    network.patch(f"/groups/{group_id}", {"deviceOrder": [third_id, outside_id, first_id]})

    assert network.get_records("groups")[group_id]["deviceIds"] == [third_id, first_id, second_id]


def test_removed_and_unknown_devices_are_not_added(network):
    removed_id, kept_id = network.add_devices(2)
    network.post("/devices/remove", {"deviceIds": [removed_id], "isForced": False})

    group_id = network.add_group(deviceIds=[removed_id, create_id(), kept_id, kept_id])

    assert network.get_records("groups")[group_id]["deviceIds"] == [kept_id]


def test_address_of_a_deleted_group_is_never_reused(network):
    network.delete(f"/groups/{network.add_group(meshGroupAddress=0xC001)}")

    error = network.post("/groups", build_group(meshGroupAddress=0xC001), error="address_conflict")

    assert "0xC001" in error["message"]


def test_zones_do_not_nest(network):
    group_id = network.add_group()
    inner_id = network.add_group(kind="zone", groupIds=[group_id])

    outer_id = network.add_group(kind="zone", groupIds=[inner_id, group_id])

    assert network.get_records("groups")[outer_id]["groupIds"] == [group_id]


@pytest.mark.parametrize(("kind", "field"), [("zone", "deviceIds"), ("group", "groupIds")])
def test_new_group_rejects_the_wrong_kind_of_member(network, kind, field):
    body = build_group(kind=kind) | {field: [create_id()]}

    assert network.get_invalid_fields("POST", "/groups", body) == [field]


@pytest.mark.parametrize(("kind", "field"), [("zone", "addDeviceIds"), ("group", "addGroupIds")])
def test_update_rejects_the_wrong_kind_of_member(network, kind, field):
    path = f"/groups/{network.add_group(kind=kind)}"

    assert network.get_invalid_fields("PATCH", path, {field: [create_id()]}) == [field]


def test_deleted_group_leaves_zones_and_takes_its_scenes(network):
    group_id = network.add_group()
    scene_id = network.add_scene(group_id)
    zone_id = network.add_group(kind="zone", groupIds=[group_id])

    network.delete(f"/groups/{group_id}")

    assert network.get_records("groups")[zone_id]["groupIds"] == []
    assert network.get_records("tombstones").keys() == {group_id, scene_id}


def test_delete_wins_over_later_edits(network):
    group_id = network.add_group()
    network.delete(f"/groups/{group_id}")

    network.patch(f"/groups/{group_id}", {"name": "Eaves"}, error="record_deleted")
    network.post("/groups", build_group(id=group_id), error="record_deleted")
    network.delete(f"/groups/{group_id}")

    assert network.get_records("groups") == {}


def test_membership_batch_moves_devices_with_one_activity_entry(network):
    first_id, second_id = network.add_devices(2)
    source_id = network.add_group(deviceIds=[first_id])
    target_id = network.add_group(deviceIds=[second_id])
    edits = [
        {"id": source_id, "removeDeviceIds": [first_id]},
        {"id": target_id, "addDeviceIds": [first_id], "deviceOrder": [first_id]},
    ]

    network.patch("/groups", {"groups": edits})

    members = {group["id"]: group["deviceIds"] for group in network.get("/groups")["groups"]}
    [entry] = network.get("/activity?limit=1")["entries"]
    assert members == {source_id: [], target_id: [first_id, second_id]}
    assert (entry["action"], entry["subjectCount"]) == ("groupChanged", 2)


def test_membership_batch_skips_deleted_groups_and_devices(network):
    device_ids = network.add_devices(2)
    group_ids = [network.add_group(), network.add_group()]
    network.post("/devices/remove", {"deviceIds": device_ids[:1], "isForced": True})
    network.delete(f"/groups/{group_ids[0]}")
    edits = [{"id": group_id, "addDeviceIds": device_ids} for group_id in group_ids]

    network.patch("/groups", {"groups": edits})

    assert [group["deviceIds"] for group in network.get("/groups")["groups"]] == [device_ids[1:]]


def test_membership_batch_rejects_devices_for_a_zone(network):
    body = {"groups": [{"id": network.add_group(kind="zone"), "addDeviceIds": [create_id()]}]}

    assert network.get_invalid_fields("PATCH", "/groups", body) == ["groups.0.addDeviceIds"]
