import { IV_INDEX, OTHER_NETWORK_KEY } from '../../../../test/mesh/samples';
import { bytesToHex, hexToBytes } from '../bytes';
import { decodeProxyConfigurationPdu, encodeProxyConfigurationPdu } from './proxyConfiguration';
import { segmentProxyPdu } from './proxyPdu';
import { ProxyReassembler } from './proxyReassembler';

beforeEach(() => jest.useFakeTimers());

describe('proxy SAR', () => {
  const values = [
    '43032c31a47b5779809ef44cb5eaaf5c3e43d5f8',
    '83faad4a8794cb987e9b03745c78dd9195121838',
    '8398dfbecd52e2408e43871fd021109117bd3ed4',
    'c3eaf8437743715d4f',
  ];
  const pdu = { type: 3, data: hexToBytes(values.map((value) => value.slice(2)).join('')) };

  function receiveValues(hexValues) {
    const onViolation = jest.fn();
    const reassembler = new ProxyReassembler(onViolation);
    return {
      onViolation,
      results: hexValues.map((value) => reassembler.receive(hexToBytes(value))),
    };
  }

  it('matches Mesh Protocol 1.1, section 8.8', () => {
    expect(segmentProxyPdu(pdu, 23).map(bytesToHex)).toEqual(values);
    expect(receiveValues(values).results).toEqual([null, null, null, pdu]);
  });

  it('needs one value at MTU 69', () => {
    expect(segmentProxyPdu(pdu, 69)).toEqual([Uint8Array.of(3, ...pdu.data)]);
  });

  it.each([
    ['a continuation without a first segment', ['8301']],
    ['a complete PDU inside a segmented one', ['4301', '0301']],
    ['a change of type', ['4301', 'c001']],
    ['an oversized message', [...values.slice(0, 3), values[2]]],
  ])('reports %s', (_name, hexValues) => {
    expect(receiveValues(hexValues).onViolation).toHaveBeenCalledTimes(1);
  });

  it('reports a message that is incomplete after 20 s', () => {
    const { onViolation } = receiveValues(['4301']);
    jest.advanceTimersByTime(20_000);
    expect(onViolation.mock.calls[0][0].code).toBe('protocolViolation');
  });
});

describe('proxy configuration', () => {
  const header = { src: 1, seq: 1, ivIndex: IV_INDEX };

  it('matches Mesh Protocol 1.1, section 8.9.1', () => {
    const configuration = { type: 'setFilterType', filterType: 'accept' };
    const pdu = encodeProxyConfigurationPdu({ ...header, configuration }, OTHER_NETWORK_KEY);
    expect(bytesToHex(pdu)).toBe('10386bd60efbbb8b8c28512e792d3711f4b526');
  });

  it.each([
    { type: 'setFilterType', filterType: 'reject' },
    { type: 'addAddresses', addresses: [1, 2, 3, 0xc000, 0xffff] },
    { type: 'removeAddresses', addresses: [] },
    { type: 'filterStatus', filterType: 'accept', listSize: 258 },
  ])('round-trips $type', (configuration) => {
    const pdu = encodeProxyConfigurationPdu({ ...header, configuration }, OTHER_NETWORK_KEY);
    expect(decodeProxyConfigurationPdu(pdu, [OTHER_NETWORK_KEY], IV_INDEX)).toMatchObject({
      ...header,
      configuration,
    });
  });
});
