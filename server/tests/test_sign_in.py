import re

import pytest

from tests.clients import Client, run_concurrently

EMAIL = "pat@example.com"


@pytest.fixture
def request_code(anonymous, mail_sink):
    def request_and_read_code(email=EMAIL):
        anonymous.post("/auth/code", {"email": email})
        return re.search(r"\b\d{8}\b", mail_sink.messages[0]["body"]).group()

    return request_and_read_code


def verify_code(client, code, email=EMAIL, error=None):
    return client.post("/auth/verify", {"email": email, "code": code}, error=error)


def test_mailed_code_creates_an_account(app, anonymous, request_code, mail_sink):
    result = verify_code(anonymous, request_code())

    assert mail_sink.messages[0]["to"] == EMAIL
    assert Client(app, result["token"]).get("/me") == result["user"]
    assert result["user"]["displayName"] == "pat"


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0", "\u200b"])
def test_pasted_address_and_code_reach_the_same_account(anonymous, request_code, separator):
    user = verify_code(anonymous, request_code())["user"]
    code = request_code(" Pat@Example.com ")

    result = verify_code(anonymous, f"{code[:4]}{separator}{code[4:]}\n", "PAT@example.COM")

    assert result["user"] == user


def test_concurrent_requests_redeem_a_code_once(anonymous, request_code):
    body = {"email": EMAIL, "code": request_code()}

    responses = run_concurrently(
        lambda json: anonymous.send("POST", "/auth/verify", json), [body] * 3
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("age_minutes", "error"), [(9, None), (10, "invalid_code")])
def test_code_lasts_ten_minutes(anonymous, request_code, execute_sql, age_minutes, error):
    code = request_code()
    execute_sql(f"UPDATE sign_in_codes SET expires_at = expires_at - interval '{age_minutes} min'")

    assert verify_code(anonymous, code, error=error).get("code") == error


@pytest.mark.parametrize(("failure_count", "error"), [(4, None), (5, "invalid_code")])
def test_code_allows_five_attempts(anonymous, request_code, failure_count, error):
    code = request_code()
    wrong_code = f"{(int(code) + 1) % 10**8:08}"
    for _ in range(failure_count):
        verify_code(anonymous, wrong_code, error="invalid_code")

    assert verify_code(anonymous, code, error=error).get("code") == error


def test_code_is_not_stored_in_clear(request_code, dump_database):
    assert request_code() not in dump_database()


def test_known_and_unknown_addresses_get_the_same_reply(anonymous, owner):
    emails = [owner.get("/me")["email"], "nobody@example.com"]

    responses = [anonymous.send("POST", "/auth/code", {"email": email}) for email in emails]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_rate_limit_follows_the_address_across_spellings_and_ips(anonymous):
    for index in range(5):
        anonymous.post(
            "/auth/code", {"email": EMAIL}, environ_base={"REMOTE_ADDR": f"192.0.2.{index}"}
        )

    response = anonymous.send("POST", "/auth/code", {"email": " PAT@example.com"})

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


def test_rate_limit_follows_the_ip_across_addresses(anonymous, mail_sink):
    for index in range(30):
        anonymous.post("/auth/code", {"email": f"user{index}@example.com"})

    anonymous.post(
        "/auth/code",
        {"email": EMAIL},
        headers={"X-Forwarded-For": "192.0.2.1"},
        error="rate_limited",
    )

    assert len(mail_sink.messages) == 30


@pytest.mark.parametrize("email", ["pat", "pat@example.com\nBcc: sam@example.com", "a\0@b.com", 7])
def test_invalid_address_names_the_field(anonymous, email):
    assert anonymous.get_invalid_fields("POST", "/auth/code", {"email": email}) == ["email"]


def test_address_with_an_encoded_word_is_rejected(anonymous):
    body = {"email": "=?utf-8?q?sam=40example.org=3e?=@example.com"}

    assert anonymous.get_invalid_fields("POST", "/auth/code", body) == ["email"]


def test_request_during_a_redis_outage_keeps_the_previous_code(
    anonymous, request_code, start_redis_outage
):
    code = request_code()
    start_redis_outage()

    anonymous.post("/auth/code", {"email": EMAIL}, error="service_unavailable")

    assert verify_code(anonymous, code)["user"]["email"] == EMAIL
