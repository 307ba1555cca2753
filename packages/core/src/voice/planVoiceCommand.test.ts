import {
  buildDevice,
  buildGroup,
  buildLightState,
  buildRecords,
  buildScene,
} from '../../../../test/factories';
import { planVoicePhrase } from '.';

const light = buildDevice({ name: 'Lantern' });
const fan = buildDevice({ name: 'Ceiling Fan', kind: 'fan', capabilities: ['speed'] });
const patio = buildGroup({ name: 'Patio', deviceIds: [light.id, fan.id] });
const porch = buildGroup({ name: 'Porch', deviceIds: [light.id] });
const scene = buildScene({ name: 'Dinner', groupId: patio.id });
const records = buildRecords({ devices: [light, fan], groups: [patio, porch], scenes: [scene] });

function planPhrase(phrase, state = {}) {
  return planVoicePhrase(phrase, {
    records,
    getState: () => buildLightState({ on: true, ...state }),
  });
}

const getChanges = (plan) => plan.commands.map(({ change }) => change);

it('addresses the network when no group is named', () => {
  expect(planPhrase('everything off')).toEqual({
    isUnderstood: true,
    summary: 'Turn off all lights',
    commands: [
      { kind: 'setState', target: { kind: 'network' }, change: { on: false }, isFinal: true },
    ],
  });
});

it('creates one command for each named group', () => {
  const plan = planPhrase('patio and porch blue at 40%');
  expect(plan.summary).toBe('Set Patio and Porch to blue at 40%');
  expect(plan.commands).toMatchObject(
    [patio, porch].map(({ id }) => ({
      target: { id },
      change: { on: true, mode: 'color', r: 0, g: 0, b: 255, brightness: 40 },
    })),
  );
});

it.each([
  ['dim the porch', 60, 35],
  ['dim the porch', 10, 1],
  ['brighten the porch', 90, 100],
  ['porch on low', 90, 25],
  ['porch on low', 10, 10],
])('applies %j to brightness %i', (phrase, brightness, expected) => {
  expect(getChanges(planPhrase(phrase, { brightness }))).toEqual([{ brightness: expected }]);
});

it('does not turn lights on to dim them', () => {
  expect(planPhrase('dim the porch', { on: false }).commands).toEqual([]);
});

it('turns lights on at a spoken limit', () => {
  expect(getChanges(planPhrase('porch on low', { on: false }))).toEqual([{ brightness: 25 }]);
});

it('dims each group from its own brightness', () => {
  const dimLight = buildDevice();
  const path = buildGroup({ name: 'Path', deviceIds: [dimLight.id] });
  const plan = planVoicePhrase('dim the lights', {
    records: buildRecords({ devices: [light, dimLight], groups: [porch, path] }),
    getState: ({ id }) => buildLightState({ on: true, brightness: id === dimLight.id ? 30 : 100 }),
  });
  expect(plan.commands).toMatchObject([
    { target: { id: porch.id }, change: { brightness: 75 } },
    { target: { id: path.id }, change: { brightness: 5 } },
  ]);
});

it('leaves fans out of a power command for lights', () => {
  expect(planPhrase('lights on').commands).toMatchObject([{ target: { id: porch.id } }]);
});

it('refuses a color for a group without lights', () => {
  const gazebo = buildGroup({ name: 'Gazebo', deviceIds: [fan.id] });
  const plan = planVoicePhrase('gazebo red', {
    records: buildRecords({ devices: [fan], groups: [gazebo] }),
    getState: () => buildLightState(),
  });
  expect(plan).toMatchObject({ errorCode: 'unknown_name', name: 'lights' });
});

it('shortens a summary of many groups', () => {
  const groups = ['A', 'B', 'C', 'D', 'E'].map((name) =>
    buildGroup({ name, deviceIds: [light.id] }),
  );
  const scenes = groups.map(({ id }) => buildScene({ name: 'Dinner', groupId: id }));
  const plan = planVoicePhrase('dinner', {
    records: buildRecords({ devices: [light], groups, scenes }),
    getState: () => buildLightState(),
  });
  expect(plan.summary).toBe('Show Dinner on A, B, C and 2 more');
});

it('sends a fan command to only the fan of a mixed group', () => {
  expect(planPhrase('turn off the patio fan').commands).toMatchObject([
    { target: { kind: 'device', id: fan.id } },
  ]);
});

it('refuses a fan command for a group without a fan', () => {
  expect(planPhrase('porch fan to high')).toMatchObject({ errorCode: 'unknown_name', name: 'fan' });
});

it('plays the effect of a named holiday', () => {
  expect(planPhrase('play St. Patrick’s Day').summary).toBe('Play Shamrock on all lights');
});

it("sends a scene's state to its group", () => {
  expect(planPhrase('dinner').commands).toMatchObject([
    { target: { id: patio.id }, change: scene.state },
  ]);
});

it('includes the definition of a random effect', () => {
  expect(planPhrase('randomize the porch').commands[0].previewEffect.colors.length).toBeGreaterThan(
    1,
  );
});
