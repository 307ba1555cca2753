import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const useThemeStore = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useThemePreference(): ThemePreference {
  return useThemeStore((state) => state.preference);
}

/** Also reports the stored preference once it has loaded. Returns the unsubscribe function. */
export function subscribeToThemePreference(
  listener: (preference: ThemePreference) => void,
): () => void {
  return useThemeStore.subscribe(({ preference }) => listener(preference));
}

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
