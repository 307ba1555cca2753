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
  expect(planPhrase('lights off')).toEqual({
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
])('applies %j to brightness %i', (phrase, brightness, expected) => {
  expect(getChanges(planPhrase(phrase, { brightness }))).toEqual([{ brightness: expected }]);
});

it('does not turn lights on to dim them', () => {
  expect(planPhrase('dim the porch', { on: false }).commands).toEqual([]);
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
