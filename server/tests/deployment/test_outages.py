from builders import build_command_request, build_group, create_id
from eavelight.notifications.tasks import detect_incidents, send_notification_mail
from mail_sign_in import request_sign_in_code, verify_mailed_code
from polling import wait_until


def test_postgresql_outage_is_503_and_a_retry_applies_once(database_proxy, network, gateway_socket):
    group, headers = build_group(), {"Idempotency-Key": create_id()}
    hook = network.create_hook("voice")

    with database_proxy.simulate_outage():
        network.account.get("/health", error="service_unavailable")
        network.post("/groups", group, headers=headers, error="service_unavailable")
        network.post("/commands", build_command_request(sequence=1), error="service_unavailable")
        hook.client.post("", {"phrase": "off"}, error="service_unavailable")
        assert gateway_socket.send_heartbeat() is None

    network.post("/groups", group, headers=headers)
    network.post("/commands", build_command_request(sequence=2))
    assert list(network.get_records("groups")) == [group["id"]]
    assert gateway_socket.get_command_sequences() == [2]


def test_worker_reconnects_to_postgresql(cluster, database_proxy, owner, network, enqueue_task):
    network.add_failed_schedule()
    with database_proxy.simulate_outage():
        task_id = enqueue_task(detect_incidents)
        wait_until(lambda: f"{task_id}] raised" in cluster.worker.read_log())

    enqueue_task(detect_incidents)

    assert len(wait_until(lambda: owner.get("/notifications")["notifications"])) == 1


def test_redis_outage_stops_only_sign_in_and_the_relay(
    cluster, anonymous, network, gateway_socket, sign_in
):
    with cluster.redis.simulate_outage():
        anonymous.post("/auth/code", {"email": "pat@example.com"}, error="service_unavailable")
        assert anonymous.get("/health") == {"status": "degraded"}
        network.post("/commands", build_command_request(sequence=1), error="service_unavailable")
        group_id = network.add_group()

    def is_relay_working():
        gateway_socket.send_heartbeat()
        response = network.send("POST", "/commands", build_command_request(sequence=2))
        return response.status_code == 200

    wait_until(is_relay_working)
    assert set(gateway_socket.get_command_sequences()) == {2}
    assert anonymous.get("/health") == {"status": "ok"}
    assert list(network.get_records("groups")) == [group_id]
    assert sign_in("pat@example.com").get("/me")["email"] == "pat@example.com"


def test_sign_in_mail_outlasts_an_smtp_outage(cluster, smtp_proxy, cluster_mail_sink):
    server_url, email = cluster.server_urls[0], "smtp-outage@example.com"
    with smtp_proxy.simulate_outage():
        request_sign_in_code(server_url, email)
        wait_until(lambda: "Retry in" in cluster.worker.read_log())

    assert verify_mailed_code(server_url, email, cluster_mail_sink)
    assert "Your sign-in code is" not in cluster.worker.read_log()


def test_notification_mail_outlasts_an_smtp_outage(
    cluster, smtp_proxy, cluster_mail_sink, owner, network, enqueue_task
):
    with smtp_proxy.simulate_outage():
        network.add_failed_schedule()
        enqueue_task(detect_incidents)
        task_id = enqueue_task(send_notification_mail)
        wait_until(lambda: f"{task_id}] raised" in cluster.worker.read_log())

    task_id = enqueue_task(send_notification_mail)
    wait_until(lambda: f"{task_id}] succeeded" in cluster.worker.read_log())

    messages = cluster_mail_sink.find_messages(owner.get("/me")["email"])
    assert [message["subject"] for message in messages] == [
        "Front House: Schedule didn't reach your lights",
        "Your Eavelight sign-in code",
    ]
