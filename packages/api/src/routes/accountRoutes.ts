import type { Notification, SignInResult, User, UserUpdate } from '../generated/schema';
import type { RequestOptions, SendRequest } from '../sendRequest';

export interface AccountRoutes {
  requestCode(data: { email: string }, options?: RequestOptions): Promise<void>;
  verifyCode(
    data: { email: string; code: string },
    options?: RequestOptions,
  ): Promise<SignInResult>;
  signOut(options?: RequestOptions): Promise<void>;
  signOutAll(options?: RequestOptions): Promise<void>;
  getUser(options?: RequestOptions): Promise<User>;
  updateUser(data: UserUpdate, options?: RequestOptions): Promise<User>;
  deleteUser(options?: RequestOptions): Promise<void>;
  listNotifications(options?: RequestOptions): Promise<{ notifications: Notification[] }>;
  markNotificationsRead(
    data: { notificationIds: string[] },
    options?: RequestOptions,
  ): Promise<void>;
}

export function createAccountRoutes(send: SendRequest): AccountRoutes {
  return {
    requestCode: (data, options) => send('POST', '/auth/code', { data, ...options }),
    verifyCode: (data, options) => send('POST', '/auth/verify', { data, ...options }),
    signOut: (options) => send('POST', '/auth/sign-out', options),
    signOutAll: (options) => send('POST', '/auth/sign-out-all', options),
    getUser: (options) => send('GET', '/me', options),
    updateUser: (data, options) => send('PATCH', '/me', { data, ...options }),
    deleteUser: (options) => send('DELETE', '/me', options),
    listNotifications: (options) => send('GET', '/notifications', options),
    markNotificationsRead: (data, options) =>
      send('POST', '/notifications/read', { data, ...options }),
  };
}
