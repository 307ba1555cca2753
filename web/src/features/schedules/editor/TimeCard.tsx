import { hasCoordinates, MAX_SUN_OFFSET_MINUTES } from '@eavelight/core';
import { describeOffset, i18n } from '@eavelight/core/text';
import type { ReactElement } from 'react';
import { IoTime } from 'react-icons/io5';

import {
  FieldError,
  SectionCard,
  SegmentedControl,
  SliderField,
  TextField,
} from '../../../components';
import { useRecords } from '../../../data';
import { NEEDS_LOCATION_MESSAGE } from '../../overview/networkText';
import type { ScheduleFieldsProps } from './useScheduleForm';

const OFFSET_STEP_MINUTES = 5;
/** Replaces a cleared time when its field is hidden, where an error could not be corrected. */
const FALLBACK_TIME = '00:00';

const t = i18n.getFixedT(null, 'schedules', 'editor');

export function TimeCard({ values, errors, onChange }: ScheduleFieldsProps): ReactElement {
  const needsLocation = !hasCoordinates(useRecords().network);
  return (
    <SectionCard icon={IoTime} title={t('time')}>
      <div className="grid grid-cols-2 gap-x-4 gap-y-3">
        <div className="flex flex-col gap-3">
          <SegmentedControl
            label={t('start')}
            options={['time', 'sunset', 'sunrise']}
            value={values.startKind}
            renderOption={(kind) => t(`startKinds.${kind}`)}
            isOptionDisabled={(kind) => needsLocation && kind !== 'time'}
            onChange={(startKind) =>
              onChange({ startKind, startTime: values.startTime || FALLBACK_TIME })
            }
          />
          {values.startKind === 'time' ? (
            <TextField
              type="time"
              label={t('startTime')}
              value={values.startTime}
              error={errors.startTime}
              onChange={(event) => onChange({ startTime: event.target.value })}
            />
          ) : (
            <SliderField
              label={t('start')}
              minimum={-MAX_SUN_OFFSET_MINUTES}
              maximum={MAX_SUN_OFFSET_MINUTES}
              step={OFFSET_STEP_MINUTES}
              value={values.offsetMin}
              valueText={describeOffset(values.startKind, values.offsetMin)}
              onChange={(offsetMin) => onChange({ offsetMin })}
            />
          )}
        </div>
        <div className="flex flex-col gap-3">
          <SegmentedControl
            label={t('end')}
            options={['time', 'sunrise', 'none']}
            value={values.endKind}
            renderOption={(kind) => t(`endKinds.${kind}`)}
            isOptionDisabled={(kind) => needsLocation && kind === 'sunrise'}
            onChange={(endKind) => onChange({ endKind, endTime: values.endTime || FALLBACK_TIME })}
          />
          {values.endKind === 'time' && (
            <TextField
              type="time"
              label={t('endTime')}
              value={values.endTime}
              error={errors.endTime}
              onChange={(event) => onChange({ endTime: event.target.value })}
            />
          )}
          {values.endKind === 'none' && <p className="hint">{t('noEndHint')}</p>}
        </div>
      </div>
      {needsLocation && <p className="hint">{NEEDS_LOCATION_MESSAGE}</p>}
      <FieldError message={errors.startKind ?? errors.endKind} />
    </SectionCard>
  );
}
