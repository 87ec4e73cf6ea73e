import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS, useColors} from '../theme';
import {CardamomPods} from './CardamomPods';

const BLUE = LIGHT_COLORS.primary;
const LIGHT_BLUE = LIGHT_COLORS.primaryMuted;
const WHITE = LIGHT_COLORS.fixedWhite;
const GREEN = '#7cb342';
const LIGHT_GREEN = '#8bc34a';

const CLOUD_OUTLINE =
  'M48 98a20 20 0 0 1-2-40a27 27 0 0 1 52 4a18 18 0 0 1 0 36Z';

function Stroke({
  d,
  color,
  width = 4,
}: {
  d: string;
  color: string;
  width?: number;
}) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function GreenPods({transform}: {transform: string}) {
  return (
    <CardamomPods
      centerFill={GREEN}
      sideFill={LIGHT_GREEN}
      transform={transform}
    />
  );
}

const DRAWINGS = {
  lots: (
    <>
      <GreenPods transform="translate(72 92)" />
      <Path d="M30 82h84l-8 22q-1.5 4-6 4H44q-4.5 0-6-4Z" fill={BLUE} />
    </>
  ),
  people: (
    <>
      <Circle cx={94} cy={59} r={12} fill={LIGHT_GREEN} />
      <Path d="M72 98a22 22 0 0 1 44 0q0 4-4 4H72Z" fill={GREEN} />
      <Circle cx={60} cy={52} r={16} fill={BLUE} />
      <Path d="M30 102a30 28 0 0 1 60 0q0 5-5 5H35q-5 0-5-5Z" fill={BLUE} />
    </>
  ),
  ledger: (
    <>
      <Rect x={39} y={30} width={66} height={84} rx={8} fill={BLUE} />
      <Rect x={45} y={38} width={54} height={70} rx={4} fill={WHITE} />
      <Rect x={58} y={25} width={28} height={16} rx={5} fill={GREEN} />
      <Stroke
        d="M54 56h18M82 56h8M54 69h14M82 69h8M54 82h18M82 82h8"
        color={LIGHT_BLUE}
      />
      <Stroke d="M74 97h16" color={GREEN} />
    </>
  ),
  chart: (
    <>
      <Rect x={38} y={72} width={18} height={28} rx={4} fill={LIGHT_BLUE} />
      <Rect x={63} y={56} width={18} height={44} rx={4} fill={BLUE} />
      <Rect x={88} y={38} width={18} height={62} rx={4} fill={GREEN} />
      <Stroke d="M34 107h76" color={BLUE} />
    </>
  ),
  printer: (
    <>
      <Rect x={32} y={66} width={80} height={42} rx={10} fill={BLUE} />
      <Path d="M48 80V30l6 4l6-4l6 4l6-4l6 4l6-4l6 4l6-4v50Z" fill={WHITE} />
      <Stroke d="M58 47h28M58 57h28M58 67h16M43 80h58" color={LIGHT_BLUE} />
      <Circle cx={99} cy={96} r={4} fill={LIGHT_GREEN} />
    </>
  ),
  search: (
    <>
      <Circle
        cx={66}
        cy={66}
        r={28}
        fill={WHITE}
        stroke={BLUE}
        strokeWidth={8}
      />
      <GreenPods transform="translate(66 82) scale(0.5)" />
      <Stroke d="M88 88l18 18" color={BLUE} width={10} />
    </>
  ),
  synced: (
    <>
      <Path d={CLOUD_OUTLINE} fill={BLUE} />
      <Stroke d="M59 73l9 9l17-18" color={WHITE} width={6} />
    </>
  ),
  offline: (
    <>
      <Path d={CLOUD_OUTLINE} fill={LIGHT_BLUE} />
      <Stroke d="M40 38l66 70" color={BLUE} width={7} />
    </>
  ),
  warning: (
    <>
      <Path
        d="M72 38l35 60H37Z"
        fill={BLUE}
        stroke={BLUE}
        strokeWidth={12}
        strokeLinejoin="round"
      />
      <Stroke d="M72 58v19" color={WHITE} width={7} />
      <Circle cx={72} cy={90} r={4} fill={WHITE} />
    </>
  ),
  deleted: (
    <>
      <Path d="M46 56h52l-4 48q-.5 6-7 6H57q-6.5 0-7-6Z" fill={BLUE} />
      <Stroke d="M43 46h58M63 45v-9h18v9" color={GREEN} width={6} />
      <Stroke d="M64 69v28M80 69v28" color={WHITE} />
    </>
  ),
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  size = 144,
}: {
  name: IllustrationName;
  size?: number;
}) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 144 144" aria-hidden>
      <Circle cx={72} cy={72} r={72} fill={colors.accentTint} />
      {DRAWINGS[name]}
    </Svg>
  );
}
