import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AuthParamList } from '../features/auth/routes';
import type { CommissioningParamList } from '../features/commissioning/routes';
import type { DevicesParamList } from '../features/devices/routes';
import type { EffectsParamList } from '../features/effects/routes';
import type { GroupsParamList } from '../features/groups/routes';
import type { LocationParamList } from '../features/location/routes';
import type { NetworksParamList } from '../features/networks/routes';
import type { SchedulesParamList } from '../features/schedules/routes';
import type { SettingsParamList } from '../features/settings/routes';
import type { ActivityParamList } from '../features/activity/routes';
import type { AutomationParamList } from '../features/automation/routes';
import type { DeletionParamList } from '../features/deletion/routes';
import type { GatewayParamList } from '../features/gateway/routes';
import type { NotificationsParamList } from '../features/notifications/routes';
import type { PeopleParamList } from '../features/people/routes';

export type TabParamList = {
  Home: undefined;
  Effects: undefined;
  Schedules: undefined;
  Settings: undefined;
};

type TabsParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined };

type NavigatorParamList = TabsParamList & {
  Network: { networkId: string } & Partial<NavigatorScreenParams<TabsParamList>>;
};

/** The routes of every stack. An action bubbles up to the stack that has its route. */
export type AppParamList = NavigatorParamList &
  ActivityParamList &
  AuthParamList &
  AutomationParamList &
  CommissioningParamList &
  DeletionParamList &
  DevicesParamList &
  EffectsParamList &
  GatewayParamList &
  GroupsParamList &
  LocationParamList &
  NetworksParamList &
  NotificationsParamList &
  PeopleParamList &
  SchedulesParamList &
  SettingsParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

/** The screen component of each route in a feature's `ParamList`. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof AppParamList]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends AppParamList {}
  }
}
