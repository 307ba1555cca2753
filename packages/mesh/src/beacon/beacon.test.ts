import { IV_INDEX, NETWORK_KEY, OTHER_NETWORK_KEY } from '../../../../test/mesh/samples';
import { bytesToHex, hexToBytes } from '../bytes';
import { applyBeacon, getDueIvStep, getTransmitIvIndex } from './ivState';
import { decodeSecureBeacon, encodeSecureBeacon } from './secureBeacon';

const HOUR_MS = 3_600_000;
const NORMAL = { ivIndex: 10, isUpdateActive: false, changedAt: 0 };
const UPDATING = { ivIndex: 11, isUpdateActive: true, changedAt: 0 };

describe('Secure Network beacon', () => {
  it.each([
    ['8.4.3', IV_INDEX, false, '01003ecaff672f673370123456788ea261582f364f6f'],
    ['8.4.4', IV_INDEX + 1, true, '01023ecaff672f67337012345679c2af80ad072a135c'],
    ['8.4.5', IV_INDEX + 1, false, '01003ecaff672f67337012345679c62f09e4c957f59d'],
  ])('matches Mesh Protocol 1.1, section %s', (_section, ivIndex, isIvUpdateActive, expected) => {
    const beacon = { ivIndex, isIvUpdateActive, isKeyRefreshActive: false };
    expect(bytesToHex(encodeSecureBeacon(beacon, NETWORK_KEY))).toBe(expected);
    expect(decodeSecureBeacon(hexToBytes(expected), [OTHER_NETWORK_KEY, NETWORK_KEY])).toEqual({
      ...beacon,
      networkKey: NETWORK_KEY,
    });
  });

  it('rejects an altered IV index', () => {
    expect(
      decodeSecureBeacon(hexToBytes('01003ecaff672f673370123456798ea261582f364f6f'), [NETWORK_KEY]),
    ).toBeNull();
  });
});

describe('IV state', () => {
  it.each([
    ['starts an update after 96 h', NORMAL, 11, true, 96, 10],
    ['ends an update after 96 h', UPDATING, 11, false, 96, 11],
    ['recovers from a missed update', NORMAL, 11, false, 1, 11],
    ['recovers from 42 behind', NORMAL, 52, true, 1, 51],
  ])('%s', (_name, state, ivIndex, isIvUpdateActive, hours, expectedTransmitIndex) => {
    const nextState = applyBeacon(state, { ivIndex, isIvUpdateActive }, hours * HOUR_MS);
    expect(nextState).toMatchObject({ ivIndex, isUpdateActive: isIvUpdateActive });
    expect(getTransmitIvIndex(nextState)).toBe(expectedTransmitIndex);
  });

  it.each([
    ['a start before 96 h', NORMAL, 11, true, 95],
    ['an end before 96 h', UPDATING, 11, false, 95],
    ['a lower index', NORMAL, 9, false, 500],
    ['the update that it has finished', NORMAL, 10, true, 500],
    ['an index 43 ahead', NORMAL, 53, false, 500],
    ['a second recovery within 192 h', { ...NORMAL, recoveredAt: 0 }, 20, false, 191],
  ])('ignores %s', (_name, state, ivIndex, isIvUpdateActive, hours) => {
    expect(applyBeacon(state, { ivIndex, isIvUpdateActive }, hours * HOUR_MS)).toBe(state);
  });

  it('is due for an update only past seq 0x800000 and after 96 h', () => {
    expect(getDueIvStep(NORMAL, 0x800000, 96 * HOUR_MS)).toBeNull();
    expect(getDueIvStep(NORMAL, 0x800001, 95 * HOUR_MS)).toBeNull();
    expect(getDueIvStep(NORMAL, 0x800001, 96 * HOUR_MS)).toEqual({
      ivIndex: 11,
      isIvUpdateActive: true,
    });
  });
});
