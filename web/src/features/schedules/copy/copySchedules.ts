import type { Network, NetworkRecords, Schedule } from '@eavelight/api';
import { LIMITS, planScheduleCopies } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';

import { formatCount } from '../../../components';
import { api, createId, getRecordsQuery, queryClient, refreshNetwork } from '../../../data';
import { NEEDS_LOCATION_MESSAGE } from '../../overview/networkText';
import { TaskError } from '../../targets/runBatch';

export const COPY_ERROR_MESSAGES = {
  needsLocation: NEEDS_LOCATION_MESSAGE,
  scheduleLimit: i18n.t('schedules:limit', { count: LIMITS.scheduleCount }),
};

export interface Destination {
  network: Network;
  groupIds: string[];
}

/** Plans against current records, so that repeating a copy adds nothing. Resolves to its result. */
export async function copySchedules(
  source: NetworkRecords,
  schedules: readonly Schedule[],
  { network, groupIds }: Destination,
): Promise<string> {
  const { records } = await queryClient.fetchQuery({ ...getRecordsQuery(network), staleTime: 0 });
  const plan = planScheduleCopies(source, schedules, records, {
    groupIds,
    createId,
    now: Date.now(),
  });
  if (plan.error) throw new TaskError(COPY_ERROR_MESSAGES[plan.error]);
  if (plan.schedules.length === 0) return 'Already there';
  if (plan.effects.length > 0) await api.saveEffects(network.id, { effects: plan.effects });
  await api.saveSchedules(network.id, { schedules: plan.schedules });
  await refreshNetwork(network.id);
  return `Copied ${formatCount(plan.schedules.length, 'schedule')}`;
}
