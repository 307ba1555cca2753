import { LightHslSetUnacknowledged } from '@eavelight/mesh';

import {
  advanceUntilSettled,
  buildRooflineLayout,
  createTestNetwork,
} from '../../../../test/controller';

const RED = { on: true, mode: 'color', r: 255, g: 0, b: 0, brightness: 100 };

async function connectToRoofline(deviceCount) {
  const network = createTestNetwork(buildRooflineLayout(deviceCount));
  const phone = await network.connectController();
  await jest.advanceTimersByTimeAsync(10_000);
  network.simulator.resetStatistics();
  return { network, phone };
}

function getDistinctOutputs(network, field) {
  return [...new Set(network.simulator.listDevices().map(({ output }) => output[field]))];
}

function getGroupMessages(network) {
  const { meshGroupAddress } = network.getGroup('Roofline');
  return network.simulator
    .getMessages()
    .filter(({ destination }) => destination === meshGroupAddress);
}

function getIntervals(messages) {
  return messages.slice(1).map(({ time }, index) => time - messages[index].time);
}

/** Sends 60 brightness events a second, of which the last is final. */
async function dragBrightness({ network, phone }, eventCount, finalBrightness) {
  const commands = [];
  for (let index = 1; index <= eventCount; index++) {
    const isFinal = index === eventCount;
    const change = { brightness: isFinal ? finalBrightness : (index % 100) + 1 };
    const target = network.getTarget('Roofline');
    commands.push(phone.controller.executeCommand({ kind: 'setState', target, change, isFinal }));
    await jest.advanceTimersByTimeAsync(17);
  }
  await advanceUntilSettled(Promise.all(commands), 200);
  await jest.advanceTimersByTimeAsync(500);
}

describe('a drag', () => {
  it('sends at most 10 commands a second and ends on the final value', async () => {
    const site = await connectToRoofline(2);
    await dragBrightness(site, 120, 37);
    const messages = getGroupMessages(site.network);
    expect(messages.length).toBeGreaterThan(15);
    expect(messages.length).toBeLessThanOrEqual(21);
    expect(getDistinctOutputs(site.network, 'brightness')).toEqual([37]);
  });

  it('never stalls on the limiter, however long it lasts', async () => {
    const site = await connectToRoofline(2);
    await dragBrightness(site, 1_800, 37);
    expect(Math.max(...getIntervals(getGroupMessages(site.network)))).toBeLessThan(600);
    expect(getDistinctOutputs(site.network, 'brightness')).toEqual([37]);
  });
});

describe('a final value', () => {
  it('stays displayed while the statuses of earlier values arrive', async () => {
    const { network, phone } = await connectToRoofline(10);
    const target = network.getTarget('Roofline');
    for (const brightness of [20, 45, 80]) {
      await advanceUntilSettled(
        phone.controller.executeCommand({
          kind: 'setState',
          target,
          change: { brightness },
          isFinal: true,
        }),
      );
    }
    const displayedValues = new Set([phone.getState('Roofline').brightness]);
    phone.controller.status.subscribe(() =>
      displayedValues.add(phone.getState('Roofline').brightness),
    );
    await jest.advanceTimersByTimeAsync(90_000);
    expect([...displayedValues]).toEqual([80]);
  });

  it('is retried for the 2 of 30 lights that missed it', async () => {
    const { network, phone } = await connectToRoofline(30);
    await phone.setState('Roofline', RED);
    const devices = ['Light 7', 'Light 19'].map((name) => network.getDevice(name));
    for (const { uuid } of devices) network.simulator.dropPdus(uuid, 1);
    network.simulator.resetStatistics();
    await phone.setState('Roofline', { on: false });
    await jest.advanceTimersByTimeAsync(5_000);
    expect(getDistinctOutputs(network, 'isOn')).toEqual([false]);
    expect(network.simulator.getStatistics('phone').networkPduCount).toBe(3);
  });

  it('is not retried once a newer value has been sent', async () => {
    const { network, phone } = await connectToRoofline(3);
    network.simulator.dropPdus(network.getDevice('Light 3').uuid, 1);
    const command = {
      kind: 'setState',
      target: network.getTarget('Roofline'),
      change: RED,
      isFinal: true,
    };
    await advanceUntilSettled(phone.controller.executeCommand(command));
    await phone.setState('Roofline', { on: false });
    await jest.advanceTimersByTimeAsync(8_000);
    expect(getDistinctOutputs(network, 'isOn')).toEqual([false]);
  });

  it('is transmitted three times, unacknowledged, to more than 50 lights', async () => {
    const { network, phone } = await connectToRoofline(51);
    await phone.setState('Roofline', RED);
    expect(getGroupMessages(network).map(({ opcode }) => opcode)).toEqual(
      Array(3).fill(LightHslSetUnacknowledged.opcode),
    );
    expect(getDistinctOutputs(network, 'color')).toEqual(['#ff0000']);
  });

  it('is displayed if the proxy disconnects between its transmissions', async () => {
    const { network, phone } = await connectToRoofline(51);
    const execution = phone.controller.executeCommand(
      { kind: 'setState', target: network.getTarget('Roofline'), change: RED, isFinal: true },
      { onTransmit: () => network.simulator.disconnectCentral('phone') },
    );
    await expect(advanceUntilSettled(execution)).rejects.toThrow('No mesh proxy');
    expect(phone.getState('Roofline')).toMatchObject(RED);
  });

  it('reaches all of 30 lights at 20 % PDU loss', async () => {
    const { network, phone } = await connectToRoofline(30);
    network.simulator.setLossRate(0.2);
    await phone.setState('Roofline', RED);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getDistinctOutputs(network, 'color')).toEqual(['#ff0000']);
  });

  it('marks a light that never replies as offline', async () => {
    const { network, phone } = await connectToRoofline(3);
    const { id, uuid } = network.getDevice('Light 3');
    network.simulator.dropPdus(uuid, 100);
    await phone.setState('Roofline', RED);
    await jest.advanceTimersByTimeAsync(6_000);
    expect(phone.controller.status.getHealth(id).state).toBe('offline');
  });
});
