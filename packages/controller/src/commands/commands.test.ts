import { ALL_LIGHTS_ADDRESS } from '@eavelight/core';

import {
  advanceUntilSettled,
  buildRooflineLayout,
  createTestNetwork,
} from '../../../../test/controller';
import { getRestoreCommands } from './restoreCommands';

const RED = { on: true, mode: 'color', r: 255, g: 0, b: 0, brightness: 100 };
const BLUE = { ...RED, r: 0, b: 255 };
const WARM_WHITE = { on: true, mode: 'white', kelvin: 1800, brightness: 100 };
const TWO_GROUPS = {
  devices: { A: 'colorWhite', B: 'colorWhite' },
  groups: { Porch: ['A'], Garage: ['B'] },
  zones: { House: ['Porch', 'Garage'] },
};

async function connectPhone(layout) {
  const network = createTestNetwork(layout);
  const phone = await network.connectController();
  network.simulator.resetStatistics();
  return { network, phone };
}

function connectToGroup(devices) {
  return connectPhone({ devices, groups: { Front: Object.keys(devices) } });
}

function getGroupDestinations(network) {
  const destinations = network.simulator.getMessages().map(({ destination }) => destination);
  return destinations.filter((destination) => destination >= ALL_LIGHTS_ADDRESS);
}

describe('colors and whites', () => {
  it('sends red at 100 % as HSL lightness 0x8000', async () => {
    const { network, phone } = await connectToGroup({ A: 'colorWhite' });
    await phone.setState('Front', RED);
    expect(network.getOutput('A')).toMatchObject({ lightness: 0x8000, color: '#ff0000' });
  });

  it('lets each light clamp 1800 K to its own range', async () => {
    const { network, phone } = await connectToGroup({ A: 'colorWhite', B: 'white' });
    await phone.setState('Front', WARM_WHITE);
    expect([network.getOutput('A').kelvin, network.getOutput('B').kelvin]).toEqual([1800, 2200]);
  });

  it('shows orange at 40 % on a color light and white at 40 % on a white light', async () => {
    const { network, phone } = await connectToGroup({ A: 'rgb', B: 'white' });
    await phone.setState('Front', { ...RED, g: 165, brightness: 40 });
    expect(network.getOutput('A').color).toBe('#664200');
    expect(network.getOutput('B')).toMatchObject({ mode: 'white', brightness: 40 });
  });

  it('uses color for white only on lights without a color temperature', async () => {
    const { network, phone } = await connectToGroup({ A: 'rgb', B: 'colorWhite', C: 'dim' });
    await phone.setState('Front', { ...WARM_WHITE, brightness: 60 });
    expect(network.getOutput('A')).toMatchObject({ isOn: true, mode: 'color' });
    expect(network.getOutput('B')).toMatchObject({ mode: 'white', kelvin: 1800, brightness: 60 });
    expect(network.getOutput('C').brightness).toBe(60);
  });
});

describe('fans', () => {
  it('leaves a fan off when its group gets a color', async () => {
    const { network, phone } = await connectToGroup({ Light: 'colorWhite', Fan: 'fan' });
    await phone.setState('Front', RED);
    expect(network.getOutput('Fan').isOn).toBe(false);
  });

  it('leaves a light unchanged when its group gets a fan speed', async () => {
    const { network, phone } = await connectToGroup({ Light: 'colorWhite', Fan: 'fan' });
    await phone.setState('Front', { fanSpeed: 30 });
    expect(network.getOutput('Fan')).toMatchObject({ isOn: true, speed: 30 });
    expect(network.getOutput('Light').isOn).toBe(false);
  });

  it.each([true, false])('switches lights and fans together to on = %s', async (on) => {
    const { network, phone } = await connectToGroup({ Light: 'colorWhite', Fan: 'fan' });
    await phone.setState('Front', { on: !on });
    await phone.setState('Front', { on });
    expect([network.getOutput('Light').isOn, network.getOutput('Fan').isOn]).toEqual([on, on]);
  });
});

describe('overlapping groups and zones', () => {
  it('shows a group as off after a group that contains its lights is turned off', async () => {
    const { phone } = await connectPhone({
      devices: TWO_GROUPS.devices,
      groups: { Porch: ['A'], Front: ['A', 'B'] },
    });
    await phone.setState('Porch', RED);
    await phone.setState('Front', { on: false });
    expect(phone.getState('Porch').on).toBe(false);
  });

  it("sends a zone's color once, to the zone's address", async () => {
    const { network, phone } = await connectPhone(TWO_GROUPS);
    await phone.setState('House', RED);
    expect(getGroupDestinations(network)).toEqual([network.getGroup('House').meshGroupAddress]);
  });

  it('sends a color for the network to the all-lights address', async () => {
    const { network, phone } = await connectPhone({ ...TWO_GROUPS, zones: {} });
    await phone.setState({ kind: 'network' }, RED);
    expect(getGroupDestinations(network)).toEqual([ALL_LIGHTS_ADDRESS]);
  });

  it.each([
    ['dimmed', [{ brightness: 20 }], ['#330000', '#000033']],
    ['turned off and on', [{ on: false }, { on: true }], ['#ff0000', '#0000ff']],
  ])("keeps each group's color when a zone is %s", async (_name, changes, expectedColors) => {
    const { network, phone } = await connectPhone(TWO_GROUPS);
    await phone.setState('Porch', RED);
    await phone.setState('Garage', BLUE);
    for (const change of changes) await phone.setState('House', change);
    expect([network.getOutput('A').color, network.getOutput('B').color]).toEqual(expectedColors);
  });

  it('turns on a large zone of differing colors with messages to its own address only', async () => {
    const { devices, groups } = buildRooflineLayout(50);
    const { network, phone } = await connectPhone({
      devices: { ...devices, A: 'colorWhite' },
      groups: { ...groups, Porch: ['A'] },
      zones: { House: ['Roofline', 'Porch'] },
    });
    await phone.setState('Roofline', RED);
    await phone.setState('Porch', BLUE);
    await phone.setState('House', { on: false });
    network.simulator.resetStatistics();
    await phone.setState('House', { on: true });
    expect(getGroupDestinations(network)).toEqual(
      Array(3).fill(network.getGroup('House').meshGroupAddress),
    );
    expect([network.getOutput('Light 1').color, network.getOutput('A').color]).toEqual([
      '#ff0000',
      '#0000ff',
    ]);
  });

  it('leaves a group off when its zone is dimmed', async () => {
    const { network, phone } = await connectPhone(TWO_GROUPS);
    await phone.setState('Porch', RED);
    await phone.setState('House', { brightness: 20 });
    expect(network.getOutput('B').isOn).toBe(false);
  });

  it("restores each group's state from a capture", async () => {
    const { network, phone } = await connectPhone(TWO_GROUPS);
    await phone.setState('Porch', RED);
    const { getDisplayedState } = phone.controller.status;
    const commands = getRestoreCommands(
      network.backend.records,
      network.getTarget('House'),
      getDisplayedState,
    );
    await phone.setState('House', BLUE);
    for (const { target, change } of commands) await phone.setState(target, change);
    expect([network.getOutput('A').color, network.getOutput('B').isOn]).toEqual(['#ff0000', false]);
  });
});

describe('other commands', () => {
  const executeCommand = (phone, command) =>
    advanceUntilSettled(phone.controller.executeCommand(command));

  it('blinks one device', async () => {
    const { network, phone } = await connectPhone(TWO_GROUPS);
    await executeCommand(phone, { kind: 'blink', deviceId: network.getDevice('B').id });
    await jest.advanceTimersByTimeAsync(1_000);
    expect([network.getOutput('A').isBlinking, network.getOutput('B').isBlinking]).toEqual([
      false,
      true,
    ]);
  });

  it('carries out a voice phrase and returns its summary', async () => {
    const { network, phone } = await connectPhone(TWO_GROUPS);
    const { summary } = await executeCommand(phone, {
      kind: 'voicePhrase',
      phrase: 'make the porch red',
    });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(summary).toContain('Porch');
    expect([network.getOutput('A').color, network.getOutput('B').isOn]).toEqual(['#ff0000', false]);
  });

  it.each([
    ['phrase_not_understood', { kind: 'voicePhrase', phrase: 'what is the weather' }],
    [
      'not_found',
      { kind: 'setState', target: { kind: 'group', id: 'deleted' }, change: RED, isFinal: true },
    ],
    ['not_found', { kind: 'blink', deviceId: 'deleted' }],
  ])('rejects with %s', async (code, command) => {
    const { phone } = await connectPhone(TWO_GROUPS);
    await expect(executeCommand(phone, command)).rejects.toMatchObject({ code });
  });

  it('neither displays nor later sends a command that was issued out of range', async () => {
    const network = createTestNetwork(TWO_GROUPS);
    const phone = network.startController({ central: { isInRange: false } });
    await expect(phone.setState('Porch', RED)).rejects.toMatchObject({
      code: 'gateway_out_of_range',
    });
    network.simulator.updateCentral('phone', { isInRange: true });
    await phone.waitForConnection();
    await jest.advanceTimersByTimeAsync(60_000);
    expect([phone.getState('Porch').on, network.getOutput('A').isOn]).toEqual([false, false]);
  });
});
