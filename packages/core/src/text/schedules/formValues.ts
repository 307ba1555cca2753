import type { NetworkRecords } from '@eavelight/api';
import { compact } from 'es-toolkit';

import { findEffect } from '../../effects';
import {
  convertScheduleToFormValues,
  getDefaultScheduleFormValues,
  type ScheduleFormValues,
} from '../../schedules';
import { formatCopyName } from '../formatNames';

export interface ScheduleEditorParams {
  /** The schedule to edit. */
  scheduleId?: string;
  /** The schedule to copy. */
  sourceScheduleId?: string;
  /** The group of a new schedule. */
  groupId?: string;
  /** The "MM-DD" on which a new schedule repeats. Without it, the schedule is daily. */
  yearlyDate?: string;
}

export function getInitialValues(
  records: NetworkRecords,
  { scheduleId, sourceScheduleId, groupId, yearlyDate }: ScheduleEditorParams,
): ScheduleFormValues {
  const sourceId = scheduleId ?? sourceScheduleId;
  const source = sourceId === undefined ? undefined : records.schedules[sourceId];
  if (!source) {
    const defaults = getDefaultScheduleFormValues(records.network, compact([groupId]));
    return yearlyDate ? { ...defaults, repeat: 'yearly', dateFrom: yearlyDate } : defaults;
  }
  const values = convertScheduleToFormValues(records, source);
  return scheduleId ? values : { ...values, name: formatCopyName(source.name), enabled: true };
}

/** Clears references to records that another phone deleted while the form was open. */
export function removeDeletedReferences(
  records: NetworkRecords,
  values: ScheduleFormValues,
): ScheduleFormValues {
  const { groupIds, sceneId, effectId } = values;
  return {
    ...values,
    groupIds: groupIds.filter((id) => id in records.groups),
    sceneId: sceneId !== null && sceneId in records.scenes ? sceneId : null,
    effectId: findEffect(effectId, records.effects)?.id ?? null,
  };
}
