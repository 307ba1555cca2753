import type { ScreenMap } from '../../navigation/paramLists';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParamList = { Notifications: undefined };

export const notificationsScreens: ScreenMap<NotificationsParamList> = {
  Notifications: NotificationsScreen,
};
