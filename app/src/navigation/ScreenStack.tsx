import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { AppParamList, ScreenMap } from './paramLists';

const Stack = createNativeStackNavigator();

// A full-screen back swipe, the default from iOS 26, would compete with the sliders and the wheel.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function ScreenStack({
  screens,
}: {
  screens: Partial<ScreenMap<AppParamList>>;
}): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
