import {useTheme} from '@rneui/themed';
import type {Palette, Tone} from './colors';

export function useColors(): Palette {
  return useTheme().theme.colors;
}

/** Returns the background style that pairs with text in `tone`. */
export function useTintStyle(tone: Tone) {
  return {backgroundColor: useColors()[`${tone}Tint`]};
}
