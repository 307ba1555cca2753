import { Deferred, rejectOnAbort } from '../async/deferred';
import type { BleCentral } from '../bearer/bleCentral';
import { type BearerOptions, GattBearer } from '../bearer/gattBearer';
import { MeshError } from '../errors';
import { type ProxyPdu, ProxyPduType } from '../proxy/proxyPdu';
import {
  decodeProvisioningPdu,
  encodeProvisioningPdu,
  ProvisioningFailureCode,
  type ProvisioningPdu,
} from './provisioningPdu';

const PROVISIONING_TIMEOUT_MS = 60_000;

/** The provisioner's end of a PB-GATT link. A malformed or unexpected PDU closes it. */
export class ProvisioningLink {
  private pendingResponse: Deferred<ProvisioningPdu | null> | null = null;
  private readonly bearer = new GattBearer('provisioning', {
    onPdu: (pdu) => this.handlePdu(pdu),
    onFailure: (error) => this.pendingResponse?.reject(error),
  });

  constructor(private readonly options: BearerOptions) {}

  /** Connects, runs `procedure`, and disconnects whatever its outcome. */
  async run<T>(central: BleCentral, peripheralId: string, procedure: () => Promise<T>): Promise<T> {
    await this.bearer.open(central, peripheralId, this.options);
    try {
      return await procedure();
    } finally {
      await this.bearer.close();
    }
  }

  send(pdu: ProvisioningPdu): Promise<void> {
    const { signal } = this.options;
    const proxyPdu = { type: ProxyPduType.provisioning, data: encodeProvisioningPdu(pdu) };
    return rejectOnAbort(
      this.bearer.send(() => proxyPdu, signal),
      signal,
    );
  }

  async request<Type extends ProvisioningPdu['type']>(
    pdu: ProvisioningPdu,
    responseType: Type,
  ): Promise<ProvisioningPdu & { type: Type }> {
    this.pendingResponse = new Deferred(this.options.signal);
    // The write is not awaited: a device can respond and disconnect before it is reported done.
    this.send(pdu).catch(this.pendingResponse.reject);
    const response = await this.pendingResponse.waitWithTimeout(PROVISIONING_TIMEOUT_MS, null);
    if (!response) {
      throw new MeshError(
        'provisioningTimeout',
        `No ${responseType} PDU arrived in ${PROVISIONING_TIMEOUT_MS} ms.`,
      );
    }
    if (!hasType(response, responseType)) {
      throw new MeshError(
        'protocolViolation',
        `Expected a ${responseType} PDU; received ${response.type}.`,
      );
    }
    return response;
  }

  private handlePdu({ type, data }: ProxyPdu): void {
    if (type !== ProxyPduType.provisioning) return;
    const pdu = decodeProvisioningPdu(data);
    if (!pdu) {
      this.fail(
        new MeshError('protocolViolation', `Received a malformed PDU of ${data.length} bytes.`),
      );
    } else if (pdu.type === 'failed') {
      const isMismatch = pdu.code === ProvisioningFailureCode.confirmationFailed;
      const message = `The device sent Provisioning Failed with code ${pdu.code}.`;
      this.fail(new MeshError(isMismatch ? 'confirmationFailed' : 'provisioningFailed', message));
    } else if (!this.pendingResponse || this.pendingResponse.isSettled) {
      this.fail(new MeshError('protocolViolation', `Received an unsolicited ${pdu.type} PDU.`));
    } else {
      this.pendingResponse.resolve(pdu);
    }
  }

  private fail(error: MeshError): void {
    this.pendingResponse?.reject(error);
    void this.bearer.close(error);
  }
}

function hasType<Type extends ProvisioningPdu['type']>(
  pdu: ProvisioningPdu,
  type: Type,
): pdu is ProvisioningPdu & { type: Type } {
  return pdu.type === type;
}
