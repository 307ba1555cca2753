import pytest
from sqlalchemy import event

from builders import (
    build_configuration,
    build_device,
    build_effect,
    build_group,
    build_health,
    build_light_update,
    build_scene,
    build_schedule,
    create_id,
)
from eavelight.limits import MAX_EFFECT_COUNT, MAX_GROUP_COUNT, MAX_SCHEDULE_COUNT


def test_bulk_edit_renames_and_regroups_into_a_new_group(network):
    moved_id, kept_id = network.add_devices(2)
    old_id = network.add_group(deviceIds=[moved_id, kept_id])
    new_group = build_group(name="Plaza")
    edit = {
        "id": moved_id,
        "name": "Plaza 1",
        "addGroupIds": [new_group["id"]],
        "removeGroupIds": [old_id],
    }

    network.post("/devices/bulk-edit", {"newGroups": [new_group], "devices": [edit]})

    members = {group["name"]: group["deviceIds"] for group in network.get("/changes")["groups"]}
    assert members == {"Roofline": [kept_id], "Plaza": [moved_id]}
    assert network.get_records("devices")[moved_id]["name"] == "Plaza 1"


@pytest.mark.parametrize("invalid_fields", [{"id": create_id()}, {"addGroupIds": [create_id()]}])
def test_bulk_edit_with_one_unknown_record_changes_nothing(network, invalid_fields):
    first_id, second_id = network.add_devices(2)
    records = network.get("/changes")
    edits = [{"id": first_id, "name": "Plaza 1"}, {"id": second_id, **invalid_fields}]

    network.post(
        "/devices/bulk-edit", {"newGroups": [build_group()], "devices": edits}, error="not_found"
    )

    assert network.get("/changes") == records


def send_every_bulk_request(network, size):
    device_ids = network.add_devices(size, groupIds=[network.add_group()])
    groups = [build_group(scenes=[build_scene(effect=build_effect())]) for _ in device_ids]
    edits = [
        {"id": device_id, "name": "Edited", "addGroupIds": [group["id"]]}
        for device_id, group in zip(device_ids, groups, strict=True)
    ]
    schedules = [
        build_schedule(group["id"], action={"sceneId": group["scenes"][0]["id"]})
        for group in groups
    ]
    sync_states = [{"id": schedule["id"], "syncState": "synced"} for schedule in schedules]
    replacements = [
        build_device(100 + index, replacesDeviceId=device_id)
        for index, device_id in enumerate(device_ids)
    ]

    network.patch(
        "/devices", {"devices": [{"id": device_id, "kind": "fan"} for device_id in device_ids]}
    )
    network.post("/devices/bulk-edit", {"newGroups": groups, "devices": edits})
    network.patch(
        "/groups", {"groups": [{"id": group["id"], "addDeviceIds": device_ids} for group in groups]}
    )
    network.put("/configurations", {"configurations": list(map(build_configuration, device_ids))})
    network.report_status(
        [build_health([device_id]) for device_id in device_ids],
        [build_light_update([device_id]) for device_id in device_ids],
    )
    network.put("/effects", {"effects": [build_effect() for _ in device_ids]})
    network.put("/schedules", {"schedules": schedules})
    network.post("/schedules/sync-states", {"states": sync_states, "removedIds": []})
    network.post("/devices", {"devices": replacements})
    network.post("/devices/confirm-reset", {"deviceIds": device_ids})
    for path in ["/changes", "/keys", "/status", "/effects", "/schedules"]:
        network.get(path)
    network.post(
        "/devices/remove",
        {"deviceIds": [device["id"] for device in replacements], "isForced": True},
    )


def test_query_count_does_not_grow_with_request_size(owner, engine):
    def count_queries(size):
        network = owner.create_network()
        queries = []

        def record_query(_connection, _cursor, statement, parameters, _context, is_many):
            queries.extend([statement] * (len(parameters) if is_many else 1))

        event.listen(engine, "before_cursor_execute", record_query)
        send_every_bulk_request(network, size)
        event.remove(engine, "before_cursor_execute", record_query)
        return len(queries)

    assert count_queries(40) == count_queries(2) > 0


def test_group_count_is_limited(network):
    groups = [build_group() for _ in range(MAX_GROUP_COUNT)]
    network.post("/devices/bulk-edit", {"newGroups": groups, "devices": []})

    error = network.post("/groups", build_group(), error="limit_exceeded")

    assert error["message"] == "A network holds up to 2,000 groups."
    assert len(network.get_records("groups")) == MAX_GROUP_COUNT


def test_effect_count_is_limited(network):
    network.put("/effects", {"effects": [build_effect() for _ in range(MAX_EFFECT_COUNT)]})

    network.put("/effects", {"effects": [build_effect()]}, error="limit_exceeded")

    assert len(network.get_records("effects")) == MAX_EFFECT_COUNT


def test_schedule_count_is_limited(network):
    group_id = network.add_group()
    schedules = [build_schedule(group_id) for _ in range(MAX_SCHEDULE_COUNT + 1)]
    network.put("/schedules", {"schedules": schedules[1:]})

    network.put("/schedules", {"schedules": schedules[:1]}, error="limit_exceeded")

    assert len(network.get_records("schedules")) == MAX_SCHEDULE_COUNT
