import { deriveGroupState, resolveAction } from '@eavelight/core';
import { describeAction } from '@eavelight/core/text';
import { useQuery } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { memo, type ReactElement } from 'react';

import { BulbRow } from '../../components';
import { getCatalogQuery, getStatusQuery } from '../../data';
import type { TargetRow } from '../targets/targetRows';

/** Loads a network's status only once one of its rows is in view. */
export const CurrentStateCell = memo(function CurrentStateCell({
  row: { network, deviceIds },
}: {
  row: TargetRow;
}): ReactElement | null {
  const lightStates = useQuery(getStatusQuery(network.id)).data?.lightStates;
  const catalog = useQuery(getCatalogQuery(network.id)).data;
  if (!lightStates || !catalog) return null;
  const { effects, fanIds } = catalog;
  const state = deriveGroupState(
    deviceIds.map((id) => ({ id, kind: fanIds.has(id) ? 'fan' : 'light' })),
    (id) => lightStates.get(id),
  );
  const action = resolveAction({ scenes: {}, effects: keyBy(effects, ({ id }) => id) }, state);
  const description = state.on
    ? `${describeAction(action)} · ${state.brightness}%`
    : describeAction(action);
  return (
    <>
      <BulbRow appearance={action} bulbCount={11} className="h-5" />
      <p className="mt-0.5 truncate text-caption text-muted">
        {deviceIds.some((id) => lightStates.has(id)) ? description : 'Not reported yet'}
      </p>
    </>
  );
});
