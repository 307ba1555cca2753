import { screen, waitFor } from '@testing-library/react-native';

import {
  buildRooflineLayout,
  dragSlider,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/app';

async function openRoofline(options) {
  const app = await renderApp(options);
  await pressButton('Open Roofline');
  return app;
}

async function openColorEntry() {
  const app = await openRoofline();
  await pressControl('radio', 'Color');
  await pressButton('Enter an exact color');
  return app;
}

test('dragging White to the far left sets 1800K', async () => {
  const { lights } = await openRoofline();

  await dragSlider('White temperature', [2400, 1800]);

  await waitFor(() =>
    expect(lights.getOutput('Light 1')).toMatchObject({ isOn: true, kelvin: 1800 }),
  );
  expect(screen.getByText('1800K')).toBeVisible();
});

test('a typed hex color reaches the lights and becomes a recent color', async () => {
  const { lights } = await openColorEntry();

  await fillField('Hex', ' 0ff ');
  await pressButton('Use this color');

  await waitFor(() => expect(lights.getOutput('Light 1').color).toBe('#00ffff'));
  expect(await screen.findByRole('button', { name: 'Use #00FFFF' })).toBeSelected();
});

test('typed channels update the hex field', async () => {
  await openColorEntry();

  await fillField('Red', '1');
  await fillField('Green', '2');
  await fillField('Blue', '255');

  expect(screen.getByLabelText('Hex')).toHaveDisplayValue('#0102FF');
});

test('a channel above 255 is refused', async () => {
  const { lights } = await openColorEntry();

  await fillField('Red', '256');
  await pressButton('Use this color');

  expect(await screen.findByText('Red, green and blue go from 0 to 255.')).toBeOnTheScreen();
  expect(lights.getOutput('Light 1').isOn).toBe(false);
});

test('Color is disabled when no device has rgb', async () => {
  await openRoofline({ layout: buildRooflineLayout(2, 'white') });

  expect(await screen.findByRole('radio', { name: 'Color' })).toBeDisabled();
});

test('a fan switches without the lights of its group', async () => {
  const { lights } = await openRoofline({
    layout: { devices: { Eave: 'colorWhite', Fan: 'fan' }, groups: { Roofline: ['Eave', 'Fan'] } },
  });

  await pressControl('switch', 'Fan power');

  await waitFor(() => expect(lights.getOutput('Fan').isOn).toBe(true));
  expect(lights.getOutput('Eave').isOn).toBe(false);
  await pressButton('Back');
  expect(await screen.findByText('Fan on · 1 light, 1 fan')).toBeOnTheScreen();
});

test('a member cannot edit the group', async () => {
  await openRoofline({ role: 'member' });

  await screen.findByText('Light 1');
  expect(screen.queryByLabelText('More options')).toBeNull();
  expect(screen.queryByText('Add or remove devices')).toBeNull();
});

test('a group that another phone deletes says so', async () => {
  const { server, networkId, lights } = await openRoofline();

  server.applyEdit(networkId, { kind: 'deleteGroup', groupId: lights.getGroup('Roofline').id });

  expect(await screen.findByText('This group was deleted')).toBeVisible();
});
