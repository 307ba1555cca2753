import type { ApiClient } from '@eavelight/api';
import { DEFAULT_LIGHT_STATE, findEffect } from '@eavelight/core';
import { difference, keyBy, maxBy } from 'es-toolkit';

import type { LightPreview } from '../groups/useLightPreview';

/** The most recently reported state of a light that is on. Null if no light has reported. */
export async function fetchReportedPreview(
  api: ApiClient,
  networkId: string,
  signal: AbortSignal,
): Promise<LightPreview | null> {
  const [{ lightStates }, { fanIds }, { effects }] = await Promise.all([
    api.getStatus(networkId, { signal }),
    api.listGroups(networkId, { signal }),
    api.listEffects(networkId, { signal }),
  ]);
  const reports = lightStates.filter(({ deviceIds }) => difference(deviceIds, fanIds).length > 0);
  if (reports.length === 0) return null;
  const litReports = reports.filter(({ state }) => state.on);
  const state =
    maxBy(litReports, ({ changedAt }) => Date.parse(changedAt))?.state ?? DEFAULT_LIGHT_STATE;
  const effectsById = keyBy(effects, ({ id }) => id);
  return { state, effect: findEffect(state.effectId, effectsById) };
}
