export * from './layoutBreakpoints';
export * from './themeColours';
export * from './ThemeProvider';
