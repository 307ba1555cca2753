import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INITIAL_COLORS = ['#ff0000', '#ff7a00', '#00ff40', '#0055ff', '#aa00ff'];

const useRecentColorStore = create(
  persist(() => ({ hexColors: INITIAL_COLORS }), {
    name: 'recent-colors',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The most recent color comes first. */
export function useRecentColors(): readonly string[] {
  return useRecentColorStore((state) => state.hexColors);
}

export function addRecentColor(hexColor: string): void {
  useRecentColorStore.setState(({ hexColors }) => ({
    hexColors: [...new Set([hexColor, ...hexColors])].slice(0, INITIAL_COLORS.length),
  }));
}
