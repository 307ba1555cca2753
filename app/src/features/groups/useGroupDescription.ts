import type { CommandTarget } from '@eavelight/api';
import { findActiveScene, getGroupScenes, getWhiteName } from '@eavelight/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLightState } from '../../control';
import { useRecords } from '../../sync';
import { useGroupContents } from './useGroupContents';
import { useLightPreview } from './useLightPreview';

/** What a group shows and contains, such as "Candy Cane · 3 lights, 1 fan". */
export function useGroupDescription(groupId: string): string {
  const { t } = useTranslation(['groups', 'common']);
  const target: CommandTarget = { kind: 'group', id: groupId };
  const { devices, fans, lightCount, capabilities } = useGroupContents(groupId);
  const { state, effect } = useLightPreview(target);
  const fanState = useLightState(target, 'fan');
  const sceneTable = useRecords((records) => records.scenes);
  const scenes = useMemo(() => getGroupScenes(sceneTable, groupId), [sceneTable, groupId]);

  function describeState(): string {
    if (!state.on) return t(fanState.on ? 'fanOn' : 'off');
    const name = findActiveScene(scenes, state)?.name ?? effect?.name;
    if (name) return name;
    if (state.mode === 'color' && capabilities.rgb) return t('customColor');
    if (state.mode === 'white') return t(`common:white.names.${getWhiteName(state.kelvin)}`);
    return t('on');
  }

  if (devices.length === 0) return t('noDevices');
  const counts = [
    lightCount > 0 && t('lightCount', { count: lightCount }),
    fans.length > 0 && t('fanCount', { count: fans.length }),
  ];
  return `${describeState()} · ${counts.filter(Boolean).join(', ')}`;
}
