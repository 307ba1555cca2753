import pytest

from tests.clients import run_concurrently

TABLE_NAMES = [
    "devices",
    "configurations",
    "groups",
    "scenes",
    "effects",
    "schedules",
    "tombstones",
]


def pull_changes(network, limit, cursor=""):
    """Return the records of every page, by table name."""
    records = {name: [] for name in TABLE_NAMES}
    while True:
        page = network.get(f"/changes?limit={limit}&cursor={cursor}")
        for name in TABLE_NAMES:
            records[name] += page[name]
        if not page["hasMore"]:
            return records
        cursor = page["cursor"]


@pytest.mark.parametrize("limit", [1, 2, 3, 7])
def test_pages_contain_each_record_once(network, limit):
    group_id = network.add_group(deviceIds=network.add_devices(5))
    network.add_schedule(group_id, action={"sceneId": network.add_scene(group_id)})
    network.add_effect()
    network.delete(f"/effects/{network.add_effect()}")

    records = pull_changes(network, limit)

    assert records == pull_changes(network, limit=100)
    assert [len(records[name]) for name in TABLE_NAMES] == [5, 5, 1, 1, 1, 1, 1]


def test_cursor_returns_only_later_changes(network):
    device_ids = network.add_devices(3)
    cursor = network.get("/changes")["cursor"]

    network.patch("/devices", {"devices": [{"id": device_ids[1], "name": "Peak"}]})

    records = pull_changes(network, 100, cursor)
    assert [device["name"] for device in records.pop("devices")] == ["Peak"]
    assert not any(records.values())


def test_edit_between_pages_is_not_missed(network):
    device_ids = network.add_devices(4)
    first_page = network.get("/changes?limit=4")

    network.patch(
        "/devices", {"devices": [{"id": device_id, "name": "Peak"} for device_id in device_ids]}
    )

    devices = pull_changes(network, 4, first_page["cursor"])["devices"]
    assert [device["name"] for device in devices] == ["Peak"] * 4


def test_each_concurrent_write_increments_the_revision_once(network):
    revision = network.get()["revision"]

    run_concurrently(lambda address: network.add_devices(2, address), [10, 20, 30, 40])

    assert network.get()["revision"] == revision + 4


def test_malformed_cursor_names_the_field(network):
    assert network.get_invalid_fields("GET", "/changes?cursor=12") == ["cursor"]


@pytest.mark.parametrize("assignment", ["feed_epoch = 1", "revision = revision - 1"])
def test_cursor_from_before_a_restore_has_expired(network, execute_sql, assignment):
    cursor = network.get("/changes")["cursor"]

    execute_sql(f"UPDATE networks SET {assignment}")

    network.get(f"/changes?cursor={cursor}", error="cursor_expired")


def test_first_load_after_a_restore_pages_through_every_record(network, execute_sql):
    device_ids = network.add_devices(5)

    execute_sql("UPDATE networks SET feed_epoch = extract(epoch FROM now())")

    assert {device["id"] for device in pull_changes(network, 2)["devices"]} == set(device_ids)
