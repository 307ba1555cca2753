import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';

import { pickBy } from 'es-toolkit';
import express, { type Request } from 'express';

import { type Fault, type Reply, respondWithFault } from '../../api-server/faults';
import { listenOnLoopback } from '../../support/listenOnLoopback';

const FORWARDED_HEADERS = ['authorization', 'content-type', 'idempotency-key'];

async function forwardRequest(request: Request, targetUrl: string): Promise<Reply> {
  const response = await fetch(targetUrl + request.originalUrl, {
    method: request.method,
    headers: pickBy(request.headers, (_value, name) => FORWARDED_HEADERS.includes(name)),
    body: JSON.stringify(request.body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

/** Forwards to `targetUrl` with one fault, or null, per request. WebSockets pass through. */
export async function startFaultyProxy(targetUrl: string, getNextFault: () => Fault | null) {
  /** The requests that the target itself failed with a 5xx status. */
  const serverFailures: string[] = [];
  const app = express().use(express.json(), (request, response) =>
    respondWithFault(response, getNextFault(), async () => {
      const reply = await forwardRequest(request, targetUrl);
      if (reply.status >= 500) serverFailures.push(`${request.method} ${request.path}`);
      return reply;
    }),
  );
  const server = createServer(app);
  const tunnels: Duplex[] = [];
  server.on('upgrade', (request, socket) => {
    const { hostname, port } = new URL(targetUrl);
    const target = connect(Number(port), hostname);
    const headerLines = Object.entries(request.headers).map((header) => header.join(': '));
    target.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    pipeline(socket, target, socket, () => target.destroy());
    tunnels.push(socket);
  });

  return {
    url: await listenOnLoopback(server),
    serverFailures,
    async close() {
      const closure = once(server.close(), 'close');
      server.closeAllConnections();
      for (const tunnel of tunnels) tunnel.destroy();
      await closure;
    },
  };
}
