export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 20,
  cardPadding: 16,
  cardGap: 12,
} as const;

export const radii = {
  small: 12,
  input: 16,
  card: 24,
  sheet: 32,
  pill: 999,
} as const;

/** Minimum heights: controls grow with the system text size. */
export const sizes = {
  touchTarget: 44,
  button: 56,
  cardButton: 48,
  input: 52,
} as const;

export const motion = { pressedScale: 0.97, sheetDurationMs: 300 } as const;
