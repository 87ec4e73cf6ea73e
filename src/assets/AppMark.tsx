import Svg, {Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../theme';
import {CardamomPods} from './CardamomPods';

export function AppMark({size}: {size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={25} fill={LIGHT_COLORS.primary} />
      <CardamomPods
        centerFill="#dcedc8"
        sideFill="#9ccc65"
        transform="translate(50 81)"
      />
    </Svg>
  );
}
