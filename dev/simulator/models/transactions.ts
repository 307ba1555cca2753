import { getModelKey } from '../node/modelKeys';
import type { ModelRequest } from './messageHandler';

const TRANSACTION_DURATION_MS = 6_000;

export interface Transaction {
  src: number;
  dst: number;
  tid: number;
  startedAt: number;
}

/** Returns false if the Set repeats the model's previous one and must not be applied again. */
export function beginTransaction(
  { node, elementIndex, model, message }: ModelRequest,
  tid: number,
): boolean {
  const { src, dst } = message;
  const modelKey = getModelKey(elementIndex, model);
  const previous = node.transactions[modelKey];
  const now = performance.now();
  const isRepeated = previous?.src === src && previous.dst === dst && previous.tid === tid;
  if (isRepeated && now - previous.startedAt < TRANSACTION_DURATION_MS) return false;
  node.transactions[modelKey] = { src, dst, tid, startedAt: now };
  return true;
}
