import { randomBytes } from 'node:crypto';

import { type ApiClient, createApiClient, type NetworkStatus } from '@eavelight/api';
import {
  type Controller,
  type ControllerHost,
  type ControllerOptions,
  createController,
  Scanner,
  waitUntil,
} from '@eavelight/controller';
import type { BleCentral } from '@eavelight/mesh';

import { createGatewayHost } from './gatewayHost';
import { describeError, type Logger } from './logger';
import { CommandRelay } from './server/commandRelay';
import { ServerSocket } from './server/serverSocket';
import { ServerSync } from './server/serverSync';
import type { StateStore } from './state/stateStore';
import { reportMeshOutages } from './status/meshOutages';
import { startStatusSync } from './status/statusSync';
import type { GatewayClock } from './time/gatewayClock';
import { waitForReliableTime } from './time/waitForReliableTime';

export interface GatewayOptions {
  stateDirectory: string;
  central: BleCentral;
  clock: GatewayClock;
  logger: Logger;
  /** The software version that the app displays. */
  version: string;
  /** Replaces the pairing's address, for a server that has moved. */
  serverUrl?: string;
}

/** Connects one pairing's state, the server and a controller to each other. */
export class Session {
  /** Whether the server refused the token, which ends the session. */
  isRevoked = false;
  private readonly abortController = new AbortController();
  readonly signal = this.abortController.signal;
  private readonly api: ApiClient;
  private readonly sync: ServerSync;
  private readonly socket: ServerSocket;
  private readonly host: ControllerHost;
  private controller: Controller | null = null;
  /** What the server reported before the controller existed. */
  private readonly bufferedStatuses: NetworkStatus[] = [];

  constructor(
    private readonly store: StateStore,
    private readonly options: GatewayOptions,
  ) {
    const { token } = store.state.pairing;
    const { logger, serverUrl = store.state.pairing.serverUrl } = options;
    this.api = createApiClient({
      baseUrl: serverUrl,
      getToken: () => token,
      signal: this.signal,
      onUnauthenticated: () => {
        this.isRevoked = true;
        this.stop();
      },
    });
    this.sync = new ServerSync({
      api: this.api,
      signal: this.signal,
      store,
      logger,
      onStatus: this.mergeStatus,
    });
    this.host = createGatewayHost(store, this.sync);
    this.socket = this.connectSocket(serverUrl, token);
  }

  readonly stop = (): void => this.abortController.abort();

  readonly reportError = (error: unknown): void => this.options.logger.error(describeError(error));

  /** Resolves after `stop`, once the radio and the server connection are released. */
  async run(): Promise<void> {
    const { central, clock, logger } = this.options;
    const controllerOptions = {
      kind: 'gateway',
      controllerId: this.store.state.pairing.gatewayId,
      host: this.host,
      scanner: new Scanner(central),
      clock,
      getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
      onError: this.reportError,
    } satisfies ControllerOptions;
    try {
      await this.waitForRecords();
      await waitForReliableTime({ ...controllerOptions, logger }, this.signal);
      if (!this.signal.aborted) await this.runController(controllerOptions);
    } finally {
      this.stop();
      this.socket.close();
      controllerOptions.scanner.dispose();
      await this.sync.stop();
    }
  }

  private readonly mergeStatus = (status: NetworkStatus): void => {
    if (this.controller) this.controller.status.mergeStatus(status);
    else this.bufferedStatuses.push(status);
  };

  private connectSocket(serverUrl: string, token: string): ServerSocket {
    const relay = new CommandRelay({
      getController: () => this.controller,
      getServerTime: () => this.socket.getServerTime(),
      waitForRecords: () => this.sync.waitForAnnouncedRevision(),
      onError: this.reportError,
    });
    return new ServerSocket({
      pairing: { serverUrl, token },
      version: this.options.version,
      isMeshConnected: () => this.controller?.isConnected() ?? false,
      onConnectionChange: () => this.sync.refetchMissedEvents(),
      onRevision: (revision) => this.sync.receiveRevision(revision),
      onStatus: this.mergeStatus,
      onCommand: (command) => relay.handleCommand(command),
      onServerTime: (time) => this.options.clock.setTime(time),
    });
  }

  /** Tries the server first, so that the saved state does not undo what changed meanwhile. */
  private async waitForRecords(): Promise<void> {
    const { store, signal } = this;
    await this.sync.synchronize();
    await waitUntil(store.subscribe, () => store.state.replica !== null, { signal });
  }

  private async runController(controllerOptions: ControllerOptions): Promise<void> {
    const { api, host, signal, store } = this;
    const controller = (this.controller = createController(controllerOptions));
    const { status } = controller;
    const stopStatusSync = startStatusSync({ api, status, store, onError: this.reportError });
    this.bufferedStatuses.splice(0).forEach(this.mergeStatus);
    const subscriptions = [
      reportMeshOutages(controller, host, controllerOptions.scanner),
      controller.store.subscribe(({ isConnected }, previous) => {
        if (isConnected === previous.isConnected) return;
        this.options.logger.info(`The mesh is ${isConnected ? 'connected' : 'disconnected'}.`);
        this.socket.sendHeartbeat();
      }),
    ];
    controller.start();

    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await controller.dispose().finally(stopStatusSync);
  }
}
