import { screen, waitFor } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/app';
import { mockPhoneLocation } from '../../../../test/app/mockPhoneLocation';
import { NO_COORDINATES } from '../../../../test/schedules/renderSchedules';

jest.mock('expo-location');
jest.mock('expo-localization');

async function openLocation(network = NO_COORDINATES) {
  const app = await renderApp({ layout: { ...buildRooflineLayout(1), network } });
  await openTab('Settings');
  await pressButton('Coordinates');
  return app;
}

async function fillCoordinates(latitude, longitude) {
  await fillField('Latitude', latitude);
  await fillField('Longitude', longitude);
}

async function expectSavedLocation(app, expectedFields) {
  await pressButton('Save location');
  await waitFor(() => expect(app.getRecords().network).toMatchObject(expectedFields));
}

it.each([
  ['39.74, -104.99', ''],
  ['39,74', '104.99 W'],
])('reads "%s" and "%s" as Denver', async (latitude, longitude) => {
  const app = await openLocation();

  await fillCoordinates(latitude, longitude);

  await screen.findByText('5:00 PM');
  await expectSavedLocation(app, { latitude: 39.74, longitude: -104.99 });
});

it('names the cause of invalid coordinates and saves nothing', async () => {
  const app = await openLocation();

  await fillCoordinates('139.74', 'Denver');
  await pressButton('Save location');

  await screen.findByText('Latitude goes up to 90, and longitude up to 180.');
  await screen.findByText('Use a number, such as -104.99.');
  expect(app.getRecords().network).toMatchObject(NO_COORDINATES);
});

it('refuses to erase saved coordinates', async () => {
  await openLocation({});

  await fillCoordinates('', '');
  await pressButton('Save location');

  expect(await screen.findByText('Enter a number, such as 39.74.')).toBeOnTheScreen();
});

it('warns when the longitude lacks its minus sign', async () => {
  await openLocation();

  await fillCoordinates('39.74', '104.99');

  expect(await screen.findByText(/^That sunset looks wrong/)).toBeOnTheScreen();
});

it('finds a time zone by city, and saves it without coordinates', async () => {
  const app = await openLocation();

  await pressButton('Time zone: Mountain Time (Denver)');
  await fillField('Search cities and countries', 'houston');
  await pressControl('radio', 'Central Time (Chicago)');

  await expectSavedLocation(app, { ...NO_COORDINATES, timezone: 'America/Chicago' });
});

it('takes the position and the time zone from the phone', async () => {
  mockPhoneLocation();
  const app = await openLocation({ ...NO_COORDINATES, timezone: 'UTC' });

  await pressButton('Use my location');

  await screen.findByDisplayValue('39.739');
  await expectSavedLocation(app, {
    latitude: 39.739,
    longitude: -104.99,
    timezone: 'America/Denver',
  });
});

it.each([
  [{ isPermissionGranted: false }, /isn’t allowed to see your location/, 'app'],
  [{ isServiceEnabled: false }, /^Location is off on this phone/, 'location'],
])('links to the system settings with %j', async (phone, message, settingsPage) => {
  mockPhoneLocation(phone);
  const app = await openLocation();

  await pressButton('Use my location');
  await screen.findByText(message);
  await pressButton('Open settings');

  expect(app.services.openSystemSettings).toHaveBeenCalledWith(settingsPage);
});

it('offers typing when the phone has no position', async () => {
  mockPhoneLocation({ hasPosition: false });
  await openLocation();

  await pressButton('Use my location');

  expect(await screen.findByText(/couldn’t find its position/)).toBeOnTheScreen();
});

it('is read-only for a Member', async () => {
  await renderApp({ role: 'member' });
  await openTab('Settings');

  await screen.findByText('39.74° N, 104.99° W');
  expect(screen.getByText('5:00 PM')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Coordinates|Time zone/ })).toBeNull();
});
