import type { Fault, FaultStep } from '../types';

function isSameStep(first: FaultStep, second: FaultStep): boolean {
  return 'opcode' in first
    ? 'opcode' in second && first.opcode === second.opcode
    : 'provisioningPduType' in second && first.provisioningPduType === second.provisioningPduType;
}

export class FaultList {
  private faults: (Fault & { skipCount: number; count: number })[] = [];

  add(fault: Fault): void {
    this.faults.push({ ...fault, skipCount: fault.skipCount ?? 0, count: fault.count ?? 1 });
  }

  clear(): void {
    this.faults = [];
  }

  /** Counts one occurrence of `step` and returns the effect that is due, if any. */
  consumeEffect(deviceId: string, step: FaultStep): Fault['effect'] | null {
    for (const fault of this.faults) {
      const isMatch = (fault.deviceId ?? deviceId) === deviceId && isSameStep(fault.step, step);
      if (!isMatch || fault.count === 0) continue;
      if (fault.skipCount === 0) {
        fault.count--;
        return fault.effect;
      }
      fault.skipCount--;
    }
    return null;
  }
}
