import {createTheme, type ThemeMode} from '@rneui/themed';
import type {Language} from '../types/entities';
import {DARK_COLORS, LIGHT_COLORS, type Palette} from './colors';
import {RADII, SPACING} from './dimensions';
import {createTypography, type Typography} from './typography';

declare module '@rneui/themed' {
  export interface Colors extends Palette {}

  export interface Theme {
    typography: Typography;
  }
}

export function createAppTheme(mode: ThemeMode, language: Language) {
  return createTheme({
    mode,
    lightColors: LIGHT_COLORS,
    darkColors: DARK_COLORS,
    spacing: SPACING,
    typography: createTypography(language),
    components: {
      Divider: (_props, {colors}) => ({color: colors.border, width: 1}),
      LinearProgress: (_props, {colors}) => ({
        color: colors.primary,
        trackColor: colors.neutralTint,
        style: {height: 6, borderRadius: RADII.pill},
      }),
      Skeleton: (_props, {colors}) => ({
        style: {backgroundColor: colors.input, borderRadius: RADII.tile},
        skeletonStyle: {backgroundColor: colors.border},
      }),
    },
  });
}
