import type { Device, DeviceState, LightState } from '@eavelight/api';
import type { Clock } from '@eavelight/core';
import { type GetRandomBytes, isMeshError } from '@eavelight/mesh';

import { getIds } from './collections';
import { getAddresses, isLight } from './commands/addressing';
import { CommandExecutor } from './commands/commandExecutor';
import { type Delivery, MessageDelivery } from './commands/messageDelivery';
import { partitionByOutput } from './commands/planStateChange';
import { StateSender } from './commands/stateSender';
import type { CommissioningDependencies } from './commissioning/types';
import {
  COMMAND_DELAY,
  type ControllerContext,
  type ControllerKind,
  type EffectPlayer,
  type ScheduleRunner,
  UNDISPLAYED_DELAY,
} from './context';
import { createEffectPlayer } from './effects';
import type { ControllerHost } from './host';
import { NetworkCredentials } from './link/networkCredentials';
import { ProxyConnection } from './link/proxyConnection';
import type { Scanner } from './link/scanner';
import { DeviceConfigurator } from './reconciler/deviceConfigurator';
import { Reconciler, type ReconcilerState } from './reconciler/reconciler';
import { createScheduleRunner } from './schedules';
import { observeCommands } from './status/commandObserver';
import { HealthMonitor } from './status/healthMonitor';
import { StatusStore } from './status/statusStore';

export interface ControllerOptions {
  kind: ControllerKind;
  controllerId: string;
  host: ControllerHost;
  scanner: Scanner;
  clock: Clock;
  getRandomBytes: GetRandomBytes;
  /** Receives failures of background work, other than radio failures, which are retried. */
  onError: (error: unknown) => void;
}

export interface ControllerComponents extends Omit<CommissioningDependencies, 'commissioningHost'> {
  commandExecutor: CommandExecutor;
  effectPlayer: EffectPlayer;
  disposeComponents: () => void;
}

/** Constructs the parts of a controller and connects them to each other. */
export function createComponents(
  { kind, controllerId, host, scanner, clock, getRandomBytes, onError }: ControllerOptions,
  publishReconcilerState: (state: Partial<ReconcilerState>) => void,
): ControllerComponents {
  function reportError(error: unknown): void {
    if (!isMeshError(error)) onError(error);
  }

  function isDeferringToGateway(): boolean {
    const { gateway } = host.getRecords().network;
    return (
      kind === 'phone' && host.isOnline() && gateway?.isOnline === true && gateway.isMeshConnected
    );
  }

  function sendState(
    devices: readonly Device[],
    change: LightState,
    delay: number,
  ): Promise<Delivery> {
    return sender.sendOperation({ kind: 'state', devices, change }, { isFinal: true, delay });
  }

  const status = new StatusStore(clock);
  const credentials = new NetworkCredentials(host);
  const [initialTid = 0] = getRandomBytes(1);
  const link = new ProxyConnection({ kind, host, scanner, credentials, initialTid, reportError });
  const shared = { kind, controllerId, host, link, status, isDeferringToGateway, reportError };
  const healthMonitor = new HealthMonitor({ ...shared, clock });
  const recordHealth = (deviceId: string, state: DeviceState): void =>
    healthMonitor.recordHealth(deviceId, state);
  const delivery = new MessageDelivery({
    ...shared,
    onNoResponse: ({ id }) => recordHealth(id, 'offline'),
  });
  const sender = new StateSender({
    link,
    delivery,
    getEffectPlayer: () => effectPlayer,
    onSend: () => healthMonitor.suspendPolling(),
  });
  const configurator = new DeviceConfigurator({ ...shared, credentials, recordHealth });
  const configuration = { ...shared, scanner, credentials, configurator, recordHealth };
  const reconciler = new Reconciler(
    { ...configuration, getFeaturePlanners: () => [effectPlayer.planner, scheduleRunner.planner] },
    publishReconcilerState,
  );

  const context: ControllerContext = {
    ...shared,
    clock,
    getAddresses: (devices) => getAddresses(host.getRecords(), devices, isLight),
    async deliverMessages(devices, messages, options) {
      await delivery.deliverMessages(devices, messages, options);
    },
    async sendState(devices, state) {
      const { retries } = await sendState(devices, state, UNDISPLAYED_DELAY);
      return retries;
    },
    async restoreStates(devices) {
      for (let unrestored = devices; unrestored.length > 0;) {
        await sender.waitUntilIdle(unrestored);
        const sentStates = unrestored.map(({ id }) => status.getDisplayedState(id));
        await Promise.all(
          partitionByOutput(unrestored, status.getDisplayedState).map((partition) =>
            context.sendState(partition.devices, partition.state),
          ),
        );
        unrestored = unrestored.filter(
          ({ id }, index) => status.getDisplayedState(id) !== sentStates[index],
        );
      }
    },
    async applyState(allDevices, displayed) {
      const previousStates = allDevices.map(({ id }) => status.getDisplayedState(id));
      await sender.waitUntilIdle(allDevices);
      // A command that was being sent takes precedence.
      const devices = allDevices.filter(({ id }, index) => {
        const current = status.getDisplayedState(id);
        return current === previousStates[index] || !current?.isManual;
      });
      await sendState(
        devices,
        displayed.state,
        displayed.isManual ? COMMAND_DELAY : UNDISPLAYED_DELAY,
      );
      status.setDisplayedState(getIds(devices), displayed, 'local');
    },
    stopStreaming: (deviceIds) => effectPlayer.stopStreaming(deviceIds),
    requestReconciliation: () => reconciler.requestPass(),
  };
  const effectPlayer: EffectPlayer = createEffectPlayer(context);
  const scheduleRunner: ScheduleRunner = createScheduleRunner(context);
  const subscriptions = [
    observeCommands(context, effectPlayer, (devices) => {
      delivery.cancelRetries(devices);
      healthMonitor.suspendPolling();
    }),
    healthMonitor.subscribeToRecoveries((deviceId) => reconciler.retryDevices([deviceId])),
  ];

  return {
    ...configuration,
    getRandomBytes,
    context,
    reconciler,
    effectPlayer,
    commandExecutor: new CommandExecutor({ ...shared, delivery, sender, scheduleRunner }),
    disposeComponents() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      for (const part of [scheduleRunner, effectPlayer, healthMonitor, credentials]) part.dispose();
    },
  };
}
