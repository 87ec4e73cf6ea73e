import type {TextStyle} from 'react-native';
import type {Language} from '../types/entities';

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  bold: '700',
} as const;

export type FontWeightName = keyof typeof FONT_WEIGHTS;

/** The largest system font scale that text follows. */
export const MAX_FONT_SCALE = 2;

// Malayalam and Tamil place vowel signs and conjuncts above and below the line.
const LINE_HEIGHT_RATIOS: Record<Language, number> = {
  en: 1.38,
  ml: 1.5,
  ta: 1.5,
};

export function createTypography(language: Language) {
  const createStyle = (fontSize: number, weight: FontWeightName) =>
    ({
      fontSize,
      fontWeight: FONT_WEIGHTS[weight],
      fontVariant: ['tabular-nums'],
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[language]),
    }) satisfies TextStyle;

  return {
    display: createStyle(34, 'bold'),
    headline: createStyle(24, 'bold'),
    title: createStyle(20, 'bold'),
    heading: createStyle(15, 'bold'),
    rowTitle: createStyle(16, 'medium'),
    bodyLarge: createStyle(16, 'regular'),
    body: createStyle(14, 'regular'),
    label: createStyle(13, 'medium'),
    caption: createStyle(13, 'regular'),
    small: createStyle(12, 'regular'),
  };
}

export type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
