import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import palettes from './palettes.json';
import { useThemePreference } from './themePreference';
import { ThemeScope } from './ThemeScope';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useThemePreference();
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const colorScheme = isDark ? 'dark' : 'light';

  useEffect(() => {
    void setBackgroundColorAsync(palettes[colorScheme].background);
  }, [colorScheme]);

  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
