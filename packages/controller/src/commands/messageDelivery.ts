import type { Device, NetworkRecords } from '@eavelight/api';
import { countPdus, delay, Emitter, isGroupAddress } from '@eavelight/mesh';

import { waitUntil } from '../async';
import type { CommandMessage, DeliveryOptions } from '../context';
import type { ControllerHost } from '../host';
import type { MeshLink, MessageOptions } from '../link/meshLink';
import { filterDevices, getAddresses, getDevicesByAddress } from './addressing';

/** More replies than this to one multicast would collide. */
export const MAX_ACKNOWLEDGED_DEVICE_COUNT = 50;
export const UNACKNOWLEDGED_TRANSMISSION_COUNT = 3;
export const TRANSMISSION_INTERVAL_MS = 60;
/** A node delays its reply to a group message by up to 500 ms. */
export const ACKNOWLEDGMENT_TIMEOUT_MS = 1_000;
const MAX_RETRY_COUNT = 4;

export interface Delivery {
  /** Resolves with the devices whose retries ended without an acknowledgment. Never rejects. */
  retries: Promise<Device[]>;
}

export interface MessageDeliveryOptions {
  host: ControllerHost;
  link: MeshLink;
  /** Called for a device that sent no reply of any kind. */
  onNoResponse: (device: Device) => void;
  reportError: (error: unknown) => void;
}

function isRequired(message: CommandMessage, device: Device): boolean {
  return message.appliesTo(device) && (message.isRequiredBy?.(device) ?? true);
}

function getMessageAddresses(
  records: NetworkRecords,
  devices: readonly Device[],
  message: CommandMessage,
): number[] {
  return getAddresses(records, filterDevices(devices, message.appliesTo), message.appliesTo).filter(
    (address) => {
      const device = isGroupAddress(address)
        ? undefined
        : getDevicesByAddress(records.devices).get(address);
      return !device || isRequired(message, device);
    },
  );
}

/** Multicasts a command's messages, then repeats them or retries the devices that missed them. */
export class MessageDelivery {
  sentPduCount = 0;
  private readonly retriesByDeviceId = new Map<string, AbortController>();
  private readonly retryCompletions = new Emitter<void>();

  constructor(private readonly options: MessageDeliveryOptions) {}

  /** A late retry would undo a newer value, since a node remembers only its previous TID. */
  cancelRetries(devices: readonly Device[]): void {
    if (this.retriesByDeviceId.size === 0) return;
    for (const { id } of devices) this.retriesByDeviceId.get(id)?.abort();
  }

  cancelAllRetries(): void {
    for (const abortController of this.retriesByDeviceId.values()) abortController.abort();
  }

  /**
   * Waits until the retries of one of `devices` have ended. Resolves with false if a disconnection
   * ended them, because the proxy may never have received the messages.
   */
  async waitForAcknowledgment(devices: readonly Device[]): Promise<boolean> {
    const isPending = (): boolean =>
      devices.length > 0 && devices.every(({ id }) => this.retriesByDeviceId.has(id));
    await waitUntil(this.retryCompletions.subscribe, () => !isPending(), {});
    return this.options.link.isConnected();
  }

  /** Resolves once the multicasts are written. */
  async deliverMessages(
    devices: readonly Device[],
    allMessages: readonly CommandMessage[],
    { isFinal, signal, onTransmit }: DeliveryOptions,
  ): Promise<Delivery> {
    this.cancelRetries(devices);
    const messages = allMessages.filter((message) =>
      filterDevices(devices, message.appliesTo).some((device) => isRequired(message, device)),
    );
    const isAcknowledged = isFinal && devices.length <= MAX_ACKNOWLEDGED_DEVICE_COUNT;
    const multicast = this.multicastMessages(devices, messages, {
      variant: isAcknowledged ? 'acknowledged' : 'unacknowledged',
      transmissionCount: isFinal && !isAcknowledged ? UNACKNOWLEDGED_TRANSMISSION_COUNT : 1,
      messageOptions: { priority: isFinal ? 'interactive' : 'drag', signal },
      onTransmit,
    });
    const { configurations } = this.options.host.getRecords();
    const retries = (isAcknowledged ? devices : [])
      .filter(({ id }) => configurations[id]?.isSetUp !== false)
      .map(async (device) =>
        (await this.confirmDelivery(device, messages, multicast)) ? [] : [device],
      );
    await multicast;
    return { retries: Promise.all(retries).then((results) => results.flat()) };
  }

  private async multicastMessages(
    devices: readonly Device[],
    messages: readonly CommandMessage[],
    plan: {
      variant: 'acknowledged' | 'unacknowledged';
      transmissionCount: number;
      messageOptions: MessageOptions;
      onTransmit?: () => void;
    },
  ): Promise<void> {
    const records = this.options.host.getRecords();
    for (const message of messages) {
      const addresses = getMessageAddresses(records, devices, message);
      const payloads = [...(message.preamble ?? []), message[plan.variant]];
      for (let index = 0; index < plan.transmissionCount; index++) {
        if (index > 0) await delay(TRANSMISSION_INTERVAL_MS, plan.messageOptions.signal);
        for (const address of addresses) {
          await this.sendPayloads(address, payloads, plan.messageOptions);
          plan.onTransmit?.();
        }
      }
    }
  }

  private async sendPayloads(
    address: number,
    payloads: readonly Uint8Array[],
    options: MessageOptions,
  ): Promise<void> {
    for (const payload of payloads) {
      this.sentPduCount += countPdus(payload.length);
      await this.options.link.send(address, payload, options);
    }
  }

  /** Resolves with whether `device` acknowledged every message that it requires. */
  private async confirmDelivery(
    device: Device,
    messages: readonly CommandMessage[],
    multicast: Promise<void>,
  ): Promise<boolean> {
    const { link, onNoResponse, reportError } = this.options;
    let pendingMessages = messages.filter((message) => isRequired(message, device));
    let hasResponded = false;
    const abortController = new AbortController();
    const { signal } = abortController;
    this.retriesByDeviceId.set(device.id, abortController);
    const unsubscribe = link.subscribeToMessages(({ src, payload }) => {
      if (src !== device.meshAddress) return;
      hasResponded = true;
      pendingMessages = pendingMessages.filter((message) => !message.isAcknowledgment(payload));
    });
    try {
      await multicast;
      for (let retryCount = 0; ; retryCount++) {
        const isConfirmed = await waitUntil(
          link.subscribeToMessages,
          () => pendingMessages.length === 0,
          { timeoutMs: ACKNOWLEDGMENT_TIMEOUT_MS, signal },
        );
        if (isConfirmed || signal.aborted) return isConfirmed;
        if (retryCount === MAX_RETRY_COUNT) break;
        const payloads = pendingMessages.flatMap((each) => [
          ...(each.preamble ?? []),
          each.acknowledged,
        ]);
        // This priority leaves the limiter's reserve for the user's next command.
        await this.sendPayloads(device.meshAddress, payloads, { priority: 'drag', signal });
      }
      if (!hasResponded) onNoResponse(device);
    } catch (error) {
      reportError(error);
    } finally {
      unsubscribe();
      if (this.retriesByDeviceId.get(device.id) === abortController) {
        this.retriesByDeviceId.delete(device.id);
        this.retryCompletions.emit();
      }
    }
    return false;
  }
}
