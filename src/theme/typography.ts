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

const LATIN_METRICS = {lineHeightRatio: 1.38, titleSize: 20, largeBodySize: 16};
// These scripts have marks above and below the line, and long words that must fit one line.
const INDIC_METRICS = {lineHeightRatio: 1.5, titleSize: 18, largeBodySize: 15};

export function createTypography(language: Language) {
  const {lineHeightRatio, titleSize, largeBodySize} =
    language === 'en' ? LATIN_METRICS : INDIC_METRICS;
  const createStyle = (fontSize: number, weight: FontWeightName) =>
    ({
      fontSize,
      fontWeight: FONT_WEIGHTS[weight],
      fontVariant: ['tabular-nums'],
      lineHeight: Math.round(fontSize * lineHeightRatio),
    }) satisfies TextStyle;

  return {
    display: createStyle(34, 'bold'),
    headline: createStyle(24, 'bold'),
    title: createStyle(titleSize, 'bold'),
    heading: createStyle(15, 'bold'),
    rowTitle: createStyle(largeBodySize, 'medium'),
    bodyLarge: createStyle(largeBodySize, 'regular'),
    body: createStyle(14, 'regular'),
    label: createStyle(13, 'medium'),
    caption: createStyle(13, 'regular'),
    small: createStyle(12, 'regular'),
  };
}

export type Typography = ReturnType<typeof createTypography>;
export type TextVariant = keyof Typography;
