import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { openURL } from 'expo-linking';

import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  waitForTextRemoval,
} from '../../../../test/app';
import { buildDevice, buildGroup } from '../../../../test/factories';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function renderLargeNetwork(deviceCount, options = {}) {
  const devices = range(deviceCount).map((index) => buildDevice({ name: `Lamp ${index + 1}` }));
  const groups = [buildGroup({ name: 'Street', deviceIds: devices.map(({ id }) => id) })];
  return renderApp({
    layout: {},
    central: { bluetoothState: 'poweredOff' },
    seed: () => ({ devices, groups }),
    ...options,
  });
}

test('the first load shows how many devices have arrived', async () => {
  const { server } = await renderLargeNetwork(60, { startScreen: 'networks' });
  server.state.changePageSize = 40;
  let pageCount = 0;
  server.setFaultInjector(({ path }) =>
    path.endsWith('/changes') && ++pageCount > 1 ? new Promise(() => undefined) : null,
  );

  await pressButton('Front House');

  expect(await screen.findByText('40 of 60 devices')).toBeOnTheScreen();
});

test('above 500 devices Settings links to the web console', async () => {
  const { services } = await renderLargeNetwork(501);
  await openTab('Settings');

  await pressButton(/^Open the web app/);

  expect(openURL).toHaveBeenCalledWith(services.consoleUrl);
});

test('a search in a long device order keeps each position', async () => {
  await renderLargeNetwork(200);
  await pressButton('Open Street');
  await pressButton('More options');
  await screen.findByText('Rename group');
  await pressButton('Reorder devices');
  await screen.findByText('Save order');
  expect(screen.queryByText('Lamp 187')).toBeNull();

  await fillField('Search devices', '187');

  expect(await screen.findByText('Lamp 187')).toBeOnTheScreen();
  expect(screen.getByText('187')).toBeOnTheScreen();
});

test('a list in a sheet reopens without its last query', async () => {
  await renderLargeNetwork(9);
  await pressButton('Open Street');
  await pressButton('Show all 9');
  await fillField('Search devices', 'gazebo');
  await screen.findByText(/gazebo/);
  await pressButton('Close');
  await waitForTextRemoval(/gazebo/);

  await pressButton('Show all 9');

  expect(await screen.findByLabelText('Search devices')).toHaveDisplayValue('');
});
