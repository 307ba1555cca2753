import { randomUUID } from 'node:crypto';

import type { Gateway, Network, Notification, Permission, Role, User } from '@eavelight/api';

export const NETWORK_ID = '11111111-1111-4111-8111-111111111111';
const USER_ID = '22222222-2222-4222-8222-222222222222';
export const CREATED_AT = '2026-01-01T00:00:00.000Z';

export const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  owner: ['control', 'commission', 'manage'],
  installer: ['control', 'commission'],
  member: ['control'],
};

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'pat@example.com',
    displayName: 'Pat',
    createdAt: CREATED_AT,
    favoriteEffectIds: [],
    notificationSettings: {
      scheduleFailed: true,
      scheduleExpiring: true,
      gatewayOffline: true,
      devicesOffline: true,
      email: true,
    },
    ...overrides,
  };
}

/** A network in Denver. `permissions` follow `role`. */
export function buildNetwork(overrides: Partial<Network> = {}): Network {
  const { id = NETWORK_ID, role = 'owner' } = overrides;
  return {
    id,
    name: 'Front House',
    ownerId: USER_ID,
    meshNetKeyRef: `network-keys.${id}`,
    gatewayId: overrides.gateway?.id ?? null,
    latitude: 39.74,
    longitude: -104.99,
    timezone: 'America/Denver',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    role,
    permissions: role ? PERMISSIONS_BY_ROLE[role] : [],
    deviceCount: 0,
    revision: 1,
    keyVersion: 0,
    keyGeneration: 0,
    keyRefresh: null,
    ivIndex: 0,
    photoVersion: null,
    gateway: null,
    ...overrides,
  };
}

export function buildGateway(overrides: Partial<Gateway> = {}): Gateway {
  return {
    id: randomUUID(),
    name: 'Garage gateway',
    version: '1.0.0',
    isOnline: true,
    isMeshConnected: true,
    lastSeenAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    networkId: NETWORK_ID,
    networkName: 'Front House',
    kind: 'gatewayOffline',
    title: 'Gateway offline',
    body: 'The gateway at Front House is offline.',
    createdAt: CREATED_AT,
    readAt: null,
    ...overrides,
  };
}
