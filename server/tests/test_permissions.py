"""Walks every route of the OpenAPI document as each kind of caller."""

import re

import pytest

from builders import (
    build_configuration,
    build_device,
    build_health,
    build_scene,
    build_schedule,
    create_id,
)

OWNERS = {"owner"}
COMMISSIONERS = {"owner", "installer"}
MEMBERS = {"owner", "installer", "member"}
GATEWAY = {"gateway"}

ALLOWED_CALLERS = {
    ("GET", ""): MEMBERS | GATEWAY,
    ("PATCH", ""): COMMISSIONERS,
    ("DELETE", ""): OWNERS,
    ("GET", "/activity"): MEMBERS,
    ("POST", "/address-blocks"): COMMISSIONERS,
    ("GET", "/changes"): MEMBERS | GATEWAY,
    ("POST", "/commands"): MEMBERS,
    ("PUT", "/configurations"): MEMBERS | GATEWAY,
    ("PUT", "/controllers/{controller_id}/lease"): MEMBERS | GATEWAY,
    ("POST", "/devices"): COMMISSIONERS,
    ("PATCH", "/devices"): COMMISSIONERS | GATEWAY,
    ("POST", "/devices/bulk-edit"): COMMISSIONERS,
    ("POST", "/devices/confirm-reset"): COMMISSIONERS | GATEWAY,
    ("POST", "/devices/remove"): OWNERS,
    ("GET", "/effects"): MEMBERS,
    ("PUT", "/effects"): MEMBERS,
    ("DELETE", "/effects/{effect_id}"): MEMBERS,
    ("DELETE", "/gateway"): OWNERS,
    ("POST", "/gateway/pairing-code"): OWNERS,
    ("GET", "/groups"): MEMBERS,
    ("POST", "/groups"): COMMISSIONERS,
    ("PATCH", "/groups"): COMMISSIONERS,
    ("PATCH", "/groups/{group_id}"): COMMISSIONERS,
    ("DELETE", "/groups/{group_id}"): COMMISSIONERS,
    ("PUT", "/groups/{group_id}/scene-order"): MEMBERS,
    ("POST", "/groups/{group_id}/scenes"): MEMBERS,
    ("GET", "/integrations"): OWNERS,
    ("POST", "/integrations"): OWNERS,
    ("PATCH", "/integrations/{integration_id}"): OWNERS,
    ("DELETE", "/integrations/{integration_id}"): OWNERS,
    ("POST", "/integrations/{integration_id}/token"): OWNERS,
    ("POST", "/invites"): OWNERS,
    ("POST", "/key-refresh/skip"): OWNERS,
    ("GET", "/keys"): MEMBERS | GATEWAY,
    ("POST", "/leave"): MEMBERS,
    ("GET", "/members"): OWNERS,
    ("PATCH", "/members/{membership_id}"): OWNERS,
    ("DELETE", "/members/{membership_id}"): OWNERS,
    ("GET", "/photo"): MEMBERS,
    ("PUT", "/photo"): OWNERS,
    ("DELETE", "/photo"): OWNERS,
    ("PATCH", "/scenes/{scene_id}"): MEMBERS,
    ("DELETE", "/scenes/{scene_id}"): MEMBERS,
    ("GET", "/schedules"): MEMBERS,
    ("PUT", "/schedules"): MEMBERS,
    ("POST", "/schedules/sync-states"): MEMBERS | GATEWAY,
    ("PATCH", "/schedules/{schedule_id}"): MEMBERS,
    ("DELETE", "/schedules/{schedule_id}"): MEMBERS,
    ("GET", "/status"): MEMBERS | GATEWAY,
    ("POST", "/status"): MEMBERS | GATEWAY,
}
ACCOUNT_ROUTES = {
    ("POST", "/auth/sign-out"),
    ("POST", "/auth/sign-out-all"),
    ("POST", "/invites/accept"),
    ("GET", "/me"),
    ("PATCH", "/me"),
    ("DELETE", "/me"),
    ("GET", "/networks"),
    ("POST", "/networks"),
    ("GET", "/notifications"),
    ("POST", "/notifications/read"),
    ("GET", "/overview"),
}
HOOK_ROUTES = {("POST", "/hooks/ifttt/{token}"), ("POST", "/hooks/voice/{token}")}
PUBLIC_ROUTES = {
    ("POST", "/auth/code"),
    ("POST", "/auth/verify"),
    ("POST", "/gateways/pair"),
    ("GET", "/health"),
}
LEAVE_NETWORK = ("POST", "/leave")
DELETE_NETWORK = ("DELETE", "")


def walk_routes(client, routes=ALLOWED_CALLERS):
    """Return each route's status. Authorization precedes validation, so bodies are empty."""
    return {
        (method, path): client.send(method, re.sub(r"{\w+}", create_id(), path), {}).status_code
        for method, path in routes
    }


def test_tables_list_every_route(app):
    routes = {
        (method.upper(), path)
        for path, operations in app.spec["paths"].items()
        for method in operations
    }
    network_routes = {(method, "/networks/{network_id}" + path) for method, path in ALLOWED_CALLERS}

    assert routes == network_routes | ACCOUNT_ROUTES | HOOK_ROUTES | PUBLIC_ROUTES


@pytest.mark.parametrize("caller", ["owner", "installer", "member", "gateway"])
def test_caller_is_refused_exactly_where_the_table_says(join_network, gateway, caller):
    statuses = {}
    repeatable_routes = ALLOWED_CALLERS.keys() - {LEAVE_NETWORK, DELETE_NETWORK}
    for routes in (repeatable_routes, [LEAVE_NETWORK], [DELETE_NETWORK]):
        statuses |= walk_routes(gateway if caller == "gateway" else join_network(caller), routes)

    assert {route for route, status in statuses.items() if status == 403} == {
        route for route, callers in ALLOWED_CALLERS.items() if caller not in callers
    }
    assert set(statuses.values()) <= {200, 204, 403, 404, 422}
    missing_paths = {path for (_, path), status in statuses.items() if status == 404}
    assert all("{" in path or path == "/photo" for path in missing_paths)


def test_unauthenticated_caller_gets_401(anonymous, network):
    assert set(walk_routes(anonymous.open_network(network.id)).values()) == {401}
    assert set(walk_routes(anonymous, ACCOUNT_ROUTES | HOOK_ROUTES).values()) == {401}


def test_public_routes_need_no_token(anonymous):
    assert set(walk_routes(anonymous, PUBLIC_ROUTES).values()) == {200, 422}


def test_account_routes_admit_any_user(sign_in):
    statuses = {walk_routes(sign_in("pat@example.com"), [route])[route] for route in ACCOUNT_ROUTES}

    assert statuses == {200, 204, 422}


def test_non_member_gets_404(sign_in, network):
    neighbor = sign_in("neighbor@example.com")
    neighbor.create_network()

    assert set(walk_routes(neighbor.open_network(network.id)).values()) == {404}


@pytest.mark.parametrize("role", sorted(MEMBERS))
def test_removed_member_gets_404(network, join_network, role):
    member = join_network(role)
    network.delete(network.get_membership_path(member))

    assert set(walk_routes(member).values()) == {404}


def test_gateway_of_another_network_gets_404(owner, gateway):
    other_network = gateway.account.open_network(owner.create_network().id)

    assert set(walk_routes(other_network).values()) == {404}


def test_unpaired_gateway_gets_401(network, gateway):
    network.delete("/gateway")

    assert set(walk_routes(gateway).values()) == {401}


def test_gateway_has_no_account(gateway):
    assert set(walk_routes(gateway.account, ACCOUNT_ROUTES).values()) == {403}


def test_hook_token_is_not_a_bearer_token(network):
    network.token = network.create_hook("ifttt").token

    assert set(walk_routes(network).values()) == {401}


def test_installer_cannot_rename_the_network(join_network):
    assert join_network("installer").send("PATCH", "", {"name": "Mine"}).status_code == 403


@pytest.fixture
def foreign_ids(sign_in):
    """Yield the IDs of another network's records, then assert that none of them changed."""
    other = sign_in("neighbor@example.com").create_network()
    group_id = other.add_group()
    ids = {
        "device_id": other.add_devices(1)[0],
        "group_id": group_id,
        "scene_id": other.add_scene(group_id),
        "effect_id": other.add_effect(),
        "schedule_id": other.add_schedule(group_id),
        "membership_id": other.get("/members")["members"][0]["id"],
        "integration_id": other.create_hook("ifttt").id,
    }
    paths = ["/changes", "/status", "/keys", "/members", "/integrations"]
    state_before = [other.get(path) for path in paths]
    yield ids
    assert [other.get(path) for path in paths] == state_before


def test_foreign_id_in_a_path_is_unknown(network, foreign_ids):
    bodies = {
        "scenes": build_scene(),
        "scene-order": {"sceneIds": []},
        "{membership_id}": {"role": "member"},
        "{integration_id}": {"enabled": False},
    }

    for method, path in ALLOWED_CALLERS:
        if "{" in path and "{controller_id}" not in path:
            body = bodies.get(path.rpartition("/")[2], {})
            network.request(method, path.format(**foreign_ids), body, error="not_found")


def test_foreign_reference_in_a_body_is_unknown(network, foreign_ids):
    device_ids = [foreign_ids["device_id"]]
    renames = [{"id": foreign_ids["device_id"], "name": "Mine"}]
    scene_action = {"sceneId": foreign_ids["scene_id"]}
    group_id = network.add_group()

    for method, path, body in [
        ("PATCH", "/devices", {"devices": renames}),
        ("POST", "/devices/bulk-edit", {"newGroups": [], "devices": renames}),
        ("POST", "/devices/remove", {"deviceIds": device_ids, "isForced": True}),
        ("PATCH", "/groups", {"groups": [{"id": foreign_ids["group_id"]}]}),
        ("POST", "/key-refresh/skip", {"deviceIds": device_ids}),
        ("PUT", "/schedules", {"schedules": [build_schedule(foreign_ids["group_id"])]}),
        ("PUT", "/schedules", {"schedules": [build_schedule(group_id, action=scene_action)]}),
    ]:
        network.request(method, path, body, error="not_found")


def test_foreign_members_are_left_out_of_groups(network, foreign_ids):
    device_ids = [foreign_ids["device_id"]]

    group_id = network.add_group(deviceIds=device_ids)
    network.patch(f"/groups/{group_id}", {"addDeviceIds": device_ids})
    network.patch("/groups", {"groups": [{"id": group_id, "addDeviceIds": device_ids}]})
    network.add_group(kind="zone", groupIds=[foreign_ids["group_id"]])
    network.add_devices(1, groupIds=[foreign_ids["group_id"]])

    groups = network.get_records("groups").values()
    assert [group["deviceIds"] + group["groupIds"] for group in groups] == [[], []]


def test_reports_and_upserts_with_foreign_ids_stay_in_the_callers_network(network, foreign_ids):
    device_id, schedule_id = foreign_ids["device_id"], foreign_ids["schedule_id"]
    sync_states = [{"id": schedule_id, "syncState": "failed"}]

    network.report_status([build_health([device_id])])
    network.put("/configurations", {"configurations": [build_configuration(device_id)]})
    network.post("/devices/confirm-reset", {"deviceIds": [device_id]})
    network.post("/devices", {"devices": [build_device(1, replacesDeviceId=device_id)]})
    network.post("/schedules/sync-states", {"states": sync_states, "removedIds": [schedule_id]})
    network.add_effect(id=foreign_ids["effect_id"], version=2)
    network.add_schedule(network.add_group(), id=schedule_id, name="Mine")

    assert device_id not in network.get_records("configurations")
