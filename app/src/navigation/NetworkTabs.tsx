import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components';
import { EffectsScreen } from '../features/effects/EffectsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { SchedulesScreen } from '../features/schedules/list/SchedulesScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { useTheme } from '../theme';
import type { TabParamList } from './paramLists';

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Home: 'home',
  Effects: 'sparkles',
  Schedules: 'calendar',
  Settings: 'settings',
} as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function NetworkTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    const icon = TAB_ICONS[name];
    return {
      headerShown: false,
      title: t(`tabs.${name}`),
      tabBarAccessibilityLabel: t(`tabs.${name}`),
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          color={focused ? 'link' : 'muted'}
        />
      ),
      // The bar's height is fixed, so a scaled label would be clipped.
      tabBarAllowFontScaling: false,
      tabBarInactiveTintColor: colors.muted,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: {
        fontFamily: 'Montserrat_600SemiBold',
        fontWeight: 'normal',
        fontSize: 11,
        lineHeight: 15,
      },
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 2 },
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Effects" component={EffectsScreen} />
      <Tab.Screen name="Schedules" component={SchedulesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
