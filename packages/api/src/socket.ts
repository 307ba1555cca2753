import { io, type Socket } from 'socket.io-client';

import type {
  CommandAcknowledgment,
  Gateway,
  NetworkStatus,
  Notification,
  RelayedCommand,
} from './generated/schema';
import { REQUEST_TIMEOUT_MS } from './sendRequest';

const MAX_RECONNECTION_DELAY_MS = 15_000;

export interface ServerEvents {
  revision: (event: { networkId: string; revision: number }) => void;
  status: (event: NetworkStatus & { networkId: string }) => void;
  gateway: (event: { networkId: string; gateway: Gateway | null }) => void;
  /** The user's network list or a role changed. */
  networks: (event: Record<string, never>) => void;
  notification: (notification: Notification) => void;
  /** Sent only to a gateway. */
  command: (command: RelayedCommand, acknowledge: (result: CommandAcknowledgment) => void) => void;
}

export interface ClientEvents {
  /** Sent only by a gateway. */
  heartbeat: (
    event: { isMeshConnected: boolean },
    acknowledge: (result: { serverTime: string }) => void,
  ) => void;
}

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

export interface SocketOptions {
  baseUrl: string;
  token: string;
  /** The gateway's software version. */
  version?: string;
}

/**
 * Connects, and reconnects after a transport failure. Missed events are not replayed, so pull on
 * every `connect`. After the server refuses or closes the connection, `socket.active` is false and
 * reconnecting requires `socket.connect()`.
 */
export function connectSocket({ baseUrl, token, version }: SocketOptions): ApiSocket {
  return io(baseUrl, {
    auth: { token, version },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    timeout: REQUEST_TIMEOUT_MS,
    transports: ['websocket'],
  });
}
