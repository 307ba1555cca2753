// Mesh Protocol 1.1, section 6.6.
import { concatBytes, encodeUint, readUint } from '../bytes';
import type { NetworkKey } from '../crypto/keys';
import { UNASSIGNED_ADDRESS } from '../network/address';
import { decodeNetworkPdu, encodeNetworkPdu, type Sequence } from '../network/networkPdu';

const OPCODES = { setFilterType: 0, addAddresses: 1, removeAddresses: 2, filterStatus: 3 } as const;
/** Indexed by the value of the FilterType field. */
const FILTER_TYPES = ['accept', 'reject'] as const;
const MAX_ADDRESS_COUNT = 5;

export type ProxyFilterType = (typeof FILTER_TYPES)[number];

export type ProxyConfiguration =
  | { type: 'setFilterType'; filterType: ProxyFilterType }
  | { type: 'addAddresses' | 'removeAddresses'; addresses: number[] }
  | { type: 'filterStatus'; filterType: ProxyFilterType; listSize: number };

export interface ProxyConfigurationMessage extends Sequence {
  src: number;
  configuration: ProxyConfiguration;
}

export function encodeProxyConfigurationPdu(
  { configuration, src, seq, ivIndex }: ProxyConfigurationMessage,
  networkKey: NetworkKey,
): Uint8Array {
  const transportPdu = concatBytes(
    Uint8Array.of(OPCODES[configuration.type]),
    encodeParameters(configuration),
  );
  const message = {
    isControl: true,
    ttl: 0,
    seq,
    src,
    ivIndex,
    dst: UNASSIGNED_ADDRESS,
    transportPdu,
  };
  return encodeNetworkPdu(message, networkKey, 'proxy');
}

export function decodeProxyConfigurationPdu(
  pdu: Uint8Array,
  networkKeys: readonly NetworkKey[],
  currentIvIndex: number,
): (ProxyConfigurationMessage & { networkKey: NetworkKey }) | null {
  const message = decodeNetworkPdu(pdu, networkKeys, currentIvIndex, 'proxy');
  if (!message?.isControl || message.ttl !== 0) return null;
  const { src, seq, ivIndex, networkKey, transportPdu } = message;
  const configuration = decodeConfiguration(readUint(transportPdu, 0, 1), transportPdu.slice(1));
  return configuration && { configuration, src, seq, ivIndex, networkKey };
}

function encodeParameters(configuration: ProxyConfiguration): Uint8Array {
  if ('addresses' in configuration) {
    const { addresses } = configuration;
    if (addresses.length > MAX_ADDRESS_COUNT) {
      throw new RangeError(
        `addresses must have at most ${MAX_ADDRESS_COUNT} items; received ${addresses.length}.`,
      );
    }
    return concatBytes(...addresses.map((address) => encodeUint(address, 2)));
  }
  const filterType = Uint8Array.of(FILTER_TYPES.indexOf(configuration.filterType));
  return configuration.type === 'filterStatus'
    ? concatBytes(filterType, encodeUint(configuration.listSize, 2))
    : filterType;
}

function decodeConfiguration(opcode: number, parameters: Uint8Array): ProxyConfiguration | null {
  if (opcode === OPCODES.addAddresses || opcode === OPCODES.removeAddresses) {
    if (parameters.length % 2 !== 0) return null;
    return {
      type: opcode === OPCODES.addAddresses ? 'addAddresses' : 'removeAddresses',
      addresses: Array.from({ length: parameters.length / 2 }, (_, index) =>
        readUint(parameters, index * 2, 2),
      ),
    };
  }
  const filterType = FILTER_TYPES[readUint(parameters, 0, 1)];
  if (!filterType) return null;
  if (opcode === OPCODES.setFilterType && parameters.length === 1)
    return { type: 'setFilterType', filterType };
  if (opcode === OPCODES.filterStatus && parameters.length === 3) {
    return { type: 'filterStatus', filterType, listSize: readUint(parameters, 1, 2) };
  }
  return null;
}
