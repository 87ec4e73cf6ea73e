import {G, Path} from 'react-native-svg';

const POD_OUTLINE = 'M0 0C-19-14-21-50 0-65C21-50 19-14 0 0Z';
const POD_RIBS = 'M0-3C-7.5-20-7.5-46 0-62C7.5-46 7.5-20 0-3Z';

function Pod({fill, transform}: {fill: string; transform?: string}) {
  return (
    <G transform={transform}>
      <Path d={POD_OUTLINE} fill={fill} />
      <Path
        d={POD_RIBS}
        fill="none"
        stroke="#33691e"
        strokeOpacity={0.45}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
    </G>
  );
}

interface CardamomPodsProps {
  centerFill: string;
  sideFill: string;
  transform: string;
}

/** Three pods, 65 units high, that fan upwards from the origin. */
export function CardamomPods({
  centerFill,
  sideFill,
  transform,
}: CardamomPodsProps) {
  return (
    <G transform={transform}>
      <Pod
        fill={sideFill}
        transform="translate(-3 -2) rotate(-32) scale(0.8)"
      />
      <Pod fill={sideFill} transform="translate(3 -2) rotate(32) scale(0.8)" />
      <Pod fill={centerFill} />
    </G>
  );
}
