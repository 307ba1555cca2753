import pytest

from builders import EARLY_TIME, LATE_TIME, build_effect, build_light_update, build_state

MIDDLE_TIME = "2026-03-01T18:30:00Z"
FIRST_COLOR_STATE = build_state(mode="color", r=0xFF, g=0x44, b=0x00)


def test_effect_reaches_another_member(network, join_network):
    effect = build_effect(colors=["#FF4400", "#00aa00"])

    join_network("member").put("/effects", {"effects": [effect]})

    assert network.get("/effects")["effects"] == [
        {**effect, "networkId": network.id, "colors": ["#ff4400", "#00aa00"]}
    ]


@pytest.mark.parametrize(("version", "updated_at"), [(3, EARLY_TIME), (2, LATE_TIME)])
def test_higher_version_or_later_tie_wins(network, version, updated_at):
    effect_id = network.add_effect(version=2, updatedAt=MIDDLE_TIME)

    network.add_effect(id=effect_id, name="Edited", version=version, updatedAt=updated_at)

    assert network.get_records("effects")[effect_id]["name"] == "Edited"


@pytest.mark.parametrize(
    ("version", "updated_at"), [(1, LATE_TIME), (2, EARLY_TIME), (2, MIDDLE_TIME)]
)
def test_losing_edit_gets_the_current_effect_and_saves_nothing(network, version, updated_at):
    effect_id = network.add_effect(version=2, updatedAt=MIDDLE_TIME)
    stored_effects = network.get_records("effects")
    edit = build_effect(id=effect_id, name="Edited", version=version, updatedAt=updated_at)

    error = network.put("/effects", {"effects": [build_effect(), edit]}, error="effect_conflict")

    assert error["currentEffect"] == stored_effects[effect_id]
    assert network.get_records("effects") == stored_effects


def test_repeated_write_is_not_a_conflict(network):
    effect_id = network.add_effect()
    revision = network.get()["revision"]

    network.add_effect(id=effect_id)

    assert network.get()["revision"] == revision


@pytest.mark.parametrize("is_deleted_first", [False, True])
def test_scenes_and_schedules_get_a_deleted_effects_first_color(network, is_deleted_first):
    effect_id = network.add_effect()
    group_id = network.add_group()
    state = build_state(mode="effect", effectId=effect_id)

    if is_deleted_first:
        network.delete(f"/effects/{effect_id}")
    scene_id = network.add_scene(group_id, state=state)
    schedule_id = network.add_schedule(group_id, action=state)
    network.delete(f"/effects/{effect_id}")

    assert network.get_records("scenes")[scene_id]["state"] == FIRST_COLOR_STATE
    assert network.get_records("schedules")[schedule_id]["action"] == FIRST_COLOR_STATE


def test_light_that_plays_a_deleted_effect_gets_its_first_color(network):
    effect_id = network.add_effect()
    state = build_state(mode="effect", effectId=effect_id)
    network.report_status(light_states=[build_light_update(network.add_devices(1), state=state)])

    network.delete(f"/effects/{effect_id}")

    assert network.get("/status")["lightStates"][0]["state"] == FIRST_COLOR_STATE


def test_white_state_stays_white_when_its_last_effect_is_deleted(network):
    effect_id = network.add_effect()
    scene_id = network.add_scene(network.add_group(), state=build_state(effectId=effect_id))

    network.delete(f"/effects/{effect_id}")

    assert network.get_records("scenes")[scene_id]["state"] == build_state()
