import pytest

from builders import build_configuration, build_schedule, build_state, create_id


@pytest.fixture
def group_id(network):
    return network.add_group()


@pytest.fixture
def schedule_id(network, group_id):
    return network.add_schedule(group_id)


def report_sync(network, states=(), removed_ids=()):
    network.post("/schedules/sync-states", {"states": states, "removedIds": removed_ids})


@pytest.mark.parametrize(
    "fields",
    [
        {"repeat": "seasonal", "dateFrom": "11-15", "dateTo": "01-10", "startKind": "sunset"},
        {"repeat": "yearly", "dateFrom": "02-29", "endTime": None},
        {"repeat": "holiday", "holidayCode": "christmas", "daysBefore": 45, "endKind": "sunrise"},
    ],
    ids=lambda fields: fields["repeat"],
)
def test_saved_schedule_is_pending(network, group_id, fields):
    schedule = build_schedule(group_id, **fields)

    network.put("/schedules", {"schedules": [schedule]})

    assert network.get("/schedules")["schedules"] == [
        {**schedule, "networkId": network.id, "syncState": "pending", "isRemovalPending": False}
    ]


@pytest.mark.parametrize(
    ("expected_field", "fields"),
    [
        ("groupIds", {"groupIds": []}),
        ("startTime", {"startTime": "24:00"}),
        ("offsetMin", {"offsetMin": 181}),
        ("priority", {"priority": 0}),
        ("weekdays", {"weekdays": 0}),
        ("dateTo", {"repeat": "seasonal", "dateFrom": "11-15"}),
        ("dateFrom", {"repeat": "yearly"}),
        ("dateFrom", {"repeat": "yearly", "dateFrom": "02-30"}),
        ("holidayCode", {"repeat": "holiday"}),
        ("daysAfter", {"repeat": "holiday", "holidayCode": "christmas", "daysAfter": 46}),
        ("daysBefore", {"daysBefore": 3}),
        ("action.LightState.kelvin", {"action": build_state(kelvin=1700)}),
    ],
)
def test_invalid_range_or_combination_names_the_field(network, group_id, expected_field, fields):
    body = {"schedules": [build_schedule(group_id, **fields)]}

    assert network.get_invalid_fields("PUT", "/schedules", body) == [
        f"schedules.0.{expected_field}"
    ]


def test_unknown_scene_is_rejected(network, group_id):
    scene_id = create_id()
    body = {"schedules": [build_schedule(group_id, action={"sceneId": scene_id})]}

    assert scene_id in network.put("/schedules", body, error="not_found")["message"]


def test_update_validates_the_merged_schedule(network, schedule_id):
    assert network.get_invalid_fields(
        "PATCH", f"/schedules/{schedule_id}", {"repeat": "holiday"}
    ) == ["holidayCode"]


def test_edit_resets_the_reported_sync_state(network, schedule_id):
    report_sync(network, [{"id": schedule_id, "syncState": "synced"}])
    assert network.get_records("schedules")[schedule_id]["syncState"] == "synced"

    network.patch(f"/schedules/{schedule_id}", {"enabled": False})

    schedule = network.get_records("schedules")[schedule_id]
    assert (schedule["enabled"], schedule["syncState"]) == (False, "pending")


def test_schedule_on_no_device_is_deleted_at_once(network, schedule_id):
    network.delete(f"/schedules/{schedule_id}")

    assert network.get("/changes")["tombstones"] == [{"kind": "schedule", "id": schedule_id}]


def test_schedule_on_a_device_remains_until_its_removal_is_reported(network, schedule_id):
    [device_id] = network.add_devices(1)
    configuration = build_configuration(device_id, scheduleFingerprints=[f"{schedule_id[:8]}:1f"])
    network.put("/configurations", {"configurations": [configuration]})

    network.delete(f"/schedules/{schedule_id}")
    assert network.get_records("schedules")[schedule_id]["isRemovalPending"] is True
    network.patch(f"/schedules/{schedule_id}", {"enabled": True}, error="record_deleted")

    report_sync(network, removed_ids=[schedule_id])
    assert network.get_records("schedules") == {}


def test_report_cannot_remove_a_schedule_that_nobody_deleted(network, schedule_id):
    report_sync(network, removed_ids=[schedule_id])

    assert list(network.get_records("schedules")) == [schedule_id]


@pytest.mark.parametrize("is_deleted_first", [False, True])
def test_deleted_scene_becomes_the_action(network, group_id, schedule_id, is_deleted_first):
    state = build_state(kelvin=1800)
    scene_id = network.add_scene(group_id, state=state)

    if is_deleted_first:
        network.delete(f"/scenes/{scene_id}")
    network.patch(f"/schedules/{schedule_id}", {"action": {"sceneId": scene_id}})
    network.delete(f"/scenes/{scene_id}")

    assert network.get_records("schedules")[schedule_id]["action"] == state


def test_deleted_group_leaves_its_schedules(network, group_id, schedule_id):
    other_group_id = network.add_group()
    shared_id = network.add_schedule(group_id, groupIds=[group_id, other_group_id])

    network.delete(f"/groups/{group_id}")

    schedules = network.get_records("schedules")
    assert schedules[shared_id]["groupIds"] == [other_group_id]
    assert schedules[shared_id]["isRemovalPending"] is False
    assert schedules[schedule_id]["isRemovalPending"] is True
