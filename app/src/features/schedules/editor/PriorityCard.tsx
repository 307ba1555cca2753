import { MAX_PRIORITY, MIN_PRIORITY } from '@eavelight/core';
import { describePriority } from '@eavelight/core/text';
import { rangeRight } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, PickerField } from '../../../components';
import { useScheduleField } from './useScheduleField';

export function PriorityCard(): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const field = useScheduleField('priority');

  return (
    <Card>
      <PickerField
        {...field}
        label={t('priority')}
        hint={t('priorityHint')}
        options={rangeRight(MIN_PRIORITY, MAX_PRIORITY + 1).map((value) => ({
          value,
          label: describePriority(value),
        }))}
      />
    </Card>
  );
}
