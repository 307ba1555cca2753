import { MAX_PRIORITY, MIN_PRIORITY } from '@eavelight/core';
import { rangeRight } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PickerField } from '../../../components';
import { useScheduleField } from './useScheduleField';

export function PriorityCard(): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const field = useScheduleField('priority');

  function formatPriority(priority: number): string {
    if (priority === MAX_PRIORITY) return t('highestPriority', { priority });
    return priority === MIN_PRIORITY ? t('lowestPriority', { priority }) : String(priority);
  }

  return (
    <Card>
      <PickerField
        {...field}
        label={t('priority')}
        hint={t('priorityHint')}
        options={rangeRight(MIN_PRIORITY, MAX_PRIORITY + 1).map((value) => ({
          value,
          label: formatPriority(value),
        }))}
      />
    </Card>
  );
}
