import { connectSocket, type NetworkStatus } from '@eavelight/api';
import type { QueryKey } from '@tanstack/react-query';

import { applyStatusUpdate } from './liveStatus';
import { getStatusQuery } from './queries';
import { queryClient, refreshQueries } from './queryClient';

const RECORDS_REFRESH_DELAY_MS = 300;
/** For queries that are fetched whole. A reconciling network announces several revisions a second. */
const SUMMARY_REFRESH_DELAY_MS = 3_000;
const RECONNECTION_DELAY_MS = 2_000;

const scheduledQueryKeys = new Set<string>();

/** Combines the calls for `queryKey` within `delayMs` into one refresh. */
function scheduleRefresh(queryKey: QueryKey, delayMs = SUMMARY_REFRESH_DELAY_MS): void {
  const serializedKey = JSON.stringify(queryKey);
  if (scheduledQueryKeys.has(serializedKey)) return;
  scheduledQueryKeys.add(serializedKey);
  setTimeout(() => {
    scheduledQueryKeys.delete(serializedKey);
    void refreshQueries(queryKey);
  }, delayMs);
}

function handleRevision({ networkId }: { networkId: string }): void {
  scheduleRefresh(['records', networkId], RECORDS_REFRESH_DELAY_MS);
  scheduleRefresh(['activity', networkId]);
  scheduleRefresh(['catalog', networkId]);
  scheduleRefresh(['overview']);
}

function handleStatus(update: NetworkStatus & { networkId: string }): void {
  const { queryKey } = getStatusQuery(update.networkId);
  const queryState = queryClient.getQueryState(queryKey);
  // A running request may predate `update`, and setting data would clear an invalidation.
  if (queryState?.fetchStatus !== 'idle' || queryState.isInvalidated)
    scheduleRefresh(queryKey, RECORDS_REFRESH_DELAY_MS);
  else queryClient.setQueryData(queryKey, (status) => status && applyStatusUpdate(status, update));
  if (update.health.length > 0) scheduleRefresh(['overview']);
}

/** Keeps the query cache current until the returned function is called. */
export function startLiveUpdates(
  token: string,
  onConnectionChange: (isConnected: boolean) => void,
): () => void {
  const socket = connectSocket({ baseUrl: window.location.origin, token });
  let reconnectionTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleDisconnection(): void {
    if (socket.active) return onConnectionChange(false);
    // The server closes the socket when a session or a membership ends. The overview tells which.
    void refreshQueries(['overview']);
    reconnectionTimeout = setTimeout(() => socket.connect(), RECONNECTION_DELAY_MS);
  }

  socket.on('connect', () => {
    onConnectionChange(true);
    void refreshQueries([]);
  });
  socket.on('disconnect', handleDisconnection);
  socket.on('connect_error', handleDisconnection);
  socket.on('revision', handleRevision);
  socket.on('status', handleStatus);
  socket.on('gateway', () => void refreshQueries(['overview']));
  socket.on('networks', () => void refreshQueries(['overview']));

  return () => {
    clearTimeout(reconnectionTimeout);
    socket.off().disconnect();
  };
}
