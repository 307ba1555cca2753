import type { Notification } from '@eavelight/api';
import { Emitter } from '@eavelight/mesh';

import type { SyncEngine } from '../sync';
import type { PushGateway } from './platformServices';

/** Delivers notifications from the sync engine's socket, which the session token authenticates. */
export function createSocketPushGateway(getEngine: () => SyncEngine): PushGateway {
  const notifications = new Emitter<Notification>();
  let unsubscribe: (() => void) | null = null;
  return {
    register(token) {
      unsubscribe?.();
      unsubscribe = token
        ? getEngine().subscribeToNotifications((notification) => notifications.emit(notification))
        : null;
    },
    onMessage: (handler) => notifications.subscribe(handler),
  };
}
