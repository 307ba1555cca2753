import { settlePromise } from '../../../../test/mesh/fakePeripheral';
import { createFakeProxy, createLocalNode, KEY_SET, LEASE } from '../../../../test/mesh/fakeProxy';
import { OTHER_APPLICATION_KEY, OTHER_NETWORK_KEY } from '../../../../test/mesh/samples';
import { MIN_IV_STATE_DURATION_MS } from '../beacon/ivState';

const MESSAGE = { dst: 0xc000, payload: Uint8Array.of(0x82, 0x01) };
const NEW_KEY_SET = { netKey: OTHER_NETWORK_KEY.key, appKey: OTHER_APPLICATION_KEY.key };

beforeEach(() => jest.useFakeTimers());

describe('connecting', () => {
  it.each([23, 69])('sets an empty reject list at MTU %i', async (mtu) => {
    const proxy = createFakeProxy({ mtu, address: 0x0042 });
    expect((await proxy.connect()).proxyAddress).toBe(0x0042);
    expect(proxy.received.configurations).toMatchObject([
      { configuration: { type: 'setFilterType', filterType: 'reject' } },
    ]);
  });

  it('sends nothing to a proxy of another network', async () => {
    const proxy = createFakeProxy();
    proxy.networkKey = OTHER_NETWORK_KEY;
    expect(await settlePromise(proxy.connect())).toBe('beaconTimeout');
    expect(proxy.peripheral.write).not.toHaveBeenCalled();
    expect(proxy.peripheral.isConnected).toBe(false);
  });

  it('repeats a lost Set Filter Type', async () => {
    const proxy = createFakeProxy();
    proxy.peripheral.write.mockResolvedValueOnce(undefined);
    expect((await settlePromise(proxy.connect())).isConnected).toBe(true);
  });
});

describe('IV index', () => {
  it("adopts and persists the beacon's index before sending", async () => {
    const proxy = createFakeProxy({ ivIndex: 3 });
    const persistIvState = jest.fn(async () => undefined);
    await proxy.connect(createLocalNode({ persistIvState }));
    expect(proxy.received.configurations).toMatchObject([{ ivIndex: 3, seq: 0 }]);
    expect(persistIvState.mock.calls).toMatchObject([[{ ivIndex: 3, isUpdateActive: false }]]);
  });

  it('ignores a beacon more than 42 ahead', async () => {
    const localNode = createLocalNode();
    expect(await settlePromise(createFakeProxy({ ivIndex: 43 }).connect(localNode))).toBe(
      'responseTimeout',
    );
    expect(localNode.ivState.ivIndex).toBe(0);
  });

  it('adopts any first beacon in a new installation', async () => {
    const localNode = createLocalNode({ ivState: null });
    await createFakeProxy({ ivIndex: 500 }).connect(localNode);
    expect(localNode.ivState.ivIndex).toBe(500);
  });

  it('never returns to an index below its last reservation, and updates a proxy that is behind', async () => {
    const reservation = { address: LEASE.address, ivIndex: 5, reservedUntil: 256 };
    const proxy = createFakeProxy({ ivIndex: 2 });
    await settlePromise(proxy.connect(createLocalNode({ ivState: null, reservation })));
    expect(proxy.received.configurations).toEqual([]);
    expect(proxy.received.beacons).toMatchObject([{ ivIndex: 5, isIvUpdateActive: false }]);
  });

  describe('past seq 0x800000', () => {
    let proxy, client;

    beforeEach(async () => {
      proxy = createFakeProxy();
      proxy.beacon.isKeyRefreshActive = true;
      const reservation = { address: LEASE.address, ivIndex: 0, reservedUntil: 0x800001 };
      client = await proxy.connect(
        createLocalNode({ lease: { ...LEASE, sequenceEnd: 2 ** 24 }, reservation }),
      );
    });

    it("announces an update once, with the proxy's own Key Refresh flag", async () => {
      await client.send(MESSAGE);
      expect(proxy.received.beacons).toMatchObject([
        { ivIndex: 1, isIvUpdateActive: true, isKeyRefreshActive: true },
      ]);
    });

    it('announces the end of the update after 96 hours', async () => {
      proxy.sendBeacon({ ivIndex: 1, isIvUpdateActive: true });
      jest.advanceTimersByTime(MIN_IV_STATE_DURATION_MS);
      await client.send(MESSAGE);
      expect(proxy.received.beacons[1]).toMatchObject({ ivIndex: 1, isIvUpdateActive: false });
    });

    it('resets seq only when the update has ended', async () => {
      for (const isIvUpdateActive of [true, false]) {
        proxy.sendBeacon({ ivIndex: 1, isIvUpdateActive });
        await client.send(MESSAGE);
      }
      expect(proxy.received.networkMessages).toMatchObject([
        { ivIndex: 0, seq: 0x800002 },
        { ivIndex: 1, seq: 0 },
      ]);
    });
  });
});

describe('Key Refresh', () => {
  let localNode, oldProxy, newProxy, oldClient, newClient;

  beforeEach(async () => {
    localNode = createLocalNode({ keys: { transmit: KEY_SET, receive: [NEW_KEY_SET] } });
    oldProxy = createFakeProxy({ address: 1 });
    newProxy = createFakeProxy({ address: 2 });
    Object.assign(newProxy, {
      networkKey: OTHER_NETWORK_KEY,
      applicationKey: OTHER_APPLICATION_KEY,
    });
    oldClient = await oldProxy.connect(localNode);
    newClient = await newProxy.connect(localNode);
  });

  it('receives with both keys until the old one is revoked', async () => {
    const sources = [];
    localNode.subscribe(({ src }) => sources.push(src));
    const sendFromBoth = () =>
      Promise.all([oldProxy.sendMessage(MESSAGE), newProxy.sendMessage(MESSAGE)]);
    await sendFromBoth();
    localNode.setKeys({ transmit: NEW_KEY_SET, receive: [] });
    await sendFromBoth();
    expect(sources).toEqual([1, 2, 2]);
  });

  it('switches the transmit key of an open connection', async () => {
    await newClient.send({ ...MESSAGE, ttl: 2 });
    localNode.setKeys({ transmit: NEW_KEY_SET, receive: [KEY_SET] });
    await newClient.send({ ...MESSAGE, ttl: 3 });
    expect(newProxy.received.accessMessages).toMatchObject([{ ttl: 3 }]);
  });

  it("reaches a node that missed the refresh with that node's keys", async () => {
    localNode.setKeys({ transmit: NEW_KEY_SET, receive: [KEY_SET] });
    await oldClient.send({ ...MESSAGE, keySet: oldClient.proxyKeySet });
    expect(oldProxy.received.accessMessages).toMatchObject([MESSAGE]);
  });
});
