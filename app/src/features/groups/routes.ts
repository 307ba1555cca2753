import type { GroupKind } from '@eavelight/api';

import type { ScreenMap } from '../../navigation/paramLists';
import { DeviceOrderScreen } from './DeviceOrderScreen';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupEditorScreen } from './GroupEditorScreen';

export type GroupsParamList = {
  GroupDetail: { groupId: string };
  /** Without `groupId`, the editor creates a group or zone. */
  GroupEditor: { kind: GroupKind; groupId?: string };
  DeviceOrder: { groupId: string };
};

export const groupsScreens: ScreenMap<GroupsParamList> = {
  GroupDetail: GroupDetailScreen,
  GroupEditor: GroupEditorScreen,
  DeviceOrder: DeviceOrderScreen,
};
