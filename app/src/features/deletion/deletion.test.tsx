import { screen } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  fillField,
  openSettingsRow,
  pressButton,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../../../test/app';

async function confirmDeletion(buttonName) {
  await pressButton(buttonName);
  await pressButton('Delete');
}

function getProvisionedFlags({ lights }) {
  return ['Light 1', 'Light 2'].map((name) => lights.getNode(name).isProvisioned);
}

describe('deleting a network', () => {
  test('resets its lights first', async () => {
    const app = await renderApp();
    await openSettingsRow('Delete network');

    await confirmDeletion('Reset lights and delete');

    await screen.findByText('Welcome to Eavelight');
    expect(getProvisionedFlags(app)).toEqual([false, false]);
    expect(app.server.state.networks.has(app.networkId)).toBe(false);
  });

  test('names an unreachable light and waits for the owner’s decision', async () => {
    const app = await renderApp();
    app.lights.simulator.dropPdus(app.lights.getDevice('Light 2').uuid, Infinity);
    await openSettingsRow('Delete network');

    await confirmDeletion('Reset lights and delete');
    await screen.findByLabelText('Light 2, Couldn’t be reached');
    await screen.findByText('1 of 2');
    expect(app.server.state.networks.has(app.networkId)).toBe(true);
    await confirmDeletion('Delete anyway');

    await screen.findByText('Welcome to Eavelight');
    expect(getProvisionedFlags(app)).toEqual([false, true]);
  });

  test('shows a failed request during a search', async () => {
    const app = await renderApp({ layout: buildRooflineLayout(9) });
    await openSettingsRow('Delete network');
    await pressButton('Reset lights and delete');
    app.lights.simulator.updateCentral('phone', { isInRange: false });
    await pressButton('Delete');
    await waitForTextRemoval('Delete');
    await fillField('Search devices', '7');
    app.server.setFaultInjector(({ method }) => (method === 'DELETE' ? 'dropRequest' : null));

    await confirmDeletion('Delete anyway');

    expect(await screen.findByText(/Can’t reach Eavelight/)).toBeOnTheScreen();
  });

  test('out of range, is possible only without a reset', async () => {
    const app = await renderApp({ central: { isInRange: false } });
    await openSettingsRow('Delete network');
    expect(await screen.findByRole('button', { name: 'Reset lights and delete' })).toBeDisabled();

    await pressControl('radio', 'Leave the lights as they are');
    await confirmDeletion('Delete network');

    await screen.findByText('Welcome to Eavelight');
    expect(getProvisionedFlags(app)).toEqual([true, true]);
  });

  test('is unavailable offline', async () => {
    const app = await renderApp();
    app.setOnline(false);

    await openSettingsRow('Delete network');

    await screen.findByText('Connect to the internet to delete this network.');
    expect(screen.getByRole('button', { name: 'Reset lights and delete' })).toBeDisabled();
  });
});

describe('deleting an account', () => {
  async function deleteAccount() {
    await pressButton('Account');
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await screen.findByText('Delete your account?');
    await pressButton('Delete account');
  }

  test('returns to sign-in', async () => {
    const { server, user } = await renderApp({ startScreen: 'networks' });

    await deleteAccount();

    await screen.findByText('Send me a code');
    expect(server.state.users.has(user.id)).toBe(false);
  });

  test('is refused for the last owner of a shared network', async () => {
    const { server, networkId, user } = await renderApp({ startScreen: 'networks' });
    server.setRole(networkId, server.seedUser().user.id, 'member');

    await deleteAccount();

    await screen.findByText(/You’re the only owner of a shared network/);
    expect(server.state.users.has(user.id)).toBe(true);
  });
});
