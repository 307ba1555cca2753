import type { EffectDefinition } from '@eavelight/api';
import { findEffect, formatHexColor, getSpreadColor, PREVIEW_EFFECT_ID } from '@eavelight/core';
import { isGroupAddress, UNASSIGNED_ADDRESS } from '@eavelight/mesh';

import { getIds } from '../collections';
import type { ControllerContext, EffectPlayer, EffectRequest } from '../context';
import { startAnimationClockSync } from './animationClockSync';
import { startEffectUpdates } from './effectUpdates';
import { createLayoutPlanner } from './layoutPlanner';
import { findLayoutGroup, isPixelLight } from './lightSelection';
import { getObservedChange } from './observedChange';
import {
  createFirstColorMessage,
  createPlayMessage,
  createSteadyWhiteMessage,
  type EffectPlayback,
  encodeAnimationClock,
  encodeEffectChunks,
} from './startMessages';
import { StreamRegistry } from './streamRegistry';
import { StreamSupervisor } from './streamSupervisor';

async function sendStartMessages(
  context: ControllerContext,
  request: EffectRequest,
  playback: EffectPlayback,
): Promise<void> {
  const { clock, host, link } = context;
  const { devices, isFinal, signal, onTransmit } = request;
  const hasPixelLights = devices.some(isPixelLight);
  const layoutGroup = findLayoutGroup(host.getRecords(), devices);
  const playMessage = createPlayMessage(
    playback,
    layoutGroup?.meshGroupAddress ?? UNASSIGNED_ADDRESS,
  );

  // Without pixel lights, Effect Play only tells other controllers which effect is playing.
  for (const address of isFinal ? context.getAddresses(devices).filter(isGroupAddress) : []) {
    const payload = hasPixelLights ? encodeAnimationClock(clock) : playMessage.unacknowledged;
    await link.send(address, payload, { priority: 'interactive', signal });
  }

  // A group color interrupts pixel lights until Effect Play follows, which would flicker in a drag.
  const messages = [
    ...(isFinal || !hasPixelLights ? [createFirstColorMessage(playback, link.createTid())] : []),
    { ...playMessage, preamble: isFinal ? encodeEffectChunks(playback.effect) : [] },
    createSteadyWhiteMessage(playback, link.createTid()),
  ];
  await context.deliverMessages(
    devices,
    messages.filter(({ appliesTo }) => devices.some(appliesTo)),
    { isFinal, signal, onTransmit },
  );
}

export function createEffectPlayer(context: ControllerContext): EffectPlayer {
  const registry = new StreamRegistry(context);
  const supervisor = new StreamSupervisor(context, registry);
  const stopAnimationClockSync = startAnimationClockSync(context);
  const stopEffectUpdates = startEffectUpdates(context);
  /** A brightness or power command during a preview does not repeat `previewEffect`. */
  const previewsByDeviceId = new Map<string, EffectDefinition>();

  function resolveEffect({
    devices,
    state,
    previewEffect,
  }: EffectRequest): EffectDefinition | null {
    if (previewEffect) {
      for (const { id } of devices) previewsByDeviceId.set(id, previewEffect);
      return previewEffect;
    }
    if (state.effectId !== PREVIEW_EFFECT_ID)
      return findEffect(state.effectId, context.host.getRecords().effects);
    const preview = previewsByDeviceId.get(devices[0]?.id ?? '');
    // The colors differ if another controller has started a preview since.
    return preview && formatHexColor(getSpreadColor(preview, 0)) === formatHexColor(state)
      ? preview
      : null;
  }

  async function playEffect(request: EffectRequest): Promise<void> {
    const { devices, state, previewEffect, isFinal } = request;
    const isPreview = previewEffect !== null || state.effectId === PREVIEW_EFFECT_ID;
    const effect = resolveEffect(request);
    if (!effect) {
      await context.sendState(devices, { ...state, mode: 'color', effectId: null });
      return;
    }

    const playback = { effect, brightness: state.brightness };
    supervisor.stopStreaming(getIds(devices));
    // A gateway takes over only effects that are saved and animated.
    const isLeftToGateway =
      context.isDeferringToGateway() && !isPreview && effect.pattern !== 'static';
    // The stream does not wait for the start messages, whose retries can take seconds.
    if (isFinal && !isLeftToGateway) registry.startStream(devices, state.effectId, playback);
    await sendStartMessages(context, request, playback);
  }

  return {
    planner: createLayoutPlanner(context),
    playEffect,
    stopStreaming: (deviceIds) => supervisor.stopStreaming(deviceIds),
    handleForeignKeyframe: (deviceIds) => supervisor.handleForeignKeyframe(deviceIds),
    getObservedChange: (payload) => getObservedChange(payload, context.host.getRecords().effects),
    async finishStreaming() {
      supervisor.cancelResume();
      for (const stream of registry.stopStreams()) await stream.sendSpread();
    },
    dispose() {
      supervisor.dispose();
      registry.stopStreams();
      stopAnimationClockSync();
      stopEffectUpdates();
    },
  };
}
