import { millisecondsInDay } from 'date-fns/constants';

import { getSchedulerActions } from '../models/schedulerActions';
import type { TimedAction } from '../vendorModel';
import type { NodeTimeState } from './deviceState';
import type { SimulatedNode } from './simulatedNode';

/**
 * A node's own clock and the actions scheduled on it. There are no timers: actions run, each at its
 * own time, before the node is read or changed. One second and one year therefore pass alike.
 */
export class NodeClock {
  /** With `keepsSchedulerTimers`, when each replaced Scheduler entry would have run, by index. */
  readonly staleTimers = new Map<number, number>();
  private plan: { actions: TimedAction[]; endTime: number } | null = null;
  private runningAction: { time: number; delayMs: number } | null = null;

  constructor(private readonly node: SimulatedNode) {}

  getTime(): number | null {
    const { offsetMs } = this.node.state.time;
    if (offsetMs === null) return null;
    return this.runningAction?.time ?? this.node.environment.clock.getTime() + offsetMs;
  }

  getMonotonicTime(): number {
    return performance.now() - (this.runningAction?.delayMs ?? 0);
  }

  getUtcOffsetMinutes(): number {
    const { zoneChange, utcOffsetMinutes } = this.node.state.time;
    return zoneChange && zoneChange.time <= (this.getTime() ?? 0)
      ? zoneChange.utcOffsetMinutes
      : utcOffsetMinutes;
  }

  /** The actions between the previous time and `time` do not run. */
  setTime(time: number | null, utcOffsetMinutes: number = this.getUtcOffsetMinutes()): void {
    const previousTime = this.getTime();
    const { zoneChange } = this.node.state.time;
    this.node.state.time = {
      offsetMs: time === null ? null : time - this.node.environment.clock.getTime(),
      utcOffsetMinutes,
      zoneChange: zoneChange && zoneChange.time > (time ?? 0) ? zoneChange : null,
      evaluatedUntil: time ?? 0,
    };
    this.invalidatePlan();
    if (time === null) this.staleTimers.clear();
    else this.node.vendorModel?.onTimeSet?.(previousTime);
  }

  /** As in nRF Connect SDK, replacing a past change restores the offset of the last Time Set. */
  setZoneChange(zoneChange: NodeTimeState['zoneChange']): void {
    this.node.state.time.zoneChange = zoneChange;
    this.invalidatePlan();
  }

  /** Call after any change to the node's schedule. */
  invalidatePlan(): void {
    this.plan = null;
  }

  runDueActions(): void {
    const state = this.node.state.time;
    const now = this.getTime();
    if (now === null) return;
    if (now < state.evaluatedUntil) this.invalidatePlan();
    if (!this.plan || now > this.plan.endTime) {
      const endTime = now + millisecondsInDay;
      this.plan = {
        actions: this.getActions(Math.min(now, state.evaluatedUntil), endTime),
        endTime,
      };
    }
    for (const action of this.plan.actions) {
      if (action.time <= state.evaluatedUntil || action.time > now) continue;
      this.runningAction = { time: action.time, delayMs: now - action.time };
      action.run();
      this.node.recordOutput(action.time - (state.offsetMs ?? 0));
    }
    this.runningAction = null;
    state.evaluatedUntil = now;
  }

  private getActions(startTime: number, endTime: number): TimedAction[] {
    return (
      this.node.vendorModel?.getTimedActions?.(startTime, endTime) ??
      getSchedulerActions(this.node, startTime, endTime)
    );
  }
}
