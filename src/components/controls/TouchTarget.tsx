import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {makeStyles, OPACITIES, SIZES} from '../../theme';

export interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  /** The pressed state: lower opacity, or an opaque grey background. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a pressed state and a minimum size of 48. */
export function TouchTarget({
  feedback = 'opacity',
  style,
  ...pressableProps
}: TouchTargetProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget},
  opacity: {opacity: OPACITIES.pressed},
  highlight: {backgroundColor: colors.neutralTint},
  disabled: {opacity: OPACITIES.disabled},
}));
