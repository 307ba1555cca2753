import fc from 'fast-check';

import { createFakeProxy } from '../../../test/mesh/fakeProxy';
import { APPLICATION_KEY, DEVICE_KEY, NETWORK_KEY } from '../../../test/mesh/samples';
import * as mesh from './index';

const PARAMETERS = { seed: 1, numRuns: 1000 };
const HEADER = { ivIndex: 0, seq: 0x4000, src: 1, dst: 2, ttl: 0 };
const SESSION = { sessionKey: DEVICE_KEY.key, sessionNonce: new Uint8Array(13) };

/** Small first bytes and the NID are frequent, so that inputs get past the type checks. */
function createByteArbitrary(maxLength) {
  const firstByte = fc.oneof(fc.nat(9), fc.nat(255), fc.constant(NETWORK_KEY.nid));
  const rest = fc.uint8Array({ maxLength: maxLength - 1, size: 'max' });
  return fc.option(
    fc.tuple(firstByte, rest).map(([first, bytes]) => Uint8Array.of(first, ...bytes)),
    { nil: new Uint8Array(), freq: 50 },
  );
}

function decodeAuthenticatedConfiguration(bytes) {
  const message = { ...HEADER, dst: 0, isControl: true, transportPdu: bytes };
  return mesh.decodeProxyConfigurationPdu(
    mesh.encodeNetworkPdu(message, NETWORK_KEY, 'proxy'),
    [NETWORK_KEY],
    0,
  );
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['network PDU', 32, (bytes) => mesh.decodeNetworkPdu(bytes, [NETWORK_KEY], 0)],
  ['beacon', 24, (bytes) => mesh.decodeSecureBeacon(bytes, [NETWORK_KEY])],
  ['proxy configuration', 12, decodeAuthenticatedConfiguration],
  ['upper transport PDU', 20, (bytes) => mesh.decryptAccessPayload(bytes, APPLICATION_KEY, HEADER)],
  ['provisioning PDU', 70, mesh.decodeProvisioningPdu],
  ['provisioning data', 40, (bytes) => mesh.decryptProvisioningData(bytes, SESSION)],
  ['public key', 66, (bytes) => mesh.computeSharedSecret(new Uint8Array(32).fill(1), bytes)],
  [
    'proxy advertisement',
    20,
    (serviceData) => mesh.parseAdvertisement({ service: 'proxy', serviceData }),
  ],
  [
    'provisioning advertisement',
    20,
    (serviceData) => mesh.parseAdvertisement({ service: 'provisioning', serviceData }),
  ],
])('the %s decoder never throws', (_name, maxLength, decode) => {
  const property = fc.property(createByteArbitrary(maxLength), (bytes) => {
    expect(() => decode(bytes)).not.toThrow();
  });
  fc.assert(property, PARAMETERS);
});

it('proxy reassembly returns only bounded messages', () => {
  const reassembler = new mesh.ProxyReassembler(jest.fn());
  const property = fc.property(createByteArbitrary(80), (bytes) => {
    expect(reassembler.receive(bytes)?.data.length ?? 0).toBeLessThanOrEqual(65);
  });
  fc.assert(property, PARAMETERS);
});

it('the transport layer delivers nothing from arbitrary lower transport PDUs', () => {
  const transport = new mesh.TransportLayer({
    replayList: new mesh.ReplayList(),
    isLocalAddress: () => true,
    getAccessKeys: () => [APPLICATION_KEY, DEVICE_KEY],
  });
  let { seq } = HEADER;
  const property = fc.property(createByteArbitrary(16), fc.boolean(), (transportPdu, isControl) => {
    const message = { ...HEADER, seq: (seq += 1000), isControl, transportPdu };
    expect(transport.receive(message, (buildMessage) => buildMessage(HEADER))).toBeNull();
    jest.advanceTimersByTime(100);
  });
  fc.assert(property, PARAMETERS);
});

it('a client stays usable after arbitrary proxy PDUs', async () => {
  const proxy = createFakeProxy();
  const client = await proxy.connect();
  const pdus = fc.record({ type: fc.nat(5), data: createByteArbitrary(32) });
  for (const pdu of fc.sample(pdus, PARAMETERS)) proxy.peripheral.notify(pdu);
  await client.send({ dst: 1, payload: Uint8Array.of(1) });
  expect(proxy.received.accessMessages).toHaveLength(1);
});
