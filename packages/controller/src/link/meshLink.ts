import type { AccessMessage, PduLimiter, Priority } from '@eavelight/mesh';

export interface MessageOptions {
  priority: Priority;
  /** Aborting drops the message if it is still queued, ends its retries, and rejects. */
  signal?: AbortSignal;
}

/** Returns the result of a request for its response, and null for any other access payload. */
export type ResponseDecoder<Result> = (payload: Uint8Array) => Result | null;

/** Application key messages through the current proxy. Sending rejects while disconnected. */
export interface MeshLink {
  isConnected(): boolean;
  subscribeToConnection(listener: (isConnected: boolean) => void): () => void;
  /** Every decrypted message, other controllers' Sets included. */
  subscribeToMessages: (listener: (message: AccessMessage) => void) => () => void;
  /** Null until the controller has keys and an address. */
  getLimiter(): PduLimiter | null;
  createTid(): number;
  /** Resolves once the limiter has passed `payload` to the proxy. */
  send(destination: number, payload: Uint8Array, options: MessageOptions): Promise<void>;
  /** Sends to a unicast address, with retries, until `decodeResponse` accepts a payload from it. */
  request<Result>(
    destination: number,
    payload: Uint8Array,
    decodeResponse: ResponseDecoder<Result>,
    options: MessageOptions,
  ): Promise<Result>;
}
