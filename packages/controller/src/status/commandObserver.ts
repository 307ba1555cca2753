import type { Device, LightState } from '@eavelight/api';
import { memoizeByIdentity } from '@eavelight/core';

import { getIds } from '../collections';
import { getAddressedDevices } from '../commands/addressing';
import { isDimmable } from '../commands/stateMessages';
import {
  type ControllerContext,
  type EffectPlayer,
  KEYFRAME_DELAY,
  UNDISPLAYED_DELAY,
} from '../context';
import { decodeObservedSet, isSetDisplayed, type ObservedSet } from './observedSet';

/** An observed state is dated earlier, so that the sender's exact report replaces it. */
const OBSERVATION_BACKDATE_MS = 2_000;

/** Effect Play also names the effect that is streamed to the standard lights of its group. */
function decodeVendorSet(effectPlayer: EffectPlayer, payload: Uint8Array): ObservedSet | null {
  const change = effectPlayer.getObservedChange(payload);
  return change && { change, appliesTo: isDimmable };
}

/** Displays other controllers' commands and yields to them. Returns the unsubscribe function. */
export function observeCommands(
  { kind, clock, host, link, status }: ControllerContext,
  effectPlayer: EffectPlayer,
  onForeignState: (devices: readonly Device[]) => void,
): () => void {
  return link.subscribeToMessages(({ dst, payload }) => {
    const observedSet = decodeObservedSet(payload) ?? decodeVendorSet(effectPlayer, payload);
    if (!observedSet) return;
    const devices = getAddressedDevices(host.getRecords(), dst).filter(observedSet.appliesTo);
    if (observedSet.delay === KEYFRAME_DELAY) {
      effectPlayer.handleForeignKeyframe(getIds(devices));
      return;
    }
    // Any other Set ends the stream by changing the displayed state.
    if (observedSet.delay === UNDISPLAYED_DELAY || observedSet.change.mode === 'effect') {
      effectPlayer.stopStreaming(getIds(devices));
    }
    onForeignState(devices);
    if (observedSet.delay === UNDISPLAYED_DELAY) return;

    const isDisplayed = memoizeByIdentity((state: LightState) =>
      isSetDisplayed(observedSet, state),
    );
    const changedIds = getIds(devices).filter((deviceId) => {
      const displayed = status.getDisplayedState(deviceId);
      return !displayed || !isDisplayed(displayed.state);
    });
    // The sender may have no internet, so the gateway reports on its behalf.
    const origin = kind === 'gateway' ? 'local' : 'transient';
    status.applyChange(
      changedIds,
      observedSet.change,
      origin,
      clock.getTime() - OBSERVATION_BACKDATE_MS,
    );
  });
}
