import { getGroupTarget } from '@eavelight/core';

import { type LightPreview, useLightPreview } from '../groups/useLightPreview';
import { useMainGroupId } from '../groups/useMainGroupId';

/** The house shows the main group, or any other light while that group is off. */
export function useHousePreview(): LightPreview {
  const mainPreview = useLightPreview(getGroupTarget(useMainGroupId()));
  const networkPreview = useLightPreview({ kind: 'network' });
  return mainPreview.state.on ? mainPreview : networkPreview;
}
