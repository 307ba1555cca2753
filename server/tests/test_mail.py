import socket
import ssl
from contextlib import contextmanager

import pytest
import trustme
from pydantic import SecretStr

from eavelight.mail import send_mail
from mail_sink import LOOPBACK_ADDRESS, MailSink, run_mail_sink


@pytest.fixture
def trusted_authority(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield authority


@pytest.fixture
def run_tls_sink(change_settings):
    @contextmanager
    def run_sink(certificate):
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        certificate.configure_cert(context)
        with run_mail_sink(context) as sink:
            change_settings(smtp_port=sink.port, smtp_security="starttls")
            yield sink

    return run_sink


def send_greeting():
    send_mail("pat@example.com", "Café lights", "Hello")


def test_delivers_over_verified_tls(run_tls_sink, trusted_authority):
    with run_tls_sink(trusted_authority.issue_cert(LOOPBACK_ADDRESS)) as sink:
        send_greeting()

    assert [message["subject"] for message in sink.messages] == ["Café lights"]


def test_logs_in_with_the_configured_account(run_tls_sink, trusted_authority, change_settings):
    with run_tls_sink(trusted_authority.issue_cert(LOOPBACK_ADDRESS)) as sink:
        change_settings(smtp_username="eavelight", smtp_password=SecretStr("your password"))
        send_greeting()

    assert sink.last_login == (b"eavelight", b"your password")


def test_rejects_a_certificate_for_another_host(run_tls_sink, trusted_authority):
    certificate = trusted_authority.issue_cert("mail.example.com")

    with run_tls_sink(certificate), pytest.raises(ssl.SSLCertVerificationError):
        send_greeting()


def test_rejects_an_untrusted_certificate(run_tls_sink):
    certificate = trustme.CA().issue_cert(LOOPBACK_ADDRESS)

    with run_tls_sink(certificate), pytest.raises(ssl.SSLCertVerificationError):
        send_greeting()


def test_silent_server_times_out(change_settings):
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        change_settings(smtp_port=listener.getsockname()[1], smtp_timeout_seconds=0.05)

        with pytest.raises(OSError, match="timed out"):
            send_greeting()


@pytest.mark.parametrize(
    "subject",
    [
        "=?utf-8?q?Porch?=: Gateway offline",
        "=?utf-8?q?Porch=0D=0AReply-To:_sam@example.com=0D=0A=0D=0AHello?=: 12 devices offline",
        "Café =?utf-8?q?=0D=0AReply-To:_sam@example.com?=: Schedules need a refresh",
    ],
)
def test_encoded_word_in_a_subject_stays_text(mail_sink, subject):
    send_mail("pat@example.com", subject, "Check the power.\n")

    [message] = mail_sink.messages
    assert message["subject"].replace("\N{WORD JOINER}", "") == subject
    assert message["body"] == "Check the power.\n"


def test_internationalized_domain_is_not_replaced_by_another(mail_sink):
    send_mail("pat@faß.example.com", "Café lights", "Hello")

    assert mail_sink.messages[0]["to"] == "pat@xn--fa-hia.example.com"


def test_line_above_the_smtp_limit_is_wrapped(mail_sink):
    names = ["\N{CHRISTMAS TREE}" * 80] * 4

    send_mail("pat@example.com", "4 devices offline", " ".join(names))

    assert mail_sink.messages[0]["body"].split() == names


def test_accepted_message_is_not_retried_when_quit_fails(change_settings, monkeypatch):
    async def close_connection(_sink, server, _session, _envelope):
        server.transport.abort()
        return "221 Bye"

    monkeypatch.setattr(MailSink, "handle_QUIT", close_connection, raising=False)
    with run_mail_sink() as sink:
        change_settings(smtp_port=sink.port)
        send_mail.delay("pat@example.com", "Café lights", "Hello")

    assert len(sink.messages) == 1
