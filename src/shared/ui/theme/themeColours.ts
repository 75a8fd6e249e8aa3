const LIGHT_COLOURS = {
  background: '#FAFBFC',
  foreground: '#0F172A',
  card: '#FFFFFF',
  primary: '#2563EB',
  primaryForeground: '#FFFFFF',
  /** `primary` as a text or icon colour. */
  link: '#2563EB',
  muted: '#F1F5F9',
  mutedForeground: '#5B6B82',
  accent: '#DBEAFE',
  accentForeground: '#1E3A8A',
  border: '#E2E8F0',
  destructive: '#DC2626',
  destructiveForeground: '#FFFFFF',
  /** `destructive` as a text or icon colour. */
  error: '#C81E1E',
  errorBackground: '#FEECEC',
  snap: '#F97316',
  scrim: '#020617',
  paper: '#FFFFFF',
  skyTop: '#E1ECF8',
  skyBottom: '#F7F8FA',
};

export type ColourToken = keyof typeof LIGHT_COLOURS;
export type ThemeColours = Readonly<Record<ColourToken, string>>;
export type ThemeName = 'light' | 'dark';

const DARK_COLOURS: ThemeColours = {
  background: '#0F172A',
  foreground: '#F8FAFC',
  card: '#1E293B',
  primary: '#2F6DF0',
  primaryForeground: '#FFFFFF',
  link: '#7DB5FB',
  muted: '#334155',
  mutedForeground: '#A8B5C7',
  accent: '#1E3A8A',
  accentForeground: '#DBEAFE',
  border: '#334155',
  destructive: '#DC2626',
  destructiveForeground: '#FFFFFF',
  error: '#FB8C8C',
  errorBackground: '#4C1D24',
  snap: '#FB923C',
  scrim: '#020617',
  paper: '#0F172A',
  skyTop: '#1B2B48',
  skyBottom: '#2C384D',
};

export const THEME_COLOURS: Record<ThemeName, ThemeColours> = {
  light: LIGHT_COLOURS,
  dark: DARK_COLOURS,
};

/** `mutedForeground` has the variable `--muted-foreground` and the class `text-muted-foreground`. */
export function getColourVariableName(token: string): string {
  return `--${token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}
