import { randomUUID } from 'node:crypto';

import { RouteError } from '../errors';
import type { RouteTable } from '../routeTable';

/** Stores the upload without decoding it. A test injects `invalid_photo` as a fault. */
export function addPhotoRoutes(table: RouteTable): void {
  table.addNetworkRoute('get', '/photo', 'control', ({ hosted }) => {
    if (!hosted.photo) throw new RouteError('not_found');
    return hosted.photo;
  });
  table.addNetworkRoute('put', '/photo', 'manage', ({ hosted, membership, request }) => {
    if (!Buffer.isBuffer(request.body)) throw new RouteError('invalid_photo');
    hosted.photo = request.body;
    hosted.updateNetwork({ photoVersion: randomUUID() });
    return hosted.getNetwork(membership.role);
  });
  table.addNetworkRoute('delete', '/photo', 'manage', ({ hosted }) => {
    hosted.photo = null;
    hosted.updateNetwork({ photoVersion: null });
  });
}
