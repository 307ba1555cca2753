import type { NetworkRecords } from '@eavelight/api';
import {
  convertScheduleToFormValues,
  findEffect,
  getDefaultScheduleFormValues,
  type ScheduleFormValues,
} from '@eavelight/core';
import { compact } from 'es-toolkit';

import { formatCopyName } from '../../effects/formatNames';
import type { SchedulesParamList } from '../routes';

export function getInitialValues(
  records: NetworkRecords,
  { scheduleId, sourceScheduleId, groupId, yearlyDate }: SchedulesParamList['ScheduleEditor'],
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
