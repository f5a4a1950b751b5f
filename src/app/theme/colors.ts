export type Tone =
  | 'neutral'
  | 'brand'
  | 'accent'
  | 'warning'
  | 'danger'
  | 'info'
  | 'live';

export interface ToneColors {
  foreground: string;
  background: string;
}

export const lightColors = {
  page: '#F3F7F5',
  surface: '#FFFFFF',
  surfaceInset: '#EAF0ED',
  /** A control that sits on `surfaceInset`: a stepper button, the selected segment. */
  surfaceRaised: '#FFFFFF',
  border: '#DEE7E3',
  /** The outline of an unchecked control; at least 3:1 against `surface`. */
  borderStrong: '#7F948B',
  text: '#10201A',
  textSecondary: '#566B62',
  /** Text on a `text` fill. */
  textInverse: '#FFFFFF',
  brand: '#0E7F5B',
  /** The outline of a focused or selected control. */
  brandBorder: '#0E7F5B',
  /** An unselected chart bar or a timeline connector. */
  brandMuted: '#BDE7D2',
  onBrand: '#FFFFFF',
  /** A pill or a divider drawn on a gradient. */
  onBrandOverlay: 'rgba(255, 255, 255, 0.16)',
  /** A healthy status dot drawn on a gradient. */
  onBrandIndicator: '#7DF0C0',
  accent: '#FFC533',
  onAccent: '#10201A',
  dangerFill: '#B42626',
  backdrop: '#04100B',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0A1511',
  surface: '#14241E',
  surfaceInset: '#1D322A',
  surfaceRaised: '#2F4D41',
  border: '#264036',
  borderStrong: '#647E73',
  text: '#F0F6F3',
  textSecondary: '#9DB3AA',
  textInverse: '#10201A',
  brandBorder: '#6FDDAE',
  brandMuted: '#24573F',
  backdrop: '#000000',
};

export const lightTones: Record<Tone, ToneColors> = {
  neutral: {
    foreground: lightColors.textSecondary,
    background: lightColors.surfaceInset,
  },
  brand: { foreground: '#0B6B4C', background: '#DFF4E9' },
  accent: { foreground: lightColors.onAccent, background: lightColors.accent },
  warning: { foreground: '#6B4A00', background: '#FFF3D0' },
  danger: { foreground: '#B42626', background: '#FDECEC' },
  info: { foreground: '#1A5AA6', background: '#E8F1FC' },
  live: { foreground: '#B01E4E', background: '#FDE8EF' },
};

export const darkTones: Record<Tone, ToneColors> = {
  neutral: {
    foreground: darkColors.textSecondary,
    background: darkColors.surfaceInset,
  },
  brand: { foreground: '#6FDDAE', background: '#173B2D' },
  accent: lightTones.accent,
  warning: { foreground: '#FFD970', background: '#3A2F0E' },
  danger: { foreground: '#FF9C9C', background: '#3F1717' },
  info: { foreground: '#8FC1FF', background: '#16283F' },
  live: { foreground: '#FF9DBB', background: '#3D1524' },
};

/** Evenly spaced stops, from the top left to the bottom right. */
export const gradients = {
  header: ['#0F8660', '#0C7352', '#093F30'],
  button: ['#0F8660', '#0B6B4C'],
  live: ['#D62A60', '#8F1650'],
  progress: ['#25B37E', '#0E7F5B'],
} as const;

export type GradientName = keyof typeof gradients;

/** Tile colours behind each dish category's art in the light theme. */
export const categoryTints = {
  main: '#FFEBD6',
  small_plate: '#FDF0DC',
  bakery: '#FBEBD9',
  pastry: '#FFF3D1',
  sushi: '#FFE4E1',
  salad: '#DFF5E3',
  sandwich: '#F1F6D8',
  deli: '#FFF6CF',
  soup: '#E6EEFB',
  catering: '#FCE5DA',
} as const;
