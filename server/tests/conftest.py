from concurrent.futures import ThreadPoolExecutor
from types import SimpleNamespace

import pytest
from sqlalchemy import text

from builders import create_id
from databases import create_temporary_database
from dev_app import create_dev_app
from eavelight.accounts.sessions import create_session
from eavelight.accounts.sign_in import find_or_create_user
from eavelight.database.base import Base
from eavelight.database.session import commit, db
from eavelight.rate_limits import limiter
from eavelight.realtime.sockets import socketio
from mail_sink import run_mail_sink
from polling import wait_until
from tests.clients import Client


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def mail_sink():
    with run_mail_sink() as sink:
        yield sink


@pytest.fixture(scope="session")
def app(database_url, mail_sink):
    app = create_dev_app(database_url, mail_sink.port, rate_limit_multiplier=1)
    app.extensions["celery"].conf.task_always_eager = True
    return app


@pytest.fixture(autouse=True)
def reset_state(execute_sql, mail_sink):
    """Requests really commit, because the tests cover locks and deferred side effects."""
    tables = reversed(Base.metadata.sorted_tables)
    execute_sql("; ".join(f"DELETE FROM {table.name}" for table in tables))
    limiter.reset()
    mail_sink.messages.clear()


@pytest.fixture
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def execute_sql(engine):
    def execute_statement(statement):
        with engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def dump_database(execute_sql):
    return lambda: str([execute_sql(f"SELECT * FROM {name}") for name in Base.metadata.tables])


@pytest.fixture
def change_settings(app, monkeypatch):
    def override_settings(**fields):
        monkeypatch.setitem(
            app.config, "SETTINGS", app.config["SETTINGS"].model_copy(update=fields)
        )

    return override_settings


@pytest.fixture
def start_redis_outage(monkeypatch):
    return lambda: monkeypatch.setattr(limiter.storage, "check", lambda: False)


@pytest.fixture
def anonymous(app):
    return Client(app)


@pytest.fixture
def sign_in(app):
    def create_client(email):
        with app.app_context():
            token = create_session(find_or_create_user(email))
            commit()
        return Client(app, token)

    return create_client


@pytest.fixture
def owner(sign_in):
    return sign_in("owner@example.com")


@pytest.fixture
def network(owner):
    return owner.create_network()


@pytest.fixture
def join_network(network, sign_in):
    """Return a function that gives a new user a role in `network`."""

    def add_member(role):
        account = sign_in(f"{role}-{create_id()}@example.com")
        return account.accept_invite(network.create_invite_code(role=role))

    return add_member


@pytest.fixture
def gateway(network):
    return network.pair_gateway()


@pytest.fixture
def gateway_socket(gateway):
    socket = gateway.connect_socket(version="1.2.0")
    socket.emit("heartbeat", {"isMeshConnected": True})
    return socket


@pytest.fixture
def relay(gateway_socket, monkeypatch):
    """Acknowledge commands, which the test client cannot do. The deployment tests use a socket."""
    relay = SimpleNamespace(commands=[], acknowledgment={"errorCode": None, "summary": None})

    def acknowledge_command(_event, payload, **_options):
        relay.commands.append(payload)
        return relay.acknowledgment

    monkeypatch.setattr(socketio, "call", acknowledge_command)
    return relay


@pytest.fixture
def run_race(engine, execute_sql):
    """Return a function that releases its requests only when all wait for a row lock."""

    def run_requests(*requests, locking_sql="SELECT FROM networks FOR UPDATE"):
        waiter_count_query = (
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        with ThreadPoolExecutor(len(requests)) as executor, engine.begin() as connection:
            connection.execute(text(locking_sql))
            futures = [executor.submit(request) for request in requests]
            wait_until(lambda: execute_sql(waiter_count_query) == [(len(requests),)])
        responses = [future.result() for future in futures]
        return sorted(item.json["code"] if item.status_code >= 400 else "ok" for item in responses)

    return run_requests
