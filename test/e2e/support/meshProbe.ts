import { randomUUID } from 'node:crypto';

import type { ApiClient, KeyGeneration } from '@eavelight/api';
import {
  connectProxy,
  GenericOnOffSet,
  GenericOnOffStatus,
  hexToBytes,
  isMeshError,
  LocalNode,
} from '@eavelight/mesh';

import { connectToSimulator } from '../../../dev/simulator/client';

function decodeKeySet({ netKey, appKey }: KeyGeneration) {
  return { netKey: hexToBytes(netKey), appKey: hexToBytes(appKey) };
}

/**
 * Connects directly to a simulated light with a fresh address, so that only the keys decide whether
 * it obeys. `api` must belong to a current member.
 */
export async function connectMeshProbe(
  simulatorUrl: string,
  api: ApiClient,
  networkId: string,
  lightId: string,
  oldKeys: KeyGeneration,
) {
  const { generations } = await api.getKeys(networkId);
  const keySets = { old: decodeKeySet(oldKeys), new: decodeKeySet(generations.at(-1)!) };
  const localNode = new LocalNode({
    keys: { transmit: keySets.new, receive: [keySets.old] },
    lease: await api.leaseController(networkId, randomUUID(), { ivIndex: 0, isRenewal: false }),
    reservation: null,
    ivState: null,
    persistReservation: async () => {},
    persistIvState: async () => {},
  });
  const connection = connectToSimulator(simulatorUrl, 'Probe');
  await new Promise<void>((resolve) => {
    const resolveIfReady = (state: string) => state === 'ready' && resolve();
    connection.central.subscribeToState(resolveIfReady);
    void connection.central.getState().then(resolveIfReady);
  });
  const proxy = await connectProxy(connection.central, lightId, localNode);
  let tid = 0;

  return {
    /** Resolves to whether the light acknowledged the message. */
    sendOnOff: (keyAge: keyof typeof keySets, onOff: boolean) =>
      proxy
        .request({
          dst: proxy.proxyAddress,
          keySet: keySets[keyAge],
          payload: GenericOnOffSet.encode({ onOff, tid: tid++ }),
          matchResponse: ({ payload }) => GenericOnOffStatus.decode(payload) && true,
        })
        .catch((error: unknown) => {
          if (isMeshError(error, 'responseTimeout')) return false;
          throw error;
        }),
    async close() {
      await proxy.disconnect();
      connection.close();
    },
  };
}
