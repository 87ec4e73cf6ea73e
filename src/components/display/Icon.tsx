import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {View} from 'react-native';
import {
  makeStyles,
  RADII,
  useColors,
  useTintStyle,
  type ColorName,
  type Tone,
} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({name, size = 24, color = 'secondaryText'}: IconProps) {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon on a tinted circle of diameter `size`. */
export function IconBadge({name, size = 40, tone = 'accent'}: IconBadgeProps) {
  const styles = useStyles();
  const tintStyle = useTintStyle(tone);
  return (
    <View style={[styles.badge, tintStyle, {width: size, height: size}]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const useStyles = makeStyles({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
