import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { waitForGateway } from '../../../dev/gateway/simulatedGateway';
import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';
import { RED } from '../../schedules/scheduledNetwork';
import { waitUntil } from '../../support/waitUntil';
import { type GatewaySite, setUpGatewaySites, waitForColor, waitForLogLine } from './gatewaySite';
import { readStateText } from './readStateText';

const startSite = setUpGatewaySites();

function runPairCommand({ gateway, serverUrl }: GatewaySite, ...commandArguments: string[]) {
  return promisify(execFile)(process.execPath, [
    join(ROOT_DIRECTORY, 'gateway', 'bin', 'eavelight-gateway.js'),
    'pair',
    `--server=${serverUrl}/`,
    `--state-directory=${gateway.stateDirectory}`,
    ...commandArguments,
  ]);
}

test('a running daemon adopts a typed code and completes the Key Refresh that follows', async () => {
  const site = await startSite('colorWhite', 'pixel');
  const { api, networkId, simulator } = site;
  const { code } = await api.createPairingCode(networkId);

  const { stdout } = await runPairCommand(
    site,
    '--name=Attic',
    code.slice(0, 4).toLowerCase(),
    code.slice(4),
  );

  expect(stdout).toContain('Paired as "Attic"');
  await waitUntil(async () =>
    expect(await api.getNetwork(networkId)).toMatchObject({ keyGeneration: 1, keyRefresh: null }),
  );
  expect(site.group.deviceUuids.map((uuid) => simulator.getDevice(uuid).keyRefreshPhase)).toEqual([
    0, 0,
  ]);
  await waitForGateway(api, networkId);
  await site.relayState(RED);
  await waitForColor(site, '#ff0000');
});

test('a failed pairing command names the cause and keeps the current pairing', async () => {
  const site = await startSite('rgb');

  await expect(runPairCommand(site, 'AAAA-AAAA')).rejects.toThrow('wrong, used or expired');

  await site.relayState(RED);
  await waitForColor(site, '#ff0000');
  site.internet.setOnline(false);
  await expect(runPairCommand(site, 'AAAA-AAAA')).rejects.toThrow('Could not reach');
});

test.each([true, false])('deletes its keys after unpairing (isOnline: %s)', async (isOnline) => {
  const site = await startSite('rgb');
  site.internet.setOnline(isOnline);

  await site.api.unpairGateway(site.networkId);
  site.internet.setOnline(true);

  await waitForLogLine(site, 'Not paired');
  expect(await readdir(site.gateway.stateDirectory)).toEqual([]);
});

test('logs no key or token', async () => {
  const site = await startSite('rgb');
  const stateText = await readStateText(site.gateway);
  const secrets = stateText.match(/(?<="token":")[^"]+|[0-9a-f]{32}/g)!;

  site.internet.setOnline(false);
  await waitForLogLine(site, 'Sync failed');
  await site.api.unpairGateway(site.networkId);
  site.internet.setOnline(true);
  await waitForLogLine(site, 'unpaired');

  expect(secrets.length).toBeGreaterThan(3);
  expect(secrets.filter((secret) => site.gateway.logLines.join().includes(secret))).toEqual([]);
});
