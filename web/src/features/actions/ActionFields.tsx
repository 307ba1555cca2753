import type { ScheduleActionKind, ScheduleFormValues } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import type { ReactElement } from 'react';

import { SegmentedControl, SliderField } from '../../components';
import { ColorField, WhiteField } from './colorFields';
import { EffectPicker, type EffectSection } from './EffectPicker';

export type ActionValues = Pick<
  ScheduleFormValues,
  'actionKind' | 'color' | 'kelvin' | 'effectId' | 'brightness'
>;

interface ActionFieldsProps {
  kinds: readonly ScheduleActionKind[];
  values: ActionValues;
  customSections: readonly EffectSection[];
  onChange: (changes: Partial<ActionValues>) => void;
}

/** Chooses what lights show. The caller adds the fields of the `scene` kind. */
export function ActionFields({
  kinds,
  values,
  customSections,
  onChange,
}: ActionFieldsProps): ReactElement {
  const kind = values.actionKind;
  return (
    <>
      <SegmentedControl
        label={i18n.t('schedules:editor.show')}
        options={kinds}
        value={kind}
        renderOption={(option) => i18n.t(`schedules:editor.actionKinds.${option}`)}
        onChange={(actionKind) => onChange({ actionKind })}
      />
      {kind === 'color' && (
        <ColorField color={values.color} onChange={(color) => onChange({ color })} />
      )}
      {kind === 'white' && (
        <WhiteField kelvin={values.kelvin} onChange={(kelvin) => onChange({ kelvin })} />
      )}
      {kind === 'effect' && (
        <EffectPicker
          customSections={customSections}
          effectId={values.effectId}
          onChange={(effectId) => onChange({ effectId })}
        />
      )}
      {kind !== 'off' && kind !== 'scene' && (
        <SliderField
          label={i18n.t('brightness')}
          value={values.brightness}
          valueText={i18n.t('percent', { value: values.brightness })}
          onChange={(brightness) => onChange({ brightness })}
        />
      )}
    </>
  );
}
