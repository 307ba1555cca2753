import type { ApiClient } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE, findEffect } from '@eavelight/core';
import { difference, keyBy, maxBy } from 'es-toolkit';

import type { LightPreview } from '../groups/useLightPreview';

/** The most recently reported state of a light that is on, without loading the device records. */
export async function fetchReportedPreview(
  api: ApiClient,
  networkId: string,
  signal: AbortSignal,
): Promise<LightPreview> {
  const [{ lightStates }, { fanIds }, { effects }] = await Promise.all([
    api.getStatus(networkId, { signal }),
    api.listGroups(networkId, { signal }),
    api.listEffects(networkId, { signal }),
  ]);
  const litReports = lightStates.filter(
    ({ state, deviceIds }) => state.on && difference(deviceIds, fanIds).length > 0,
  );
  const state =
    maxBy(litReports, ({ changedAt }) => Date.parse(changedAt))?.state ?? DEFAULT_LIGHT_STATE;
  const effectsById = keyBy(effects, ({ id }) => id);
  return { state, effect: findEffect(state.effectId, effectsById) };
}
