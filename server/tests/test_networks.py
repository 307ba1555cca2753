import pytest

from builders import (
    EARLY_TIME,
    LATE_TIME,
    build_configuration,
    build_device,
    build_health,
    build_network,
)


def test_new_network_is_listed_with_no_devices_and_the_owner_role(owner):
    created = owner.post("/networks", build_network(name="Front House"))

    assert owner.get("/networks") == {"networks": [created]}
    assert (created["name"], created["deviceCount"], created["role"]) == ("Front House", 0, "owner")
    assert created["permissions"] == ["control", "commission", "manage"]


def test_creating_twice_returns_the_same_network(owner):
    body = build_network()

    assert owner.post("/networks", body) == owner.post("/networks", body)


def test_another_user_cannot_claim_a_network_id(network, sign_in):
    neighbor = sign_in("neighbor@example.com")

    neighbor.post("/networks", build_network(id=network.id), error="conflict")

    assert neighbor.get("/networks") == {"networks": []}


def test_location_update_increments_the_revision(network):
    revision = network.get()["revision"]

    updated = network.patch(
        "", {"latitude": 40.7, "longitude": -74, "timezone": "america/new york"}
    )

    assert updated == network.get()
    assert (updated["latitude"], updated["timezone"]) == (40.7, "America/New_York")
    assert updated["revision"] == revision + 1


def test_one_coordinate_alone_is_rejected(network):
    assert network.get_invalid_fields("PATCH", "", {"latitude": 39.74}) == ["longitude"]


def test_deleting_a_network_leaves_none_of_its_rows(network, gateway, dump_database):
    group_id = network.add_group(deviceIds=network.add_devices(2))
    network.add_schedule(group_id, action={"sceneId": network.add_scene(group_id)})

    network.delete()

    assert network.id not in dump_database()


def test_keys_are_returned_but_never_stored_in_clear(owner, dump_database):
    keys = {"netKey": "a1" * 16, "appKey": "b2" * 16}
    network = owner.create_network(**keys)
    [device_id] = network.add_devices(1, deviceKey="c3" * 16)

    assert network.get("/keys") == {
        "keyVersion": 2,
        "generations": [{"generation": 0, **keys}],
        "deviceKeys": {device_id: "c3" * 16},
    }
    assert not any(byte * 16 in dump_database() for byte in ["a1", "b2", "c3"])


@pytest.mark.parametrize(("role", "key_count"), [("installer", 1), ("gateway", 1), ("member", 0)])
def test_device_keys_depend_on_the_role(network, join_network, gateway, role, key_count):
    network.post("/devices", {"devices": [build_device(1)]})
    client = gateway if role == "gateway" else join_network(role)

    assert len(client.get("/keys")["deviceKeys"]) == key_count


def test_overview_counts_each_network_separately(owner, network):
    owner.create_network(name="Cabin")
    device_ids = network.add_devices(4)
    network.report_status(
        [build_health(device_ids[:2]), build_health(device_ids[2:3], state="offline")]
    )
    network.add_schedule(network.add_group())
    configurations = [
        build_configuration(device_ids[0], scheduleValidUntil=LATE_TIME),
        build_configuration(device_ids[1], scheduleValidUntil=EARLY_TIME),
    ]
    network.put("/configurations", {"configurations": configurations})

    house, cabin = owner.get("/overview")["networks"]

    assert house == {
        "network": network.get(),
        "onlineDeviceCount": 2,
        "offlineDeviceCount": 1,
        "failedDeviceCount": 0,
        "scheduleCount": 1,
        "pendingScheduleCount": 1,
        "failedScheduleCount": 0,
        "scheduleValidUntil": EARLY_TIME,
    }
    assert (cabin["onlineDeviceCount"], cabin["scheduleValidUntil"]) == (0, None)
