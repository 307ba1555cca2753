import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import {
  fillField,
  openSettingsRow,
  pressButton,
  pressControl,
  renderApp,
  waitForTextRemoval,
} from '../../../../test/app';
import { selectPickerValue } from '../../../../test/app/selectPickerValue';
import { buildGateway, buildGroup, buildScene } from '../../../../test/factories';

const scene = buildScene({ name: 'The "Big" Game' });

async function copyField(buttonName) {
  await pressButton(buttonName);
  return jest.mocked(setStringAsync).mock.lastCall[0];
}

async function copyToken() {
  return (await copyField('Copy URL')).split('/').at(-1);
}

async function renderNewLink(rowTitle = 'IFTTT', gateway = buildGateway()) {
  const app = await renderApp({
    seed: (lights) => ({ scenes: [{ ...scene, groupId: lights.getGroup('Roofline').id }] }),
    beforeRender: ({ server, networkId }) => server.setGateway(networkId, gateway),
  });
  await openSettingsRow(rowTitle);
  await pressButton('Create link');
  await screen.findByText(/shown only once/);
  const callHook = (token) =>
    app.server.createClient('').callIftttHook(token, { group: 'Roofline', action: 'on' });
  return { ...app, callHook };
}

test('the pickers build the body for the copied URL', async () => {
  const { server, networkId } = await renderNewLink();

  await selectPickerValue('Action', scene.id);

  const [{ token }] = server.getHostedNetwork(networkId).integrations;
  expect(await copyField('Copy URL')).toBe(`${server.url}/hooks/ifttt/${token}`);
  expect(JSON.parse(await copyField('Copy body'))).toEqual({
    group: 'Roofline',
    scene: scene.name,
  });
});

test('the group is found by a search among many', async () => {
  const groups = range(9).map((index) => buildGroup({ name: `Block ${index}` }));
  await renderApp({ layout: {}, seed: () => ({ groups }) });
  await openSettingsRow('IFTTT');
  await pressButton('Create link');

  await pressButton('Lights: Block 0');
  await screen.findByRole('radio', { name: 'Block 0' });
  fireEvent.changeText(screen.getAllByLabelText('Search groups').at(-1), '7');
  await pressControl('radio', 'Block 7');

  expect(await screen.findByText(/"group": "Block 7"/)).toBeOnTheScreen();
});

test('a test calls the hook and updates the last use', async () => {
  await renderNewLink();

  await pressButton('Test it now');

  expect(await screen.findByText(/^It works/)).toBeVisible();
  expect(await screen.findByText(/Last used/)).toBeVisible();
});

test('a test names an offline gateway as the cause', async () => {
  await renderNewLink('IFTTT', buildGateway({ isOnline: false }));

  await pressButton('Test it now');

  expect(await screen.findByText('Your gateway is offline.')).toBeVisible();
});

test('a disabled link is refused without ending the session', async () => {
  await renderNewLink();
  await pressControl('switch', 'Link enabled');
  await screen.findByText('Off');

  await pressButton('Test it now');

  expect(await screen.findByText(/This link is off/)).toBeVisible();
});

test('the token is shown once and is never stored', async () => {
  await renderNewLink();
  const token = await copyToken();
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  await pressButton('Back');
  await pressButton('IFTTT');

  await screen.findByText(`URL ending in ${token.slice(-4)}`);
  await waitFor(async () => expect(await readStorage()).toContain('tokenRef'));
  expect(await readStorage()).not.toContain(token);
});

test('leaving before the URL is copied asks first', async () => {
  await renderNewLink();

  await pressButton('Back');

  expect(await screen.findByText('Leave without copying the URL?')).toBeOnTheScreen();
});

test('replacing the URL invalidates the old token', async () => {
  const { callHook } = await renderNewLink();
  const oldToken = await copyToken();

  await pressButton('Replace URL');
  await pressButton('Replace');
  await waitForTextRemoval(new RegExp(oldToken));

  await expect(callHook(oldToken)).rejects.toMatchObject({ status: 401 });
  await expect(callHook(await copyToken())).resolves.toHaveProperty('summary');
});

test('deleting the link invalidates its token', async () => {
  const { callHook } = await renderNewLink();
  const token = await copyToken();

  await pressButton('Delete link');
  await screen.findByText('Delete this link?');
  await pressButton('Delete link');

  await screen.findByText('Create link');
  await expect(callHook(token)).rejects.toMatchObject({ status: 401 });
});

test('a voice link tests the typed phrase', async () => {
  const { server } = await renderNewLink('Voice shortcut');

  await fillField('Phrase', ' turn the roofline red ');
  await pressButton('Test it now');

  await screen.findByText(/^It works/);
  expect(server.requests.find(({ path }) => path.startsWith('/hooks/voice/')).body).toEqual({
    phrase: 'turn the roofline red',
  });
});
