import { Deferred, rejectOnAbort, throwIfAborted } from '../async/deferred';
import { SerialQueue } from '../async/serialQueue';
import { isMeshError, MeshError } from '../errors';
import { type ProxyPdu, segmentProxyPdu } from '../proxy/proxyPdu';
import { ProxyReassembler } from '../proxy/proxyReassembler';
import type { BleCentral, GattConnection, MeshService } from './bleCentral';

const WRITE_TIMEOUT_MS = 5000;

export interface BearerOptions {
  /** Discards the platform's cached GATT table, which is stale after provisioning or Node Reset. */
  refreshGatt?: boolean;
  signal?: AbortSignal;
}

export interface BearerHandlers {
  /** Can be called before `open` resolves. */
  onPdu: (pdu: ProxyPdu) => void;
  /** Called at most once, when the bearer closes for any reason other than `close`. */
  onFailure: (error: MeshError) => void;
}

/** One GATT connection that carries proxy PDUs. It cannot be reopened. */
export class GattBearer {
  /** Why the bearer closed, or null if it has not. */
  closeReason: MeshError | null = null;
  private connection: GattConnection | null = null;
  private pendingWrite: Deferred<boolean> | null = null;
  private disconnection: Promise<void> | undefined;
  private readonly writeQueue = new SerialQueue();
  private readonly reassembler = new ProxyReassembler((error) => this.fail(error));

  constructor(
    private readonly service: MeshService,
    private readonly handlers: BearerHandlers,
  ) {}

  async open(
    central: BleCentral,
    peripheralId: string,
    { refreshGatt = false, signal }: BearerOptions,
  ): Promise<void> {
    throwIfAborted(signal);
    try {
      await rejectOnAbort(this.connect(central, peripheralId, refreshGatt), signal);
    } catch (cause) {
      await this.close();
      if (isMeshError(cause, 'aborted')) throw cause;
      throw new MeshError('connectionFailed', `Could not connect to peripheral ${peripheralId}.`, {
        cause,
      });
    }
  }

  /**
   * Writes one PDU. `createPdu` is called after every earlier PDU has been written, so sequence
   * numbers that it allocates are transmitted in order.
   */
  send(createPdu: () => ProxyPdu | Promise<ProxyPdu>, signal?: AbortSignal): Promise<void> {
    return this.writeQueue.run(async () => {
      const { mtu } = this.getConnection();
      throwIfAborted(signal);
      for (const value of segmentProxyPdu(await createPdu(), mtu)) await this.writeValue(value);
    });
  }

  /** Never rejects. */
  async close(reason = new MeshError('disconnected', 'The connection was closed.')): Promise<void> {
    if (!this.closeReason) {
      this.closeReason = reason;
      this.reassembler.reset();
      this.pendingWrite?.reject(reason);
      this.disconnection = this.connection?.disconnect();
    }
    await this.disconnection;
  }

  private async connect(
    central: BleCentral,
    peripheralId: string,
    refreshGatt: boolean,
  ): Promise<void> {
    const connection = await central.connect(peripheralId, {
      service: this.service,
      refreshGatt,
      onNotification: (value) => {
        const pdu = this.closeReason ? null : this.reassembler.receive(value);
        if (pdu) this.handlers.onPdu(pdu);
      },
      onDisconnect: () =>
        this.fail(new MeshError('disconnected', `Peripheral ${peripheralId} disconnected.`)),
    });
    if (this.closeReason) {
      await connection.disconnect();
      throw this.closeReason;
    }
    this.connection = connection;
  }

  /** A failed write closes the bearer, because the peer may hold an incomplete PDU. */
  private async writeValue(value: Uint8Array): Promise<void> {
    const connection = this.getConnection();
    const pendingWrite = new Deferred<boolean>();
    this.pendingWrite = pendingWrite;
    connection.write(value).then(
      () => pendingWrite.resolve(true),
      (cause: unknown) =>
        this.fail(new MeshError('disconnected', 'A GATT write failed.', { cause })),
    );
    const isWritten = await pendingWrite.waitWithTimeout(WRITE_TIMEOUT_MS, false);
    if (isWritten) return;
    const error = new MeshError(
      'writeTimeout',
      `A GATT write did not finish in ${WRITE_TIMEOUT_MS} ms.`,
    );
    this.fail(error);
    throw error;
  }

  private getConnection(): GattConnection {
    if (this.closeReason) throw this.closeReason;
    if (!this.connection) throw new MeshError('disconnected', 'The bearer is not open yet.');
    return this.connection;
  }

  /** Closes the bearer and reports `error` to `onFailure`. */
  fail(error: MeshError): void {
    if (this.closeReason) return;
    void this.close(error);
    this.handlers.onFailure(error);
  }
}
