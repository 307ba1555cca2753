import type { Network, Notification, NotificationKind } from '@eavelight/api';
import type { PushGateway } from '@eavelight/app/src/services';
import { Emitter } from '@eavelight/mesh';

const CANNED_MESSAGES: Record<NotificationKind, Pick<Notification, 'title' | 'body'>> = {
  scheduleFailed: {
    title: 'A schedule didn’t reach your lights',
    body: 'Check that the lights have power, then retry from Schedules.',
  },
  scheduleExpiring: {
    title: 'Your schedules need a refresh',
    body: 'Open Eavelight near your lights this week to keep holidays on time.',
  },
  gatewayOffline: {
    title: 'Your gateway is offline',
    body: 'Check its power and internet connection.',
  },
  devicesOffline: { title: '2 lights are offline', body: 'Check that they have power.' },
};

export interface FakePushGateway extends PushGateway {
  /** Does nothing while no token is registered. */
  emitNotification(kind: NotificationKind, network: Pick<Network, 'id' | 'name'>): void;
}

/** Emits canned notifications on request, in addition to those of `upstream`. */
export function createFakePushGateway(upstream?: PushGateway): FakePushGateway {
  const notifications = new Emitter<Notification>();
  let isRegistered = false;
  let notificationCount = 0;
  upstream?.onMessage((notification) => notifications.emit(notification));
  return {
    register(token) {
      isRegistered = token !== null;
      upstream?.register(token);
    },
    onMessage: (handler) => notifications.subscribe(handler),
    emitNotification(kind, network) {
      if (!isRegistered) return;
      notificationCount += 1;
      notifications.emit({
        ...CANNED_MESSAGES[kind],
        id: `00000000-0000-4000-8000-${String(notificationCount).padStart(12, '0')}`,
        kind,
        networkId: network.id,
        networkName: network.name,
        createdAt: new Date().toISOString(),
        readAt: null,
      });
    },
  };
}
