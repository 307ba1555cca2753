import type { Group } from '@eavelight/api';
import type { CommissioningState } from '@eavelight/controller';
import { intersection, isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { runWithErrorToast } from '../../components';
import { useNetworkSync } from '../../sync';

/** A retried device joins `group` late. When the batch ends, this restores the selected order. */
export function useBatchOrder(
  { jobs, isRunning }: CommissioningState,
  group: Group | undefined,
): void {
  const networkSync = useNetworkSync();

  const restoreOrder = useEffectEvent(() => {
    if (!group) return;
    const batchIds = intersection(
      jobs.flatMap(({ deviceId }) => deviceId ?? []),
      group.deviceIds,
    );
    const remainingIds = [...batchIds];
    const deviceOrder = group.deviceIds.flatMap((id) =>
      batchIds.includes(id) ? remainingIds.splice(0, 1) : id,
    );
    if (isEqual(deviceOrder, group.deviceIds)) return;
    runWithErrorToast(() =>
      networkSync.submitEdit({ kind: 'updateGroup', groupId: group.id, changes: { deviceOrder } }),
    );
  });

  useEffect(() => {
    if (!isRunning) restoreOrder();
  }, [isRunning]);
}
