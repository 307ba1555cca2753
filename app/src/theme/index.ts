export * from './fonts';
export * from './themePreference';
export * from './ThemeProvider';
export * from './ThemeScope';
