"""The production processes, which reach PostgreSQL and SMTP through proxies.

HTTP requests go to the first server and sockets to the second, so every event crosses processes.
"""

import pytest
from celery import Celery
from sqlalchemy import make_url

from builders import create_id
from cluster import run_cluster
from databases import create_temporary_database
from mail_sign_in import request_sign_in_code, verify_mailed_code
from mail_sink import LOOPBACK_ADDRESS, run_mail_sink
from tests.clients import Client
from tests.deployment.live_clients import LiveServer, LiveSocket
from tests.deployment.tcp_proxy import run_tcp_proxy


@pytest.fixture(autouse=True)
def reset_state():
    """Nothing is reset under the running processes. Each test has its own users instead."""


@pytest.fixture(scope="package")
def cluster_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="package")
def cluster_mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="package")
def database_proxy(cluster_database_url):
    url = make_url(cluster_database_url)
    with run_tcp_proxy(url.host or "localhost", url.port or 5432) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def smtp_proxy(cluster_mail_sink):
    with run_tcp_proxy(LOOPBACK_ADDRESS, cluster_mail_sink.port) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def cluster(cluster_database_url, database_proxy, smtp_proxy, tmp_path_factory):
    url = make_url(cluster_database_url).set(host=LOOPBACK_ADDRESS, port=database_proxy.port)
    proxied_url = url.render_as_string(hide_password=False)
    with run_cluster(proxied_url, smtp_proxy.port, tmp_path_factory.mktemp("cluster")) as cluster:
        yield cluster


@pytest.fixture
def anonymous(cluster):
    return Client(LiveServer(cluster.server_urls[0]))


@pytest.fixture
def sign_in(anonymous, cluster_mail_sink):
    def create_client(email):
        server = anonymous.app
        request_sign_in_code(server.url, email)
        return Client(server, verify_mailed_code(server.url, email, cluster_mail_sink))

    return create_client


@pytest.fixture
def owner(sign_in):
    return sign_in(f"{create_id()}@example.com")


@pytest.fixture
def connect_socket(cluster):
    sockets = []

    def open_socket(client):
        Client(LiveServer(cluster.server_urls[1])).get("/health")  # Waits for the worker to boot.
        sockets.append(LiveSocket(cluster.server_urls[1], client.token))
        return sockets[-1]

    yield open_socket
    for socket in sockets:
        socket.client.disconnect()


@pytest.fixture
def gateway_socket(gateway, connect_socket):
    socket = connect_socket(gateway)
    socket.send_heartbeat()
    return socket


@pytest.fixture
def enqueue_task(cluster):
    """Return a function that sends a periodic task to the worker before beat does."""
    with Celery(broker=cluster.redis_url, set_as_current=False) as celery:
        yield lambda task: celery.send_task(task.name).id
