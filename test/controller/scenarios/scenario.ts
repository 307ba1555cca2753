import type { Command, Device } from '@eavelight/api';
import { startStatusUpload, StatusStore } from '@eavelight/controller';

import { SeededRandom } from '../../../dev/simulator/environment/seededRandom';
import { buildGateway } from '../../factories';
import { createScheduledNetwork } from '../../schedules/scheduledNetwork';
import type { TestController } from '../testNetwork';

export const CONTROLLER_NAMES = ['phone', 'secondPhone', 'gateway'];

export const LAYOUTS = {
  mixed: {
    deviceTypes: {
      A: 'colorWhite',
      B: 'colorWhite',
      C: 'rgb',
      D: 'white',
      E: 'dim',
      F: 'fan',
      P: 'pixel',
      Q: 'pixel',
    },
    groups: { Roofline: ['A', 'B', 'P'], Back: ['C', 'D', 'Q'], Porch: ['A', 'E', 'F'] },
  },
  /** Its groups have enough equal lights to receive schedule tables by multicast. */
  uniform: {
    deviceTypes: Object.fromEntries([...'ABCDEFGHIJ'].map((name) => [name, 'colorWhite'])),
    groups: { Roofline: [...'ABCDE'], Back: [...'FGHI'], Porch: ['J'] },
  },
};

/** One house, its controllers, and the server through which they share light state. */
export class Scenario {
  readonly network: ReturnType<typeof createScheduledNetwork>;
  readonly random: SeededRandom;
  readonly controllers = new Map<string, TestController & { stopUpload: () => Promise<void> }>();
  /** The actions so far, for the message of a failure. */
  readonly log: string[] = [];
  /** Devices that may have missed a command, which is never sent again. */
  readonly unconfirmedIds = new Set<string>();
  /** The power that each device's last command set, while nothing may have replaced it. */
  readonly commandedPower = new Map<string, { isOn: boolean; time: number; sentAt: number }>();
  /** Whether an edit since the last check may make lights flash. */
  hasEdit = false;
  hasLoss = false;
  maxPduCount = 0;
  private readonly serverStatus: StatusStore;

  constructor(seed: number, layoutName: keyof typeof LAYOUTS) {
    const { deviceTypes, groups } = LAYOUTS[layoutName];
    this.random = new SeededRandom(seed);
    this.network = createScheduledNetwork(
      Object.fromEntries(
        Object.entries(deviceTypes).map(([name, type]) => [name, { type, maxConnectionCount: 1 }]),
      ),
      {
        groups,
        zones: { House: ['Roofline', 'Back'] },
        simulator: { seed },
      },
    );
    this.serverStatus = new StatusStore(this.network.simulator.clock);
    CONTROLLER_NAMES.forEach((name) => this.measurePduRate(name));
  }

  getDevices(): Device[] {
    return Object.values(this.network.backend.records.devices);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.random.getInteger(0, items.length - 1)];
  }

  logAction(description: string): void {
    this.log.push(`${new Date(this.network.simulator.getTime()).toISOString()} ${description}`);
  }

  startController(name: string): void {
    const kind = name === 'gateway' ? 'gateway' : 'phone';
    const started = this.network.startController({ name, kind });
    const { status, store } = started.controller;
    status.mergeStatus(this.serverStatus.getStatus());
    const upload = startStatusUpload(status, (update) => {
      this.serverStatus.mergeStatus(update);
      for (const { controller } of this.controllers.values()) controller.status.mergeStatus(update);
      return Promise.resolve();
    });
    this.controllers.set(name, { ...started, stopUpload: () => upload.flush().then(upload.stop) });
    if (kind === 'phone') return;
    store.subscribe(({ isConnected }, previous) => {
      if (isConnected === previous.isConnected) return;
      const gateway = buildGateway({ isOnline: true, isMeshConnected: isConnected });
      this.network.backend.updateNetwork({ gateway, gatewayId: gateway.id });
    });
  }

  async stopController(name: string): Promise<void> {
    const stopped = this.controllers.get(name);
    this.controllers.delete(name);
    await stopped?.dispose();
    await stopped?.stopUpload();
  }

  /** Returns false if no controller is connected. */
  sendCommand(command: Command): boolean {
    const connected = [...this.controllers].filter(([, each]) => each.controller.isConnected());
    if (connected.length === 0) return false;
    const [name, { controller }] = this.pickItem(connected);
    this.logAction(`  from ${name}`);
    controller.executeCommand(command).catch(() => this.interruptCommands());
    return true;
  }

  /** Gives up the expectations of the commands whose retries may still be running. */
  interruptCommands(): void {
    for (const [deviceId, { sentAt }] of this.commandedPower) {
      if (performance.now() - sentAt < 10_000) this.unconfirmedIds.add(deviceId);
    }
  }

  private measurePduRate(name: string): void {
    const { simulator } = this.network;
    const totals: number[] = [];
    simulator.createCentral(name);
    setInterval(() => {
      const total = simulator.getStatistics(name).networkPduCount;
      this.maxPduCount = Math.max(this.maxPduCount, total - (totals.at(-10) ?? totals[0] ?? 0));
      // The limiter's window does not outlive its process.
      if (!this.controllers.has(name)) totals.length = 0;
      totals.push(total);
    }, 1_000);
  }
}
