import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';

import {
  buildRooflineLayout,
  dragSlider,
  fillField,
  pressButton,
  pressControl,
} from '../../../../../test/app';
import { selectPickerValue } from '../../../../../test/app/selectPickerValue';
import { buildScene } from '../../../../../test/factories';
import { NO_COORDINATES, renderSchedules } from '../../../../../test/schedules/renderSchedules';

const LAYOUT_WITHOUT_COORDINATES = { ...buildRooflineLayout(1), network: NO_COORDINATES };

async function openNewSchedule(schedules = [], options = {}) {
  const app = await renderSchedules(schedules, options);
  if (schedules.length > 0) await pressButton('Add a schedule');
  await pressButton('New schedule');
  await screen.findByText('Save schedule');
  return app;
}

async function openSavedSchedule() {
  const app = await renderSchedules([{}]);
  await pressButton('Every evening');
  await pressButton('Edit schedule');
  await screen.findByText('Save schedule');
  return { ...app, scheduleId: app.getSchedules()[0].id };
}

async function selectDateTime(label, date) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent(await screen.findByLabelText(label), 'change', date);
  await pressButton('Done');
}

async function selectAction(kind, buttonName) {
  await pressButton(/^Show: /);
  await pressControl('radio', kind);
  if (buttonName) await pressButton(buttonName);
  await pressButton('Done');
}

async function expectSavedSchedule(app, expectedFields) {
  await pressButton('Save schedule');
  await waitFor(() => expect(app.getSchedules().at(-1)).toMatchObject(expectedFields));
}

it('saves a season with weekdays, a sun offset, a sunrise end and a priority', async () => {
  const app = await openNewSchedule();
  await fillField('Name', ' Ski weekends ');
  await dragSlider('Minutes before or after', [-60]);
  await pressButton('Start earlier');
  await pressControl('radio', 'Until sunrise');
  await selectPickerValue('Repeats', 'seasonal');
  await selectDateTime('From', new Date(2027, 11, 1));
  await selectDateTime('To', new Date(2028, 1, 29));
  await pressControl('checkbox', 'Wednesday');
  await selectPickerValue('Priority', 8);

  await screen.findByText('1 h 5 min before sunset');
  await screen.findByText('First run: today at 3:55 PM');
  await expectSavedSchedule(app, {
    name: 'Ski weekends',
    startKind: 'sunset',
    offsetMin: -65,
    endKind: 'sunrise',
    repeat: 'seasonal',
    dateFrom: '12-01',
    dateTo: '02-29',
    weekdays: 0b1111011,
    priority: 8,
  });
});

it('says when a fixed end is on the next day', async () => {
  const app = await openNewSchedule();
  await pressControl('radio', 'Set time');
  await selectDateTime('Starts at', new Date(2027, 0, 1, 21, 30));
  await selectDateTime('Ends at', new Date(2027, 0, 1, 2, 0));

  await screen.findByText('2:00 AM, the next day');
  await expectSavedSchedule(app, { startKind: 'time', startTime: '21:30', endTime: '02:00' });
});

it('mounts a dialog picker only until it closes', async () => {
  await openNewSchedule([], {
    services: { dateTimePicker: { presentation: 'dialog', Component: View } },
  });
  await pressButton('Ends at: 11:00 PM');
  fireEvent(await screen.findByLabelText('Ends at'), 'change', new Date(2027, 0, 1, 22, 15));
  fireEvent(screen.getByLabelText('Ends at'), 'close');

  await screen.findByLabelText('Ends at: 10:15 PM');
  expect(screen.queryByLabelText('Ends at')).toBeNull();
});

it('names an unnamed holiday schedule after its holiday', async () => {
  const app = await openNewSchedule();
  await selectPickerValue('Repeats', 'holiday');
  await selectPickerValue('Holiday', 'halloween');
  await selectPickerValue('Days before', 3);
  await selectPickerValue('Days after', 1);
  await pressButton('Use its colors');

  await screen.findByText('Next: Oct 28 – Nov 1');
  await expectSavedSchedule(app, {
    name: 'Halloween',
    holidayCode: 'halloween',
    daysBefore: 3,
    daysAfter: 1,
    action: { mode: 'effect' },
  });
});

const scene = buildScene({ name: 'Dinner' });

it.each([
  ['Scene', 'Dinner', { sceneId: scene.id }],
  ['Effect', 'Aurora', { on: true, mode: 'effect', effectId: 'builtin-aurora' }],
  ['Color', 'Use #FF0000', { on: true, mode: 'color', r: 255, g: 0, b: 0 }],
  ['White', 'Candlelight', { on: true, mode: 'white', kelvin: 1800 }],
  ['Off', null, { on: false }],
])('saves the action %s', async (kind, buttonName, action) => {
  const app = await openNewSchedule([], {
    seed: (lights) => ({ scenes: [{ ...scene, groupId: lights.getGroup('Roofline').id }] }),
  });
  await selectAction(kind, buttonName);

  await expectSavedSchedule(app, { action });
});

it('shows the error of each incomplete field and saves nothing', async () => {
  const app = await openNewSchedule();
  await pressButton('Groups: Roofline');
  await pressButton('Clear');
  await pressButton('Done');
  await selectAction('Effect', null);
  await selectPickerValue('Repeats', 'holiday');
  await pressButton('Save schedule');

  await screen.findByText('Choose which holiday.');
  await screen.findByText('Choose the effect to show.');
  await screen.findAllByText('Choose at least one group.');
  expect(app.getSchedules()).toEqual([]);
});

it('names the overlapping schedule, the first date and the one that runs', async () => {
  await openNewSchedule([{ name: 'Birthday', repeat: 'yearly', dateFrom: '03-02', priority: 7 }]);
  const overlap = 'Overlaps “Birthday” on Roofline, first on Tue, Mar 2.';
  expect(
    await screen.findByText(`${overlap} “Birthday” runs: it has the higher priority.`),
  ).toBeOnTheScreen();

  await selectPickerValue('Priority', 9);

  expect(
    await screen.findByText(`${overlap} This one runs: it has the higher priority.`),
  ).toBeOnTheScreen();
});

it.each([
  ['dim', /^2 of these lights can’t store this schedule/, 'Needs a gateway'],
  ['colorWhite', /^Some lights will flash briefly/, 'Lights flash while saving'],
])('tells before saving what %s lights do with the schedule', async (type, notice, summary) => {
  await openNewSchedule([], { layout: buildRooflineLayout(2, type) });

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.getByText(summary)).toBeOnTheScreen();
});

it('disables the sun options until the linked screen has set coordinates', async () => {
  const app = await openNewSchedule([], { layout: LAYOUT_WITHOUT_COORDINATES });
  for (const name of ['Sunset', 'Sunrise', 'Until sunrise']) {
    expect(screen.getByRole('radio', { name })).toBeDisabled();
  }

  await fillField('Name', 'Dusk');
  await pressButton('Set location');
  await fillField('Latitude', '39.74, -104.99');
  await pressButton('Save location');
  await pressControl('radio', 'Sunset');

  await expectSavedSchedule(app, { name: 'Dusk', startKind: 'sunset' });
});

it('keeps a field that another phone changed while the form was open', async () => {
  const { scheduleId, ...app } = await openSavedSchedule();
  await pressControl('radio', 'No end');
  app.server.applyEdit(app.networkId, {
    kind: 'updateSchedule',
    scheduleId,
    changes: { priority: 2 },
  });

  await expectSavedSchedule(app, { id: scheduleId, endTime: null, priority: 2 });
});

it('saves the form as a new schedule after another phone deleted it', async () => {
  const { scheduleId, ...app } = await openSavedSchedule();
  await fillField('Name', 'Restored');
  app.server.applyEdit(app.networkId, { kind: 'deleteSchedule', scheduleId });

  await screen.findByText('Someone deleted this schedule. Saving adds it again.');
  await expectSavedSchedule(app, { name: 'Restored', isRemovalPending: false });
});

it('asks before discarding changes', async () => {
  await openNewSchedule();
  await fillField('Name', 'Unsaved');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Unsaved')).toBeOnTheScreen();
});
