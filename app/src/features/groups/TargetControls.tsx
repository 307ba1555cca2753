import type { CommandTarget } from '@eavelight/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PowerButton, SliderRow } from '../../components';
import { useLightCommands, useLightState } from '../../control';

const SLIDERS = {
  brightness: { icon: 'sunny', deviceKind: 'light' },
  fanSpeed: { icon: 'aperture', deviceKind: 'fan' },
} as const;

interface TargetControlProps {
  target: CommandTarget;
  /** The target's name, for the accessibility label. */
  name: string;
}

export function TargetPowerButton({
  target,
  name,
  isDisabled,
}: TargetControlProps & { isDisabled?: boolean }): ReactElement {
  const { t } = useTranslation('groups');
  const commands = useLightCommands();
  const state = useLightState(target);
  return (
    <PowerButton
      label={t('power', { name })}
      isOn={state.on}
      isDisabled={isDisabled}
      onChange={(on) => void commands.setState(target, { on })}
    />
  );
}

export function TargetSlider({
  target,
  name,
  field,
}: TargetControlProps & { field: keyof typeof SLIDERS }): ReactElement {
  const { t } = useTranslation('groups');
  const commands = useLightCommands();
  const { icon, deviceKind } = SLIDERS[field];
  const state = useLightState(target, deviceKind);
  return (
    <SliderRow
      icon={icon}
      label={t(field, { name })}
      value={state[field]}
      isMuted={!state.on}
      onChange={(value, isFinal) => void commands.setState(target, { [field]: value }, { isFinal })}
    />
  );
}
