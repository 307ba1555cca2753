// Mesh Protocol 1.1, section 6.3.
import { concatBytes } from '../bytes';

export const ProxyPduType = { network: 0, beacon: 1, configuration: 2, provisioning: 3 } as const;
export const Sar = { complete: 0, first: 1, continuation: 2, last: 3 } as const;

export const MIN_ATT_MTU = 23;
/** Three bytes of ATT header and one of proxy header. */
const HEADER_OVERHEAD = 4;

export interface ProxyPdu {
  type: number;
  data: Uint8Array;
}

/** Splits `pdu` into the characteristic values to write or notify at ATT MTU `mtu`. */
export function segmentProxyPdu({ type, data }: ProxyPdu, mtu: number): Uint8Array[] {
  if (!(mtu >= MIN_ATT_MTU))
    throw new RangeError(`mtu must be at least ${MIN_ATT_MTU}; received ${mtu}.`);
  const segmentLength = mtu - HEADER_OVERHEAD;
  const segmentCount = Math.max(1, Math.ceil(data.length / segmentLength));
  return Array.from({ length: segmentCount }, (_, index) =>
    concatBytes(
      Uint8Array.of((getSar(index, segmentCount) << 6) | type),
      data.slice(index * segmentLength, (index + 1) * segmentLength),
    ),
  );
}

function getSar(index: number, segmentCount: number): number {
  if (segmentCount === 1) return Sar.complete;
  if (index === 0) return Sar.first;
  return index === segmentCount - 1 ? Sar.last : Sar.continuation;
}
