import {makeStyles, RADII, type ColorName} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {TouchTarget} from './TouchTarget';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <TouchTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon name={icon} color={color} />
    </TouchTarget>
  );
}

const useStyles = makeStyles({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
