from uuid import UUID

import pytest
from sqlalchemy import text

from databases import create_temporary_database
from dev_app import create_dev_app
from eavelight.accounts.sessions import create_session
from eavelight.accounts.sign_in import find_or_create_user
from eavelight.crypto import hash_secret
from eavelight.database.base import Base
from eavelight.database.session import commit, db
from eavelight.gateways.models import GATEWAY_TOKEN_PREFIX, GatewayRow
from eavelight.members.models import MembershipRow
from eavelight.rate_limits import limiter
from mail_sink import run_mail_sink
from tests.builders import create_id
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
    def execute(statement):
        with engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.all() if result.returns_rows else None

    return execute


@pytest.fixture
def dump_database(execute_sql):
    return lambda: str([execute_sql(f"SELECT * FROM {name}") for name in Base.metadata.tables])


@pytest.fixture
def change_settings(app, monkeypatch):
    def change(**fields):
        monkeypatch.setitem(
            app.config, "SETTINGS", app.config["SETTINGS"].model_copy(update=fields)
        )

    return change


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
def join_network(app, network, sign_in):
    """Return a function that gives a new user a role in `network`."""

    def join(role):
        account = sign_in(f"{role}-{create_id()}@example.com")
        user_id = UUID(account.get("/me")["id"])
        with app.app_context():
            db.session.add(
                MembershipRow(
                    network_id=UUID(network.id), user_id=user_id, role=role, status="active"
                )
            )
            commit()
        return account.open_network(network.id)

    return join


@pytest.fixture
def gateway(app, network):
    token = GATEWAY_TOKEN_PREFIX + create_id()
    with app.app_context():
        db.session.add(
            GatewayRow(network_id=UUID(network.id), name="Garage", token_hash=hash_secret(token))
        )
        commit()
    return Client(app, token).open_network(network.id)
