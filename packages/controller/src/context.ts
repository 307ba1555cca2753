import type {
  CommandTarget,
  Device,
  EffectDefinition,
  LightState,
  LightStateChange,
} from '@eavelight/api';
import type { Clock, DisplayedState } from '@eavelight/core';

import type { ControllerHost } from './host';
import type { MeshLink } from './link/meshLink';
import type { StepPlanner } from './reconciler/step';
import type { StatusStore } from './status/statusStore';

export type ControllerKind = 'phone' | 'gateway';

/** One access payload of a command, in the variants that `deliverMessages` chooses between. */
export interface CommandMessage {
  unacknowledged: Uint8Array;
  acknowledged: Uint8Array;
  isAcknowledgment: (payload: Uint8Array) => boolean;
  /** Whether `device` processes this message. */
  appliesTo: (device: Device) => boolean;
  /** False for a device on which a later message overrides this one. Defaults to `appliesTo`. */
  isRequiredBy?: (device: Device) => boolean;
  /** Unacknowledged payloads that precede every transmission, to the same destination. */
  preamble?: readonly Uint8Array[];
}

export interface DeliveryOptions {
  /** False for an intermediate value of a drag, which is sent once. */
  isFinal: boolean;
  signal?: AbortSignal;
  /** Called after each multicast is written. */
  onTransmit?: () => void;
}

/** What the effect player and the schedule runner use of the controller. */
export interface ControllerContext {
  kind: ControllerKind;
  controllerId: string;
  clock: Clock;
  host: ControllerHost;
  link: MeshLink;
  status: StatusStore;
  /** True on an online phone whose network has a gateway connected to both server and mesh. */
  isDeferringToGateway(): boolean;
  /** The fewest group and unicast addresses that reach `devices` and no other light. */
  getAddresses(devices: readonly Device[]): number[];
  /** Multicasts `messages` in order. Retries of a final value continue after it resolves. */
  deliverMessages(
    devices: readonly Device[],
    messages: readonly CommandMessage[],
    options: DeliveryOptions,
  ): Promise<void>;
  /**
   * Sends a complete state, without changing the displayed state. Resolves with the devices whose
   * retries ended without an acknowledgment.
   */
  sendState(devices: readonly Device[], state: LightState): Promise<Device[]>;
  /** Sends devices their displayed states, without overwriting a concurrent command. */
  restoreStates(devices: readonly Device[]): Promise<void>;
  /** `sendState`, and records `displayed` as the devices' state. */
  applyState(devices: readonly Device[], displayed: DisplayedState): Promise<void>;
  /** Ends effect streaming to these devices without sending anything. */
  stopStreaming(deviceIds: readonly string[]): void;
  /** Requests a reconciler pass. Record changes and new connections already do. */
  requestReconciliation(): void;
  /** For failures of work that no caller awaits. Expected radio failures are ignored. */
  reportError: (error: unknown) => void;
}

export interface EffectRequest extends DeliveryOptions {
  /** Standard and pixel lights in group order. */
  devices: readonly Device[];
  /** Has `on` true and mode `effect`. */
  state: LightState;
  /** An unsaved effect, which replaces `state.effectId`. */
  previewEffect: EffectDefinition | null;
}

export interface EffectPlayer {
  /** Steps for the layout of pixel lights. */
  planner: StepPlanner;
  /** Resolves once the lights show the effect; streaming continues afterwards. */
  playEffect(request: EffectRequest): Promise<void>;
  /** Called before any other state is sent to these devices, and on another controller's command. */
  stopStreaming(deviceIds: readonly string[]): void;
  /** Called when another controller streams a keyframe to these devices. */
  handleForeignKeyframe(deviceIds: readonly string[]): void;
  /** The change that another controller's vendor message makes, or null. */
  getObservedChange(payload: Uint8Array): LightStateChange | null;
  /** Before the radio is released: ends every stream on a steady spread of its palette. */
  finishStreaming(): Promise<void>;
  dispose(): void;
}

export interface ScheduleRunner {
  /** Steps for clocks and schedule tables. */
  planner: StepPlanner;
  /** Sends each device of `target` its effective occurrence, or off. */
  resumeSchedule(target: CommandTarget): Promise<void>;
  dispose(): void;
}

/**
 * Values of a Set's `delay` field (5 ms steps), which tell other controllers why it was sent. They
 * display only commands as the light's state.
 */
export const COMMAND_DELAY = 0;
export const KEYFRAME_DELAY = 1;
/** A transition, whose state every controller computes itself, or the state for a Scene Store. */
export const UNDISPLAYED_DELAY = 2;
