import psycopg

from builders import build_command_request
from eavelight.notifications.tasks import detect_incidents
from mail_sign_in import request_sign_in_code, verify_mailed_code
from polling import wait_until
from tests.clients import Client, run_concurrently


def test_process_without_sockets_relays_concurrent_commands(network, gateway_socket):
    def send_command(sequence):
        return network.post("/commands", build_command_request(sequence=sequence))

    assert run_concurrently(send_command, range(20)) == [{"summary": "Done"}] * 20
    assert sorted(gateway_socket.get_command_sequences()) == list(range(20))


def test_removal_closes_a_socket_in_another_process(network, join_network, connect_socket):
    member = join_network("member")
    member_socket, owner_socket = connect_socket(member), connect_socket(network)

    network.delete(network.get_membership_path(member))

    wait_until(lambda: not member_socket.client.connected)
    assert wait_until(lambda: owner_socket.events["revision"])
    removal_revision = network.get()["revision"]
    assert all(event["revision"] < removal_revision for event in member_socket.events["revision"])


def test_unpairing_closes_a_socket_in_another_process(network, gateway_socket):
    network.delete("/gateway")

    assert wait_until(lambda: not gateway_socket.client.connected)


def test_hook_is_relayed_and_its_token_is_in_no_log(cluster, network, gateway_socket):
    network.add_group(name="Roofline")
    hook = network.create_hook("ifttt")

    assert hook.client.post(data={"group": "roofline", "action": "on"}) == {"summary": "Done"}

    wait_until(lambda: "POST /hooks/ifttt/[redacted]" in cluster.servers[0].read_log())
    assert not any(hook.token in process.read_log() for process in cluster.processes)


def test_workers_notification_reaches_a_socket(owner, network, connect_socket, enqueue_task):
    socket = connect_socket(owner)
    network.add_failed_schedule()

    enqueue_task(detect_incidents)

    notifications = wait_until(lambda: socket.events["notification"])
    assert notifications == owner.get("/notifications")["notifications"]


def test_relay_recovers_from_a_restart_of_the_requests_process(cluster, network, gateway_socket):
    with cluster.servers[0].simulate_outage():
        assert gateway_socket.send_heartbeat()

    network.account.get("/health")  # Waits for the worker to boot, which can outlast a heartbeat.
    gateway_socket.send_heartbeat()

    assert network.post("/commands", build_command_request()) == {"summary": "Done"}


def test_relay_recovers_from_a_restart_of_the_gateways_process(
    cluster, network, gateway, gateway_socket, connect_socket
):
    with cluster.servers[1].simulate_outage():
        network.post("/commands", build_command_request(sequence=1), error="command_expired")

    new_socket = connect_socket(gateway)
    new_socket.send_heartbeat()
    network.post("/commands", build_command_request(sequence=2))

    assert new_socket.get_command_sequences() == [2]


def test_mail_waits_for_a_restarted_worker(cluster, anonymous, cluster_mail_sink):
    email = "worker-outage@example.com"
    with cluster.worker.simulate_outage():
        request_sign_in_code(anonymous.app.url, email)

    token = verify_mailed_code(anonymous.app.url, email, cluster_mail_sink)

    assert Client(anonymous.app, token).get("/me")["email"] == email


def test_restarted_beat_announces_a_silent_gateway(
    cluster, cluster_database_url, owner, gateway_socket, connect_socket
):
    socket = connect_socket(owner)

    with cluster.beat.simulate_outage(), psycopg.connect(cluster_database_url) as connection:
        connection.execute("UPDATE gateways SET last_seen_at = now() - interval '1 minute'")

    events = socket.events["gateway"]
    assert wait_until(lambda: [event for event in events if not event["gateway"]["isOnline"]])
