import {
  DARK_COLORS,
  LIGHT_COLORS,
  TONES,
  type ColorName,
} from '../../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;

type ColorPair = [text: ColorName, background: ColorName];

const SURFACES = ['background', 'card', 'input'] as const;
const TEXT_COLORS = ['text', 'secondaryText', ...TONES] as const;
const COLOR_PAIRS: ColorPair[] = [
  ...SURFACES.flatMap(surface =>
    TEXT_COLORS.map((text): ColorPair => [text, surface]),
  ),
  ...TONES.map((tone): ColorPair => [tone, `${tone}Tint`]),
  ['text', 'accentTint'],
  ['text', 'neutralTint'],
  ['secondaryText', 'neutralTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['onPrimary', 'nestedHeader'],
  ['onPrimary', 'toast'],
  ['toastAction', 'toast'],
];

/** WCAG 2's relative luminance of `#rrggbb`. */
function calculateLuminance(color: string) {
  const readChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function calculateContrastRatio(colors: string[]) {
  const luminances = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])(
  'every %s text colour has a contrast of 4.5 on its backgrounds',
  (_mode, palette) => {
    const failingPairs = COLOR_PAIRS.filter(
      pair =>
        calculateContrastRatio(pair.map(name => palette[name])) <
        MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);
