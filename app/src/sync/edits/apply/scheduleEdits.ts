import type { RecordsDraft, ScheduleUpdate, ScheduleWrite } from '@eavelight/api';
import { getScheduleIdPrefix } from '@eavelight/core';
import { without } from 'es-toolkit';

export function saveSchedule(draft: RecordsDraft, schedule: ScheduleWrite): void {
  if (draft.records.schedules[schedule.id]?.isRemovalPending) return;
  draft.saveRecord('schedules', {
    ...schedule,
    networkId: draft.networkId,
    syncState: 'pending',
    isRemovalPending: false,
  });
}

export function updateSchedule(draft: RecordsDraft, id: string, changes: ScheduleUpdate): void {
  draft.updateRecord('schedules', id, { ...changes, syncState: 'pending' });
}

/** A schedule that some device holds remains until the controller reports its removal. */
export function deleteSchedule(draft: RecordsDraft, id: string): void {
  const prefix = getScheduleIdPrefix(id);
  const isOnDevice = Object.values(draft.records.configurations).some((configuration) =>
    configuration.scheduleFingerprints.some((fingerprint) => fingerprint.startsWith(prefix)),
  );
  if (!isOnDevice) draft.deleteRecord('schedules', id);
  else draft.updateRecord('schedules', id, { isRemovalPending: true, syncState: 'pending' });
}

export function removeGroupFromSchedules(draft: RecordsDraft, groupId: string): void {
  for (const schedule of Object.values(draft.records.schedules)) {
    if (!schedule.groupIds.includes(groupId)) continue;
    const groupIds = without(schedule.groupIds, groupId);
    draft.updateRecord('schedules', schedule.id, {
      groupIds,
      isRemovalPending: schedule.isRemovalPending || groupIds.length === 0,
      syncState: 'pending',
    });
  }
}
