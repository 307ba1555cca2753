import { decodeRulesTable } from '@eavelight/controller';
import { getSegmentTransitions, type OccurrenceTransition, type Timeline } from '@eavelight/core';

import type { TimedAction, VendorModelHost } from '../vendorModel';
import type { EffectModel } from './effectModel';
import { createRulesTimeline, type RuleSchedule } from './scheduleRules';

/** Runs the rules table of one pixel light. */
export class ScheduleModel {
  private timeline: Timeline<RuleSchedule> | null = null;
  private wasSetWithoutTime = false;

  /** `lastChangeTime` is the node time of the last transition or manual change. */
  constructor(
    private readonly host: VendorModelHost,
    private readonly effects: EffectModel,
    private lastChangeTime: number | null,
  ) {}

  getPersistentState(): number | null {
    return this.lastChangeTime;
  }

  loadTable(bytes: Uint8Array): void {
    const table = decodeRulesTable(bytes);
    this.timeline = table && createRulesTimeline(table);
  }

  handleManualChange(): void {
    const time = this.host.getTime();
    if (time === null) this.wasSetWithoutTime = true;
    else this.lastChangeTime = time;
  }

  /** Applies the effective occurrence after a power cut, and a transition that the light missed. */
  handleTimeSet(previousTime: number | null): void {
    const time = this.host.getTime();
    if (time === null) return;
    if (this.wasSetWithoutTime) {
      this.wasSetWithoutTime = false;
      this.lastChangeTime = time;
      return;
    }
    const transition = this.timeline?.findLastTransition(time);
    if (!transition) return;
    const isMissed = (previousTime ?? this.lastChangeTime ?? -Infinity) < transition.time;
    const isInterrupted = previousTime === null && this.timeline?.getSegmentAt(time) !== null;
    const isClockRewound =
      previousTime !== null &&
      previousTime > time &&
      this.timeline?.findLastTransition(previousTime)?.time !== transition.time;
    if (isMissed || isInterrupted || isClockRewound) this.applyTransition(transition);
  }

  getTimedActions(startTime: number, endTime: number): TimedAction[] {
    return (this.timeline?.getSegments(startTime, endTime + 1) ?? [])
      .flatMap(getSegmentTransitions)
      .filter(({ time }) => time > startTime && time <= endTime)
      .map((transition) => ({
        time: transition.time,
        run: () => this.applyTransition(transition),
      }));
  }

  private applyTransition({ occurrence, isOff }: OccurrenceTransition<RuleSchedule>): void {
    const { action } = occurrence.schedule;
    this.lastChangeTime = this.host.getTime();
    this.effects.stopEffect();
    if (isOff || action.kind === 'off') {
      this.host.setOn(false);
    } else if (action.kind === 'effect') {
      const { kind: _kind, ...playback } = action;
      this.effects.playEffect(playback);
    } else {
      const { kind: mode, ...values } = action;
      this.host.setLightState({ mode, ...values });
    }
  }
}
