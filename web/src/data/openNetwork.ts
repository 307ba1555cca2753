import type { NetworkRecords, Permission } from '@eavelight/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useOutletContext } from 'react-router';

import { refreshQueries } from './queryClient';

/** The records of the network in the URL. Available below `NetworkLayout`. */
export function useRecords(): NetworkRecords {
  return useOutletContext<NetworkRecords>();
}

export function usePermission(permission: Permission): boolean {
  return useRecords().network.permissions.includes(permission);
}

export async function refreshNetwork(networkId: string): Promise<void> {
  await Promise.all(
    [['records', networkId], ['catalog', networkId], ['activity', networkId], ['overview']].map(
      refreshQueries,
    ),
  );
}

/** A write to the open network. It stays pending until the records show its result. */
export function useNetworkMutation<Variables = void>(
  sendRequest: (networkId: string, variables: Variables) => Promise<void>,
  onSaved?: (variables: Variables) => void,
): UseMutationResult<void, Error, Variables> {
  const networkId = useRecords().network.id;
  return useMutation({
    mutationFn: async (variables: Variables) => {
      await sendRequest(networkId, variables);
      await refreshNetwork(networkId);
    },
    onSuccess: (_result, variables) => onSaved?.(variables),
  });
}
