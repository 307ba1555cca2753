import { type ApiSocket, connectSocket, type Notification } from '@eavelight/api';

import type { AccountContext } from './accountContext';
import type { NetworkRegistry } from './networkRegistry';

/** The server refuses or closes a socket when the session ends, which a request then confirms. */
const SESSION_CHECK_DELAY_MS = 1_000;
/** Batches the revisions of networks that are not open into one request for the list. */
const LIST_REFRESH_DELAY_MS = 1_000;

interface LiveUpdateOptions {
  token: string;
  networks: NetworkRegistry;
  /** Called on every connection, because missed events are not replayed. */
  onConnect: () => void;
  onNotification: (notification: Notification) => void;
  scheduleAccountSync: (delayMs?: number) => void;
}

export function connectLiveUpdates(
  { dependencies, networkList }: AccountContext,
  { token, networks, onConnect, onNotification, scheduleAccountSync }: LiveUpdateOptions,
): ApiSocket {
  const socket = connectSocket({ baseUrl: dependencies.apiUrl, token });
  socket.on('connect', onConnect);
  socket.on('notification', onNotification);
  socket.on('disconnect', () => scheduleAccountSync());
  socket.on('connect_error', () => {
    if (!socket.active) scheduleAccountSync(SESSION_CHECK_DELAY_MS);
  });
  socket.on('networks', () => {
    scheduleAccountSync();
    for (const network of networks.getOpenNetworks()) void network.pull();
  });
  socket.on('revision', ({ networkId, revision }) => {
    const network = networks.findOpenNetwork(networkId);
    if (network) network.receiveRevision(revision);
    else scheduleAccountSync(LIST_REFRESH_DELAY_MS);
  });
  socket.on('status', ({ networkId, ...status }) => {
    networks.findOpenNetwork(networkId)?.receiveStatus(status);
  });
  socket.on('gateway', ({ networkId, gateway }) => {
    const changes = { gateway, gatewayId: gateway?.id ?? null };
    networks.findOpenNetwork(networkId)?.receiveGateway(changes);
    const network = networkList.findNetwork(networkId);
    if (network) networkList.saveNetwork({ ...network, ...changes }).catch(dependencies.onError);
  });
  return socket;
}
