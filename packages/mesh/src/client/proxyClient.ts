import { Deferred, delay, rejectOnAbort, throwIfAborted } from '../async/deferred';
import { Emitter } from '../async/emitter';
import type { BleCentral } from '../bearer/bleCentral';
import type { BearerOptions } from '../bearer/gattBearer';
import { isMeshError, MeshError } from '../errors';
import { formatAddress, isUnicastAddress } from '../network/address';
import { countPdus } from '../transport/segmentation';
import type { AccessMessage, Transmit } from '../transport/types';
import type { KeySet } from './keyStore';
import type { LocalNode } from './localNode';
import type { Priority } from './pduLimiter';
import { ProxyLink } from './proxyLink';

const DEFAULT_RESPONSE_TIMEOUT_MS = 2000;
const DEFAULT_ATTEMPT_COUNT = 3;

export interface SendOptions {
  dst: number;
  /** The opcode followed by the parameters. */
  payload: Uint8Array;
  /** Replaces the application key, for configuration messages. */
  deviceKey?: Uint8Array;
  ttl?: number;
  /** Defaults to `interactive`. */
  priority?: Priority;
  signal?: AbortSignal;
  /** Replaces the transmit keys, for a node that missed a Key Refresh. */
  keySet?: KeySet;
}

export interface RequestOptions<T> extends SendOptions {
  /** Returns the decoded response, or null if `message` is not the response. */
  matchResponse: (message: AccessMessage) => T | null;
  /** Measured from the end of each transmission. */
  timeoutMs?: number;
  attemptCount?: number;
}

/** Resolves after the proxy has sent an authentic beacon and confirmed an empty reject list. */
export async function connectProxy(
  central: BleCentral,
  peripheralId: string,
  localNode: LocalNode,
  options: BearerOptions = {},
): Promise<ProxyClient> {
  const failures = new Emitter<MeshError>();
  const link = new ProxyLink(localNode, (error) => failures.emit(error));
  await link.open(central, peripheralId, options);
  if (link.bearer.closeReason) throw link.bearer.closeReason;
  return new ProxyClient(localNode, link, failures);
}

/** Exchanges access messages through one proxy. Pending calls reject when it disconnects. */
export class ProxyClient {
  private readonly operations = new Set<AbortController>();

  constructor(
    private readonly localNode: LocalNode,
    private readonly link: ProxyLink,
    private readonly failures: Emitter<MeshError>,
  ) {
    failures.subscribe(() => this.abortOperations());
  }

  get proxyAddress(): number {
    return this.link.proxyAddress;
  }

  /** The keys that authenticated the proxy's last beacon. */
  get proxyKeySet(): KeySet {
    return this.link.proxyKeys.keySet;
  }

  get isConnected(): boolean {
    return this.link.bearer.closeReason === null;
  }

  /** `listener` is not called for `disconnect`. Returns the unsubscribe function. */
  subscribeToDisconnect(listener: (error: MeshError) => void): () => void {
    return this.failures.subscribe(listener);
  }

  /** Each authentic beacon can change `proxyKeySet`. Returns the unsubscribe function. */
  subscribeToBeacons(listener: () => void): () => void {
    return this.link.beacons.subscribe(listener);
  }

  /** Never rejects. */
  disconnect(): Promise<void> {
    const disconnection = this.link.bearer.close();
    this.abortOperations();
    return disconnection;
  }

  /** Sends an unacknowledged message. It does not wait for requests to the same destination. */
  send(options: SendOptions): Promise<void> {
    return this.runOperation(options.signal, (signal) =>
      rejectOnAbort(this.sendMessage({ ...options, signal }), signal),
    );
  }

  /** Sends an acknowledged unicast message, with retries, and returns the response. */
  async request<T>(options: RequestOptions<T>): Promise<T> {
    const { dst, priority } = options;
    if (!isUnicastAddress(dst))
      throw new RangeError(`dst must be unicast; received ${formatAddress(dst)}.`);
    // Background requests can wait for seconds in the limiter, so they have their own queue.
    const queueKey = priority === 'background' ? `${dst}:background` : `${dst}`;
    return this.runOperation(options.signal, (signal) =>
      this.localNode.requestQueue.run(
        queueKey,
        () => this.requestWithRetries({ ...options, signal }),
        signal,
      ),
    );
  }

  private async requestWithRetries<T>(options: RequestOptions<T>): Promise<T> {
    const {
      dst,
      signal,
      attemptCount = DEFAULT_ATTEMPT_COUNT,
      timeoutMs = DEFAULT_RESPONSE_TIMEOUT_MS,
    } = options;
    for (let attempt = 1; attempt <= attemptCount; attempt++) {
      try {
        const response = await this.runOperation(signal, (attemptSignal) =>
          this.attemptRequest({ ...options, timeoutMs, signal: attemptSignal }),
        );
        if (response !== null) return response;
      } catch (error) {
        if (attempt === attemptCount) throw error;
        // A node also rejects a transfer while it is reassembling another sender's message.
        if (isMeshError(error, 'transferRejected')) await delay(timeoutMs, signal);
        else if (!isMeshError(error, 'transferTimeout')) throw error;
      }
    }
    throw new MeshError(
      'responseTimeout',
      `Node ${formatAddress(dst)} did not respond to ${attemptCount} attempts.`,
    );
  }

  /** Resolves with null at the timeout. */
  private attemptRequest<T>(options: RequestOptions<T> & { timeoutMs: number }): Promise<T | null> {
    const completion = new Deferred<T | null>(options.signal);
    let unsentPduCount = countPdus(options.payload.length);

    const unsubscribe = this.localNode.subscribe((message) => {
      // A message that arrives before the last PDU is written answers an earlier request.
      if (unsentPduCount > 0) return;
      if (message.dst !== this.localNode.address || message.src !== options.dst) return;
      try {
        const response = options.matchResponse(message);
        if (response !== null) completion.resolve(response);
      } catch (error) {
        completion.reject(error);
      }
    });
    this.sendMessage(options, () => unsentPduCount--)
      .then(() => completion.waitWithTimeout(options.timeoutMs, null))
      .catch(completion.reject);
    return completion.promise.finally(unsubscribe);
  }

  /** `onPduBuilt` is called immediately before each PDU is written. */
  private async sendMessage(options: SendOptions, onPduBuilt?: () => void): Promise<void> {
    const { localNode } = this;
    const {
      dst,
      payload,
      deviceKey,
      signal,
      ttl = localNode.defaultTtl,
      priority = 'interactive',
    } = options;
    const { networkKey, applicationKey } = localNode.keyStore.resolveKeySet(options.keySet);
    const key = deviceKey ? localNode.registerDeviceKey(dst, deviceKey) : applicationKey;
    const transmitOnLink = this.link.createTransmit(networkKey, priority, signal);
    const transmit: Transmit = (buildMessage) =>
      transmitOnLink((sequence) => {
        onPduBuilt?.();
        return buildMessage(sequence);
      });
    await localNode.transport.send(
      { src: localNode.address, dst, ttl, payload, key },
      transmit,
      signal,
    );
  }

  /**
   * Runs `operation` with a signal that aborts with `callerSignal`, on disconnection, and when the
   * operation ends, which stops retransmissions that a response has made unnecessary.
   */
  private async runOperation<T>(
    callerSignal: AbortSignal | undefined,
    operation: (signal: AbortSignal) => Promise<T>,
  ): Promise<T> {
    const { bearer } = this.link;
    throwIfAborted(callerSignal);
    if (bearer.closeReason) throw bearer.closeReason;
    const controller = new AbortController();
    const abortOperation = () => controller.abort();
    callerSignal?.addEventListener('abort', abortOperation);
    this.operations.add(controller);
    try {
      return await operation(controller.signal);
    } catch (error) {
      const isAbortedByDisconnection = isMeshError(error, 'aborted') && !callerSignal?.aborted;
      throw isAbortedByDisconnection ? (this.link.bearer.closeReason ?? error) : error;
    } finally {
      callerSignal?.removeEventListener('abort', abortOperation);
      this.operations.delete(controller);
      abortOperation();
    }
  }

  private abortOperations(): void {
    for (const controller of this.operations) controller.abort();
  }
}
