import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../../../test/app';
import { renderSchedules } from '../../../../../test/schedules/renderSchedules';

const WEEK_LABEL = 'See what runs each night this week';
const BIRTHDAY = {
  name: 'Birthday',
  repeat: 'yearly',
  dateFrom: '01-17',
  endTime: '21:00',
  priority: 7,
};

it('explains what runs in the touched night and why', async () => {
  await renderSchedules([{}, BIRTHDAY]);

  const thirdRowY = 55;
  fireEvent(await screen.findByLabelText(WEEK_LABEL), 'pressIn', {
    nativeEvent: { locationY: thirdRowY },
  });
  await pressButton(WEEK_LABEL);

  await screen.findByText('Sunday, January 17');
  expect(screen.getByText('6:00 PM – 9:00 PM')).toBeOnTheScreen();
  expect(
    screen.getByText('Runs instead of “Every evening”: it has the higher priority.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('9:00 PM – 11:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Takes over when the schedule before it ends.')).toBeOnTheScreen();
});

it('opens tonight without a touch position, and steps to the next night', async () => {
  await renderSchedules([BIRTHDAY]);

  await pressButton(WEEK_LABEL);
  await screen.findByText('Friday, January 15');
  await pressButton('Next night');

  expect(await screen.findByText('Saturday, January 16')).toBeOnTheScreen();
});

it('widens the timeline for a daytime schedule', async () => {
  await renderSchedules([{ startTime: '13:00', endTime: '15:00' }]);

  expect(await screen.findByText('12 PM', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows the nights of the selected group', async () => {
  await renderSchedules([{}], {
    layout: {
      devices: { Eave: 'pixel', Lamp: 'pixel' },
      groups: { Roofline: ['Eave'], Patio: ['Lamp'] },
    },
  });

  await pressButton('Lights: Roofline');
  await pressControl('radio', 'Patio');
  await pressButton(WEEK_LABEL);

  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

it('opens a schedule from a night of the year calendar', async () => {
  await renderSchedules([{}, BIRTHDAY]);

  await pressButton('See the whole year');
  await screen.findByText('351 nights lit · 1 special');
  await pressButton('Sunday, January 17: Birthday, Every evening');
  await pressButton(/^Birthday/);

  expect(await screen.findByDisplayValue('Birthday')).toBeOnTheScreen();
});

it('starts a yearly schedule from a date of the calendar', async () => {
  const app = await renderSchedules([{}]);

  await pressButton('See the whole year');
  await pressButton('Tuesday, February 2: Every evening');
  await pressButton('Add a schedule for this date');
  await pressButton('Save schedule');

  await waitFor(() =>
    expect(app.getSchedules().at(-1)).toMatchObject({ repeat: 'yearly', dateFrom: '02-02' }),
  );
});
