import { createServer } from 'node:http';

import { Server } from 'socket.io';

import { listenOnLoopback } from '../../../test/support/listenOnLoopback';
import { waitUntil } from '../../../test/support/waitUntil';
import { ServerSocket } from './serverSocket';

const SERVER_TIME = '2040-01-15T19:00:00Z';

let server: Server;
let socket: ServerSocket;

afterEach(async () => {
  socket.close();
  await server.close();
});

/** The server refuses the first `refusalCount` connections. */
async function connectToServer({ refusalCount = 0, results = [] } = {}) {
  const httpServer = createServer();
  const heartbeats = [];
  server = new Server(httpServer);
  server.use((_, next) => next(refusalCount-- > 0 ? new Error('service_unavailable') : undefined));
  server.on('connection', (client) =>
    client.on('heartbeat', (heartbeat, acknowledge) => {
      heartbeats.push(heartbeat);
      acknowledge(results.length > 0 ? results.shift() : { serverTime: SERVER_TIME });
    }),
  );
  socket = new ServerSocket({
    pairing: { serverUrl: await listenOnLoopback(httpServer), token: 'token' },
    version: '1.0.0',
    isMeshConnected: () => true,
    onConnectionChange: jest.fn(),
    onRevision: jest.fn(),
    onStatus: jest.fn(),
    onCommand: jest.fn(),
    onServerTime: jest.fn(),
  });
  await waitUntil(() => expect(heartbeats).not.toEqual([]));
  return heartbeats;
}

test('reconnects after the server refuses the socket', async () => {
  expect(await connectToServer({ refusalCount: 1 })).toEqual([{ isMeshConnected: true }]);
});

test('reconnects after the server closes the socket', async () => {
  const heartbeats = await connectToServer();

  server.disconnectSockets();

  await waitUntil(() => expect(heartbeats).toHaveLength(2));
});

test('takes the time from the first heartbeat that has a result', async () => {
  await connectToServer({ results: [null] });
  expect(socket.getServerTime()).toBeNull();

  socket.sendHeartbeat();

  await waitUntil(() => expect(socket.getServerTime()).toBeGreaterThan(Date.parse(SERVER_TIME)));
});
