import {
  convertTaiToUnixTime,
  convertUnixToTaiSeconds,
  createTimeState,
  encodeTimeZoneOffset,
  LightCtlSet,
  LightHslSet,
  SceneRegisterStatus,
  SceneStatusCode,
  SceneStore,
  SchedulerAction,
  SchedulerActionSet,
  type SchedulerRegisterEntry,
  SchedulerWildcard,
  TimeGet,
  TimeSet,
  TimeStatus,
  TimeZoneSet,
} from '@eavelight/mesh';
import { millisecondsInHour } from 'date-fns/constants';

import { createConnectedNodes } from '../../../test/simulator/connectedNodes';

/** A Monday noon at UTC-7. */
const START_TIME = Date.parse('2027-03-01T12:00:00-07:00');
const EVENING_ENTRY = {
  ...SchedulerWildcard,
  index: 0,
  month: 0xfff,
  dayOfWeek: 0x7f,
  hour: 18,
  minute: 0,
  second: 0,
  action: SchedulerAction.turnOn,
  transitionTime: 0,
  sceneNumber: 0,
};

/** Returns a light that runs `eveningChanges` at 18:00 and turns off at 23:00. */
async function createScheduledLight(eveningChanges: Partial<SchedulerRegisterEntry> = {}) {
  const network = await createConnectedNodes([{ type: 'colorWhite', sceneCapacity: 1 }], {
    startTime: START_TIME,
  });
  const { simulator, deviceId, sendMessage } = network;
  simulator.setDeviceTime(deviceId, simulator.getTime(), -420);
  await sendMessage(SchedulerActionSet.encode({ ...EVENING_ENTRY, ...eveningChanges }));
  await sendMessage(
    SchedulerActionSet.encode({
      ...EVENING_ENTRY,
      index: 1,
      hour: 23,
      action: SchedulerAction.turnOff,
    }),
  );
  const getOnTimes = () =>
    simulator
      .getHistory(deviceId)
      .filter(({ output }) => output.isOn)
      .map(({ time }) => time);
  return { ...network, getOnTimes };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('Time Get reports an unknown time until Time Set', async () => {
  const { sendRequest } = await createConnectedNodes([{ type: 'colorWhite' }]);
  expect(await sendRequest(TimeGet.encode({}), TimeStatus)).toEqual({ taiSeconds: 0 });
  const status = await sendRequest(TimeSet.encode(createTimeState(START_TIME, -420)), TimeStatus);
  expect(convertTaiToUnixTime(status)).toBe(START_TIME);
});

test('an entry fires when its local time arrives', async () => {
  const { simulator, deviceId } = await createScheduledLight();
  await jest.advanceTimersByTimeAsync(6 * millisecondsInHour - 1_000);
  expect(simulator.getOutput(deviceId).isOn).toBe(false);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(simulator.getOutput(deviceId).isOn).toBe(true);
});

test('moving the clock by months replays the entries whose month and weekday match', async () => {
  const { simulator, getOnTimes } = await createScheduledLight({ month: 1 << 3, dayOfWeek: 1 });
  simulator.setTime(Date.parse('2027-09-01T00:00:00Z'));
  expect(getOnTimes()).toEqual(
    ['05', '12', '19', '26'].map((day) => Date.parse(`2027-04-${day}T18:00:00-07:00`)),
  );
});

test('entries follow a pending time zone change', async () => {
  const { simulator, sendMessage, getOnTimes } = await createScheduledLight();
  await sendMessage(
    TimeZoneSet.encode({
      newTimeZoneOffset: encodeTimeZoneOffset(-360),
      taiOfZoneChange: convertUnixToTaiSeconds(Date.parse('2027-03-14T09:00:00Z')),
    }),
  );
  simulator.setTime(Date.parse('2027-03-15T12:00:00Z'));
  expect(getOnTimes().slice(-2)).toEqual(
    ['2027-03-13T18:00:00-07:00', '2027-03-14T18:00:00-06:00'].map(Date.parse),
  );
});

test('an entry fires again after the clock is moved back', async () => {
  const { simulator, getOnTimes } = await createScheduledLight();
  for (const hourCount of [12, 0, 12])
    simulator.setTime(START_TIME + hourCount * millisecondsInHour);
  expect(getOnTimes()).toEqual([
    START_TIME + 6 * millisecondsInHour,
    START_TIME + 6 * millisecondsInHour,
  ]);
});

test('a power cut keeps the entries but loses the clock', async () => {
  const { simulator, deviceId, getOnTimes } = await createScheduledLight();
  simulator.updateDevice(deviceId, { isPowered: false });
  simulator.updateDevice(deviceId, { isPowered: true });
  simulator.setTime(START_TIME + 48 * millisecondsInHour);
  expect(getOnTimes()).toEqual([]);
  expect(simulator.getDevice(deviceId)).toMatchObject({
    time: null,
    schedulerEntries: [{ index: 0 }, { index: 1 }],
  });
});

test('an entry recalls the state that Scene Store saved', async () => {
  const { simulator, deviceId, sendMessage } = await createScheduledLight({
    action: SchedulerAction.recallScene,
    sceneNumber: 7,
  });
  await sendMessage(
    LightHslSet.encode({ lightness: 0x8000, hue: 0x5555, saturation: 0xffff, tid: 1 }),
  );
  await sendMessage(SceneStore.encode({ sceneNumber: 7 }));
  await sendMessage(LightCtlSet.encode({ lightness: 0, temperature: 3000, deltaUv: 0, tid: 2 }));
  simulator.setTime(START_TIME + 7 * millisecondsInHour);
  expect(simulator.getOutput(deviceId).color).toBe('#00ff00');
});

test('a full scene register refuses a new scene', async () => {
  const { sendRequest } = await createScheduledLight();
  await sendRequest(SceneStore.encode({ sceneNumber: 1 }), SceneRegisterStatus);
  expect(
    await sendRequest(SceneStore.encode({ sceneNumber: 2 }), SceneRegisterStatus),
  ).toMatchObject({ status: SceneStatusCode.registerFull, scenes: [1] });
});
