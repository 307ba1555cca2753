"""Walks every route under /networks/{network_id} as each kind of caller."""

import re

import pytest

from tests.builders import build_scene, create_id

OWNERS = {"owner"}
COMMISSIONERS = {"owner", "installer"}
MEMBERS = {"owner", "installer", "member"}
GATEWAY = {"gateway"}

ALLOWED_CALLERS = {
    ("GET", ""): MEMBERS | GATEWAY,
    ("PATCH", ""): COMMISSIONERS,
    ("GET", "/activity"): MEMBERS,
    ("POST", "/address-blocks"): COMMISSIONERS,
    ("GET", "/changes"): MEMBERS | GATEWAY,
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
    ("POST", "/groups"): COMMISSIONERS,
    ("PATCH", "/groups/{group_id}"): COMMISSIONERS,
    ("DELETE", "/groups/{group_id}"): COMMISSIONERS,
    ("PUT", "/groups/{group_id}/scene-order"): MEMBERS,
    ("POST", "/groups/{group_id}/scenes"): MEMBERS,
    ("GET", "/keys"): MEMBERS | GATEWAY,
    ("PATCH", "/scenes/{scene_id}"): MEMBERS,
    ("DELETE", "/scenes/{scene_id}"): MEMBERS,
    ("GET", "/schedules"): MEMBERS,
    ("PUT", "/schedules"): MEMBERS,
    ("POST", "/schedules/sync-states"): MEMBERS | GATEWAY,
    ("PATCH", "/schedules/{schedule_id}"): MEMBERS,
    ("DELETE", "/schedules/{schedule_id}"): MEMBERS,
    ("GET", "/status"): MEMBERS | GATEWAY,
    ("POST", "/status"): MEMBERS | GATEWAY,
    ("DELETE", ""): OWNERS,  # Last, because it deletes the network.
}


def walk_routes(client):
    """Return each route's status. Authorization precedes validation, so bodies are empty."""
    return {
        (method, path): client.send(method, re.sub(r"{\w+}", create_id(), path), {}).status_code
        for method, path in ALLOWED_CALLERS
    }


def test_table_lists_every_network_route(app):
    prefix = "/networks/{network_id}"
    routes = {
        (method.upper(), path.removeprefix(prefix))
        for path, operations in app.spec["paths"].items()
        if path.startswith(prefix)
        for method in operations
    }

    assert routes == ALLOWED_CALLERS.keys()


@pytest.mark.parametrize("caller", ["owner", "installer", "member", "gateway"])
def test_caller_is_refused_exactly_where_the_table_says(join_network, gateway, caller):
    statuses = walk_routes(gateway if caller == "gateway" else join_network(caller))

    assert {route for route, status in statuses.items() if status == 403} == {
        route for route, callers in ALLOWED_CALLERS.items() if caller not in callers
    }
    assert set(statuses.values()) <= {200, 204, 403, 404, 422}


def test_unauthenticated_caller_gets_401(anonymous, network):
    assert set(walk_routes(anonymous.open_network(network.id)).values()) == {401}


def test_non_member_gets_404(sign_in, network):
    neighbor = sign_in("neighbor@example.com")
    neighbor.create_network()

    assert set(walk_routes(neighbor.open_network(network.id)).values()) == {404}


def test_removed_member_gets_404(join_network, execute_sql):
    installer = join_network("installer")
    execute_sql("UPDATE memberships SET status = 'removed' WHERE role = 'installer'")

    assert set(walk_routes(installer).values()) == {404}


def test_gateway_of_another_network_gets_404(owner, gateway):
    assert set(walk_routes(gateway.account.open_network(owner.create_network().id)).values()) == {
        404
    }


def test_gateway_has_no_account(gateway):
    assert gateway.account.send("GET", "/networks").status_code == 403


def test_installer_cannot_rename_the_network(join_network):
    assert join_network("installer").send("PATCH", "", {"name": "Mine"}).status_code == 403


def test_record_ids_of_another_network_are_unknown(network, sign_in):
    other = sign_in("neighbor@example.com").create_network()
    group_id = other.add_group()
    ids = {
        "group_id": group_id,
        "scene_id": other.add_scene(group_id),
        "effect_id": other.add_effect(),
        "schedule_id": other.add_schedule(group_id),
    }
    bodies = {"scenes": build_scene(), "scene-order": {"sceneIds": []}}
    records_before = other.get("/changes")

    for method, path in ALLOWED_CALLERS:
        if any(name in path for name in ids):
            body = bodies.get(path.rpartition("/")[2], {})
            network.request(method, path.format(**ids), body, error="not_found")

    assert other.get("/changes") == records_before
