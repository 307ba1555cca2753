import type { ReactElement } from 'react';

import { Card, House } from '../../components';
import { HomeScheduleRow } from '../schedules/HomeScheduleRow';
import { useHousePreview } from './useHousePreview';

export function LiveHouseCard({ isVisible }: { isVisible: boolean }): ReactElement {
  const preview = useHousePreview();
  return (
    <Card isPadded={false}>
      <House {...preview} isAnimated={isVisible} />
      <HomeScheduleRow />
    </Card>
  );
}
