import { randomInt } from 'node:crypto';

import type { SignInRequest } from '@eavelight/api';
import { z } from 'zod';

import { applyUserUpdate } from '../../../app/src/sync/edits/apply/accountEdits';
import { createFieldError, RouteError } from '../errors';
import type { RouteContext, RouteTable } from '../routeTable';
import type { ServerState } from '../serverState';
import { checkNotLastOwner, removeMembership } from './memberRoutes';

function readEmail({ request }: RouteContext): string {
  const email = (request.body as SignInRequest).email.trim().toLowerCase();
  if (!z.email().safeParse(email).success) throw createFieldError('email', 'invalid address');
  return email;
}

export function addAccountRoutes(table: RouteTable, state: ServerState): void {
  table.addPublicRoute('get', '/health', () => ({ status: 'ok' }));
  table.addPublicRoute('post', '/auth/code', (context) => {
    state.signInCodesByEmail.set(readEmail(context), String(randomInt(1e8)).padStart(8, '0'));
  });
  table.addPublicRoute('post', '/auth/verify', (context) => {
    const email = readEmail(context);
    const code = (context.request.body as SignInRequest).code.replace(/[\s-]/g, '');
    if (code !== state.signInCodesByEmail.get(email)) throw new RouteError('invalid_code');
    state.signInCodesByEmail.delete(email);
    return state.createSession({ email });
  });
  table.addUserRoute('post', '/auth/sign-out', ({ token }) => state.revokeToken(token));
  table.addUserRoute('post', '/auth/sign-out-all', ({ user }) => state.revokeSessions(user.id));

  table.addUserRoute('get', '/me', ({ user }) => user);
  table.addUserRoute('patch', '/me', ({ readBody, user }) => {
    state.users.set(user.id, applyUserUpdate(user, readBody('UserUpdate')));
    return state.users.get(user.id);
  });
  table.addUserRoute('delete', '/me', ({ user }) => {
    const accesses = [...state.networks.values()].flatMap((hosted) => {
      const membership = hosted.findMembership(user.id);
      const isShared = hosted.activeMemberships.length > 1;
      return membership ? [{ hosted, membership, isShared }] : [];
    });
    for (const { hosted, membership, isShared } of accesses) {
      if (isShared) checkNotLastOwner(hosted, membership);
    }
    for (const { hosted, membership, isShared } of accesses) {
      if (isShared) removeMembership(state, hosted, membership);
      else state.networks.delete(hosted.id);
    }
    state.revokeSessions(user.id);
    state.users.delete(user.id);
  });

  const getNotifications = (userId: string) =>
    state.notifications.filter((row) => row.userId === userId).map((row) => row.notification);
  table.addUserRoute('get', '/notifications', ({ user }) => ({
    notifications: getNotifications(user.id),
  }));
  table.addUserRoute('post', '/notifications/read', ({ readBody, user }) => {
    const { notificationIds } = readBody('NotificationReadRequest');
    for (const notification of getNotifications(user.id)) {
      if (notificationIds.includes(notification.id))
        notification.readAt ??= new Date().toISOString();
    }
  });
}
