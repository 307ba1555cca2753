import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, waitForTextRemoval } from '../../../../../test/app';
import {
  getDeviceNamesByGroup,
  renderAddLights,
  startBatch,
} from '../../../../../test/app/devices';

const LIGHTS = [{ name: 'Left' }, { name: 'Right' }];
const SETUP_CODE = '00112233445566778899aabbccddeeff';
const INVITE_STEP = { provisioningPduType: 0 };

async function enterSetupCode(setupCode) {
  await pressButton('Enter code for Roofline 1');
  await fillField('Setup code', setupCode);
  await pressButton('Use this code');
}

/** The first light ignores its invitation, so the batch stays in its first stage. */
async function startStalledBatch() {
  const app = await renderAddLights(LIGHTS);
  app.simulator.injectFault({ step: INVITE_STEP, effect: 'dropRequest' });
  await startBatch(['Left', 'Right']);
  await waitFor(() => expect(app.simulator.getStatistics('phone').writeCount).toBeGreaterThan(0));
  return app;
}

test('a light that fails twice shows the reset hint, and keeps its position after a retry', async () => {
  const app = await renderAddLights(LIGHTS);
  app.simulator.injectFault({
    deviceId: app.uuids[0],
    step: INVITE_STEP,
    effect: 'failProvisioning',
    count: 2,
  });

  await startBatch(['Left', 'Right']);

  await screen.findByText('1 light isn’t set up yet');
  expect(screen.getByText('Reset the device and retry')).toBeOnTheScreen();
  await pressButton('Retry Roofline 1');
  await screen.findByText('Your 2 lights are ready');
  await waitFor(() =>
    expect(getDeviceNamesByGroup(app)).toEqual({ Roofline: ['Roofline 1', 'Roofline 2'] }),
  );
});

test('a wrong setup code can be corrected', async () => {
  await renderAddLights([{ name: 'Left', setupCode: SETUP_CODE }]);
  await startBatch(['Left']);

  await enterSetupCode('ff'.repeat(16));
  await screen.findByText('That setup code didn’t match');
  await waitForTextRemoval('Use this code');
  await enterSetupCode(SETUP_CODE);

  expect(await screen.findByText('Your light is ready')).toBeOnTheScreen();
});

test('a malformed setup code is refused beside its field', async () => {
  await renderAddLights([{ name: 'Left', setupCode: SETUP_CODE }]);
  await startBatch(['Left']);

  await enterSetupCode('xyz');

  expect(await screen.findByText(/only the digits 0–9 and the letters A–F/)).toBeOnTheScreen();
});

test('a stopped batch resumes with one retry', async () => {
  const { simulator, uuids } = await startStalledBatch();

  await pressButton('Stop');

  await screen.findByText('2 lights aren’t set up yet');
  expect(uuids.map((uuid) => simulator.getDevice(uuid).isProvisioned)).toEqual([false, false]);
  await pressButton('Retry 2 lights');
  expect(await screen.findByText('Your 2 lights are ready')).toBeOnTheScreen();
});

test('leaving a running batch asks first', async () => {
  await startStalledBatch();

  await pressButton('Back');
  await pressButton('Keep going');
  await waitForTextRemoval('Stop adding lights?');
  expect(screen.getByText('Adding to Roofline')).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Stop and leave');
  await waitForTextRemoval('Adding to Roofline');
});

test('Bluetooth that turns off during a batch is named above the jobs', async () => {
  const { simulator } = await startStalledBatch();

  simulator.updateCentral('phone', { bluetoothState: 'poweredOff' });

  await screen.findByText('Bluetooth is off');
  expect(screen.getByText('Roofline 2')).toBeOnTheScreen();
});
