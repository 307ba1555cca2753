import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { openSettingsRow, openTab, pressButton, readCode, renderApp } from '../../../../test/app';
import { buildGateway } from '../../../../test/factories';

async function renderWithGateway(options = {}) {
  const gateway = buildGateway();
  const app = await renderApp({
    ...options,
    beforeRender: ({ server, networkId }) => server.setGateway(networkId, gateway),
  });
  await openTab('Settings');
  await screen.findByLabelText('Lights: Connected');
  const updateGateway = (changes) =>
    app.server.setGateway(app.networkId, { ...gateway, ...changes });
  return { ...app, updateGateway };
}

test('the pairing screen gives the command, and changes when the gateway pairs', async () => {
  const { server } = await renderApp();
  await openSettingsRow('Set up a gateway');
  await pressButton('Get pairing code');
  const code = await readCode();

  await pressButton('Copy command');
  await server.createClient('').pairGateway({ code, name: 'Garage Pi' });

  expect(setStringAsync).toHaveBeenLastCalledWith(
    `eavelight-gateway pair --server ${server.url} ${code}`,
  );
  expect(await screen.findByText('Garage Pi is paired')).toBeVisible();
});

test('a gateway that loses the lights says what to check', async () => {
  const { updateGateway } = await renderWithGateway();

  updateGateway({ isMeshConnected: false });

  await screen.findByLabelText('Lights: Out of range');
  expect(screen.getByText(/move the gateway closer/)).toBeVisible();
});

test('an offline gateway shows when it was last seen', async () => {
  const { updateGateway } = await renderWithGateway();

  updateGateway({ isOnline: false, lastSeenAt: new Date(Date.now() - 7_200_000).toISOString() });

  await screen.findByLabelText('Internet: Offline');
  expect(screen.getByText(/Last seen 2 hours ago/)).toBeVisible();
});

test('an offline phone does not claim to know the status', async () => {
  const { setOnline } = await renderWithGateway();

  setOnline(false);

  expect(await screen.findByLabelText('Internet: Unknown')).toBeVisible();
});

test('the owner unpairs the gateway', async () => {
  const app = await renderWithGateway();

  await pressButton('Gateway options');
  await pressButton('Unpair');
  await screen.findByText('Unpair Garage gateway?');
  await pressButton('Unpair');

  await screen.findByText('Not set up');
  expect(app.getRecords().network.gateway).toBeNull();
});

test('a member sees the status without its options', async () => {
  await renderWithGateway({ role: 'member' });

  expect(screen.queryByLabelText('Gateway options')).toBeNull();
});
