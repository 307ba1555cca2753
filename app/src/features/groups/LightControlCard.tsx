import type { CommandTarget, Group, LightMode, LightStateChange } from '@eavelight/api';
import { createEffectChange, type GroupCapabilities } from '@eavelight/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ColorPicker, KelvinSlider, LedRow, SegmentedControl, Text } from '../../components';
import { useLightCommands } from '../../control';
import { EffectPicker } from '../effects/EffectPicker';
import { TargetSlider } from './TargetControls';
import { useLightPreview } from './useLightPreview';

const LIGHT_MODES = ['color', 'white', 'effect'] as const;

interface LightControlCardProps {
  group: Group;
  capabilities: GroupCapabilities;
}

export function LightControlCard({ group, capabilities }: LightControlCardProps): ReactElement {
  const { t } = useTranslation('groups');
  const commands = useLightCommands();
  const target: CommandTarget = { kind: 'group', id: group.id };
  const { state, effect } = useLightPreview(target);
  const [selectedMode, setSelectedMode] = useState<LightMode>(state.mode);
  const mode = selectedMode === 'color' && !capabilities.rgb ? 'white' : selectedMode;
  const isWhiteTunable = capabilities.cct || capabilities.rgb;

  function changeLights(change: LightStateChange, isFinal: boolean): void {
    void commands.setState(target, { on: true, mode, ...change }, { isFinal });
  }

  return (
    <Card>
      <LedRow state={state} effect={effect} />
      {capabilities.dim && <TargetSlider target={target} name={group.name} field="brightness" />}
      <SegmentedControl
        label={t('modes.label')}
        options={LIGHT_MODES.map((value) => ({
          value,
          label: t(`modes.${value}`),
          isDisabled: value === 'color' && !capabilities.rgb,
        }))}
        value={mode}
        onChange={setSelectedMode}
      />
      {mode === 'color' && <ColorPicker color={state} onChange={changeLights} />}
      {mode === 'white' && isWhiteTunable && (
        <KelvinSlider
          kelvin={state.kelvin}
          onChange={(kelvin, isFinal) => changeLights({ kelvin }, isFinal)}
        />
      )}
      {mode === 'white' && !capabilities.rgb && (
        <Text variant="secondary" color="muted" className="text-center">
          {t(isWhiteTunable ? 'whiteOnly' : 'fixedWhite')}
        </Text>
      )}
      {mode === 'effect' && (
        <EffectPicker
          groupId={group.id}
          selectedEffectId={state.on ? state.effectId : null}
          onSelect={(selected) => changeLights(createEffectChange(selected.id, selected), true)}
        />
      )}
    </Card>
  );
}
