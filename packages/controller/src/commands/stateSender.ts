import type { Device, EffectDefinition, LightState } from '@eavelight/api';
import { delay } from '@eavelight/mesh';

import { getIds } from '../collections';
import type { CommandMessage, DeliveryOptions, EffectPlayer } from '../context';
import type { MeshLink } from '../link/meshLink';
import { filterDevices, isFan } from './addressing';
import type { Delivery, MessageDelivery } from './messageDelivery';
import type { StateOperation } from './planStateChange';
import {
  createFanSpeedMessage,
  createLightMessages,
  createPowerMessage,
  isDimmable,
  type Transaction,
} from './stateMessages';

const IDLE_POLL_INTERVAL_MS = 50;

const isNonDimmable = (device: Device): boolean => !isDimmable(device);

export interface OperationOptions extends DeliveryOptions {
  /** `COMMAND_DELAY` or `UNDISPLAYED_DELAY`. */
  delay: number;
  previewEffect?: EffectDefinition | null;
}

export interface StateSenderOptions {
  link: MeshLink;
  delivery: MessageDelivery;
  getEffectPlayer: () => EffectPlayer;
  onSend: () => void;
}

/** Turns a state operation into messages for each type of device. */
export class StateSender {
  private readonly runningOperations = new Set<StateOperation>();

  constructor(private readonly options: StateSenderOptions) {}

  async sendOperation(operation: StateOperation, options: OperationOptions): Promise<Delivery> {
    this.runningOperations.add(operation);
    try {
      return await this.transmitOperation(operation, options);
    } finally {
      this.runningOperations.delete(operation);
    }
  }

  /** Resolves once the operations on `devices` have been sent, and their callers have displayed them. */
  async waitUntilIdle(devices: readonly Device[]): Promise<void> {
    const deviceIds = new Set(getIds(devices));
    const isOverlapping = (operation: StateOperation): boolean =>
      operation.devices.some(({ id }) => deviceIds.has(id));
    while ([...this.runningOperations].some(isOverlapping)) await delay(IDLE_POLL_INTERVAL_MS);
  }

  private async transmitOperation(
    operation: StateOperation,
    options: OperationOptions,
  ): Promise<Delivery> {
    const { delivery, link, onSend } = this.options;
    const createTransaction = (): Transaction => ({
      tid: link.createTid(),
      transitionTime: 0,
      delay: options.delay,
    });
    onSend();
    delivery.cancelRetries(operation.devices);
    if (operation.kind === 'power' || !operation.change.on) {
      const message = createPowerMessage(operation.change.on, createTransaction());
      return this.sendMessages(operation.devices, [message], options);
    }
    const { devices, change: state } = operation;
    const deliveries = [
      await this.sendToLights(
        filterDevices(devices, isDimmable),
        state,
        createTransaction,
        options,
      ),
      // Fans, and devices with only a power switch.
      await this.sendMessages(
        filterDevices(devices, isNonDimmable).filter((device) => options.isFinal || isFan(device)),
        [
          createPowerMessage(true, createTransaction()),
          createFanSpeedMessage(state.fanSpeed, createTransaction()),
        ],
        options,
      ),
    ];
    const retries = Promise.all(deliveries.map((each) => each.retries));
    return { retries: retries.then((results) => results.flat()) };
  }

  private async sendToLights(
    devices: readonly Device[],
    state: LightState,
    createTransaction: () => Transaction,
    options: OperationOptions,
  ): Promise<Delivery> {
    if (state.mode !== 'effect') {
      return this.sendMessages(devices, createLightMessages(state, createTransaction), options);
    }
    if (devices.length > 0) {
      const request = { ...options, devices, state, previewEffect: options.previewEffect ?? null };
      await this.options.getEffectPlayer().playEffect(request);
    }
    return { retries: Promise.resolve([]) };
  }

  private sendMessages(
    devices: readonly Device[],
    messages: readonly CommandMessage[],
    options: DeliveryOptions,
  ): Promise<Delivery> {
    this.options.getEffectPlayer().stopStreaming(getIds(devices));
    return this.options.delivery.deliverMessages(devices, messages, options);
  }
}
