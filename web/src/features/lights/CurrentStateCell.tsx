import { deriveGroupState, resolveAction } from '@eavelight/core';
import { describeAction } from '@eavelight/core/text';
import { useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { IoAperture } from 'react-icons/io5';

import { BulbRow } from '../../components';
import { getCatalogQuery, getStatusQuery } from '../../data';
import type { LightRow } from './lightRows';

/**
 * The state of the row's lights or, if it has none, of its fans. Loads a network's status only once
 * one of its rows is in view.
 */
export const CurrentStateCell = memo(function CurrentStateCell({
  row,
}: {
  row: LightRow;
}): ReactElement | null {
  const { network, hasLights } = row;
  const lightStates = useQuery(getStatusQuery(network.id)).data?.lightStates;
  const effects = useQuery(getCatalogQuery(network.id)).data?.effects;
  if (!hasLights && row.deviceIds.length === 0) return null;
  if (!lightStates || !effects) return null;

  const deviceIds = hasLights ? row.lightIds : row.deviceIds;
  const state = deriveGroupState(
    deviceIds.map((id) => ({ id, kind: hasLights ? 'light' : 'fan' })),
    (id) => lightStates.get(id),
  );
  const action = resolveAction({ scenes: {}, effects: keyBy(effects, ({ id }) => id) }, state);
  const onText = hasLights
    ? `${describeAction(action)} · ${state.brightness}%`
    : `On · ${state.fanSpeed}% speed`;
  const stateText = state.on ? onText : describeAction(action);
  return (
    <>
      {hasLights ? (
        <BulbRow appearance={action} bulbCount={11} className="h-5" />
      ) : (
        <p className="flex h-5 items-center gap-1.5 text-xs font-semibold">
          <IoAperture aria-hidden size={16} className={state.on ? 'text-link' : 'text-muted'} />
          Fans only
        </p>
      )}
      <p className="mt-0.5 truncate text-caption text-muted">
        {deviceIds.some((id) => lightStates.has(id)) ? stateText : 'Not reported yet'}
      </p>
    </>
  );
});
