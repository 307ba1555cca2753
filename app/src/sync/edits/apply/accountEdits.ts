import { mergeChanges, type Network, type User, type UserUpdate } from '@eavelight/api';

import { getNetworkKeysName } from '../../storage/accountStorage';
import type { Edit, QueuedEdit } from '../edit';

const LIST_EDIT_KINDS: readonly Edit['kind'][] = [
  'createNetwork',
  'updateNetwork',
  'createDevice',
  'removeDevices',
];

export function applyUserUpdate(
  user: User,
  { notificationSettings = {}, ...changes }: UserUpdate,
): User {
  return {
    ...mergeChanges(user, changes),
    notificationSettings: mergeChanges(user.notificationSettings, notificationSettings),
  };
}

export function createOwnedNetwork(
  fields: Pick<Network, 'id' | 'name' | 'timezone' | 'ownerId' | 'createdAt'>,
): Network {
  return {
    ...fields,
    meshNetKeyRef: getNetworkKeysName(fields.id),
    gatewayId: null,
    latitude: null,
    longitude: null,
    updatedAt: fields.createdAt,
    role: 'owner',
    permissions: ['control', 'commission', 'manage'],
    deviceCount: 0,
    revision: 0,
    keyVersion: 0,
    keyGeneration: 0,
    keyRefresh: null,
    ivIndex: 0,
    photoVersion: null,
    gateway: null,
  };
}

/** Estimates from the edit alone, because the list does not load each network's devices. */
function getDeviceCountChange({ edit, isAcknowledged }: QueuedEdit): number {
  if (isAcknowledged) return 0;
  if (edit.kind === 'createDevice') return edit.device.replacesDeviceId ? 0 : 1;
  return edit.kind === 'removeDevices' && !edit.isForced ? -edit.deviceIds.length : 0;
}

/** Predicts the network list of the user `ownerId` after `entries`. */
export function applyNetworkListEdits(
  networks: readonly Network[],
  entries: readonly QueuedEdit[],
  ownerId: string,
): Network[] {
  const networksById = new Map(networks.map((network) => [network.id, network]));
  for (const entry of entries) {
    const { networkId: id, edit, createdAt } = entry;
    if (id === null || !LIST_EDIT_KINDS.includes(edit.kind)) continue;
    const network = networksById.get(id);
    if (network) {
      const deviceCount = Math.max(0, network.deviceCount + getDeviceCountChange(entry));
      const changes = edit.kind === 'updateNetwork' ? edit.changes : { deviceCount };
      networksById.set(id, mergeChanges(network, changes));
    } else if (edit.kind === 'createNetwork') {
      const { name, timezone } = edit;
      networksById.set(id, createOwnedNetwork({ id, name, timezone, ownerId, createdAt }));
    }
  }
  return [...networksById.values()];
}
