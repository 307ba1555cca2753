import pytest

from eavelight.production import load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgres://localhost/eavelight",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEY": "e" * 32,
    "MAIL_SENDER": "lights@example.com",
    "SMTP_HOST": "localhost",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_defaults_require_tls_and_trust_no_proxy():
    settings = load_settings()

    assert (settings.smtp_security, settings.proxy_count) == ("starttls", 0)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_missing_variable_prevents_startup(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        load_settings()


def test_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")

    with pytest.raises(SystemExit, match="SECRET_KEY") as exit_info:
        load_settings()

    assert "short-secret" not in str(exit_info.value)
