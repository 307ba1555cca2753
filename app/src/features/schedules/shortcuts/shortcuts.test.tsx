import { getHolidayEffect, getTransitions, LIMITS } from '@eavelight/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildRooflineLayout, pressButton, pressControl } from '../../../../../test/app';
import { mockPhoneLocation } from '../../../../../test/app/mockPhoneLocation';
import { NO_COORDINATES, renderSchedules } from '../../../../../test/schedules/renderSchedules';

jest.mock('expo-location');
jest.mock('expo-localization');

const LAYOUT_WITHOUT_COORDINATES = { ...buildRooflineLayout(1, 'pixel'), network: NO_COORDINATES };

it('sets up a year, including the location, in five taps from Home', async () => {
  mockPhoneLocation();
  const press = jest.spyOn(fireEvent, 'press');
  const app = await renderSchedules([], { layout: LAYOUT_WITHOUT_COORDINATES });

  await pressButton('Holidays all year');
  await pressButton('Use my location');
  await pressControl('switch', 'All other evenings too');
  await pressButton('Schedule 8 holidays');

  await waitFor(() => expect(app.getSchedules()).toHaveLength(9));
  // The first press opened the network.
  expect(press.mock.calls.length - 1).toBe(5);
  const transitions = getTransitions(
    app.getSchedules(),
    app.getRecords().network,
    new Date('2027-01-15T12:00-07:00'),
    new Date('2028-01-15T12:00-07:00'),
  );
  expect(transitions.filter(({ scheduleId }) => scheduleId !== null)).toHaveLength(365);
});

it('schedules every evening on the groups that can run it and have no fan', async () => {
  const app = await renderSchedules([], {
    layout: {
      devices: { Eave: 'pixel', Lantern: 'colorWhite', Fan: 'fan', Lamp: 'dim' },
      groups: { Roofline: ['Eave'], Patio: ['Lantern', 'Fan'], Shed: ['Lamp'] },
    },
  });

  await pressButton('Every evening');
  await screen.findByText('First run: tonight at 5:00 PM');
  await pressButton('Save schedule');

  await waitFor(() =>
    expect(app.getSchedules()).toMatchObject([
      {
        groupIds: [app.lights.getGroup('Roofline').id],
        action: { mode: 'white' },
        startKind: 'sunset',
        endTime: '23:00',
      },
    ]),
  );
});

it('gives a selected holiday its effect and range, above the daily schedule', async () => {
  const app = await renderSchedules([{ priority: 7 }]);
  await pressButton('Add a schedule');
  await pressButton('Holidays all year');

  await pressButton('Clear: Popular');
  expect(await screen.findByRole('button', { name: 'Schedule holidays' })).toBeDisabled();
  await pressControl('checkbox', 'Hanukkah');
  await pressButton('Schedule 1 holiday');

  await waitFor(() =>
    expect(app.getSchedules()).toMatchObject([
      { repeat: 'daily' },
      {
        holidayCode: 'hanukkah',
        daysAfter: 7,
        priority: 8,
        action: { effectId: getHolidayEffect('hanukkah').id },
      },
    ]),
  );
});

it('does not offer a holiday that the groups already have', async () => {
  await renderSchedules([{ repeat: 'holiday', holidayCode: 'easter' }]);
  await pressButton('Add a schedule');
  await pressButton('Holidays all year');

  await screen.findByText('Schedule 7 holidays');
  expect(screen.getByText('Already scheduled')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Easter' })).toBeNull();
});

it('says before saving that standard lights flash later if they cannot hold every color', async () => {
  await renderSchedules([], { layout: buildRooflineLayout(1, 'colorWhite') });
  await pressButton('Holidays all year');

  await pressButton('Select all: More holidays');

  await screen.findByText('Lights flash during the year');
  expect(screen.getByText(/more colors than some lights can remember/)).toBeOnTheScreen();
});

it('does not count deleted schedules toward the limit', async () => {
  const schedules = Array(LIMITS.scheduleCount - 1).fill({ enabled: false });
  const app = await renderSchedules([...schedules, { id: 'obsolete', isRemovalPending: true }], {
    central: { isInRange: false },
    seed: ({ backend }) => ({
      configurations: Object.values(backend.records.configurations).map((configuration) => ({
        ...configuration,
        scheduleFingerprints: ['obsolete'],
      })),
    }),
  });
  await pressButton('Add a schedule');
  await pressButton('Every evening');

  await pressButton('Save schedule');

  await waitFor(() => expect(app.getSchedules().length).toBe(LIMITS.scheduleCount + 1));
});

it('tells a Member who can set the missing location', async () => {
  await renderSchedules([], { role: 'member', layout: LAYOUT_WITHOUT_COORDINATES });

  await pressButton('Every evening');

  await screen.findByText(/Ask an owner or an installer/);
  expect(screen.getByRole('button', { name: 'Save schedule' })).toBeDisabled();
});
