import { createFakePeripheral, settlePromise } from '../../../../test/mesh/fakePeripheral';
import { createLocalNode } from '../../../../test/mesh/fakeProxy';
import { delay } from '../async/deferred';
import { hexToBytes } from '../bytes';
import { encodeAdvertisement, parseAdvertisement } from './advertisement';
import { GattBearer } from './gattBearer';

beforeEach(() => jest.useFakeTimers());

describe('advertisements', () => {
  it('recognizes the Network ID of Mesh Protocol 1.1, section 8.6.1', () => {
    const sample = { service: 'proxy', serviceData: hexToBytes('003ecaff672f673370') };
    const [{ networkId }] = createLocalNode().keyStore.networkKeys;
    expect(parseAdvertisement(sample)).toEqual({ type: 'networkId', networkId });
    expect(encodeAdvertisement(parseAdvertisement(sample))).toEqual(sample);
  });

  it('recognizes the Node Identity of Mesh Protocol 1.1, section 8.6.2', () => {
    const serviceData = hexToBytes('0100861765aefcc57b34ae608fbbc1f2c6');
    const advertisement = parseAdvertisement({ service: 'proxy', serviceData });
    expect(createLocalNode().matchesNode(advertisement, 0x1201)).toBe(true);
    expect(createLocalNode().matchesNode(advertisement, 0x1202)).toBe(false);
  });

  it('parses an unprovisioned device', () => {
    const deviceUuid = new Uint8Array(16).fill(7);
    const serviceData = Uint8Array.of(...deviceUuid, 0xa0, 0x40);
    expect(parseAdvertisement({ service: 'provisioning', serviceData })).toEqual({
      type: 'unprovisioned',
      deviceUuid,
      oobInformation: 0xa040,
    });
  });
});

describe('GattBearer', () => {
  const pdu = { type: 0, data: new Uint8Array(29) };
  let peripheral, onFailure, bearer;

  beforeEach(() => {
    peripheral = createFakePeripheral({ mtu: 23 });
    onFailure = jest.fn();
    bearer = new GattBearer('proxy', { onPdu: jest.fn(), onFailure });
  });

  it('starts each write after the previous one has finished', async () => {
    await bearer.open(peripheral, 'proxy', {});
    const startTime = Date.now();
    const writes = [];
    peripheral.write.mockImplementation((value) => {
      writes.push([Date.now() - startTime, value[0]]);
      return delay(30);
    });
    await settlePromise(Promise.all([bearer.send(() => pdu), bearer.send(() => pdu)]));
    expect(writes).toEqual([
      [0, 0x40],
      [30, 0xc0],
      [60, 0x40],
      [90, 0xc0],
    ]);
  });

  it.each([
    ['never resolves', () => new Promise(jest.fn()), 'writeTimeout'],
    ['fails', () => Promise.reject(new Error('GATT error 133')), 'disconnected'],
  ])('disconnects and rejects queued PDUs if a write %s', async (_name, write, expectedCode) => {
    await bearer.open(peripheral, 'proxy', {});
    peripheral.write.mockImplementation(write);
    const results = await settlePromise(
      Promise.allSettled([bearer.send(() => pdu), bearer.send(() => pdu)]),
    );
    expect(results.map(({ reason }) => reason.code)).toEqual([expectedCode, expectedCode]);
    expect(onFailure).toHaveBeenCalledTimes(1);
    expect(peripheral.isConnected).toBe(false);
  });

  it('reports a failed connection with its cause', async () => {
    const cause = new Error('Out of range');
    peripheral.connect.mockRejectedValue(cause);
    await expect(bearer.open(peripheral, 'proxy', {})).rejects.toMatchObject({
      code: 'connectionFailed',
      cause,
    });
  });

  it('releases a connection that completes after an abort', async () => {
    const disconnect = jest.fn();
    peripheral.connect.mockImplementation(() => delay(1000).then(() => ({ disconnect })));
    const controller = new AbortController();
    const opening = bearer.open(peripheral, 'proxy', { signal: controller.signal });
    controller.abort();
    expect(await settlePromise(opening)).toBe('aborted');
    expect(disconnect).toHaveBeenCalledTimes(1);
  });
});
