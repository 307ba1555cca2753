import type { ReactElement } from 'react';

import { Card, House } from '../../components';
import { useLightPreview } from '../groups/useLightPreview';
import { HomeScheduleRow } from '../schedules/HomeScheduleRow';

export function LiveHouseCard({ isVisible }: { isVisible: boolean }): ReactElement {
  const preview = useLightPreview({ kind: 'network' });
  return (
    <Card isPadded={false}>
      <House {...preview} isAnimated={isVisible} />
      <HomeScheduleRow />
    </Card>
  );
}
