import pytest
from sqlalchemy.exc import IntegrityError

from builders import build_effect, build_scene, build_state
from tests.clients import run_concurrently


def add_group_with_scenes(network, scene_count):
    scenes = [build_scene() for _ in range(scene_count)]
    return network.add_group(scenes=scenes), [scene["id"] for scene in scenes]


def get_ordered_ids(network):
    scenes = network.get_records("scenes")
    return sorted(scenes, key=lambda scene_id: scenes[scene_id]["order"])


def test_only_one_of_two_concurrent_fifth_scenes_is_saved(network):
    group_id, _ = add_group_with_scenes(network, 4)

    responses = run_concurrently(
        lambda scene: network.send("POST", f"/groups/{group_id}/scenes", scene),
        [build_scene(), build_scene()],
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(network.get_records("scenes")) == 5


@pytest.mark.parametrize("order", [1, 6])
def test_database_enforces_the_scene_limit(network, execute_sql, order):
    add_group_with_scenes(network, 5)

    with pytest.raises(IntegrityError):
        execute_sql(f'UPDATE scenes SET "order" = {order} WHERE "order" = 5')


def test_scene_is_saved_with_its_effect(network):
    effect = build_effect()
    state = build_state(mode="effect", effectId=effect["id"])

    scene_id = network.add_scene(network.add_group(), state=state, effect=effect)

    assert network.get_records("scenes")[scene_id]["state"] == state
    assert list(network.get_records("effects")) == [effect["id"]]


def test_sixth_scene_is_refused_with_its_effect(network):
    group_id, _ = add_group_with_scenes(network, 5)

    error = network.post(
        f"/groups/{group_id}/scenes", build_scene(effect=build_effect()), error="scene_limit"
    )

    assert error["message"] == "Groups hold up to 5 scenes; replace one?"
    assert network.get_records("effects") == {}


def test_new_scene_takes_the_order_of_a_deleted_one(network):
    group_id, scene_ids = add_group_with_scenes(network, 5)
    network.delete(f"/scenes/{scene_ids[1]}")

    scene_ids[1] = network.add_scene(group_id)

    assert get_ordered_ids(network) == scene_ids


def test_full_group_can_be_reordered(network):
    group_id, scene_ids = add_group_with_scenes(network, 5)

    network.put(f"/groups/{group_id}/scene-order", {"sceneIds": scene_ids[::-1]})

    assert get_ordered_ids(network) == scene_ids[::-1]


def test_replacing_a_scene_keeps_its_order(network):
    _, scene_ids = add_group_with_scenes(network, 3)
    effect = build_effect()
    changes = {"name": "Party", "state": build_state(mode="effect", effectId=effect["id"])}

    network.patch(f"/scenes/{scene_ids[1]}", {**changes, "effect": effect})

    assert {**changes, "order": 2}.items() <= network.get_records("scenes")[scene_ids[1]].items()


def test_effect_mode_needs_an_effect(network):
    path = f"/groups/{network.add_group()}/scenes"
    scene = build_scene(state=build_state(mode="effect"))

    assert network.get_invalid_fields("POST", path, scene) == ["state.effectId"]
