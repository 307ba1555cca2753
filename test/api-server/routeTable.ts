import type { Membership, Permission, User } from '@eavelight/api';
import type { Request } from 'express';

import { PERMISSIONS_BY_ROLE } from '../factories';
import { createFieldError, RouteError } from './errors';
import type { Reply } from './faults';
import type { HostedNetwork } from './hostedNetwork';
import { findSchemaViolation, type Schemas } from './schemas';
import type { ServerState } from './serverState';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RouteContext {
  request: Request;
  getParameter: (name: string) => string;
  /** Returns the request body, which must be valid under the OpenAPI component `schemaName`. */
  readBody: <Name extends keyof Schemas>(schemaName: Name) => Schemas[Name];
}

export interface UserContext extends RouteContext {
  token: string;
  user: User;
}

export interface NetworkContext extends UserContext {
  hosted: HostedNetwork;
  membership: Membership;
}

/** Returns the response body, or undefined for a 204. */
type Handler<Context> = (context: Context) => unknown;

function createContext(request: Request): RouteContext {
  return {
    request,
    getParameter: (name) => String(request.params[name]),
    readBody: <Name extends keyof Schemas>(schemaName: Name) => {
      const violation = findSchemaViolation(schemaName, request.body);
      if (violation) throw createFieldError(violation.field, violation.message);
      return request.body as Schemas[Name];
    },
  };
}

export function checkPermission({ role }: Membership, permission: Permission): void {
  if (!PERMISSIONS_BY_ROLE[role].includes(permission)) throw new RouteError('not_allowed');
}

/** Wraps handlers with authentication, idempotency and authorization. */
export class RouteTable {
  readonly routes: { method: Method; path: string; handle: (request: Request) => Reply }[] = [];
  private readonly bodiesByIdempotencyKey = new Map<string, unknown>();

  constructor(private readonly state: ServerState) {}

  addPublicRoute(method: Method, path: string, handler: Handler<RouteContext>): void {
    const handle = (request: Request): Reply => {
      try {
        const body = handler(createContext(request));
        return { status: body === undefined ? 204 : 200, body };
      } catch (error) {
        if (error instanceof RouteError) return error;
        throw error;
      }
    };
    this.routes.push({ method, path, handle });
  }

  addUserRoute(method: Method, path: string, handler: Handler<UserContext>): void {
    this.addPublicRoute(method, path, (context) => {
      const token = context.request.get('Authorization')?.replace('Bearer ', '') ?? '';
      const user = this.state.findUser(token);
      if (!user) throw new RouteError('unauthenticated');
      const idempotencyKey = context.request.get('Idempotency-Key');
      const key = `${user.id}/${idempotencyKey}`;
      if (this.bodiesByIdempotencyKey.has(key)) return this.bodiesByIdempotencyKey.get(key);
      const body = handler({ ...context, token, user });
      if (idempotencyKey) this.bodiesByIdempotencyKey.set(key, body);
      return body;
    });
  }

  addNetworkRoute(
    method: Method,
    path: string,
    permission: Permission,
    handler: Handler<NetworkContext>,
  ): void {
    this.addUserRoute(method, `/networks/:networkId${path}`, (context) => {
      const hosted = this.state.networks.get(context.getParameter('networkId'));
      const membership = hosted?.findMembership(context.user.id);
      if (!hosted || !membership) throw new RouteError('not_found');
      checkPermission(membership, permission);
      return handler({ ...context, hosted, membership });
    });
  }
}
