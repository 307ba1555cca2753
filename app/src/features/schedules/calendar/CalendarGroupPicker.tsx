import type { ReactElement } from 'react';

import { TargetPicker } from '../../../components';
import type { CalendarGroupSelection } from './useCalendarGroup';

export function CalendarGroupPicker({
  groups,
  group,
  selectGroup,
}: CalendarGroupSelection): ReactElement {
  return (
    <TargetPicker
      groups={groups}
      groupId={group?.id ?? null}
      hasAllLightsOption={false}
      onChange={selectGroup}
    />
  );
}
