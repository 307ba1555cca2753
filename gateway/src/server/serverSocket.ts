import {
  type ApiSocket,
  type CommandAcknowledgment,
  connectSocket,
  type NetworkStatus,
  type RelayedCommand,
  REQUEST_TIMEOUT_MS,
} from '@eavelight/api';
import { getBackoffMs } from '@eavelight/controller';

import type { Pairing } from '../state/stateSchema';

const HEARTBEAT_INTERVAL_MS = 20_000;
/** The server's time is known only to within half of the round trip. */
const MAX_ROUND_TRIP_MS = 2_000;
const INITIAL_RECONNECTION_DELAY_MS = 1_000;
const MAX_RECONNECTION_DELAY_MS = 60_000;

interface ServerSocketOptions {
  pairing: Pick<Pairing, 'serverUrl' | 'token'>;
  version: string;
  isMeshConnected: () => boolean;
  /** Called when the socket connects, disconnects or is refused. */
  onConnectionChange: () => void;
  onRevision: (revision: number) => void;
  onStatus: (status: NetworkStatus) => void;
  /** Must not reject. */
  onCommand: (command: RelayedCommand) => Promise<CommandAcknowledgment>;
  onServerTime: (time: number) => void;
}

/** The outbound connection on which the server sends events and commands. */
export class ServerSocket {
  private readonly socket: ApiSocket;
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  private reconnectionTimer: NodeJS.Timeout | undefined;
  private refusalCount = 0;
  /** The server's time minus `performance.now()`, so the system clock plays no part. */
  private serverTimeOffsetMs: number | null = null;

  constructor(private readonly options: ServerSocketOptions) {
    const { pairing, version, onConnectionChange } = options;
    const socket = connectSocket({ baseUrl: pairing.serverUrl, token: pairing.token, version });
    this.socket = socket;
    socket.on('connect', () => {
      this.sendHeartbeat();
      onConnectionChange();
    });
    socket.on('disconnect', () => this.handleClosure());
    socket.on('connect_error', () => {
      if (!socket.active) this.handleClosure();
    });
    socket.on('revision', ({ revision }) => options.onRevision(revision));
    socket.on('status', options.onStatus);
    socket.on('command', (command, acknowledge) => {
      void options.onCommand(command).then(acknowledge);
    });
  }

  /** Null until a heartbeat has been acknowledged. */
  getServerTime(): number | null {
    return this.serverTimeOffsetMs === null ? null : performance.now() + this.serverTimeOffsetMs;
  }

  sendHeartbeat(): void {
    // Socket.IO would buffer the event, and deliver its outdated value after reconnecting.
    if (!this.socket.connected) return;
    const startTime = performance.now();
    const heartbeat = { isMeshConnected: this.options.isMeshConnected() };
    this.socket.timeout(REQUEST_TIMEOUT_MS).emit('heartbeat', heartbeat, (error, result) => {
      // During a database outage, the server acknowledges without a result.
      if (error || !result) return;
      this.refusalCount = 0;
      this.recordServerTime(Date.parse(result.serverTime), performance.now() - startTime);
    });
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectionTimer);
    this.socket.removeAllListeners().close();
  }

  private recordServerTime(reportedTime: number, roundTripMs: number): void {
    if (roundTripMs > MAX_ROUND_TRIP_MS && this.serverTimeOffsetMs !== null) return;
    const serverTime = reportedTime + roundTripMs / 2;
    this.serverTimeOffsetMs = serverTime - performance.now();
    this.options.onServerTime(serverTime);
  }

  /** Socket.IO reconnects by itself, except after the server closes or refuses the connection. */
  private handleClosure(): void {
    this.options.onConnectionChange();
    if (this.socket.active) return;
    const delayMs = getBackoffMs(
      ++this.refusalCount,
      INITIAL_RECONNECTION_DELAY_MS,
      MAX_RECONNECTION_DELAY_MS,
    );
    clearTimeout(this.reconnectionTimer);
    this.reconnectionTimer = setTimeout(() => this.socket.connect(), delayMs);
  }
}
