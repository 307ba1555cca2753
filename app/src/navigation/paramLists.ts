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

export type TabParamList = {
  Home: undefined;
  Effects: undefined;
  Schedules: undefined;
  Settings: undefined;
};

type NavigatorParamList = {
  Network: { networkId: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

/** The routes of every stack. An action bubbles up to the stack that has its route. */
export type AppParamList = NavigatorParamList &
  AuthParamList &
  CommissioningParamList &
  DevicesParamList &
  EffectsParamList &
  GroupsParamList &
  LocationParamList &
  NetworksParamList &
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
