import { randomUUID } from 'node:crypto';

import { createEffectChange } from '@eavelight/core';
import { LightHslSetUnacknowledged, TimeGet, TimeSet } from '@eavelight/mesh';

import { waitForGateway } from '../../../dev/gateway/simulatedGateway';
import { createUptimeClock } from '../../../gateway/src/time/gatewayClock';
import { buildEffectWrite, buildScheduleWrite } from '../../factories';
import { BLUE, RED } from '../../schedules/scheduledNetwork';
import { waitUntil } from '../../support/waitUntil';
import { type GatewaySite, setUpGatewaySites, waitForColor, waitForLogLine } from './gatewaySite';
import { connectOfflinePhone } from './offlinePhone';
import { readStateText } from './readStateText';

const startSite = setUpGatewaySites();

function getMessages({ simulator }: GatewaySite, { opcode }) {
  return simulator.getMessages().filter((message) => message.opcode === opcode);
}

function waitForMessage(site: GatewaySite, messageType) {
  return waitUntil(() => expect(getMessages(site, messageType)).not.toEqual([]));
}

test('runs schedules without internet, also after a restart', async () => {
  const site = await startSite('rgb');
  await site.addSchedule();
  site.internet.setOnline(false);

  site.setTime('2027-01-15T18:01');
  await waitForColor(site, '#ff0000');

  await site.gateway.restart();
  site.setTime('2027-01-15T23:01');
  await waitForColor(site, 'off');
});

test('restores the clocks and the scheduled state after a power cut', async () => {
  const site = await startSite('colorWhite', 'pixel', 'rgb');
  await site.addSchedule();

  site.setPower(false);
  site.setTime('2027-01-15T19:00');
  site.setPower(true);

  await waitForColor(site, '#ff0000');
  await waitUntil(() =>
    expect(site.simulator.getDevice(site.group.deviceUuids[0]).time).not.toBeNull(),
  );
});

test('reports a light that stops responding', async () => {
  const site = await startSite('rgb', 'rgb');
  await site.gateway.stop();
  site.simulator.updateDevice(site.group.deviceUuids[1], { isPowered: false });

  await site.gateway.restart();

  await waitUntil(async () => {
    const { devices } = await site.getRecords();
    expect(site.group.deviceIds.map((id) => devices[id].state)).toEqual(['online', 'offline']);
  });
});

test('uploads the work that it did offline, after a restart', async () => {
  const site = await startSite('pixel');
  const { api, gateway, group, internet, networkId, simulator } = site;
  const schedule = buildScheduleWrite({ id: randomUUID(), groupIds: [group.id], action: RED });
  simulator.updateCentral(gateway.name, { isInRange: false });
  await api.saveSchedules(networkId, { schedules: [schedule] });
  await waitUntil(async () => expect(await readStateText(gateway)).toContain(schedule.id));
  internet.setOnline(false);
  simulator.updateCentral(gateway.name, { isInRange: true });
  await waitUntil(async () => expect(await readStateText(gateway)).toContain('"synced"'));
  simulator.updateCentral(gateway.name, { isInRange: false });
  await gateway.restart();

  internet.setOnline(true);

  await waitUntil(async () => {
    const { configurations, schedules } = await site.getRecords();
    expect(configurations[group.deviceIds[0]].scheduleFingerprints).toHaveLength(1);
    expect(schedules[schedule.id].syncState).toBe('synced');
  });
});

test('stops an effect for a local command without internet, and reports it later', async () => {
  const site = await startSite('rgb');
  const effect = buildEffectWrite({
    id: randomUUID(),
    pattern: 'fade',
    speed: 10,
    colors: ['#ff0000', '#00ff00'],
  });
  await site.api.saveEffects(site.networkId, { effects: [effect] });
  const phone = await connectOfflinePhone(site);
  await site.relayState(createEffectChange(effect.id, effect));
  site.internet.setOnline(false);
  site.simulator.resetStatistics();
  await waitForMessage(site, LightHslSetUnacknowledged);

  const target = { kind: 'group', id: site.group.id } as const;
  await phone.executeCommand({ kind: 'setState', target, change: BLUE, isFinal: true });

  await waitUntil(async () =>
    expect(await readStateText(site.gateway)).toMatch(/updateStatus.*"r":0,"g":0,"b":255/),
  );
  await waitForColor(site, '#0000ff');

  // A stream that was still running would end on its palette when the gateway stops.
  await site.gateway.restart();
  expect(site.getColors()).toEqual(['#0000ff']);
  site.internet.setOnline(true);
  await waitForGateway(site.api, site.networkId);
  await waitUntil(async () => {
    const { lightStates } = await site.api.getStatus(site.networkId);
    expect(lightStates).toMatchObject([{ state: { mode: 'color', b: 255 } }]);
  });
});

test('sets no clock after booting with a wrong time, until a light knows the time', async () => {
  const site = await startSite('colorWhite', 'colorWhite');
  const { simulator } = site;
  const [firstUuid, secondUuid] = site.group.deviceUuids;
  await site.gateway.stop();
  site.internet.setOnline(false);
  site.setPower(false);
  // The system clock is now a week behind.
  simulator.setTime(Date.now() + 7 * 86_400_000);
  site.setPower(true);
  simulator.resetStatistics();
  const clock = createUptimeClock({
    getUptimeMs: () => performance.now(),
    bootTime: null,
    onBootTime: jest.fn(),
    isSystemClockReliable: () => false,
  });

  await site.gateway.restart(clock);

  await waitForLogLine(site, 'Waiting for the time');
  await waitUntil(() => expect(getMessages(site, TimeGet).length).toBeGreaterThan(2));
  expect(getMessages(site, TimeSet)).toEqual([]);

  const correctTime = simulator.getTime();
  simulator.setDeviceTime(firstUuid, correctTime);
  await waitUntil(() => expect(simulator.getDevice(secondUuid).time).toBeGreaterThan(correctTime));
});
