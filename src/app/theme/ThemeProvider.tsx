import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Provides the theme and sets the default status bar style to match it. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext.Provider value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
