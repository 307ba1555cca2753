import type { ReactElement } from 'react';
import { IoDesktopOutline, IoMoon, IoSunny } from 'react-icons/io5';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { SegmentedControl } from '../components';

const THEMES = {
  system: { label: 'System theme', icon: IoDesktopOutline },
  light: { label: 'Light theme', icon: IoSunny },
  dark: { label: 'Dark theme', icon: IoMoon },
};

type Theme = keyof typeof THEMES;

const useThemeStore = create(
  persist<{ theme: Theme }>(() => ({ theme: 'system' }), { name: 'theme' }),
);

function applyTheme({ theme }: { theme: Theme }): void {
  document.documentElement.dataset.theme = theme;
}

applyTheme(useThemeStore.getState());
useThemeStore.subscribe(applyTheme);

function renderTheme(theme: Theme): ReactElement {
  const { label, icon: Icon } = THEMES[theme];
  return <Icon role="img" aria-label={label} size={16} />;
}

export function ThemeSwitch(): ReactElement {
  const { theme: currentTheme } = useThemeStore();
  return (
    <SegmentedControl
      label="Theme"
      options={['system', 'light', 'dark']}
      value={currentTheme}
      className="max-lg:flex-col"
      renderOption={renderTheme}
      onChange={(theme) => useThemeStore.setState({ theme })}
    />
  );
}
