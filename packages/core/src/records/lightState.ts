import type { Device, LightState, LightStateChange } from '@eavelight/api';

/** The displayed state of a device that no command or transition has reached. */
export const DEFAULT_LIGHT_STATE: LightState = {
  on: false,
  brightness: 100,
  mode: 'white',
  r: 255,
  g: 140,
  b: 0,
  kelvin: 2700,
  effectId: null,
  fanSpeed: 50,
};

const LIGHT_STATE_FIELDS = Object.keys(DEFAULT_LIGHT_STATE) as (keyof LightState)[];

/** A device's last command or transition. Devices that changed together share one object. */
export interface DisplayedState {
  state: LightState;
  /** `Clock` time in milliseconds. */
  changedAt: number;
  /** False for a schedule transition. */
  isManual: boolean;
}

function clampInteger(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, Math.round(value)));
}

/** Merges `change` into `state` and clamps every field to its range. */
export function applyLightStateChange(state: LightState, change: LightStateChange): LightState {
  const mode = change.mode ?? state.mode;
  return {
    on: change.on ?? state.on,
    brightness: clampInteger(change.brightness ?? state.brightness, 1, 100),
    mode,
    r: clampInteger(change.r ?? state.r, 0, 255),
    g: clampInteger(change.g ?? state.g, 0, 255),
    b: clampInteger(change.b ?? state.b, 0, 255),
    kelvin: clampInteger(change.kelvin ?? state.kelvin, 1800, 6800),
    effectId: mode === 'effect' ? (change.effectId ?? state.effectId) : null,
    fanSpeed: clampInteger(change.fanSpeed ?? state.fanSpeed, 1, 100),
  };
}

/** The fields to which `change` gives a value. A relayed change has null for the others. */
export function getChangedFields(change: LightStateChange): (keyof LightState)[] {
  return LIGHT_STATE_FIELDS.filter((field) => (change[field] ?? null) !== null);
}

export function areLightStatesEqual(first: LightState, second: LightState): boolean {
  return LIGHT_STATE_FIELDS.every((field) => first[field] === second[field]);
}

function selectRepresentative(
  current: DisplayedState | undefined,
  candidate: DisplayedState,
): DisplayedState {
  if (!current) return candidate;
  if (current.state.on !== candidate.state.on) return candidate.state.on ? candidate : current;
  return candidate.changedAt > current.changedAt ? candidate : current;
}

/**
 * A group is on if any device is on. It shows the light that changed last, preferring lights that
 * are on, and takes `fanSpeed` from its fans by the same rule.
 */
export function deriveGroupState(
  devices: readonly Pick<Device, 'id' | 'kind'>[],
  getDisplayedState: (deviceId: string) => DisplayedState | undefined,
): LightState {
  let light: DisplayedState | undefined;
  let fan: DisplayedState | undefined;
  for (const device of devices) {
    const displayed = getDisplayedState(device.id);
    if (!displayed) continue;
    if (device.kind === 'fan') fan = selectRepresentative(fan, displayed);
    else if (displayed !== light) light = selectRepresentative(light, displayed);
  }
  if (!light || !fan) return (light ?? fan)?.state ?? DEFAULT_LIGHT_STATE;
  return { ...light.state, on: light.state.on || fan.state.on, fanSpeed: fan.state.fanSpeed };
}

/** Ignores brightness, and the fields of the modes that are not in use. */
export function haveSameColors(first: LightState, second: LightState): boolean {
  if (!first.on || !second.on) return first.on === second.on;
  if (first.mode !== second.mode) return false;
  if (first.mode === 'white') return first.kelvin === second.kelvin;
  if (first.mode === 'effect') return first.effectId === second.effectId;
  return first.r === second.r && first.g === second.g && first.b === second.b;
}

/** Whether `lights` differ in power, color, white or effect. */
export function hasMixedStates(
  lights: readonly Pick<Device, 'id'>[],
  getDisplayedState: (deviceId: string) => DisplayedState | undefined,
): boolean {
  const states = lights.map(({ id }) => getDisplayedState(id)?.state ?? DEFAULT_LIGHT_STATE);
  const [firstState = DEFAULT_LIGHT_STATE] = states;
  return states.some((state) => !haveSameColors(firstState, state));
}
