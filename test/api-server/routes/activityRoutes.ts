import { randomUUID } from 'node:crypto';

import type { ActivityAction, ActivityPage } from '@eavelight/api';

import type { NetworkContext, RouteTable } from '../routeTable';

const DEFAULT_PAGE_SIZE = 50;

/** Only some routes record activity. A test seeds the other entries that it needs. */
export function recordActivity(
  { hosted, user }: Pick<NetworkContext, 'hosted' | 'user'>,
  action: ActivityAction,
  subjectName: string,
): void {
  hosted.activity.unshift({
    id: randomUUID(),
    occurredAt: new Date().toISOString(),
    actorName: user.displayName,
    action,
    subjectName,
    subjectCount: 1,
  });
}

export function addActivityRoutes(table: RouteTable): void {
  table.addNetworkRoute('get', '/activity', 'control', ({ hosted, request }): ActivityPage => {
    const start = Number(request.query.cursor ?? 0);
    const end = start + Number(request.query.limit ?? DEFAULT_PAGE_SIZE);
    const cursor = end < hosted.activity.length ? String(end) : null;
    return { entries: hosted.activity.slice(start, end), cursor };
  });
}
