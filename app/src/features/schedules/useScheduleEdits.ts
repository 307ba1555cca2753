import type { Schedule, ScheduleUpdate, ScheduleWrite } from '@eavelight/api';
import { getRetainedSchedules, LIMITS } from '@eavelight/core';
import { useTranslation } from 'react-i18next';

import { confirmAction, showToast } from '../../components';
import { useNetworkSync, useRecords } from '../../sync';

interface ScheduleEdits {
  /** Resolves with false if `schedules` would exceed the network's limit. */
  createSchedules: (schedules: ScheduleWrite[]) => Promise<boolean>;
  updateSchedule: (scheduleId: string, changes: ScheduleUpdate) => Promise<void>;
  /** Resolves with false if the user cancels. */
  deleteSchedule: (schedule: Schedule) => Promise<boolean>;
}

export function useScheduleEdits(): ScheduleEdits {
  const { t } = useTranslation('schedules');
  const networkSync = useNetworkSync();
  const scheduleCount = useRecords((records) => getRetainedSchedules(records).length);
  return {
    async createSchedules(schedules) {
      if (scheduleCount + schedules.length > LIMITS.scheduleCount) {
        showToast({ tone: 'danger', message: t('limit', { count: LIMITS.scheduleCount }) });
        return false;
      }
      await networkSync.submitEdit({ kind: 'saveSchedules', schedules });
      showToast({ message: t('saved', { count: schedules.length }) });
      return true;
    },
    async updateSchedule(scheduleId, changes) {
      if (Object.keys(changes).length === 0) return;
      await networkSync.submitEdit({ kind: 'updateSchedule', scheduleId, changes });
    },
    async deleteSchedule({ id, name }) {
      const isConfirmed = await confirmAction({
        title: t('remove.title', { name }),
        message: t('remove.message'),
        confirmLabel: t('remove.confirm'),
      });
      if (isConfirmed) await networkSync.submitEdit({ kind: 'deleteSchedule', scheduleId: id });
      return isConfirmed;
    },
  };
}
