import pytest

from builders import build_state, create_id

FORM_TYPE = "application/x-www-form-urlencoded"
SCENE_BODY = {"group": "Roofline", "scene": "Evening"}
SCENE_JSON = '{"group": "Roofline", "scene": "Evening"}'


@pytest.fixture
def group_id(network):
    group_id = network.add_group(name="Roofline")
    network.add_scene(group_id, name="Evening")
    return group_id


@pytest.fixture
def hook(network, group_id, relay):
    return network.create_hook("ifttt")


@pytest.mark.parametrize(
    "options",
    [
        {"json": SCENE_BODY},
        {"json": {"Group": " ROOFLINE ", "Scene": "evening"}},
        {"data": SCENE_BODY | {"action": ""}},
        {"data": SCENE_BODY, "content_type": "multipart/form-data"},
        {"data": SCENE_JSON, "content_type": FORM_TYPE},
        {"data": SCENE_JSON, "content_type": "text/plain"},
    ],
)
def test_scene_runs_from_json_or_a_form(hook, relay, group_id, options):
    assert hook.client.post(**options) == {"summary": "Roofline: Evening"}

    assert relay.commands[0]["command"] == {
        "kind": "setState",
        "target": {"kind": "group", "id": group_id},
        "change": build_state(),
        "isFinal": True,
    }


def test_actions_change_only_the_power_in_order(hook, relay):
    for action in ("On", " off "):
        hook.client.post("", {"group": "Roofline", "action": action})

    first, second = relay.commands
    assert (first["command"]["change"], second["command"]["change"]) == (
        {"on": True},
        {"on": False},
    )
    assert first["sequence"] < second["sequence"]


def test_name_matches_across_keyboards(network, hook):
    network.add_group(name="Zo\u00eb\u2019s deck")

    result = hook.client.post("", {"group": "ZOE\u0308'S  DECK", "action": "on"})

    assert result == {"summary": "Zo\u00eb\u2019s deck: on"}


def test_ambiguous_name_needs_an_id(network, hook, relay, group_id):
    scene_id = network.add_scene(group_id, name="evening", state=build_state(brightness=5))

    hook.client.post("", SCENE_BODY, error="ambiguous_name")
    hook.client.post("", {"group": group_id.upper(), "scene": scene_id})

    assert [item["command"]["change"]["brightness"] for item in relay.commands] == [5]


@pytest.mark.parametrize(
    ("body", "message"),
    [
        ({"group": "Shed", "scene": "Evening"}, 'Front House has no group named "Shed".'),
        ({"group": "Roofline", "scene": "Party"}, 'Roofline has no scene named "Party".'),
    ],
)
def test_unknown_name_is_reported(hook, body, message):
    assert hook.client.post("", body, error="unknown_name")["message"] == message


def test_group_of_another_network_is_unknown(owner, hook):
    body = {"group": owner.create_network().add_group(), "action": "on"}

    hook.client.post("", body, error="unknown_name")


@pytest.mark.parametrize("body", [{"group": "Roofline"}, SCENE_BODY | {"action": "off"}])
def test_body_needs_either_a_scene_or_an_action(hook, body):
    assert hook.client.get_invalid_fields("POST", "", body) == ["scene"]


def test_typographic_quotes_get_a_message_that_names_the_cause(hook):
    response = hook.client.post(data="{\u201cgroup\u201d: 1}", error="invalid_request")

    assert "double quotes" in response["message"]


def test_voice_phrase_is_relayed(network, relay):
    relay.acknowledgment["summary"] = "Roofline is red"

    result = network.create_hook("voice").client.post(data={"phrase": "roofline red"})

    assert result == {"summary": "Roofline is red"}
    assert relay.commands[0]["command"] == {"kind": "voicePhrase", "phrase": "roofline red"}


def test_token_serves_only_its_own_kind(anonymous, hook):
    anonymous.post(f"/hooks/voice/{hook.token}", {"phrase": "off"}, error="unauthenticated")


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("POST", "/token")])
def test_disabled_deleted_or_replaced_token_is_401(network, hook, method, suffix):
    network.request(method, f"/integrations/{hook.id}{suffix}", {"enabled": False})

    assert hook.client.send("POST", "", SCENE_BODY).status_code == 401


def test_replacement_token_works(network, anonymous, hook):
    token = network.post(f"/integrations/{hook.id}/token")["token"]

    assert anonymous.post(f"/hooks/ifttt/{token}", SCENE_BODY) == {"summary": "Roofline: Evening"}


def test_token_is_stored_only_as_a_hash_and_a_reference(network, hook, dump_database):
    [integration] = network.get("/integrations")["integrations"]

    assert integration["tokenRef"] == hook.token[-4:]
    assert hook.token not in dump_database()


def test_use_is_recorded_while_the_gateway_is_offline(network, hook, gateway_socket):
    gateway_socket.disconnect()

    hook.client.post("", SCENE_BODY, error="gateway_offline")

    assert network.get("/integrations")["integrations"][0]["lastUsedAt"]


def test_each_token_has_a_rate_limit(network, hook):
    for _ in range(60):
        hook.client.post("", SCENE_BODY)

    hook.client.post("", SCENE_BODY, error="rate_limited")
    network.create_hook("ifttt").client.post("", SCENE_BODY)


def test_unexpected_error_logs_no_token(hook, monkeypatch, caplog):
    monkeypatch.setattr("eavelight.hooks.service.relay_command", None)

    hook.client.post("", SCENE_BODY, error="internal_error")

    assert "/hooks/ifttt/[redacted]" in caplog.text
    assert hook.token not in caplog.text


def test_integration_count_is_limited(network, hook, monkeypatch):
    monkeypatch.setattr("eavelight.integrations.service.MAX_INTEGRATION_COUNT", 1)

    network.post("/integrations", {"id": create_id(), "kind": "voice"}, error="limit_exceeded")
