import {useWindowDimensions} from 'react-native';

const COMPACT_WIDTH_LIMIT = 360;

/** True on narrow devices, where controls shrink to stay side by side. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH_LIMIT;
}
