import { createContext, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

export type Appearance = 'system' | 'light' | 'dark';

/** The least window width, divided by the font scale, at which text columns fit side by side. */
const MIN_REGULAR_WIDTH = 280;

const ThemeContext = createContext<Theme>(lightTheme);
const CompactLayoutContext = createContext(false);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Provides the theme and sets the default status bar style to match it. */
export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext.Provider value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <CompactLayoutContext.Provider
        value={width / fontScale < MIN_REGULAR_WIDTH}
      >
        {children}
      </CompactLayoutContext.Provider>
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns true when the system text size is so large for the window that columns must stack. */
export function useIsCompactLayout(): boolean {
  return useContext(CompactLayoutContext);
}
