import type { Simulator } from '../simulator';
import { CONTROL_METHODS, type ControlMethod } from './protocol';

export type SimulatorControl = {
  [Method in ControlMethod]: (
    ...parameters: Parameters<Simulator[Method]>
  ) => Promise<ReturnType<Simulator[Method]>>;
};

/** The test API of the simulator process at `url`. */
export function createSimulatorControl(url: string): SimulatorControl {
  async function callMethod(method: ControlMethod, parameters: unknown[]): Promise<unknown> {
    const response = await fetch(`${url}/api/${method}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      // JSON would turn an undefined optional parameter into null.
      body: JSON.stringify(parameters.filter((parameter) => parameter !== undefined)),
    });
    const result = (await response.json()) as { value?: unknown; error?: string };
    if (!response.ok) throw new Error(`Simulator method ${method} failed: ${result.error}`);
    return result.value;
  }

  return Object.fromEntries(
    CONTROL_METHODS.map((method) => [
      method,
      (...parameters: unknown[]) => callMethod(method, parameters),
    ]),
  ) as SimulatorControl;
}
