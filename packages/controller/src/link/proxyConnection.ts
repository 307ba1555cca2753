import {
  type AccessMessage,
  connectProxy,
  Emitter,
  type LocalNode,
  MeshError,
  type PduLimiter,
  type ProxyClient,
} from '@eavelight/mesh';

import { getBackoffMs, waitForValue, type WaitOptions, waitUntil } from '../async';
import { hasEntries } from '../collections';
import type { ControllerKind } from '../context';
import type { ControllerHost } from '../host';
import type { MeshLink, MessageOptions, ResponseDecoder } from './meshLink';
import type { NetworkCredentials } from './networkCredentials';
import { ProxySelector } from './proxySelector';
import type { Scanner } from './scanner';

const INITIAL_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 15_000;
/** At 20 % loss in each direction, five attempts leave 0.6 % of requests unanswered. */
export const REQUEST_ATTEMPT_COUNT = 5;

export interface ProxyConnectionOptions {
  kind: ControllerKind;
  host: ControllerHost;
  scanner: Scanner;
  credentials: NetworkCredentials;
  /** Random, so that a restart within 6 s does not repeat the previous transaction. */
  initialTid: number;
  reportError: (error: unknown) => void;
}

/** Between `start` and `stop`, keeps one connection to a proxy of the network. */
export class ProxyConnection implements MeshLink {
  private readonly connectionChanges = new Emitter<boolean>();
  private readonly messages = new Emitter<AccessMessage>();
  readonly subscribeToConnection = this.connectionChanges.subscribe;
  readonly subscribeToMessages = this.messages.subscribe;
  private readonly selector: ProxySelector;
  private client: ProxyClient | null = null;
  private abortController: AbortController | null = null;
  private connectionLoop = Promise.resolve();
  private tid: number;

  constructor(private readonly options: ProxyConnectionOptions) {
    this.selector = new ProxySelector(
      options.scanner,
      options.host,
      options.credentials,
      options.kind === 'phone',
    );
    this.tid = options.initialTid;
  }

  start(): void {
    if (this.abortController) return;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.connectionLoop = this.connectionLoop.then(() => this.maintainConnection(signal));
  }

  async stop(): Promise<void> {
    this.abortController?.abort();
    this.abortController = null;
    await this.connectionLoop;
  }

  isConnected(): boolean {
    return this.client?.isConnected ?? false;
  }

  waitForConnection(options: WaitOptions): Promise<boolean> {
    return waitUntil(this.subscribeToConnection, () => this.isConnected(), options);
  }

  getClient(): ProxyClient {
    if (!this.client) throw new MeshError('disconnected', 'No proxy is connected.');
    return this.client;
  }

  getLimiter(): PduLimiter | null {
    return this.options.credentials.localNode?.limiter ?? null;
  }

  createTid(): number {
    this.tid = (this.tid + 1) % 256;
    return this.tid;
  }

  async send(destination: number, payload: Uint8Array, options: MessageOptions): Promise<void> {
    await this.getClient().send({ ...options, dst: destination, payload });
  }

  async request<Result>(
    destination: number,
    payload: Uint8Array,
    decodeResponse: ResponseDecoder<Result>,
    options: MessageOptions,
  ): Promise<Result> {
    return this.getClient().request({
      ...options,
      dst: destination,
      payload,
      attemptCount: REQUEST_ATTEMPT_COUNT,
      matchResponse: (message) => decodeResponse(message.payload),
    });
  }

  /** Opens a connection that the caller owns, in addition to the maintained one. */
  async connectToPeripheral(peripheralId: string, signal: AbortSignal): Promise<ProxyClient> {
    const { credentials, scanner } = this.options;
    const localNode = await credentials.loadLocalNode();
    if (!localNode) throw new MeshError('connectionFailed', 'The keys or the lease are missing.');
    const refreshGatt = scanner.staleGattPeripheralIds.delete(peripheralId);
    try {
      return await connectProxy(scanner.central, peripheralId, localNode, { refreshGatt, signal });
    } catch (error) {
      // The cache outlives the process, so any failure may be due to it.
      scanner.staleGattPeripheralIds.add(peripheralId);
      throw error;
    }
  }

  private readonly subscribeToPrerequisites = (listener: () => void): (() => void) => {
    const unsubscribeFromHost = this.options.host.subscribe(listener);
    const unsubscribeFromState = this.options.scanner.bluetoothState.subscribe(listener);
    return () => {
      unsubscribeFromHost();
      unsubscribeFromState();
    };
  };

  private readonly canConnect = (): boolean =>
    this.options.scanner.bluetoothState.getState() === 'ready' &&
    this.options.credentials.isComplete() &&
    hasEntries(this.options.host.getRecords().devices);

  private async maintainConnection(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    while (!signal.aborted) {
      if (!(await waitUntil(this.subscribeToPrerequisites, this.canConnect, { signal }))) return;
      try {
        const localNode = await this.options.credentials.loadLocalNode();
        if (!localNode) continue;
        const client = await this.connectToBestProxy(localNode, signal);
        failureCount = 0;
        await this.publishConnection(client, localNode, signal);
      } catch (error) {
        this.options.reportError(error);
        failureCount++;
        await waitUntil(this.subscribeToPrerequisites, () => !this.canConnect(), {
          signal,
          timeoutMs: getBackoffMs(
            failureCount,
            INITIAL_RECONNECTION_DELAY_MS,
            MAX_RECONNECTION_DELAY_MS,
          ),
        });
      }
    }
  }

  private async connectToBestProxy(
    localNode: LocalNode,
    signal: AbortSignal,
  ): Promise<ProxyClient> {
    const peripheralId = await this.selector.selectProxy(localNode, signal);
    try {
      const client = await this.connectToPeripheral(peripheralId, signal);
      this.selector.recordSuccess(peripheralId);
      return client;
    } catch (error) {
      if (!signal.aborted) this.selector.recordFailure(peripheralId);
      throw error;
    }
  }

  /** Publishes `client` until it disconnects, a prerequisite is lost or `signal` aborts. */
  private async publishConnection(
    client: ProxyClient,
    localNode: LocalNode,
    signal: AbortSignal,
  ): Promise<void> {
    const { credentials } = this.options;
    const isUsable = (): boolean =>
      this.canConnect() && credentials.findCurrentGeneration(client.proxyKeySet) !== undefined;
    // The keys can change while the connection is being opened.
    if (!client.isConnected || !isUsable()) return client.disconnect();
    const adoptProxyKeys = (): void => credentials.adoptProxyKeys(client.proxyKeySet);
    const connectionEnd = waitForValue(
      (resolve) => {
        const subscriptions = [
          localNode.subscribe((message) => this.messages.emit(message)),
          client.subscribeToDisconnect(resolve),
          client.subscribeToBeacons(adoptProxyKeys),
          this.subscribeToPrerequisites(() => {
            if (!isUsable()) resolve(null);
          }),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
      { signal },
    );
    adoptProxyKeys();
    this.client = client;
    this.connectionChanges.emit(true);
    await connectionEnd;
    this.client = null;
    this.connectionChanges.emit(false);
    await client.disconnect();
  }
}
