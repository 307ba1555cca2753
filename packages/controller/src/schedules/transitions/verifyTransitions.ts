import type { Device, LightState } from '@eavelight/api';
import { areLightStatesEqual } from '@eavelight/core';
import { delay } from '@eavelight/mesh';

import { waitUntil } from '../../async';
import { getIds } from '../../collections';
import { partitionByState } from '../../commands/planStateChange';
import { type ControllerContext, UNDISPLAYED_DELAY } from '../../context';
import { runWhileConnected } from '../../link/runWhileConnected';
import { decodeObservedSet } from '../../status/observedSet';
import { MINUTE_MS } from '../timers';
import { getScheduledState, groupDependentDevices, type ScheduledState } from './scheduledState';
import { verifyOutput } from './verifyOutput';

/** Lets every message of an observed transition arrive before a light is read. */
const READ_DELAY_MS = 1_000;

/** Reads one of `devices`, which all display `previousState`, and displays `scheduled` if it ran. */
async function verifySample(
  context: ControllerContext,
  devices: readonly Device[],
  { previousState, state, changedAt }: ScheduledState & { previousState: LightState },
  signal: AbortSignal,
): Promise<void> {
  const { status } = context;
  const [sample] = devices
    .filter(({ id }) => status.getHealth(id)?.state !== 'offline')
    .sort((first, second) => rankSample(second) - rankSample(first));
  if (!sample) return;
  const session = { context, device: sample, signal };
  if (!(await verifyOutput(session, state))) return;
  // An effect has no fixed output, so the evidence is that the previous output has ended.
  const isNewEffect =
    state.on && state.mode === 'effect' && !areLightStatesEqual(state, previousState);
  if (isNewEffect && (await verifyOutput(session, previousState))) return;
  status.mergeDisplayedState(getIds(devices), { state, changedAt, isManual: false }, 'local');
}

/** Higher for a device whose output distinguishes more states. */
function rankSample({ capabilities }: Device): number {
  return capabilities.length + Number(capabilities.includes('rgb'));
}

async function verifyTransitions(context: ControllerContext, signal: AbortSignal): Promise<void> {
  const { clock, host, status } = context;
  if (!host.getRecords().network.gatewayId || context.isDeferringToGateway()) return;
  for (const [set, setDevices] of groupDependentDevices(host.getRecords())) {
    const scheduled = getScheduledState(set, clock.getTime());
    if (!scheduled) continue;
    const partitions = partitionByState(
      setDevices.filter(({ id }) => status.isOlderThan(id, scheduled.changedAt)),
      status.getDisplayedState,
    );
    for (const { state: previousState, devices } of partitions) {
      await verifySample(context, devices, { ...scheduled, previousState }, signal).catch(
        context.reportError,
      );
    }
  }
}

/**
 * On a phone without the gateway's reports, reads from the lights whether the gateway has sent
 * their last transition: it may be stopped, or running without internet. Returns the stop function.
 */
export function startTransitionVerification(context: ControllerContext): () => void {
  const { link } = context;
  let hasObservedTransition = false;
  const unsubscribe = link.subscribeToMessages(({ payload }) => {
    hasObservedTransition ||= decodeObservedSet(payload)?.delay === UNDISPLAYED_DELAY;
  });

  async function verifyRepeatedly(signal: AbortSignal): Promise<never> {
    for (;;) {
      await delay(READ_DELAY_MS, signal);
      hasObservedTransition = false;
      await verifyTransitions(context, signal);
      await waitUntil(link.subscribeToMessages, () => hasObservedTransition, {
        timeoutMs: MINUTE_MS,
        signal,
      });
    }
  }

  const stopVerifying = runWhileConnected(link, verifyRepeatedly, context.reportError);
  return () => {
    unsubscribe();
    stopVerifying();
  };
}
