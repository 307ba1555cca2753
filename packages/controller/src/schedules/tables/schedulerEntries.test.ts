import { BLUE, createScheduledNetwork } from '../../../../../test/schedules/scheduledNetwork';

/** The light holds red from 18:00 to 23:00, on firmware that keeps the timers of replaced entries. */
async function createSyncedNetwork() {
  const network = createScheduledNetwork({ A: { type: 'colorWhite', keepsSchedulerTimers: true } });
  const scheduleId = network.addSchedule();
  await network.syncOnce();
  return { network, scheduleId };
}

test('the timer of a deleted schedule does not turn the light on', async () => {
  const { network, scheduleId } = await createSyncedNetwork();
  network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
  await network.syncOnce();
  expect(network.getColorAt('A', '2027-01-16T12:00')).toBe('off');
});

test('a start that has passed does not run on the timer of an obsolete entry', async () => {
  const { network, scheduleId } = await createSyncedNetwork();
  network.setTime('2027-01-15T20:00');
  network.updateSchedule(scheduleId, { action: BLUE, repeat: 'yearly', dateFrom: '01-15' });
  await network.syncOnce();
  expect([network.getColor('A'), network.getColorAt('A', '2027-01-16T19:00')]).toEqual([
    '#0000ff',
    'off',
  ]);
});

test('new entries reuse the indexes of a deleted schedule', async () => {
  const { network, scheduleId } = await createSyncedNetwork();
  network.backend.applyEdit({ kind: 'deleteSchedule', scheduleId });
  await network.syncOnce();
  network.addSchedule({ startTime: '19:00', endTime: '22:00' });
  await network.syncOnce();
  expect(network.getNode('A').schedulerEntries).toMatchObject([{ hour: 19 }, { hour: 22 }]);
});
