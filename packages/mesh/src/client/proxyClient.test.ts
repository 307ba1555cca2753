import { settlePromise } from '../../../../test/mesh/fakePeripheral';
import { createFakeProxy, createLocalNode, LEASE } from '../../../../test/mesh/fakeProxy';
import { DEVICE_KEY } from '../../../../test/mesh/samples';

const GET = Uint8Array.of(0x82, 0x01);
const STATUS = Uint8Array.of(0x82, 0x04, 0x01);
const matchResponse = ({ payload }) => (payload[1] === STATUS[1] ? payload : null);
const REQUEST = { dst: 0x0005, payload: GET, matchResponse };
let localNode, proxy, client;

function sendStatus(src, overrides = {}) {
  return proxy.sendMessage({ src, payload: STATUS, ...overrides });
}

async function getReceivedDestinations() {
  await jest.advanceTimersByTimeAsync(0);
  return proxy.received.accessMessages.map(({ dst }) => dst);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  localNode = createLocalNode();
  proxy = createFakeProxy();
  client = await proxy.connect(localNode);
});

describe('request', () => {
  it('accepts a response that arrives before the write is reported done', async () => {
    proxy.onAccessMessage.mockImplementation(({ dst }) => sendStatus(dst));
    expect(await client.request(REQUEST)).toEqual(STATUS);
  });

  it('resolves if the node disconnects immediately after responding', async () => {
    proxy.onAccessMessage.mockImplementation(({ dst }) => {
      void sendStatus(dst);
      proxy.peripheral.dropConnection();
    });
    expect(await client.request(REQUEST)).toEqual(STATUS);
  });

  it('exchanges segmented messages under a device key', async () => {
    const payload = new Uint8Array(30).fill(STATUS[1]);
    proxy.onAccessMessage.mockImplementation(({ dst, key }) => sendStatus(dst, { key, payload }));
    expect(
      await settlePromise(client.request({ ...REQUEST, payload, deviceKey: DEVICE_KEY.key })),
    ).toEqual(payload);
    expect(proxy.received.networkMessages.map(({ isControl }) => isControl)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  it('retries with a new seq', async () => {
    setTimeout(() => sendStatus(REQUEST.dst), 2500);
    expect(await settlePromise(client.request(REQUEST))).toEqual(STATUS);
    expect(proxy.received.networkMessages).toMatchObject([{ seq: 1 }, { seq: 2 }]);
  });

  it.each([
    ['from another node', { src: 0x0006 }],
    ['to another controller', { dst: 0x7ffe }],
    ['with another opcode', { payload: GET }],
  ])('times out after three attempts despite messages %s', async (_name, overrides) => {
    proxy.onAccessMessage.mockImplementation(({ dst }) => sendStatus(dst, overrides));
    expect(await settlePromise(client.request(REQUEST))).toBe('responseTimeout');
    expect(proxy.received.accessMessages).toHaveLength(3);
  });

  it('ignores a status that arrives before the request is sent', async () => {
    setTimeout(() => sendStatus(REQUEST.dst), 100);
    setTimeout(localNode.limiter.beginDrag(), 200);
    expect(await settlePromise(client.request({ ...REQUEST, priority: 'background' }))).toBe(
      'responseTimeout',
    );
  });

  it('queues per destination', async () => {
    void Promise.allSettled([5, 5, 6].map((dst) => client.request({ ...REQUEST, dst })));
    expect(await getReceivedDestinations()).toEqual([5, 6]);
    await sendStatus(5);
    expect(await getReceivedDestinations()).toEqual([5, 6, 5]);
  });

  it('does not hold a command behind a paused background request', async () => {
    localNode.limiter.beginDrag();
    void Promise.allSettled([
      client.request({ ...REQUEST, priority: 'background' }),
      client.request(REQUEST),
    ]);
    expect(await getReceivedDestinations()).toEqual([5]);
  });

  it('stops retrying when aborted', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 100);
    expect(await settlePromise(client.request({ ...REQUEST, signal: controller.signal }))).toBe(
      'aborted',
    );
    expect(proxy.received.accessMessages).toHaveLength(1);
  });
});

it.each([
  ['is lost', () => proxy.peripheral.dropConnection(), 1],
  ['is closed', () => client.disconnect(), 0],
])(
  'rejects sent, queued and later calls when the connection %s',
  async (_name, disconnect, expectedEventCount) => {
    const listener = jest.fn();
    client.subscribeToDisconnect(listener);
    localNode.limiter.beginDrag();
    const calls = [
      client.request(REQUEST),
      client.request(REQUEST),
      client.send({ ...REQUEST, priority: 'background' }),
    ];
    await jest.advanceTimersByTimeAsync(0);
    void disconnect();
    const results = await Promise.allSettled([...calls, client.send(REQUEST)]);
    expect(results.map(({ reason }) => reason.code)).toEqual(Array(4).fill('disconnected'));
    expect(listener).toHaveBeenCalledTimes(expectedEventCount);
    expect(jest.getTimerCount()).toBe(0);
  },
);

it('sends nothing from an address after its lease is replaced', async () => {
  const staleSend = client.send(REQUEST);
  localNode.setLease({ ...LEASE, address: 0x7ffe, sequenceStart: 900 });
  expect(await settlePromise(staleSend)).toBe('sequenceExhausted');
  await client.send(REQUEST);
  expect(proxy.received.networkMessages).toMatchObject([{ src: 0x7ffe, seq: 901 }]);
});

describe('with a second connection', () => {
  let secondProxy, secondClient;

  beforeEach(async () => {
    secondProxy = createFakeProxy({ address: 0x0002, mtu: 23 });
    secondClient = await secondProxy.connect(localNode);
  });

  it("reports another controller's command once", async () => {
    const listener = jest.fn();
    localNode.subscribe(listener);
    const command = { src: 0x7ffe, dst: 0xc001, payload: GET };
    await Promise.all([proxy.sendMessage(command), secondProxy.sendMessage(command)]);
    expect(listener.mock.calls).toMatchObject([[command]]);
  });

  it('shares the limiter, and writes in seq order when priorities reorder messages', async () => {
    const { networkMessages } = proxy.received;
    secondProxy.received.networkMessages = networkMessages;
    const sends = Array.from({ length: 150 }, (_, index) =>
      (index % 2 ? client : secondClient).send({
        ...REQUEST,
        priority: index % 3 ? 'interactive' : 'background',
      }),
    );
    await jest.advanceTimersByTimeAsync(10_000);
    expect(networkMessages).toHaveLength(97);
    await settlePromise(Promise.all(sends));
    expect(networkMessages.map(({ seq }) => seq)).toEqual(sends.map((_, index) => index + 2));
  });
});
