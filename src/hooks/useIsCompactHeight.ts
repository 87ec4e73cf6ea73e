import {useWindowDimensions} from 'react-native';

const COMPACT_HEIGHT_LIMIT = 700;

/** True on small devices, where decoration shrinks to leave space for the content. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
