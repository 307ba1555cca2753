import type { ModelRequest } from './messageHandler';

const TRANSACTION_DURATION_MS = 6_000;

export interface Transaction {
  src: number;
  dst: number;
  tid: number;
  startedAt: number;
}

/**
 * Returns false if the Set repeats the previous one and must not be applied again. As in Telink's
 * SDK, the models of an element share the previous TID.
 */
export function beginTransaction(
  { node, elementIndex, message }: ModelRequest,
  tid: number,
): boolean {
  const { src, dst } = message;

  const previous = node.transactions[elementIndex];
  const now = performance.now();
  const isRepeated = previous?.src === src && previous.dst === dst && previous.tid === tid;
  if (isRepeated && now - previous.startedAt < TRANSACTION_DURATION_MS) return false;
  node.transactions[elementIndex] = { src, dst, tid, startedAt: now };
  return true;
}
