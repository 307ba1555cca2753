import { getSchedulePlan, markFingerprint } from '@eavelight/core';
import { screen, waitFor, within } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  fillField,
  pressButton,
  pressControl,
  waitForTextRemoval,
} from '../../../../../test/app';
import { renderSchedules } from '../../../../../test/schedules/renderSchedules';

const OUT_OF_RANGE = { isInRange: false };

/** Records that "Light 1" stored the only schedule and that "Light 2" failed three times. */
function seedFailure({ server, lights, networkId }) {
  const records = server.getRecords(networkId);
  const [storedId, failedId] = ['Light 1', 'Light 2'].map((name) => lights.getDevice(name).id);
  const [{ fingerprint }] = getSchedulePlan(records).getDeviceSet(storedId).schedules;
  const configurations = [
    { ...records.configurations[storedId], scheduleFingerprints: [fingerprint] },
    {
      ...records.configurations[failedId],
      scheduleFingerprints: [markFingerprint(fingerprint, 'pending')],
      scheduleFailureCount: 3,
    },
  ].map((configuration) => ({ ...configuration, acknowledgedAt: new Date().toISOString() }));
  server.applyEdit(networkId, { kind: 'saveConfigurations', configurations });
}

function setSecondLightPowered({ lights }, isPowered) {
  lights.simulator.updateDevice(lights.getDevice('Light 2').uuid, { isPowered });
}

it('lists the next run, the sync state and the limits of what the lights store', async () => {
  await renderSchedules([{ startKind: 'sunset', offsetMin: -30 }]);

  expect(await screen.findByText('On your lights')).toBeOnTheScreen();
  expect(screen.getByText('Every day · Sunset −30 min to 11 PM')).toBeOnTheScreen();
  expect(screen.getByText('Next: tonight, 4:30 PM')).toBeOnTheScreen();
  expect(screen.getByText(/know every date until Nov 7, 2027/)).toBeOnTheScreen();
  expect(screen.getByText(/approximate sunset and sunrise times/)).toBeOnTheScreen();
});

it('says that the schedules are set only once every light has them', async () => {
  const app = await renderSchedules([{}], {
    beforeRender: (context) => setSecondLightPowered(context, false),
  });
  await screen.findByText('On 1 of 2 lights');
  expect(screen.queryByText(/^Set on your lights/)).toBeNull();

  setSecondLightPowered(app, true);

  expect(await screen.findByText('Set on your lights until Nov 7, 2027')).toBeOnTheScreen();
});

it('waits to send until the lights are in range', async () => {
  const app = await renderSchedules([{}], { central: OUT_OF_RANGE });
  await screen.findByText('Waiting to send');

  app.lights.simulator.updateCentral('phone', { isInRange: true });

  expect(await screen.findByText('On your lights')).toBeOnTheScreen();
});

it('removes a disabled schedule from the lights', async () => {
  const app = await renderSchedules([{}]);
  await screen.findByText('On your lights');

  await pressControl('switch', 'Every evening');
  await screen.findByText('Turned off');
  app.lights.simulator.setTime(Date.parse('2027-01-15T19:00-07:00'));

  expect(app.lights.getOutput('Light 1').isOn).toBe(false);
  await waitFor(() => expect(app.getSchedules()).toMatchObject([{ enabled: false }]));
});

it('shows a deleted schedule as being removed until the lights confirm', async () => {
  const app = await renderSchedules([{}]);
  await screen.findByText('On your lights');
  app.lights.simulator.updateCentral('phone', OUT_OF_RANGE);

  await pressButton('Every evening');
  await pressButton('Delete');
  await pressButton('Delete schedule');
  await screen.findByText('Being removed');
  expect(screen.queryByRole('switch', { name: 'Every evening' })).toBeNull();
  app.lights.simulator.updateCentral('phone', { isInRange: true });

  await screen.findByText('Set the year once');
  await waitFor(() => expect(app.getSchedules()).toEqual([]));
});

it('duplicates a schedule', async () => {
  const app = await renderSchedules([{ startTime: '19:15', priority: 7 }]);

  await pressButton('Every evening');
  await pressButton('Duplicate');
  await pressButton('Save schedule');

  await waitFor(() =>
    expect(app.getSchedules()).toMatchObject([
      { name: 'Every evening' },
      { name: 'Every evening copy', startTime: '19:15', priority: 7 },
    ]),
  );
});

it('names the light that failed, and explains a retry out of range', async () => {
  await renderSchedules([{}], { central: OUT_OF_RANGE, beforeRender: seedFailure });
  await screen.findByText('“Every evening” didn’t reach all of your lights.');

  await pressButton('Retry');
  expect(await screen.findByText('Move closer to your lights, then retry.')).toBeOnTheScreen();
  await pressButton('On 1 of 2 lights');
  expect(await screen.findByText(/^No answer from “Light 2”/)).toBeOnTheScreen();
});

it('clears the retry banner after a successful retry', async () => {
  const app = await renderSchedules([{}], {
    beforeRender: (context) => {
      seedFailure(context);
      setSecondLightPowered(context, false);
    },
  });

  await pressButton('Retry');
  await screen.findByText('Trying your lights again…');
  setSecondLightPowered(app, true);

  await screen.findByText('On your lights');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('says that lights without a scheduler need a gateway', async () => {
  await renderSchedules([{}], { layout: buildRooflineLayout(1, 'dim') });

  expect(await screen.findByText('Needs a gateway')).toBeOnTheScreen();
});

it('asks for a refresh after validUntil', async () => {
  const app = await renderSchedules([{}]);
  await screen.findByText('On your lights');

  app.lights.simulator.updateCentral('phone', OUT_OF_RANGE);
  app.lights.simulator.setTime(Date.parse('2027-12-01T12:00-07:00'));

  expect(await screen.findByText('Needs a refresh')).toBeOnTheScreen();
  expect(screen.getByText(/only knew their dates until Nov 7, 2027/)).toBeOnTheScreen();
});

it('virtualizes and searches a long list', async () => {
  await renderSchedules(
    Array.from({ length: 200 }, (_, index) => ({ name: `Event ${index + 1}`, enabled: false })),
  );
  await screen.findByText('Event 1');
  expect(screen.queryByText('Event 200')).toBeNull();

  await fillField('Search schedules', ' event 200');

  await waitForTextRemoval('Event 1');
  const card = await screen.findByRole('button', { name: 'Event 200' });
  expect(within(card).getByText('Turned off')).toBeOnTheScreen();
});

it('leads to Home from a network without groups', async () => {
  await renderSchedules([], { layout: {} });

  await pressButton('Go to Home');

  expect(await screen.findByText('Add your first light')).toBeOnTheScreen();
});
