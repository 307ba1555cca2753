import { getGroupCapabilities, getGroupDevices, getSpreadColor } from '@eavelight/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ColorPicker,
  KelvinSlider,
  SegmentedControl,
  SliderRow,
  Text,
} from '../../../components';
import { useRecords } from '../../../sync';
import { EffectPicker } from '../../effects/EffectPicker';
import { ScenePicker } from './ScenePicker';
import { useScheduleField } from './useScheduleField';

const ACTION_KINDS = ['scene', 'effect', 'color', 'white', 'off'] as const;

export function ActionControls({ groupIds }: { groupIds: readonly string[] }): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const { value: actionKind, onChange: setActionKind } = useScheduleField('actionKind');
  const sceneId = useScheduleField('sceneId');
  const effectId = useScheduleField('effectId');
  const color = useScheduleField('color');
  const kelvin = useScheduleField('kelvin');
  const brightness = useScheduleField('brightness');
  const fanSpeed = useScheduleField('fanSpeed');
  const capabilities = useRecords((records) =>
    getGroupCapabilities(groupIds.flatMap((id) => getGroupDevices(records, id))),
  );
  const hasLevels = actionKind !== 'scene' && actionKind !== 'off';
  const needsColor = actionKind === 'color' || actionKind === 'effect';
  return (
    <>
      <SegmentedControl
        label={t('editor.show')}
        options={ACTION_KINDS.map((value) => ({ value, label: t(`editor.actionKinds.${value}`) }))}
        value={actionKind}
        onChange={setActionKind}
      />
      {needsColor && capabilities.dim && !capabilities.rgb && (
        <Banner tone="info" icon="information-circle" message={t('editor.whiteOnly')} />
      )}
      {hasLevels && <SliderRow icon="sunny" label={t('common:brightness')} {...brightness} />}
      {hasLevels && capabilities.speed && (
        <SliderRow icon="aperture" label={t('editor.fanSpeed')} {...fanSpeed} />
      )}
      {actionKind === 'scene' && (
        <ScenePicker groupIds={groupIds} sceneId={sceneId.value} onChange={sceneId.onChange} />
      )}
      {actionKind === 'effect' && (
        <EffectPicker
          selectedEffectId={effectId.value}
          onSelect={(effect) => {
            effectId.onChange(effect.id);
            color.onChange(getSpreadColor(effect, 0));
          }}
        />
      )}
      {actionKind === 'color' && <ColorPicker color={color.value} onChange={color.onChange} />}
      {actionKind === 'white' && <KelvinSlider kelvin={kelvin.value} onChange={kelvin.onChange} />}
      {actionKind === 'off' && (
        <Text color="muted" className="py-4 text-center">
          {t('editor.offHint')}
        </Text>
      )}
    </>
  );
}
