import { randomUUID } from 'node:crypto';

import type { LightStateChange } from '@eavelight/api';

import { startTemporaryGateway } from '../../../dev/gateway/temporaryGateway';
import { seedNetwork } from '../../../dev/seed/seedNetwork';
import { createSimulatorControl, type DeviceType } from '../../../dev/simulator/client';
import { startSimulatorServer } from '../../../dev/simulator/server';
import { buildScheduleWrite } from '../../factories';
import { parseWinterTime, RED } from '../../schedules/scheduledNetwork';
import { type DevServer, startDevServer } from '../../support/devServer';
import { downloadRecords } from '../../support/downloadRecords';
import { startInternetLink } from '../../support/internetLink';
import { waitUntil } from '../../support/waitUntil';

type Cleanup = () => unknown;

/** A network at noon on 2027-01-15 with a running gateway. Its devices are in the group "Dock". */
async function startSite(server: DevServer, deviceTypes: DeviceType[], cleanups: Cleanup[]) {
  const startTime = parseWinterTime('2027-01-15T12:00');
  const simulatorServer = await startSimulatorServer({ port: 0, latency: 'none', startTime });
  const { simulator, url: simulatorUrl } = simulatorServer;
  const internet = await startInternetLink(server.url);
  cleanups.push(() => simulatorServer.close(), internet.close);
  const { api } = await server.signIn(`${randomUUID()}@example.com`);
  const network = await seedNetwork(api, createSimulatorControl(simulatorUrl), {
    name: 'Lake Cabin',
    groups: { Dock: deviceTypes.map((type, index) => ({ type, name: `Dock ${index + 1}` })) },
  });
  const networkId = network.id;
  const group = network.getGroup('Dock');
  const urls = { serverUrl: internet.url, simulatorUrl };
  const gateway = await startTemporaryGateway(api, networkId, urls);
  cleanups.push(gateway.dispose);
  const getRecords = () => downloadRecords(api, networkId);
  let lastSequence = 0;

  return {
    ...urls,
    api,
    cleanups,
    gateway,
    group,
    internet,
    networkId,
    simulator,
    getRecords,
    /** Each device's visible color, or "off". */
    getColors: () =>
      group.deviceUuids.map((uuid) => {
        const { isOn, color } = simulator.getOutput(uuid);
        return isOn ? color : 'off';
      }),
    setTime: (dateTime: string) => simulator.setTime(parseWinterTime(dateTime)),
    setPower(isPowered: boolean) {
      for (const uuid of group.deviceUuids) simulator.updateDevice(uuid, { isPowered });
    },
    relayState: (change: LightStateChange, sequence = ++lastSequence) =>
      api.sendCommand(networkId, {
        senderId: 'phone',
        sequence,
        command: {
          kind: 'setState',
          target: { kind: 'group', id: group.id },
          change,
          isFinal: true,
        },
      }),
    /** Red from 18:00 to 23:00 every day. Waits until the gateway reports it synced. */
    async addSchedule() {
      const schedule = buildScheduleWrite({ id: randomUUID(), groupIds: [group.id], action: RED });
      await api.saveSchedules(networkId, { schedules: [schedule] });
      await waitUntil(async () =>
        expect((await getRecords()).schedules[schedule.id].syncState).toBe('synced'),
      );
    },
  };
}

export type GatewaySite = Awaited<ReturnType<typeof startSite>>;

/** Registers the hooks that run the real server, and returns the function that starts a site. */
export function setUpGatewaySites() {
  const cleanups: Cleanup[] = [];
  let server: DevServer;
  beforeAll(async () => void (server = await startDevServer()));
  afterEach(async () => {
    for (const runCleanup of cleanups.splice(0).reverse()) await runCleanup();
  });
  afterAll(() => server.close());
  return (...deviceTypes: DeviceType[]) => startSite(server, deviceTypes, cleanups);
}

export function waitForColor(site: GatewaySite, color: string) {
  const expectedColors = site.group.deviceUuids.map(() => color);
  return waitUntil(() => expect(site.getColors()).toEqual(expectedColors));
}

export function waitForLogLine({ gateway }: GatewaySite, text: string) {
  return waitUntil(() => expect(gateway.logLines.join('\n')).toContain(text));
}
