import { createFakePeripheral, settlePromise } from '../../../../test/mesh/fakePeripheral';
import { bytesToHex, hexToBytes } from '../bytes';
import { identifyDevice, provisionDevice } from './provisioner';
import { decryptProvisioningData } from './provisioningData';

/** A seed maps to the private key seed + 1, which is the sample's key. */
const KEY_SEED = '06a516693c9aa31a6084545d0c5db641b48572b97203ddffb7ac73f7d0457662'.padStart(
  96,
  '0',
);
const PROVISIONER_PUBLIC_KEY =
  '032c31a47b5779809ef44cb5eaaf5c3e43d5f8faad4a8794cb987e9b03745c78dd919512183898dfbecd52e2408e43871fd021109117bd3ed4eaf8437743715d4f';
const DEVICE_PUBLIC_KEY =
  '03f465e43ff23d3f1b9dc7dfc04da8758184dbc966204796eccf0d6cf5e16500cc0201d048bcbbd899eeefc424164e33c201c2b010ca6b4d43a8a155cad8ecb279';
const NETWORK = {
  netKey: hexToBytes('efb2255e6422d330088e09bb015ed707'),
  netKeyIndex: 0x0567,
  ivIndex: 0x01020304,
  isIvUpdateActive: false,
  isKeyRefreshActive: false,
};
const STEPS = ['invite', 'start', 'publicKey', 'confirmation', 'random', 'data'];

const CMAC_SAMPLE = {
  section: '8.17.1',
  deviceKey: '0520adad5e0142aa3e325087b4ec16d8',
  requests: {
    invite: '0000',
    start: '020000000000',
    publicKey: PROVISIONER_PUBLIC_KEY,
    confirmation: '05b38a114dfdca1fe153bd2c1e0dc46ac2',
    random: '068b19ac31d58b124c946209b5db1021b9',
    data: '07d0bd7f4a89a2ff6222af59a90a60ad58acfe3123356f5cec2973e0ec50783b10c7',
  },
  responses: {
    invite: '010100010000000000000000',
    publicKey: DEVICE_PUBLIC_KEY,
    confirmation: '05eeba521c196b52cc2e37aa40329f554e',
    random: '0655a2a2bca04cd32ff6f346bd0a0c1a3a',
    data: '08',
  },
};
const HMAC_SAMPLE = {
  section: '8.17.2',
  deviceKey: '2770852a737cf05d8813768f22af3a2d',
  staticOob: hexToBytes('906d73a3c7a7cb3ff730dca68a46b9c18d673f50e078202311473ebbe253669f'),
  requests: {
    ...CMAC_SAMPLE.requests,
    start: '020100010000',
    confirmation: '05c99b54617ae646f5f32cf7e1ea6fcc49fd69066078eba9580fa6c7031833e6c8',
    random: '0636f968b94a13000e64b223576390db6bcc6d62f02617c369ee3f5b3e89df7e1f',
    data: '07f9df98cbb736be1f600659ac4c37821a82db31e410a03de7693a2a0428fbdaf321',
  },
  responses: {
    ...CMAC_SAMPLE.responses,
    invite: '010100030001000000000000',
    confirmation: '0556e3722d291373d38c995d6f942c02928c96abb015c233557d7974b6e2df662b',
    random: '065b9b1fc6a64b2de8bece53187ee989c6566db1fc7dc8580a73dafdd6211d56a5',
  },
};

function createDevice(responses, mtu = 69) {
  const requests = [];
  const peripheral = createFakePeripheral({
    mtu,
    onPdu({ data }) {
      const response = responses[STEPS[requests.length]];
      requests.push(bytesToHex(data));
      if (response) peripheral.notify({ type: 3, data: hexToBytes(response) });
    },
  });
  return { peripheral, requests };
}

function runProvisioning(peripheral, overrides = {}, sample = CMAC_SAMPLE) {
  const randomValues = [KEY_SEED, sample.requests.random.slice(2)];
  const options = {
    ...NETWORK,
    staticOob: sample.staticOob,
    getRandomBytes: () => hexToBytes(randomValues.shift()),
    allocateAddress: async () => 0x0b0c,
    persistDeviceKey: async () => undefined,
    ...overrides,
  };
  return settlePromise(provisionDevice(peripheral, 'device', options));
}

beforeEach(() => jest.useFakeTimers());

describe.each([CMAC_SAMPLE, HMAC_SAMPLE])('Mesh Protocol 1.1, section $section', (sample) => {
  it.each([23, 69])('is reproduced at MTU %i', async (mtu) => {
    const { peripheral, requests } = createDevice(sample.responses, mtu);
    const node = await runProvisioning(peripheral, {}, sample);
    expect(node).toEqual({
      address: 0x0b0c,
      elementCount: 1,
      deviceKey: hexToBytes(sample.deviceKey),
    });
    expect(requests).toEqual(Object.values(sample.requests));
    expect(peripheral.isConnected).toBe(false);
  });
});

it('decrypts the Provisioning Data of section 8.17.1', () => {
  const session = {
    sessionKey: hexToBytes('c80253af86b33dfa450bbdb2a191fea3'),
    sessionNonce: hexToBytes('da7ddbe78b5f62b81d6847487e'),
  };
  const value = hexToBytes(CMAC_SAMPLE.requests.data.slice(2));
  expect(decryptProvisioningData(value, session)).toEqual({ ...NETWORK, address: 0x0b0c });
});

it.each([
  ['zero elements', 'invite', '010000010000000000000000', 'protocolViolation'],
  ['a truncated PDU', 'invite', '0101', 'protocolViolation'],
  ['a PDU out of order', 'invite', '08', 'protocolViolation'],
  ['no known algorithm', 'invite', '010100040000000000000000', 'unsupportedDevice'],
  ['required OOB with CMAC only', 'invite', '010100010003000000000000', 'unsupportedDevice'],
  ['required OOB without a value', 'invite', '010100020003000000000000', 'staticOobRequired'],
  ['an unsolicited PDU', 'start', DEVICE_PUBLIC_KEY, 'protocolViolation'],
  ['Provisioning Failed', 'start', '0902', 'provisioningFailed'],
  ['a reflected public key', 'publicKey', PROVISIONER_PUBLIC_KEY, 'protocolViolation'],
  [
    'a point off the curve',
    'publicKey',
    `${DEVICE_PUBLIC_KEY.slice(0, -2)}00`,
    'protocolViolation',
  ],
  ['a missing response', 'publicKey', undefined, 'provisioningTimeout'],
  [
    'a reflected confirmation',
    'confirmation',
    CMAC_SAMPLE.requests.confirmation,
    'protocolViolation',
  ],
  [
    'a 32-byte CMAC confirmation',
    'confirmation',
    HMAC_SAMPLE.responses.confirmation,
    'protocolViolation',
  ],
  ['a reflected random value', 'random', CMAC_SAMPLE.requests.random, 'protocolViolation'],
  ['a wrong confirmation', 'random', `06${'11'.repeat(16)}`, 'confirmationFailed'],
  ['a rejected confirmation', 'random', '0904', 'confirmationFailed'],
])('stops and disconnects at %s', async (_name, step, response, expectedCode) => {
  const { peripheral, requests } = createDevice({ ...CMAC_SAMPLE.responses, [step]: response });
  expect(await runProvisioning(peripheral)).toBe(expectedCode);
  expect(requests).toHaveLength(STEPS.indexOf(step) + 1);
  expect(peripheral.isConnected).toBe(false);
});

describe('with a conforming device', () => {
  let peripheral, requests;

  beforeEach(() => {
    ({ peripheral, requests } = createDevice(CMAC_SAMPLE.responses));
  });

  it('does not fall back to no authentication when a static OOB value is supplied', async () => {
    expect(await runProvisioning(peripheral, { staticOob: HMAC_SAMPLE.staticOob })).toBe(
      'unsupportedDevice',
    );
  });

  it('sends no Provisioning Data unless the device key is persisted', async () => {
    const error = new Error('Storage is full');
    expect(
      await runProvisioning(peripheral, { persistDeviceKey: () => Promise.reject(error) }),
    ).toBe(error);
    expect(requests).not.toContain(CMAC_SAMPLE.requests.data);
  });

  it('rejects an address outside the unicast range', async () => {
    expect(
      await runProvisioning(peripheral, { allocateAddress: async () => 0x8000 }),
    ).toBeInstanceOf(RangeError);
  });

  it('reports a disconnection between PDUs', async () => {
    const persistDeviceKey = async () => peripheral.dropConnection();
    expect(await runProvisioning(peripheral, { persistDeviceKey })).toBe('disconnected');
  });

  it('identifies it with an Invite alone, and holds the link meanwhile', async () => {
    const result = identifyDevice(peripheral, 'device', { attentionSeconds: 5 });
    await jest.advanceTimersByTimeAsync(4999);
    expect(peripheral.isConnected).toBe(true);
    expect(await settlePromise(result)).toMatchObject({ elementCount: 1 });
    expect(requests).toEqual(['0005']);
    expect(peripheral.isConnected).toBe(false);
  });
});
