import { concatBytes } from '../bytes';
import { MeshError } from '../errors';
import { type ProxyPdu, Sar } from './proxyPdu';

const REASSEMBLY_TIMEOUT_MS = 20_000;
/** Provisioning Public Key is the longest supported message. */
const MAX_MESSAGE_LENGTH = 65;

/** Joins the characteristic values of one connection into proxy PDUs. */
export class ProxyReassembler {
  private partialPdu: ProxyPdu | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  /** `onViolation` must disconnect (Mesh Protocol 1.1, section 6.3.2). */
  constructor(private readonly onViolation: (error: MeshError) => void) {}

  /** Returns the PDU that `value` completes. */
  receive(value: Uint8Array): ProxyPdu | null {
    const header = value[0];
    if (header === undefined) return null;
    const sar = header >> 6;
    const type = header & 0x3f;
    const isStart = sar === Sar.complete || sar === Sar.first;
    const isExpected = isStart ? this.partialPdu === null : this.partialPdu?.type === type;
    if (!isExpected)
      return this.reportViolation(`SAR value ${sar} of type ${type} is out of sequence.`);

    const data = this.partialPdu
      ? concatBytes(this.partialPdu.data, value.slice(1))
      : value.slice(1);
    if (data.length > MAX_MESSAGE_LENGTH) {
      return this.reportViolation(
        `A proxy message has ${data.length} bytes; the limit is ${MAX_MESSAGE_LENGTH}.`,
      );
    }
    if (sar === Sar.complete || sar === Sar.last) {
      this.reset();
      return { type, data };
    }
    this.partialPdu = { type, data };
    this.timer ??= setTimeout(
      () =>
        this.reportViolation(`A proxy message is incomplete after ${REASSEMBLY_TIMEOUT_MS} ms.`),
      REASSEMBLY_TIMEOUT_MS,
    );
    return null;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.partialPdu = null;
  }

  private reportViolation(message: string): null {
    this.reset();
    this.onViolation(new MeshError('protocolViolation', message));
    return null;
  }
}
