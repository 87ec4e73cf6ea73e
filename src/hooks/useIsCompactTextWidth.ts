import {useWindowDimensions} from 'react-native';

const COMPACT_TEXT_WIDTH_LIMIT = 280;

/** True when the font scale is so large for the window that a long word of a name needs most of a row. */
export function useIsCompactTextWidth(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < COMPACT_TEXT_WIDTH_LIMIT;
}
