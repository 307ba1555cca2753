import type { ScheduleWrite } from '@eavelight/api';
import { endsOnNextDay, hasCoordinates } from '@eavelight/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Divider,
  FieldError,
  SectionCard,
  SegmentedControl,
  Text,
} from '../../../components';
import { useNetwork, usePermission } from '../../../sync';
import { TimeField } from './DateTimeFields';
import { SunOffsetField } from './SunOffsetField';
import { useScheduleField } from './useScheduleField';

const START_KINDS = ['time', 'sunset', 'sunrise'] as const;
const END_KINDS = ['time', 'sunrise', 'none'] as const;

function MissingLocationBanner(): ReactElement {
  const { t } = useTranslation(['schedules', 'location']);
  const navigation = useNavigation();
  const canEdit = usePermission('commission');
  const action = { label: t('editor.setLocation'), onPress: () => navigation.navigate('Location') };
  return (
    <Banner
      tone="info"
      icon="location"
      message={t(canEdit ? 'editor.needsLocation' : 'location:prompt.memberMessage')}
      action={canEdit ? action : undefined}
    />
  );
}

export function TimeCard({ draft }: { draft: ScheduleWrite }): ReactElement {
  const { t } = useTranslation('schedules', { keyPrefix: 'editor' });
  const hasSunTimes = hasCoordinates(useNetwork());
  const startKind = useScheduleField('startKind');
  const startTime = useScheduleField('startTime');
  const endKind = useScheduleField('endKind');
  const endTime = useScheduleField('endTime');
  return (
    <SectionCard icon="time" title={t('time')}>
      <SegmentedControl
        {...startKind}
        label={t('start')}
        options={START_KINDS.map((value) => ({
          value,
          label: t(`startKinds.${value}`),
          isDisabled: value !== 'time' && !hasSunTimes,
        }))}
      />
      <FieldError message={startKind.error} />
      {!hasSunTimes && <MissingLocationBanner />}
      {startKind.value === 'time' ? (
        <TimeField {...startTime} label={t('startTime')} />
      ) : (
        <SunOffsetField sunEvent={startKind.value} />
      )}
      <Divider />
      <SegmentedControl
        {...endKind}
        label={t('end')}
        options={END_KINDS.map((value) => ({
          value,
          label: t(`endKinds.${value}`),
          isDisabled: value === 'sunrise' && !hasSunTimes,
        }))}
      />
      <FieldError message={endKind.error} />
      {endKind.value === 'time' && (
        <TimeField {...endTime} label={t('endTime')} isNextDay={endsOnNextDay(draft)} />
      )}
      {endKind.value === 'none' && (
        <Text variant="secondary" color="muted">
          {t('noEndHint')}
        </Text>
      )}
    </SectionCard>
  );
}
