import { groupBy } from '@eavelight/core';

import { deleteAll } from '../collections';
import type { ControllerContext } from '../context';

/** Longer than the interval of a drag, so that a resent value does not cross the next one. */
const RESEND_DELAY_MS = 750;

/**
 * Resends the displayed state after a transition or another controller has ended a stream, because
 * the last keyframe may have arrived after that change.
 */
export class StateResender {
  private readonly deviceIds = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: ControllerContext) {}

  /** A further change of a waiting device restarts the delay. */
  scheduleResend(streamedIds: readonly string[], changedIds: readonly string[]): void {
    for (const deviceId of streamedIds) this.deviceIds.add(deviceId);
    if (this.deviceIds.size === 0 || !changedIds.some((deviceId) => this.deviceIds.has(deviceId)))
      return;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.resendStates(), RESEND_DELAY_MS);
  }

  cancelResend(deviceIds: readonly string[]): void {
    deleteAll(this.deviceIds, deviceIds);
  }

  dispose(): void {
    clearTimeout(this.timer);
  }

  private resendStates(): void {
    const { context } = this;
    const devices = [...this.deviceIds].flatMap(
      (id) => context.host.getRecords().devices[id] ?? [],
    );
    this.deviceIds.clear();
    for (const [displayed, lights] of groupBy(devices, ({ id }) =>
      context.status.getDisplayedState(id),
    )) {
      if (!displayed) continue;
      const { state, isManual } = displayed;
      // The controller that started a new effect sends further keyframes.
      if (isManual && state.on && state.mode === 'effect') continue;
      context.sendState(lights, state).catch((error: unknown) => context.reportError(error));
    }
  }
}
