import { IV_INDEX, NETWORK_KEY, OTHER_NETWORK_KEY } from '../../../../test/mesh/samples';
import { bytesToHex, hexToBytes } from '../bytes';
import { decodeNetworkPdu, encodeNetworkPdu } from './networkPdu';
import { ReplayList } from './replayList';

const SAMPLES = [
  {
    section: '8.3.1',
    pdu: '68eca487516765b5e5bfdacbaf6cb7fb6bff871f035444ce83a670df',
    message: {
      ivIndex: IV_INDEX,
      isControl: true,
      ttl: 0,
      seq: 1,
      src: 0x1201,
      dst: 0xfffd,
      transportPdu: hexToBytes('034b50057e400000010000'),
    },
  },
  {
    section: '8.3.16',
    pdu: '68e80e5da5af0e6b9be7f5a642f2f98680e61c3a8b47f228',
    message: {
      ivIndex: IV_INDEX,
      isControl: false,
      ttl: 11,
      seq: 6,
      src: 0x1201,
      dst: 0x0003,
      transportPdu: hexToBytes('0089511bf1d1a81c11dcef'),
    },
  },
  {
    section: '8.3.20',
    pdu: 'e85cca51e2e8998c3dc87344a16c787f6b08cc897c941a5368',
    message: {
      ivIndex: IV_INDEX - 1,
      isControl: false,
      ttl: 3,
      seq: 0x070809,
      src: 0x1234,
      dst: 0xffff,
      transportPdu: hexToBytes('669c9803e110fea929e9542d'),
    },
  },
];

describe('network PDU', () => {
  const { message, pdu } = SAMPLES[1];

  it.each(SAMPLES)('matches Mesh Protocol 1.1, section $section', (sample) => {
    expect(bytesToHex(encodeNetworkPdu(sample.message, NETWORK_KEY))).toBe(sample.pdu);
    expect(decodeNetworkPdu(hexToBytes(sample.pdu), [NETWORK_KEY], IV_INDEX)).toMatchObject(
      sample.message,
    );
  });

  it('tries every key with a matching NID', () => {
    const collidingKey = { ...OTHER_NETWORK_KEY, nid: NETWORK_KEY.nid };
    expect(
      decodeNetworkPdu(hexToBytes(pdu), [collidingKey, NETWORK_KEY], IV_INDEX).networkKey,
    ).toBe(NETWORK_KEY);
  });

  it('ignores a PDU that is two IV indexes old', () => {
    expect(decodeNetworkPdu(hexToBytes(pdu), [NETWORK_KEY], IV_INDEX + 2)).toBeNull();
  });

  it.each([{ src: 0 }, { src: 0xc000 }, { dst: 0 }])(
    'ignores the invalid address %j',
    (override) => {
      const invalidPdu = encodeNetworkPdu({ ...message, ...override }, NETWORK_KEY);
      expect(decodeNetworkPdu(invalidPdu, [NETWORK_KEY], IV_INDEX)).toBeNull();
    },
  );

  it.each([{ seq: 0x1000000 }, { ttl: 128 }])('refuses to truncate %j', (override) => {
    expect(() => encodeNetworkPdu({ ...message, ...override }, NETWORK_KEY)).toThrow(RangeError);
  });
});

describe('ReplayList', () => {
  const entries = [{ src: 1, ivIndex: 5, seq: 100 }];

  it.each([
    [5, 101, true],
    [6, 0, true],
    [5, 100, false],
    [5, 99, false],
    [4, 500, false],
  ])('after (5, 100), accepts (%i, %i): %s', (ivIndex, seq, expected) => {
    expect(new ReplayList({ entries }).accept(1, { ivIndex, seq })).toBe(expected);
  });

  it('rejects a new source while it is full', () => {
    const replayList = new ReplayList({ entries, capacity: 1 });
    expect(replayList.accept(2, { ivIndex: 7, seq: 0 })).toBe(false);
    replayList.removeOlderThan(6);
    expect(replayList.accept(2, { ivIndex: 7, seq: 0 })).toBe(true);
  });
});
