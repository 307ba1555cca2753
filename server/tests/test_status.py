from builders import EARLY_TIME, LATE_TIME, build_health, build_light_update, build_state


def test_latest_light_state_wins_for_each_device(network):
    first_id, second_id = network.add_devices(2)
    late_update = build_light_update([first_id], changedAt=LATE_TIME, state=build_state(on=False))

    network.report_status(light_states=[late_update])
    network.report_status(light_states=[build_light_update([first_id, second_id])])

    assert network.get("/status")["lightStates"] == [build_light_update([second_id]), late_update]


def test_latest_report_within_a_request_wins(network):
    device_ids = network.add_devices(1)
    latest = build_health(device_ids, state="offline", observedAt=LATE_TIME)

    network.report_status([latest, build_health(device_ids)])

    assert network.get("/status")["health"] == [latest]


def test_report_from_a_wrong_clock_does_not_block_later_ones(network):
    device_ids = network.add_devices(1)
    network.report_status(
        light_states=[build_light_update(device_ids, changedAt="2106-02-07T06:28:15Z")]
    )

    network.report_status(light_states=[build_light_update(device_ids)])

    assert network.get("/status")["lightStates"] == [build_light_update(device_ids)]


def test_only_an_online_report_sets_last_seen(network):
    [device_id] = network.add_devices(1)

    network.report_status([build_health([device_id], observedAt=EARLY_TIME)])
    network.report_status([build_health([device_id], state="offline", observedAt=LATE_TIME)])

    device = network.get_records("devices")[device_id]
    assert (device["state"], device["lastSeenAt"]) == ("offline", EARLY_TIME)


def test_status_does_not_increment_the_revision(network):
    device_ids = network.add_devices(1)
    revision = network.get()["revision"]

    network.report_status([build_health(device_ids)], [build_light_update(device_ids)])

    assert network.get()["revision"] == revision


def test_renaming_a_device_keeps_its_status(network):
    [device_id] = network.add_devices(1)
    network.report_status([build_health([device_id])], [build_light_update([device_id])])
    status = network.get("/status")

    network.patch("/devices", {"devices": [{"id": device_id, "name": "Peak"}]})

    assert network.get("/status") == status


def test_report_cannot_reach_a_device_of_another_network(network, sign_in):
    other = sign_in("neighbor@example.com").create_network()

    network.report_status([build_health(other.add_devices(1))])

    assert other.get("/status") == {"health": [], "lightStates": []}
