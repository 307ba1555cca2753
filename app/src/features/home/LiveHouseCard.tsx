import { getGroupTarget } from '@eavelight/core';
import type { ReactElement } from 'react';

import { Card, House } from '../../components';
import { useLightPreview } from '../groups/useLightPreview';
import { useMainGroupId } from '../groups/useMainGroupId';
import { HomeScheduleRow } from '../schedules/HomeScheduleRow';

/** The house shows the main group, or any other light while that group is off. */
export function LiveHouseCard({ isVisible }: { isVisible: boolean }): ReactElement {
  const mainPreview = useLightPreview(getGroupTarget(useMainGroupId()));
  const networkPreview = useLightPreview({ kind: 'network' });
  const preview = mainPreview.state.on ? mainPreview : networkPreview;
  return (
    <Card isPadded={false}>
      <House {...preview} isAnimated={isVisible} />
      <HomeScheduleRow />
    </Card>
  );
}
