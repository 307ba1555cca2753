import pytest

from builders import EARLY_TIME, LATE_TIME, build_configuration, create_id


@pytest.fixture
def device_id(network):
    return network.add_devices(1)[0]


def report_configurations(client, *configurations):
    client.put("/configurations", {"configurations": configurations})


def test_latest_acknowledgment_wins(network, device_id):
    latest = build_configuration(device_id, acknowledgedAt=LATE_TIME)

    report_configurations(network, latest)
    report_configurations(network, build_configuration(device_id, acknowledgedAt=EARLY_TIME))

    assert network.get_records("configurations") == {device_id: latest}


def test_unknown_device_is_ignored(network, device_id):
    configuration = build_configuration(device_id)

    report_configurations(network, build_configuration(create_id()), configuration)

    assert network.get_records("configurations") == {device_id: configuration}


def test_member_changes_only_the_schedule_fields(network, join_network, device_id):
    report = build_configuration(device_id, scheduleTable="table", keyPhase=2, isSetUp=True)

    report_configurations(join_network("member"), report)

    stored = network.get_records("configurations")[device_id]
    assert (stored["scheduleTable"], stored["keyPhase"], stored["isSetUp"]) == ("table", 0, False)


def test_unknown_key_generation_is_rejected(network, device_id):
    body = {"configurations": [build_configuration(device_id, keyGeneration=1)]}

    assert network.get_invalid_fields("PUT", "/configurations", body) == [
        "configurations.0.keyGeneration"
    ]
