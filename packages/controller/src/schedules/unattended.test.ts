import {
  getCompiledTable,
  getSchedulePlan,
  getToday,
  getTransitions,
  computeTransitions,
} from '@eavelight/core';

import { buildLightState } from '../../../../test/factories';
import {
  BLUE,
  createScheduledNetwork,
  GREEN,
  STORING_TYPES,
} from '../../../../test/schedules/scheduledNetwork';

const DAY_MS = 86_400_000;
/** Covers the light's clock error and one-second states. */
const MARGIN_MS = 10_000;

async function syncYear(type, location = {}) {
  const network = createScheduledNetwork({ A: type }, { network: location });
  const colorsById = {
    [network.addSchedule({ startKind: 'sunset', priority: 3 })]: '#ff0000',
    [network.addSchedule({
      action: GREEN,
      startKind: 'sunset',
      repeat: 'holiday',
      holidayCode: 'easter',
      daysBefore: 1,
    })]: '#00ff00',
    [network.addSchedule({
      action: GREEN,
      startTime: '22:00',
      endTime: '01:00',
      repeat: 'yearly',
      dateFrom: '07-04',
    })]: '#00ff00',
    [network.addSchedule({
      action: BLUE,
      startKind: 'sunset',
      repeat: 'seasonal',
      dateFrom: '11-15',
      dateTo: '01-10',
    })]: '#0000ff',
  };
  await network.syncOnce();
  return { network, colorsById, startTime: network.simulator.clock.getTime() };
}

/** Checks the light just before and just after each of `transitions`. */
function expectTransitions(network, transitions) {
  const readColor = (time) => {
    network.simulator.setTime(time);
    return network.getColor('A');
  };
  const actual = transitions.map(({ time }) => [
    new Date(time),
    readColor(time - MARGIN_MS),
    readColor(time + MARGIN_MS),
  ]);
  expect(actual).toEqual(
    transitions.map(({ time, color }, index) => [
      new Date(time),
      transitions[index - 1]?.color ?? expect.any(String),
      color,
    ]),
  );
}

test.each([
  ['Denver', {}],
  ['Tromsø', { latitude: 69.65, longitude: 18.96, timezone: 'Europe/Oslo' }],
  ['the Chatham Islands', { latitude: -43.95, longitude: -176.56, timezone: 'Pacific/Chatham' }],
])('a pixel light in %s matches getTransitions for a year', async (_name, location) => {
  const { network, colorsById, startTime } = await syncYear('pixel', location);
  const { records } = network.backend;
  const transitions = getTransitions(
    Object.values(records.schedules),
    records.network,
    new Date(startTime),
    new Date(startTime + 366 * DAY_MS),
  );
  expect(transitions.length).toBeGreaterThan(500);
  expectTransitions(
    network,
    transitions.map(({ occursAt, scheduleId }) => ({
      time: occursAt.getTime(),
      color: colorsById[scheduleId] ?? 'off',
    })),
  );
});

describe('a standard light', () => {
  test('matches the transitions, with the compiled sun times, until validUntil', async () => {
    const { network, colorsById, startTime } = await syncYear('colorWhite');
    const { validUntil } = network.getSyncStatus(Object.keys(colorsById)[0]);
    const plan = getSchedulePlan(network.backend.records);
    const set = plan.getDeviceSet(network.getDevice('A').id);
    const { calendar } = getCompiledTable(
      set,
      plan.calendar,
      getToday('America/Denver', startTime),
    );
    expect(validUntil).toBeGreaterThan(Date.UTC(2027, 6, 1));
    expectTransitions(
      network,
      computeTransitions(set.schedules, calendar, startTime, validUntil).map(
        ({ time, isOff, occurrence }) => ({
          time,
          color: isOff ? 'off' : colorsById[occurrence.schedule.id],
        }),
      ),
    );
  });

  test('is lit every night and dark every morning for a year after validUntil', async () => {
    const { network, colorsById } = await syncYear('colorWhite');
    const { validUntil } = network.getSyncStatus(Object.keys(colorsById)[0]);
    const firstUtcMidnight = Math.ceil(validUntil / DAY_MS) * DAY_MS;
    const readPower = (dayIndex, utcHour) => {
      network.simulator.setTime(firstUtcMidnight + (dayIndex + utcHour / 24) * DAY_MS);
      return network.getOutput('A').isOn;
    };
    const nights = Array.from({ length: 365 }, (_, dayIndex) => [
      readPower(dayIndex, 4.5),
      readPower(dayIndex, 15),
    ]);
    expect(nights).toEqual(Array(365).fill([true, false]));
  });
});

describe.each(STORING_TYPES)('%s', (type) => {
  test('runs a season that was created offline, on December 15 at 18:00', async () => {
    const network = createScheduledNetwork({ A: type });
    network.addSchedule({
      startKind: 'sunset',
      repeat: 'seasonal',
      dateFrom: '11-15',
      dateTo: '01-10',
    });
    await network.syncOnce({ isOnline: false });
    expect(network.getColorAt('A', '2027-10-15T20:00')).toBe('off');
    expect(network.getColorAt('A', '2027-12-15T18:00')).toBe('#ff0000');
  });

  test('stores a holiday window that starts on 2028-02-29', async () => {
    const network = createScheduledNetwork(
      { A: type },
      { simulator: { startTime: Date.UTC(2028, 1, 29, 19) } },
    );
    network.addSchedule({ repeat: 'holiday', holidayCode: 'mardi_gras' });
    await network.syncOnce();
    expect(network.errors).toEqual([]);
    expect(network.getColorAt('A', '2028-02-29T19:00')).toBe('#ff0000');
  });

  test('runs white and off actions', async () => {
    const network = createScheduledNetwork({ A: type });
    network.addSchedule({
      action: buildLightState({ kelvin: 2400, brightness: 40 }),
      endTime: null,
    });
    network.addSchedule({
      action: buildLightState({ on: false }),
      startTime: '22:00',
      endTime: null,
    });
    await network.syncOnce();
    network.setTime('2027-01-15T19:00');
    expect(network.getOutput('A')).toMatchObject({ isOn: true, kelvin: 2400, brightness: 40 });
    expect(network.getColorAt('A', '2027-01-15T22:01')).toBe('off');
  });
});
