import type { CommandRequest } from '@eavelight/api';
import {
  type CommissioningHost,
  type Controller,
  type ControllerHost,
  createController,
  isIntermediateCommand,
  type Scanner,
  startStatusUpload,
  type StatusUpload,
  waitUntil,
} from '@eavelight/controller';
import { getRandomValues } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '../services';
import type { NetworkSync, SyncEngine } from '../sync';
import { CommandRouter } from './commandRouter';
import { type ControlPath, getControlPath } from './controlPath';
import { createNetworkHost } from './networkHost';
import { getScanner } from './sharedScanner';
import { startStatusCache, type StatusCache } from './statusCache';
import { TargetStatus } from './targetStatus';

/** A proxy in range is normally connected within this time. */
const PROXY_SEARCH_MS = 5_000;

export interface ConnectionState {
  path: ControlPath;
  /** True during the first seconds of a proxy search. */
  isConnecting: boolean;
}

/** An open network's controller, with its control path and its shared and cached status. */
export class NetworkControl {
  readonly connection = createStore<ConnectionState>(() => ({ path: 'none', isConnecting: false }));
  readonly host: ControllerHost & CommissioningHost;
  readonly controller: Controller;
  readonly targetStatus: TargetStatus;
  readonly router: CommandRouter;
  private readonly scanner: Scanner;
  private readonly statusUpload: StatusUpload;
  private readonly statusCache: StatusCache;
  private readonly subscriptions: (() => void)[];
  private radioUserCount = 0;
  private isSearching = false;
  private searchTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    services: PlatformServices,
    private readonly engine: SyncEngine,
    readonly network: NetworkSync,
  ) {
    const host = createNetworkHost(engine, network);
    const onError = (error: unknown): void => {
      // Writes that are under way fail when the user signs out or loses the network.
      if (network.isOpen) console.error(error);
    };
    this.host = host;
    this.scanner = getScanner(services.bleCentral);
    this.controller = createController({
      kind: 'phone',
      controllerId: network.controllerId,
      host,
      scanner: this.scanner,
      clock: services.clock,
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      onError,
    });
    const { status } = this.controller;
    this.targetStatus = new TargetStatus(host, status);
    this.router = new CommandRouter({
      controller: this.controller,
      host,
      targetStatus: this.targetStatus,
      senderId: engine.createId(),
      relayCommand: (request) => this.relayCommand(request),
      waitForProxySearch: () => this.waitForProxySearch(),
      onError,
    });
    this.statusUpload = startStatusUpload(status, async (update) => {
      await this.uploadEdits();
      if (network.isOpen) await engine.api.reportStatus(network.networkId, update);
    });
    this.statusCache = startStatusCache(network, status, this.statusUpload, onError);
    const updateConnection = (): void => this.updateConnection();
    this.subscriptions = [
      network.subscribeToStatus((update) => status.mergeStatus(update)),
      engine.store.subscribe(({ isOnline }, previousState) => {
        if (isOnline && !previousState.isOnline) void this.statusUpload.flush();
      }),
      host.subscribe(updateConnection),
      this.controller.store.subscribe(updateConnection),
      this.scanner.bluetoothState.subscribe(updateConnection),
    ];
    this.updateConnection();
  }

  /** Uses Bluetooth until every caller has called its returned function. */
  acquireRadio(): () => Promise<void> {
    if (this.radioUserCount++ === 0) this.controller.start();
    this.updateConnection();
    return async () => {
      if (--this.radioUserCount > 0) return;
      this.updateConnection();
      void this.statusUpload.flush();
      await Promise.all([this.statusCache.flush(), this.controller.stop()]);
    };
  }

  async dispose(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.searchTimer);
    this.connection.setState({ path: 'none', isConnecting: false });
    this.targetStatus.dispose();
    await this.controller.dispose();
    this.statusUpload.stop();
    await this.statusCache.flush();
    this.statusCache.stop();
  }

  /** Commands and status may refer to records that exist only in the edit queue. */
  private async uploadEdits(): Promise<void> {
    if (this.engine.store.getState().pendingEditCount > 0) await this.network.pull();
  }

  private async relayCommand(request: CommandRequest): Promise<void> {
    if (!isIntermediateCommand(request.command)) await this.uploadEdits();
    await this.engine.api.sendCommand(this.network.networkId, request);
  }

  private async waitForProxySearch(): Promise<void> {
    this.updateConnection();
    await waitUntil(this.connection.subscribe, () => !this.connection.getState().isConnecting, {});
  }

  private updateConnection(): void {
    const { gateway, deviceCount } = this.host.getRecords().network;
    const isConnected = this.controller.isConnected();
    const isSearching =
      !isConnected &&
      deviceCount > 0 &&
      this.radioUserCount > 0 &&
      ['ready', 'unknown'].includes(this.scanner.bluetoothState.getState());
    let { isConnecting } = this.connection.getState();
    if (isSearching !== this.isSearching) {
      this.isSearching = isSearching;
      isConnecting = isSearching;
      clearTimeout(this.searchTimer);
      const endSearch = (): void => this.connection.setState({ isConnecting: false });
      if (isSearching) this.searchTimer = setTimeout(endSearch, PROXY_SEARCH_MS);
    }
    this.connection.setState({
      path: getControlPath(isConnected, gateway, this.host.isOnline()),
      isConnecting,
    });
  }
}
