import pytest
from sqlalchemy import make_url

from builders import build_device, build_effect
from databases import connect_to_server
from eavelight.limits import MAX_JSON_BODY_BYTES


@pytest.mark.parametrize(
    "data", [b"", b"{", b"\xff\xfe\xfd", b"[]", b"[" * 5_000, b"9" * 5_000], ids=len
)
def test_malformed_json_is_an_invalid_request(network, data):
    response = network.send("PATCH", data=data, content_type="application/json")

    assert response.json["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 81),
        ("name", "a\0b"),
        ("name", "\ud800"),
        ("name", None),
        ("latitude", float("nan")),
        ("latitude", 90.5),
        ("timezone", "Mars/Olympus"),
        ("unknownField", 1),
    ],
)
def test_invalid_value_names_the_field(network, field, value):
    assert network.get_invalid_fields("PATCH", "", {field: value}) == [field]


def test_nested_field_is_named_by_its_path(network):
    body = {"devices": [build_device(1), build_device(0)]}

    assert network.get_invalid_fields("POST", "/devices", body) == ["devices.1.meshAddress"]


@pytest.mark.parametrize("timestamp", ["2026-03-01T18:00:00", "0001-01-01T00:00:00+14:00"])
def test_ambiguous_or_extreme_timestamp_is_rejected(network, timestamp):
    body = {"effects": [build_effect(updatedAt=timestamp)]}

    assert network.get_invalid_fields("PUT", "/effects", body) == ["effects.0.updatedAt"]


def test_oversized_body_is_refused(network):
    response = network.send("PATCH", data=b" " * (MAX_JSON_BODY_BYTES + 1))

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_unknown_path_has_the_error_shape(anonymous):
    assert anonymous.get("/unknown", error="not_found") == {
        "code": "not_found",
        "message": "Not Found",
        "fields": [],
        "currentEffect": None,
    }


def test_database_outage_is_503_until_it_ends(anonymous, owner, database_url):
    def get_statuses():
        return [anonymous.send("GET", "/health").status_code, owner.send("GET", "/me").status_code]

    name = make_url(database_url).database
    with connect_to_server() as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                "WHERE datname = %s AND usename = current_user",
                [name],
            )
            assert get_statuses() == [503, 503]
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    assert get_statuses() == [200, 200]
