import { decodeTransitionTime, DELAY_STEP_MS } from '@eavelight/mesh';

import type { LightState } from '../vendorModel';
import type { DeviceState } from './deviceState';

/** The optional fields of a Set message, as wire values. */
export interface TransitionFields {
  transitionTime?: number;
  delay?: number;
}

/** The states that the generic and light models share. On a fan, lightness is the speed. */
export class Light {
  private transition: { from: LightState; endsAt: number; durationMs: number } | null = null;

  constructor(private readonly state: DeviceState) {}

  get target(): LightState {
    return this.state.light;
  }

  get present(): LightState {
    const { target, transition, remainingMs } = this;
    if (!transition || remainingMs === 0) return target;
    const remainingFraction = Math.min(1, remainingMs / transition.durationMs);
    const present = { ...target };
    for (const name of ['lightness', 'hue', 'saturation', 'kelvin'] as const) {
      present[name] += Math.round((transition.from[name] - target[name]) * remainingFraction);
    }
    return present;
  }

  get transitionMs(): number {
    return this.transition?.durationMs ?? 0;
  }

  get remainingMs(): number {
    return this.transition ? Math.max(0, this.transition.endsAt - performance.now()) : 0;
  }

  setState(
    changes: Partial<LightState>,
    { transitionTime = 0, delay = 0 }: TransitionFields = {},
  ): void {
    const durationMs = decodeTransitionTime(transitionTime) ?? 0;
    const totalMs = durationMs + delay * DELAY_STEP_MS;
    this.transition =
      totalMs > 0 ? { from: this.present, endsAt: performance.now() + totalMs, durationMs } : null;

    const light = { ...this.target, ...changes };
    const [minKelvin, maxKelvin] = this.state.settings.temperatureRange;
    light.kelvin = Math.min(maxKelvin, Math.max(minKelvin, light.kelvin));
    if (light.lightness > 0) this.state.lastLightness = light.lightness;
    this.state.light = light;
    this.state.currentScene = 0;
  }

  setOn(isOn: boolean, transition?: TransitionFields): void {
    this.setState({ lightness: isOn ? this.state.lastLightness : 0 }, transition);
  }

  /** Does nothing if `sceneNumber` is not in the scene register. */
  recallScene(sceneNumber: number, transition: TransitionFields): void {
    const scene = this.state.scenes[sceneNumber];
    if (!scene) return;
    // No standard state holds the mode, so a scene has only saturation to tell color from white.
    this.setState({ ...scene, mode: scene.saturation > 0 ? 'color' : scene.mode }, transition);
    this.state.currentScene = sceneNumber;
  }
}
