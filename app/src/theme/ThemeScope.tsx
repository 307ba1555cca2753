import { vars } from 'nativewind';
import { createContext, type ReactElement, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type ColorToken = keyof typeof palettes.dark;

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorToken, string>;
}

const ColorSchemeContext = createContext<ColorScheme>('dark');

function createVariables(colors: Theme['colors']): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color])),
  );
}

const VARIABLES = { dark: createVariables(palettes.dark), light: createVariables(palettes.light) };

/** Token values, for props that cannot take a class. */
export function useTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}

interface ThemeScopeProps extends Omit<ViewProps, 'style'> {
  colorScheme: ColorScheme;
}

/** A view that sets the tokens of `colorScheme` for its descendants. */
export function ThemeScope({ colorScheme, ...viewProps }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={VARIABLES[colorScheme]} {...viewProps} />
    </ColorSchemeContext>
  );
}
