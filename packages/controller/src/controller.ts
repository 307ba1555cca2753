import type { Command, CommandResult } from '@eavelight/api';
import { SerialQueue } from '@eavelight/mesh';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { waitWithTimeout, type WaitOptions } from './async';
import type { ExecutionOptions } from './commands/commandQueue';
import { Commissioner } from './commissioning/commissioner';
import { type ControllerOptions, createComponents } from './components';
import type { CommissioningHost } from './host';
import type { ReconcilerState } from './reconciler/reconciler';
import { reportSyncStates } from './schedules/reportSyncStates';
import type { StatusStore } from './status/statusStore';

/** A phone is suspended a few seconds after it enters the background. */
const RELEASE_TIMEOUT_MS = 3_000;

export interface ControllerState extends ReconcilerState {
  /** Whether a mesh proxy is connected. */
  isConnected: boolean;
}

/** Runs one network's lights. The app and the gateway each provide it with a host. */
export interface Controller {
  readonly store: StoreApi<ControllerState>;
  readonly status: StatusStore;
  /** Connects to a proxy, reconnects and reconciles until `stop`. */
  start(): void;
  /** Releases the radio. Displayed state still follows the schedules. */
  stop(): Promise<void>;
  dispose(): Promise<void>;
  /** Unlike `store`, it is already false when a disconnection rejects a command. */
  isConnected(): boolean;
  /** Resolves with false on timeout or abort. */
  waitForConnection(options: WaitOptions): Promise<boolean>;
  /** Resolves once the command is transmitted. Rejects with a `CommandError`. */
  executeCommand(command: Command, options?: ExecutionOptions): Promise<CommandResult>;
  /** Attempts all outstanding work now, and resolves when the pass ends. */
  reconcile(): Promise<void>;
  createCommissioner(commissioningHost: CommissioningHost): Commissioner;
}

export function createController(options: ControllerOptions): Controller {
  const store = createStore<ControllerState>(() => ({
    isConnected: false,
    progress: null,
    failedDeviceIds: [],
  }));
  const components = createComponents(options, (state) => store.setState(state));
  const { commandExecutor, context, effectPlayer, link, reconciler, reportError } = components;
  const commissioners: Commissioner[] = [];
  const lifecycleQueue = new SerialQueue();

  link.subscribeToConnection((isConnected) => {
    if (!isConnected) commandExecutor.cancelPendingCommands();
    store.setState({ isConnected });
  });

  function acquireRadio(): Promise<void> {
    reconciler.start();
    link.start();
    return Promise.resolve();
  }

  async function releaseRadio(): Promise<void> {
    for (const commissioner of commissioners) commissioner.abortJobs();
    const reconcilerStop = reconciler.stop();
    if (link.isConnected()) {
      // An interrupted Scene Store needs the connection to restore its light, which can start a stream.
      const lastMessages = Promise.all([reconcilerStop, commandExecutor.waitUntilIdle()]).then(() =>
        effectPlayer.finishStreaming(),
      );
      await waitWithTimeout(lastMessages.catch(reportError), RELEASE_TIMEOUT_MS);
    }
    await Promise.all([link.stop(), reconcilerStop]);
    options.scanner.stopIdleScan();
    // The periodic report may not run again before the process is suspended.
    await reportSyncStates(context).catch(reportError);
  }

  return {
    store,
    status: context.status,
    start: () => void lifecycleQueue.run(acquireRadio),
    stop: () => lifecycleQueue.run(releaseRadio),
    dispose: () => lifecycleQueue.run(releaseRadio).finally(components.disposeComponents),
    isConnected: () => link.isConnected(),
    waitForConnection: (waitOptions) => link.waitForConnection(waitOptions),
    executeCommand: (command, execution) => commandExecutor.executeCommand(command, execution),
    reconcile: () => reconciler.reconcileNow(),
    createCommissioner(commissioningHost) {
      const commissioner = new Commissioner({ ...components, commissioningHost });
      commissioners.push(commissioner);
      return commissioner;
    },
  };
}
