import type { CommandTarget, NetworkRecords } from '@eavelight/api';
import { findActiveScene, getWhiteName, memoizeByIdentity } from '@eavelight/core';
import { groupBy, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useHasMixedLights, useLightState } from '../../control';
import { useRecords } from '../../sync';
import { useGroupContents } from './useGroupContents';
import { useLightPreview } from './useLightPreview';

/** A scan of all scenes for each card would slow the scrolling of a large site. */
const getScenesByGroupId = memoizeByIdentity((scenes: NetworkRecords['scenes']) =>
  groupBy(Object.values(scenes), ({ groupId }) => groupId),
);

/** What a group shows and contains, such as "Candy Cane · 3 lights, 1 fan". */
export function useGroupDescription(groupId: string): string {
  const { t } = useTranslation(['groups', 'common']);
  const target: CommandTarget = { kind: 'group', id: groupId };
  const { devices, fans, lightCount, capabilities } = useGroupContents(groupId);
  const { state, effect } = useLightPreview(target);
  const isMixed = useHasMixedLights(target);
  const fanState = useLightState(target, 'fan');
  const scenes = useRecords((records) => getScenesByGroupId(records.scenes)[groupId] ?? []);

  function describeState(): string {
    if (!state.on) return t(fanState.on ? 'fanOn' : 'off');
    if (isMixed) return t('mixed');
    const name = findActiveScene(sortBy(scenes, ['order']), state)?.name ?? effect?.name;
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
