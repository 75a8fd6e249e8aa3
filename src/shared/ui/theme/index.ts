export * from './layoutBreakpoints';
export * from './themeColours';
export * from './ThemeProvider';
export { useFontScale } from './useFontScale';
