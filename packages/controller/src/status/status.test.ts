import { DEFAULT_LIGHT_STATE } from '@eavelight/core';
import { GenericOnOffGet, isUnicastAddress } from '@eavelight/mesh';

import { buildRooflineLayout, createTestNetwork } from '../../../../test/controller';
import { StatusStore } from './statusStore';
import { startStatusUpload } from './statusUpload';

const BROWN = { on: true, mode: 'color', r: 128, g: 64, b: 0, brightness: 100 };
const LAYOUT = {
  devices: { A: 'colorWhite', B: 'colorWhite', C: { type: 'colorWhite', hopCount: 1 } },
  groups: { Front: ['A', 'B', 'C'] },
};

describe("another controller's command", () => {
  async function connectPhones() {
    const network = createTestNetwork(LAYOUT);
    return [
      await network.connectController(),
      await network.connectController({ name: 'observer' }),
    ];
  }

  it.each([
    { on: true, mode: 'color', r: 0, g: 255, b: 0, brightness: 40 },
    { on: true, mode: 'white', kelvin: 4000, brightness: 25 },
    { on: false },
  ])('is displayed without the server: %j', async (change) => {
    const [sender, observer] = await connectPhones();
    await observer.setState('Front', BROWN);
    await sender.setState('Front', change);
    expect(observer.getState('Front')).toMatchObject(change);
  });

  it("is replaced by the sender's exact report", async () => {
    const [sender, observer] = await connectPhones();
    await sender.setState('Front', BROWN);
    observer.controller.status.mergeStatus(sender.controller.status.getStatus());
    expect(observer.getState('Front')).toMatchObject(BROWN);
  });
});

describe('reading back', () => {
  it('corrects power and nothing else', async () => {
    const network = createTestNetwork(LAYOUT);
    await (await network.connectController()).setState('Front', BROWN);
    const phone = await network.connectController({ name: 'second phone' });
    await jest.advanceTimersByTimeAsync(5_000);
    expect(phone.getState('Front')).toEqual({ ...DEFAULT_LIGHT_STATE, on: true });
  });

  it.each(['pixel', 'colorWhite'])('leaves the effect of a %s light displayed', async (type) => {
    const network = createTestNetwork(buildRooflineLayout(1, type));
    const phone = await network.connectController();
    const change = { on: true, mode: 'effect', effectId: 'builtin-candy-cane' };
    await phone.setState('Roofline', change);
    await jest.advanceTimersByTimeAsync(90_000);
    expect(phone.getState('Roofline')).toMatchObject(change);
  });

  it('follows a device that loses and regains power', async () => {
    const network = createTestNetwork(LAYOUT);
    const { controller } = await network.connectController();
    const { id, uuid } = network.getDevice('C');
    const states = [];
    for (const isPowered of [false, true]) {
      network.simulator.updateDevice(uuid, { isPowered });
      await jest.advanceTimersByTimeAsync(90_000);
      states.push(controller.status.getHealth(id).state);
    }
    expect(states).toEqual(['offline', 'online']);
  });

  it('asks the devices of a large network a few at a time', async () => {
    const network = createTestNetwork(buildRooflineLayout(200, 'dim'));
    await network.startController().waitForConnection();
    await jest.advanceTimersByTimeAsync(10_000);
    const requests = network.simulator
      .getMessages()
      .filter(({ opcode }) => opcode === GenericOnOffGet.opcode);
    expect(requests.length).toBeGreaterThan(0);
    expect(requests.length).toBeLessThanOrEqual(20);
    expect(requests.every(({ destination }) => isUnicastAddress(destination))).toBe(true);
  });
});

describe('StatusStore', () => {
  const createStatus = (brightness, time) => ({
    health: [],
    lightStates: [
      {
        deviceIds: ['A'],
        state: { ...DEFAULT_LIGHT_STATE, brightness },
        changedAt: new Date(time).toISOString(),
        isManual: true,
      },
    ],
  });
  let status;

  beforeEach(() => {
    jest.useFakeTimers();
    status = new StatusStore({ getTime: () => Date.now() });
  });

  it('ignores a state that is older than the displayed one', () => {
    status.applyChange(['A'], { brightness: 80 }, 'local');
    status.mergeStatus(createStatus(20, Date.now() - 1));
    expect(status.getDisplayedState('A').state.brightness).toBe(80);
  });

  it.each([5_000, 86_400_000])('keeps a command over a state dated %i ms ahead', (offsetMs) => {
    const futureStatus = createStatus(20, Date.now() + offsetMs);
    status.mergeStatus(futureStatus);
    status.applyChange(['A'], { brightness: 80 }, 'local');
    status.mergeStatus(futureStatus);
    expect(status.getDisplayedState('A').state.brightness).toBe(80);
  });

  it('uploads local changes in one batch, and again after a failure', async () => {
    const uploadStatus = jest
      .fn()
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(undefined);
    startStatusUpload(status, uploadStatus);
    status.applyChange(['A', 'B'], { on: true }, 'local');
    status.applyChange(['C'], { on: true }, 'transient');
    await jest.advanceTimersByTimeAsync(60_000);
    const uploadedIds = uploadStatus.mock.calls.map(([{ lightStates }]) =>
      lightStates.flatMap(({ deviceIds }) => deviceIds),
    );
    expect(uploadedIds).toEqual([
      ['A', 'B'],
      ['A', 'B'],
    ]);
  });
});
