import type { ModelIdentifier } from '@eavelight/mesh';

/** The state of the standard light models, in wire values. Lightness 0 is off. */
export interface LightState {
  mode: 'color' | 'white';
  lightness: number;
  hue: number;
  saturation: number;
  kelvin: number;
}

/** What a vendor model may use of its node. */
export interface VendorModelHost {
  /** The number of pixels that are physically attached. */
  readonly pixelCount: number;
  /** The node's own clock in Unix milliseconds; null from power-up until a Time Set. */
  getTime(): number | null;
  /** Monotonic milliseconds for animation. It does not follow adjustments of any clock. */
  getMonotonicTime(): number;
  getLightState(): LightState;
  /** Changes the standard light state without calling `onStandardSet`. */
  setLightState(changes: Partial<LightState>): void;
  /** Like Generic OnOff Set, without calling `onStandardSet`: on restores the last lightness. */
  setOn(isOn: boolean): void;
}

export interface VendorMessage {
  /** The access payload, opcode included. */
  payload: Uint8Array;
  source: number;
  destination: number;
}

export type StandardSetKind = 'onOff' | 'lightness' | 'color' | 'white';

export interface VendorModel {
  /** Handles a message that passed the binding and subscription checks. Returns the response. */
  handleMessage(message: VendorMessage): Uint8Array | null;
  /** One '#rrggbb' for each pixel, or null to show the standard state. Not called while off. */
  renderPixels(): string[] | null;
  /** JSON that survives power loss. Power-up creates a new instance from it. */
  getPersistentState(): unknown;
  /** Called after a standard Set message was applied. */
  onStandardSet?(kind: StandardSetKind): void;
  /** Called after Time Set. `previousTime` is null for the first one after power-up. */
  onTimeSet?(previousTime: number | null): void;
  /**
   * Returns the actions due in (`startTime`, `endTime`] of the node's clock, in order. The host runs
   * each at its time, also when the clock jumps forward, with `getTime` returning that time. It
   * asks for at least a day at once and asks again after each vendor message and Time Set.
   */
  getTimedActions?(startTime: number, endTime: number): TimedAction[];
}

export interface TimedAction {
  /** Unix milliseconds on the node's clock. */
  time: number;
  run(): void;
}

export interface VendorModelDefinition {
  model: Required<ModelIdentifier>;
  /** Called at each power-up. `persistentState` is undefined on a new or reset device. */
  create(host: VendorModelHost, persistentState: unknown): VendorModel;
}
