import { expect, test } from '@playwright/test';

import { type SimulatorServer, startSimulatorServer } from '../../dev/simulator/server';
import { createCommissionedSpec } from '../simulator/connectedNodes';

let server: SimulatorServer;

test.beforeEach(async ({ page }) => {
  server = await startSimulatorServer({ port: 0, latency: 'none' });
  await page.goto(server.url);
});

test.afterEach(() => server.close());

test('a light added on the page shows its setup code', async ({ page }) => {
  await page.getByRole('switch', { name: 'Needs a setup code' }).click();
  await page.getByRole('button', { name: 'Add lights' }).click();
  await expect.poll(() => server.simulator.listDevices()).toHaveLength(1);
  const [{ name, setupCode }] = server.simulator.listDevices();
  await expect(page.getByText(`Setup code of ${name}: ${setupCode}`)).toBeVisible();
});

test('the power switch cuts the power of the selected light', async ({ page }) => {
  const deviceId = server.simulator.addDevice({ type: 'dim', name: 'Porch' });
  await page.getByRole('button', { name: 'Porch' }).click();
  await page.getByRole('switch', { name: 'Power' }).click();
  await expect(page.getByRole('button', { name: 'Porch' })).toContainText('No power');
  expect(server.simulator.getDevice(deviceId).isPowered).toBe(false);
});

test('a factory reset moves a light out of its network', async ({ page }) => {
  server.simulator.addDevice(createCommissionedSpec({ type: 'dim', name: 'Porch' }));
  await page.getByRole('button', { name: 'Porch' }).click();
  await page.getByRole('button', { name: 'Factory reset' }).click();
  await expect(page.getByRole('region', { name: 'Waiting to be added' })).toContainText('Porch');
});
