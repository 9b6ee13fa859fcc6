import { type ColorName, darkColors, lightColors, tones } from '../tokens';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accent', 'gain', 'loss', 'warning'];
const SURFACES: ColorName[] = ['background', 'panel', 'input'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    SURFACES.map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_, colors) => {
  test.each(COLOR_PAIRS)('$foreground on $background has a contrast of 4.5 or more', (pair) => {
    expect(
      computeContrast(colors[pair.foreground], colors[pair.background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
