"""Counts the rows that PostgreSQL reads while its statistics still describe a small network."""

import pytest
from sqlalchemy import event

from builders import EARLY_TIME, build_configuration, build_health
from eavelight.notifications.tasks import detect_incidents

DEVICE_COUNT = 500
MAX_LINEAR_READ_COUNT = 20 * DEVICE_COUNT
# PostgreSQL caches a foreign key check's plan after 5 executions.
PLAN_CACHING_DEVICE_COUNT = 10
READ_COUNT_QUERY = (
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'devices'"
)


@pytest.fixture(autouse=True)
def analyze_small_network(network, execute_sql):
    network.add_devices(1, first_address=1_000)
    execute_sql("ANALYZE devices, configurations")
    network.add_devices(PLAN_CACHING_DEVICE_COUNT, first_address=2_000)


@pytest.fixture
def count_device_reads(engine):
    def count_reads(send_request):
        totals = []

        def record_total(_connection, cursor, *_arguments):
            totals.extend(cursor.connection.execute(READ_COUNT_QUERY).fetchone())

        event_names = ["before_cursor_execute", "after_cursor_execute"]
        for event_name in event_names:
            event.listen(engine, event_name, record_total)
        send_request()
        for event_name in event_names:
            event.remove(engine, event_name, record_total)
        return sum(after - before for before, after in zip(totals[::2], totals[1::2], strict=True))

    return count_reads


def test_bulk_creation_reads_a_few_rows_for_each_device(network, count_device_reads):
    read_count = count_device_reads(lambda: network.add_devices(DEVICE_COUNT))

    assert read_count < MAX_LINEAR_READ_COUNT


def test_change_page_does_not_read_the_whole_network(network, count_device_reads):
    network.add_devices(DEVICE_COUNT)

    read_count = count_device_reads(lambda: network.get("/changes?limit=100"))

    assert read_count < DEVICE_COUNT


def test_incident_detection_reads_a_few_rows_for_each_device(
    network, count_device_reads, monkeypatch
):
    monkeypatch.setattr("eavelight.notifications.incidents.REPORT_DELAYS_BY_KIND", {})
    device_ids = network.add_devices(DEVICE_COUNT)
    reports = [
        build_configuration(device_id, scheduleValidUntil=EARLY_TIME) for device_id in device_ids
    ]
    network.put("/configurations", {"configurations": reports})
    network.add_schedule(network.add_group())
    network.report_status([build_health(device_ids, state="offline")])

    assert count_device_reads(detect_incidents) < MAX_LINEAR_READ_COUNT
