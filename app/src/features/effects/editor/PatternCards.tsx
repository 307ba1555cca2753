import { EFFECT_LIMITS } from '@eavelight/core';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type IconName, SectionCard, SegmentedControl, SliderRow, Text } from '../../../components';
import type { NamedEffect } from '../unsavedEffects';

const DIRECTIONS = ['forward', 'reverse'] as const;

interface FormCardProps {
  control: Control<NamedEffect>;
}

interface FormSliderProps extends FormCardProps {
  name: 'speed' | 'onPixelCount' | 'offPixelCount';
  icon: IconName;
}

function FormSlider({ control, name, icon }: FormSliderProps): ReactElement {
  const { t } = useTranslation('effects');
  const { field } = useController({ control, name });
  return (
    <SliderRow
      icon={icon}
      label={t(`editor.${name}`)}
      value={field.value}
      minimum={EFFECT_LIMITS[name].min}
      maximum={EFFECT_LIMITS[name].max}
      formatValue={(count) => t(`editor.${name}Value`, { count })}
      onChange={(value) => field.onChange(value)}
    />
  );
}

export function MotionCard({ control }: FormCardProps): ReactElement {
  const { t } = useTranslation('effects');
  const { field } = useController({ control, name: 'direction' });
  const hasSpeed = useWatch({ control, name: 'pattern' }) !== 'static';
  return (
    <SectionCard icon="speedometer" title={t(hasSpeed ? 'editor.motion' : 'editor.direction')}>
      {hasSpeed && <FormSlider control={control} name="speed" icon="flash" />}
      <SegmentedControl
        label={t('editor.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`editor.directions.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </SectionCard>
  );
}

export function SpacingCard({ control }: FormCardProps): ReactElement {
  const { t } = useTranslation('effects');
  return (
    <SectionCard icon="ellipsis-horizontal" title={t('editor.spacing')}>
      <FormSlider control={control} name="onPixelCount" icon="bulb" />
      <FormSlider control={control} name="offPixelCount" icon="bulb-outline" />
      <Text variant="secondary" color="muted">
        {t('editor.spacingHint')}
      </Text>
    </SectionCard>
  );
}
