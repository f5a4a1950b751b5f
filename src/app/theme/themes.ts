import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
  type ToneColors,
} from './colors';
import { radii, sizes, spacing } from './layout';
import { fonts, typography } from './typography';

/** `boxShadow` values. */
const lightShadows = {
  card: '0 2px 10px rgba(16, 32, 26, 0.06)',
  control: '0 1px 4px rgba(16, 32, 26, 0.12)',
  button: '0 8px 18px rgba(14, 127, 91, 0.25)',
  bar: '0 -2px 12px rgba(16, 32, 26, 0.07)',
  floating: '0 6px 16px rgba(16, 32, 26, 0.18)',
  accent: '0 4px 16px rgba(255, 197, 51, 0.28)',
};

const darkShadows: typeof lightShadows = {
  card: '0 2px 10px rgba(0, 0, 0, 0.2)',
  control: '0 1px 4px rgba(0, 0, 0, 0.3)',
  button: '0 8px 18px rgba(0, 0, 0, 0.3)',
  bar: '0 -2px 12px rgba(0, 0, 0, 0.35)',
  floating: '0 6px 16px rgba(0, 0, 0, 0.45)',
  accent: '0 4px 16px rgba(255, 197, 51, 0.12)',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  shadows: typeof lightShadows;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  fonts: typeof fonts;
  typography: typeof typography;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadows: lightShadows,
  spacing,
  radii,
  sizes,
  fonts,
  typography,
};

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadows: darkShadows,
};
