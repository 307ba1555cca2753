import {
  decodeProvisioningPdu,
  encodeProvisioningPdu,
  type ProvisioningPdu,
  type ProxyPdu,
  ProxyPduType,
} from '@eavelight/mesh';

import type { GattLink, GattServer } from '../radio/gattLink';
import {
  createFailure,
  type ProvisioningProtocol,
  runProvisioningProtocol,
} from './provisioningProtocol';
import type { SimulatedNode } from './simulatedNode';

const PROVISIONING_TIMEOUT_MS = 60_000;

/** The device's end of one connection to the Mesh Provisioning Service. */
export class ProvisioningServer implements GattServer {
  private protocol: ProvisioningProtocol | null = null;
  private hasEnded = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly node: SimulatedNode,
    private readonly link: GattLink,
  ) {}

  receive({ type, data }: ProxyPdu): void {
    const [provisioningPduType] = data;
    if (type !== ProxyPduType.provisioning || provisioningPduType === undefined) return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.link.drop(), PROVISIONING_TIMEOUT_MS);

    const effect = this.node.environment.faults.consumeEffect(this.node.id, {
      provisioningPduType,
    });
    if (effect === 'dropRequest') return;
    const response =
      effect === 'failProvisioning' ? createFailure('unexpectedError') : this.handleRequest(data);
    this.hasEnded = response?.type === 'failed' || response?.type === 'complete';

    if (effect === 'disconnect') this.link.drop();
    else if (effect === 'powerLoss') this.node.update({ isPowered: false });
    else if (response && effect !== 'dropResponse') {
      this.link.notify(ProxyPduType.provisioning, encodeProvisioningPdu(response));
    }
  }

  close(): void {
    clearTimeout(this.timer);
    this.node.setAttention(0);
    this.node.restartAdvertising();
  }

  private handleRequest(data: Uint8Array): ProvisioningPdu | null {
    const request = decodeProvisioningPdu(data);
    if (!request) return createFailure('invalidFormat');
    if (this.hasEnded) return createFailure('unexpectedPdu');
    this.protocol ??= runProvisioningProtocol(this.node, request);
    return this.protocol.next(request).value;
  }
}
