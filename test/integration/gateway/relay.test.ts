import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { createEffectChange } from '@eavelight/core';

import { buildEffectWrite } from '../../factories';
import { BLUE, RED } from '../../schedules/scheduledNetwork';
import { waitUntil } from '../../support/waitUntil';
import { type GatewaySite, setUpGatewaySites, waitForColor } from './gatewaySite';

const startSite = setUpGatewaySites();

async function callHookWithCurl(site: GatewaySite, kind, bodyArguments: string[]) {
  const { token } = await site.api.createIntegration(site.networkId, { id: randomUUID(), kind });
  const url = `${site.serverUrl}/hooks/${kind}/${token}`;
  const { stdout } = await promisify(execFile)('curl', ['--silent', ...bodyArguments, url]);
  return JSON.parse(stdout);
}

test('relays a command, reports the state and drops an older command', async () => {
  const site = await startSite('colorWhite', 'pixel');

  await site.relayState(RED, 2);
  await expect(site.relayState(BLUE, 1)).rejects.toMatchObject({ code: 'command_expired' });

  await waitForColor(site, '#ff0000');
  await waitUntil(async () => {
    const { lightStates } = await site.api.getStatus(site.networkId);
    expect(lightStates).toMatchObject([{ state: { on: true, r: 255, b: 0 }, isManual: true }]);
  });
});

test('plays an effect that was saved just before the command', async () => {
  const site = await startSite('pixel');
  const effect = buildEffectWrite({
    id: randomUUID(),
    pattern: 'static',
    colors: ['#00ff00', '#0000ff'],
  });

  await site.api.saveEffects(site.networkId, { effects: [effect] });
  await site.relayState(createEffectChange(effect.id, effect));

  await waitUntil(() =>
    expect(site.simulator.getOutput(site.group.deviceUuids[0]).pixels).toContain('#0000ff'),
  );
});

test('distinguishes a gateway out of range from one that is offline', async () => {
  const site = await startSite('rgb');
  const waitForRefusal = (code) =>
    waitUntil(() => expect(site.relayState(RED)).rejects.toMatchObject({ code }));

  site.simulator.updateCentral(site.gateway.name, { isInRange: false });
  await waitForRefusal('gateway_out_of_range');

  await site.gateway.stop();
  await waitForRefusal('gateway_offline');
});

test('an IFTTT webhook from curl applies a scene', async () => {
  const site = await startSite('rgb', 'colorWhite');
  const scene = {
    id: randomUUID(),
    name: 'Lakeside',
    builtIn: false,
    randomized: false,
    state: BLUE,
  };
  await site.api.createScene(site.networkId, site.group.id, scene);

  await callHookWithCurl(site, 'ifttt', ['--data', 'group=dock&scene=LAKESIDE']);

  await waitForColor(site, '#0000ff');
});

test('a voice webhook from curl is parsed on the gateway', async () => {
  const site = await startSite('rgb', 'colorWhite');
  const body = JSON.stringify({ phrase: 'Make the dock red' });

  const result = await callHookWithCurl(site, 'voice', [
    '--header',
    'Content-Type: application/json',
    '--data',
    body,
  ]);

  expect(result.summary).toContain('Dock');
  await waitForColor(site, '#ff0000');
});

test('a voice webhook says that a phrase was not understood', async () => {
  const site = await startSite('rgb');

  const result = await callHookWithCurl(site, 'voice', ['--data', 'phrase=what+time+is+it']);

  expect(result.code).toBe('phrase_not_understood');
});
