import { Emitter } from '@eavelight/mesh';

import type { ProxyServer } from '../node/proxyServer';
import type { SimulatedNode } from '../node/simulatedNode';
import type { HistoryEntry, LoggedMessage, SimulatorOptions } from '../types';
import { BoundedLog } from './boundedLog';
import { FaultList } from './faultList';
import { SeededRandom } from './seededRandom';
import { SimulatedClock } from './simulatedClock';

export const LATENCY_MS = {
  discovery: 1_000,
  connection: 1_000,
  gattRefresh: 1_000,
  connectionInterval: 30,
  hop: 30,
  minResponse: 20,
  maxUnicastResponse: 50,
  maxGroupResponse: 500,
  beaconInterval: 10_000,
} as const;

const LOG_CAPACITY = 20_000;

/** Everything that the nodes and centrals of one simulator share. */
export class Environment {
  readonly clock: SimulatedClock;
  readonly random: SeededRandom;
  readonly hasLatency: boolean;
  readonly faults = new FaultList();
  readonly nodes = new Map<string, SimulatedNode>();
  readonly proxyServers = new Set<ProxyServer>();
  readonly advertisingChanges = new Emitter<void>();
  readonly history = new BoundedLog<HistoryEntry & { deviceId: string }>(LOG_CAPACITY);
  readonly messages = new BoundedLog<LoggedMessage>(LOG_CAPACITY);
  lossRate: number;
  /** Increases whenever the state of a device may have changed. */
  revision = 0;
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();

  constructor(options: SimulatorOptions) {
    this.clock = new SimulatedClock(options.state?.clockOffsetMs);
    if (options.startTime !== undefined) this.clock.setTime(options.startTime);
    this.random = new SeededRandom(options.seed ?? 1);
    this.hasLatency = options.latency !== 'none';
    this.lossRate = options.lossRate ?? 0;
  }

  /** Calls `callback` after `latencyMs`, or in a microtask if latency is disabled. */
  runAfterLatency(latencyMs: number, callback: () => void): void {
    if (!this.hasLatency || latencyMs === 0) {
      void Promise.resolve().then(callback);
      return;
    }
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      callback();
    }, latencyMs);
    this.timers.add(timer);
  }

  waitForLatency(latencyMs: number): Promise<void> {
    return new Promise((resolve) => this.runAfterLatency(latencyMs, resolve));
  }

  isPduLost(): boolean {
    return this.lossRate > 0 && this.random.getBoolean(this.lossRate);
  }

  cancelTimers(): void {
    for (const timer of this.timers) clearTimeout(timer);
    this.timers.clear();
  }
}
