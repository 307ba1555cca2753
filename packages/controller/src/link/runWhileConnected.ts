import type { MeshLink } from './meshLink';

/** Starts `runTask` on each connection and aborts it on disconnection. Returns the stop function. */
export function runWhileConnected(
  link: MeshLink,
  runTask: (signal: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): () => void {
  let abortController: AbortController | undefined;
  const unsubscribe = link.subscribeToConnection((isConnected) => {
    abortController?.abort();
    if (!isConnected) return;
    abortController = new AbortController();
    runTask(abortController.signal).catch(onError);
  });
  return () => {
    abortController?.abort();
    unsubscribe();
  };
}
