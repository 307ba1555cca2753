import type { Scene } from '@eavelight/api';
import { findActiveScene, getWhiteName } from '@eavelight/core';

import { i18n } from '../../i18n';
import type { GroupContents } from './useGroupContents';
import type { LightPreview } from './useLightPreview';

function describeAppearance(
  { capabilities }: GroupContents,
  { state, effect }: LightPreview,
  scenes: readonly Scene[],
): string {
  if (!state.on) return i18n.t('groups:off');
  const name = findActiveScene(scenes, state)?.name ?? effect?.name;
  if (name && capabilities.dim) return name;
  if (state.mode === 'color' && capabilities.rgb) return i18n.t('groups:customColor');
  if (state.mode === 'white' && (capabilities.cct || capabilities.rgb))
    return i18n.t(`white.names.${getWhiteName(state.kelvin)}`);
  return i18n.t('groups:on');
}

/** What a group shows and contains, such as "Candy Cane · 3 lights, 1 fan". */
export function describeGroup(
  contents: GroupContents,
  preview: LightPreview,
  scenes: readonly Scene[],
): string {
  const { devices, fans, lightCount } = contents;
  if (devices.length === 0) return i18n.t('groups:noDevices');
  const counts = [
    lightCount > 0 && i18n.t('groups:lightCount', { count: lightCount }),
    fans.length > 0 && i18n.t('groups:fanCount', { count: fans.length }),
  ];
  return `${describeAppearance(contents, preview, scenes)} · ${counts.filter(Boolean).join(', ')}`;
}
