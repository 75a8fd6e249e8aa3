import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { parseHexColour } from '#shared/domain/display-list';
import {
  getColourVariableName,
  THEME_COLOURS,
  type ThemeColours,
  type ThemeName,
} from './themeColours';

const ThemeContext = createContext<ThemeName>('light');

function createVariables(colours: ThemeColours): ReturnType<typeof vars> {
  const entries = Object.entries(colours).map(([token, colour]) => [
    getColourVariableName(token),
    parseHexColour(colour).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const THEME_VARIABLES = {
  light: createVariables(THEME_COLOURS.light),
  dark: createVariables(THEME_COLOURS.dark),
};

export function ThemeProvider({
  themeName,
  children,
}: PropsWithChildren<{ themeName: ThemeName }>): React.JSX.Element {
  return (
    <ThemeContext value={themeName}>
      <View className="flex-1" style={THEME_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

/** For colours that cannot be set with a class name, such as those of icons and Skia paints. */
export function useThemeColours(): ThemeColours {
  return THEME_COLOURS[useThemeName()];
}
