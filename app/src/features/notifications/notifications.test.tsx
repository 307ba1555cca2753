import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createFakePushGateway } from '../../../../dev/services/fakePushGateway';
import {
  fillField,
  openSettingsRow,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/app';
import { buildNotification } from '../../../../test/factories';

test('the push gateway is registered for the length of the session', async () => {
  const { server, services, user } = await renderApp();
  const register = jest.mocked(services.pushGateway).register;
  expect(server.state.findUser(register.mock.lastCall[0]).id).toBe(user.id);

  server.revokeSessions(user.id);

  await waitFor(() => expect(register).toHaveBeenLastCalledWith(null));
});

test('a push shows a toast that leads to the list, and from there to the affected tab', async () => {
  const pushGateway = createFakePushGateway();
  const { getRecords } = await renderApp({ services: { pushGateway } });
  await openSettingsRow('Notifications');
  await screen.findByText('No notifications');
  await pressButton('Back');

  pushGateway.emitNotification('scheduleFailed', getRecords().network);
  await screen.findByText('Front House: A schedule didn’t reach your lights');
  await pressButton('View');
  await pressButton('A schedule didn’t reach your lights');

  expect(await screen.findByRole('heading', { name: 'Schedules' })).toBeVisible();
});

test('missed notifications are announced at the next start, and the list marks them as read', async () => {
  const { server } = await renderApp({
    startScreen: 'networks',
    beforeRender: ({ server, user }) => {
      server.addNotification(user.id, buildNotification());
      server.addNotification(
        user.id,
        buildNotification({ kind: 'devicesOffline', title: '2 devices offline' }),
      );
    },
  });

  await screen.findByText('You have 2 new notifications.');
  await pressButton('View');

  await screen.findByText('2 devices offline');
  await waitFor(() =>
    expect(server.state.notifications.every(({ notification }) => notification.readAt)).toBe(true),
  );
  expect(screen.getAllByText('New')).toHaveLength(2);
});

test('a toggle that is changed offline uploads later', async () => {
  const { server, user, setOnline } = await renderApp();
  setOnline(false);
  await openTab('Settings');

  await pressControl('switch', 'The gateway goes offline');
  await screen.findByRole('switch', { name: 'The gateway goes offline', checked: false });
  setOnline(true);

  await waitFor(() =>
    expect(server.state.users.get(user.id).notificationSettings).toEqual({
      ...user.notificationSettings,
      gatewayOffline: false,
    }),
  );
});

test('a long list can be searched by network', async () => {
  await renderApp({
    startScreen: 'networks',
    beforeRender: ({ server, user }) => {
      for (const index of range(9))
        server.addNotification(user.id, buildNotification({ networkName: `Site ${index}` }));
    },
  });
  await pressButton('Account');
  await pressButton(/^Notifications/);

  await fillField('Search notifications', 'site 7');

  await waitFor(() => expect(screen.getAllByText(/^Site \d$/)).toHaveLength(1));
});
