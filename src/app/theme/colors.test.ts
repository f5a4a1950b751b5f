import { gradients } from './colors';
import { darkTheme, lightTheme } from './themes';

const TINTED_TONES = ['brand', 'warning', 'danger', 'info', 'live'];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds, minRatio = 4.5) {
  return foregrounds.flatMap(foreground =>
    backgrounds
      .filter(
        background => calculateContrastRatio(foreground, background) < minRatio,
      )
      .map(background => `${foreground} on ${background}`),
  );
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  it('has 4.5:1 text on every surface', () => {
    const textColors = [
      colors.text,
      colors.textSecondary,
      ...TINTED_TONES.map(tone => tones[tone].foreground),
    ];

    expect(
      findLowContrastPairs(textColors, [
        colors.page,
        colors.surface,
        colors.surfaceInset,
      ]),
    ).toEqual([]);
  });

  it.each(Object.keys(tones))('has 4.5:1 text on the %s tint', tone => {
    expect(
      calculateContrastRatio(tones[tone].foreground, tones[tone].background),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has 4.5:1 body text on tinted cards', () => {
    const tints = TINTED_TONES.map(tone => tones[tone].background);

    expect(
      findLowContrastPairs([colors.text, colors.textSecondary], tints),
    ).toEqual([]);
  });

  it('has 4.5:1 text on fills and gradient stops', () => {
    const fills = [
      colors.brand,
      colors.dangerFill,
      ...gradients.header,
      ...gradients.button,
      ...gradients.live,
    ];

    expect(findLowContrastPairs([colors.onBrand], fills)).toEqual([]);
  });

  it('has 3:1 control outlines on a card', () => {
    expect(
      findLowContrastPairs(
        [colors.borderStrong, colors.brandBorder],
        [colors.surface],
        3,
      ),
    ).toEqual([]);
  });
});
