export {
  categoryTints,
  type GradientName,
  gradients,
  type Tone,
  type ToneColors,
} from './colors';
export { motion, radii, sizes, spacing } from './layout';
export { makeStyles } from './makeStyles';
export {
  type Appearance,
  ThemeProvider,
  useIsCompactLayout,
  useTheme,
} from './ThemeProvider';
export { lightTheme, type Theme } from './themes';
export {
  fonts,
  type FontWeight,
  type TextVariant,
  typography,
} from './typography';
