import { createServer, type RequestListener, type Server } from 'node:http';
import { inspect } from 'node:util';

import { listenOnLoopback } from '../../../test/support/listenOnLoopback';
import { createApiClient } from './apiClient';

const TOKEN = 'session-token';
const onUnauthenticated = jest.fn();
let server: Server;

async function createClient(listener: RequestListener) {
  server = createServer(listener);
  return createApiClient({
    baseUrl: await listenOnLoopback(server),
    getToken: () => TOKEN,
    onUnauthenticated,
  });
}

function respondWithError(status: number, code: string): RequestListener {
  const body = JSON.stringify({ code, message: 'Refused.', fields: [], currentEffect: null });
  return (_request, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  jest.useRealTimers();
  onUnauthenticated.mockClear();
  server.close().closeAllConnections();
});

test('a request carries the token, the idempotency key and escaped path parameters', async () => {
  const api = await createClient(({ url, headers }, response) =>
    response.end(JSON.stringify({ url, headers })),
  );

  expect(await api.updateNetwork('../me?x', {}, { idempotencyKey: 'key-1' })).toMatchObject({
    url: '/networks/..%2Fme%3Fx',
    headers: { authorization: `Bearer ${TOKEN}`, 'idempotency-key': 'key-1' },
  });
});

test.each([
  [403, 'not_allowed', false],
  [409, 'scene_limit', false],
  [429, 'rate_limited', true],
  [503, 'service_unavailable', true],
])('status %i with %s has isTransient %s', async (status, code, isTransient) => {
  const api = await createClient(respondWithError(status, code));

  await expect(api.getUser()).rejects.toMatchObject({ status, code, isTransient });
});

test.each([200, 401, 404])('a web page with status %i is a transient failure', async (status) => {
  const api = await createClient((_request, response) =>
    response.writeHead(status).end('<h1>Wi-Fi</h1>'),
  );

  await expect(api.deleteUser()).rejects.toMatchObject({
    code: 'unexpected_response',
    isTransient: true,
  });
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test('a 401 reports the refused token, except from a webhook', async () => {
  const api = await createClient(respondWithError(401, 'unauthenticated'));

  await Promise.allSettled([api.getUser(), api.callVoiceHook('hook-token', { phrase: 'on' })]);

  expect(onUnauthenticated.mock.calls).toEqual([[TOKEN]]);
});

test('the error of a closed connection does not contain the token', async () => {
  const api = await createClient((_request, response) => response.destroy());

  const error = await api.getUser().catch((reason) => reason);

  expect(error).toMatchObject({ code: 'unreachable', status: null });
  expect(inspect(error, { depth: null })).not.toContain(TOKEN);
});

test('a request times out after 10 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const api = await createClient(() => jest.advanceTimersByTime(10_000));

  await expect(api.getUser()).rejects.toMatchObject({
    code: 'timeout',
    message: expect.stringContaining('10000ms'),
  });
});
