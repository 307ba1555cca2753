import pytest

from builders import build_device, create_id


def remove_devices(network, device_ids, is_forced=False):
    network.post("/devices/remove", {"deviceIds": device_ids, "isForced": is_forced})


def test_new_devices_join_their_group_in_order(network):
    group_id = network.add_group()

    device_ids = network.add_devices(5, groupIds=[group_id])

    assert network.get_records("groups")[group_id]["deviceIds"] == device_ids
    assert network.get()["deviceCount"] == 5


def test_new_device_is_not_yet_configured(network):
    [device_id] = network.add_devices(1)

    assert network.get_records("devices")[device_id]["state"] == "provisioning"
    assert network.get_records("configurations")[device_id]["isSetUp"] is False


def test_device_is_kept_when_its_group_no_longer_exists(network):
    group_id = network.add_group()
    network.delete(f"/groups/{group_id}")

    device_ids = network.add_devices(1, groupIds=[group_id, create_id()])

    assert list(network.get("/keys")["deviceKeys"]) == device_ids


def test_uploading_a_device_again_changes_nothing(network):
    body = {"devices": [build_device(1)]}
    network.post("/devices", body)
    records = network.get("/changes")

    network.post("/devices", body)

    assert network.get("/changes") == records


@pytest.mark.parametrize("addresses", [[10, 4], [10, 10]], ids=["stored element", "same batch"])
def test_overlapping_address_rejects_the_whole_batch(network, addresses):
    device_ids = network.add_devices(1, first_address=2, elementCount=3)
    body = {"devices": [build_device(address) for address in addresses]}

    network.post("/devices", body, error="address_conflict")

    assert list(network.get_records("devices")) == device_ids


def test_address_of_a_deleted_device_is_never_reused(network):
    remove_devices(network, network.add_devices(1), is_forced=True)

    error = network.post("/devices", {"devices": [build_device(1)]}, error="address_conflict")

    assert "0x0001" in error["message"]


def test_elements_cannot_reach_the_controller_addresses(network):
    body = {"devices": [build_device(31_999, elementCount=4)]}

    assert "32000" in network.post("/devices", body, error="limit_exceeded")["message"]


def test_updates_to_different_fields_merge(network):
    [device_id] = network.add_devices(1)

    network.patch("/devices", {"devices": [{"id": device_id, "name": 'Peak "A" \\ 🎄'}]})
    network.patch("/devices", {"devices": [{"id": device_id, "capabilities": ["rgb", "dim"]}]})

    device = network.get_records("devices")[device_id]
    assert (device["name"], device["capabilities"]) == ('Peak "A" \\ 🎄', ["rgb", "dim"])


def test_update_of_a_deleted_device_is_gone(network):
    [device_id] = network.add_devices(1)
    remove_devices(network, [device_id], is_forced=True)

    response = network.send("PATCH", "/devices", {"devices": [{"id": device_id, "name": "Peak"}]})

    assert (response.status_code, response.json["code"]) == (410, "record_deleted")


def test_deleted_device_does_not_block_the_rest_of_an_update(network):
    device_ids = network.add_devices(2)
    remove_devices(network, device_ids[:1], is_forced=True)

    network.patch(
        "/devices", {"devices": [{"id": device_id, "name": "Peak"} for device_id in device_ids]}
    )

    assert [device["name"] for device in network.get_records("devices").values()] == ["Peak"]


def test_removed_device_leaves_its_groups_but_keeps_its_key(network):
    device_ids = network.add_devices(2)
    group_id = network.add_group(deviceIds=device_ids)

    remove_devices(network, device_ids[:1])

    assert network.get_records("groups")[group_id]["deviceIds"] == device_ids[1:]
    assert network.get()["deviceCount"] == 1
    assert network.get("/keys")["deviceKeys"].keys() == set(device_ids)


def test_reset_confirmation_deletes_only_removed_devices(network):
    removed_id, kept_id = network.add_devices(2)
    remove_devices(network, [removed_id])

    network.post("/devices/confirm-reset", {"deviceIds": [removed_id, kept_id]})

    assert network.get("/changes")["tombstones"] == [{"kind": "device", "id": removed_id}]
    assert list(network.get_records("configurations")) == [kept_id]
    assert list(network.get("/keys")["deviceKeys"]) == [kept_id]


def test_replacement_takes_the_name_position_and_pixel_layout(network):
    first_id, old_id, last_id = network.add_devices(3)
    group_id = network.add_group(deviceIds=[first_id, old_id, last_id])
    settings = {"name": "Peak", "pixelCount": 60, "isReversed": True}
    network.patch("/devices", {"devices": [{"id": old_id, **settings}]})

    [new_id] = network.add_devices(1, 10, replacesDeviceId=old_id, groupIds=[group_id])

    devices = network.get_records("devices")
    assert settings.items() <= devices[new_id].items()
    assert devices[old_id]["isRemovalPending"] is True
    assert network.get_records("groups")[group_id]["deviceIds"] == [first_id, new_id, last_id]


def test_reprovisioned_device_replaces_its_own_record(network):
    [old_id] = network.add_devices(1, uuid="ab" * 16)

    new_ids = network.add_devices(1, 10, uuid="ab" * 16, replacesDeviceId=old_id)

    assert list(network.get_records("devices")) == new_ids


def test_device_cannot_replace_itself(network):
    device_id = create_id()
    body = {"devices": [build_device(1, id=device_id, replacesDeviceId=device_id)]}

    assert network.get_invalid_fields("POST", "/devices", body) == ["devices"]
