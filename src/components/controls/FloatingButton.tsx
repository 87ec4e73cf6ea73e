import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, RADII, SHADOWS, SIZES} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {TouchTarget} from './TouchTarget';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  onPress(): void;
}

/** Pass it as the `floatingButton` of `Screen`, so that lists scroll clear of it. */
export function FloatingButton({
  label,
  icon = 'plus',
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <TouchTarget
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, {marginBottom: bottom}]}>
      <Icon name={icon} color="onPrimary" />
      <Text variant="rowTitle" color="onPrimary" style={styles.label}>
        {label}
      </Text>
    </TouchTarget>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: SIZES.floatingButton,
    maxWidth: '88%',
    paddingLeft: spacing.lg,
    paddingRight: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
  label: {flexShrink: 1},
}));
