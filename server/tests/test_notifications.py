import smtplib
from datetime import UTC, datetime, timedelta

import pytest

from builders import build_configuration, build_health
from eavelight.mail import deliver_mail
from eavelight.notifications.tasks import detect_incidents, send_notification_mail
from tests.clients import read_events, run_concurrently


@pytest.fixture
def run_detection(execute_sql):
    """Return a function that detects incidents now, and again after `duration`."""

    def detect_incidents_twice(duration="5 minutes"):
        detect_incidents()
        columns = ["first_detected_at", "last_detected_at", "reported_at"]
        changes = ", ".join(f"{name} = {name} - interval '{duration}'" for name in columns)
        execute_sql(f"UPDATE incidents SET {changes}")
        detect_incidents()

    return detect_incidents_twice


@pytest.fixture
def failed_schedule(network):
    network.add_failed_schedule()


def list_values(account, field="title"):
    return [item[field] for item in account.get("/notifications")["notifications"]]


def report_health(network, device_ids, state):
    network.report_status([build_health(device_ids, state=state)])


def report_valid_until(network, device_id, day_count):
    """Report an expiry at 02:00 UTC, which is the previous evening in Denver."""
    valid_until = datetime.now(UTC).replace(hour=2) + timedelta(days=day_count)
    configuration = build_configuration(device_id, scheduleValidUntil=valid_until.isoformat())
    network.put("/configurations", {"configurations": [configuration]})
    return valid_until


def test_members_are_notified_and_only_the_owner_gets_mail(
    owner, join_network, failed_schedule, run_detection, mail_sink
):
    member = join_network("member").account
    socket = member.connect_socket()

    run_detection()
    send_notification_mail()

    assert read_events(socket, "notification") == member.get("/notifications")["notifications"]
    assert list_values(owner, "kind") == list_values(member, "kind") == ["scheduleFailed"]
    assert [(message["to"], message["subject"]) for message in mail_sink.messages] == [
        ("owner@example.com", "Front House: Schedule didn't reach your lights")
    ]


def test_concurrent_workers_send_one_message(owner, failed_schedule, mail_sink):
    run_concurrently(lambda _: detect_incidents(), range(4))
    run_concurrently(lambda _: send_notification_mail(), range(4))

    assert (len(list_values(owner)), len(mail_sink.messages)) == (1, 1)


@pytest.mark.parametrize(("setting", "expected_count"), [("scheduleFailed", 0), ("email", 1)])
def test_settings_are_respected(owner, failed_schedule, mail_sink, setting, expected_count):
    owner.patch("/me", {"notificationSettings": {setting: False}})

    detect_incidents()
    send_notification_mail()

    assert (len(list_values(owner)), len(mail_sink.messages)) == (expected_count, 0)


def test_long_gateway_outage_is_one_notification(owner, gateway_socket, run_detection):
    run_detection()
    assert list_values(owner) == []

    gateway_socket.disconnect()
    run_detection()
    run_detection("3 days")

    assert list_values(owner) == ["Gateway offline"]


def test_short_outage_is_not_reported(owner, gateway, run_detection):
    run_detection("2 minutes")
    gateway.connect_socket()
    run_detection()

    assert list_values(owner) == []


@pytest.mark.parametrize(("uptime", "expected_count"), [("1 minute", 1), ("1 hour", 2)])
def test_outage_is_new_only_after_a_recovery(owner, network, run_detection, uptime, expected_count):
    device_ids = network.add_devices(1)

    for state, duration in [("offline", "5 minutes"), ("online", uptime), ("offline", "5 minutes")]:
        report_health(network, device_ids, state)
        run_detection(duration)

    assert list_values(owner) == ["1 device offline"] * expected_count


def test_devices_that_are_reported_gradually_are_one_outage(owner, network, run_detection):
    for device_id in network.add_devices(3):
        report_health(network, [device_id], "offline")
        run_detection("1 hour")

    assert list_values(owner) == ["1 device offline"]


def test_device_that_stays_offline_does_not_hide_a_later_outage(owner, network, run_detection):
    device_ids = network.add_devices(5)
    report_health(network, device_ids[:1], "offline")
    run_detection()
    run_detection("2 days")

    report_health(network, device_ids, "offline")
    run_detection()

    assert list_values(owner, "body") == [
        "Light 1, Light 2, Light 3 and 2 more stopped responding. Check the power.",
        "Light 1 stopped responding. Check the power.",
    ]


def test_reminder_precedes_the_expiry_and_states_its_local_date(owner, network, run_detection):
    [device_id] = network.add_devices(1)
    network.add_schedule(network.add_group())
    report_valid_until(network, device_id, day_count=9)
    run_detection()
    assert list_values(owner) == []

    local_date = report_valid_until(network, device_id, day_count=5) - timedelta(days=1)
    run_detection("2 days")

    [body] = list_values(owner, "body")
    assert f"until {local_date:%B} {local_date.day}." in body


def test_network_with_a_gateway_needs_no_reminder(owner, network, gateway_socket, run_detection):
    network.add_schedule(network.add_group())
    report_valid_until(network, network.add_devices(1)[0], day_count=5)

    run_detection()

    assert list_values(owner) == []


@pytest.mark.parametrize(("reply_code", "expected_count"), [(450, 2), (550, 1)])
def test_refused_recipient_blocks_no_other_and_is_retried_if_temporary(
    join_network, failed_schedule, mail_sink, monkeypatch, reply_code, expected_count
):
    def refuse_first_owner(recipient, *content):
        if recipient == "owner@example.com":
            raise smtplib.SMTPRecipientsRefused({recipient: (reply_code, b"Refused")})
        deliver_mail(recipient, *content)

    join_network("owner")
    detect_incidents()
    with monkeypatch.context() as patch:
        patch.setattr("eavelight.notifications.tasks.deliver_mail", refuse_first_owner)
        send_notification_mail()
    assert len(mail_sink.messages) == 1

    send_notification_mail()

    assert len(mail_sink.messages) == expected_count


def test_user_marks_only_their_own_notifications_as_read(owner, join_network, failed_schedule):
    member = join_network("member").account
    detect_incidents()

    notification_ids = list_values(owner, "id") + list_values(member, "id")
    owner.post("/notifications/read", {"notificationIds": notification_ids})

    assert list_values(owner, "readAt") != [None]
    assert list_values(member, "readAt") == [None]


def test_leaving_deletes_the_networks_notifications(join_network, failed_schedule):
    member = join_network("member")
    detect_incidents()

    member.post("/leave")

    assert list_values(member.account) == []
