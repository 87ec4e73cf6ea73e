import {createContext, useContext, type PropsWithChildren} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useIsCompactWidth} from '../../hooks/useIsCompactWidth';
import {makeStyles, RADII, SIZES, useColors, type ColorName} from '../../theme';
import {Icon, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {TouchTarget} from './TouchTarget';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'accent',
  destructive: 'onPrimary',
  outline: 'accent',
  text: 'accent',
} satisfies Record<string, ColorName>;

const IsInButtonRowContext = createContext(false);

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** `outline` is a small pill and `text` a link; the others are 50 high. */
  variant?: keyof typeof LABEL_COLORS;
  labelColor?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  labelColor = LABEL_COLORS[variant],
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibleName = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isInButtonRow = useContext(IsInButtonRowContext);
  const isSmall = variant === 'outline' || variant === 'text';
  const isStretched = isInButtonRow && !isSmall;
  // Two buttons share a narrow row only without icons.
  const showsIcons = !(useIsCompactWidth() && isStretched);
  const iconSize = isSmall ? 18 : 20;

  return (
    <TouchTarget
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.target, isStretched && styles.stretched, style]}>
      <View
        style={[
          styles.surface,
          isStretched && styles.stretchedSurface,
          styles[variant],
        ]}>
        <View style={[styles.content, isBusy && styles.invisible]}>
          {showsIcons && icon && (
            <Icon name={icon} size={iconSize} color={labelColor} />
          )}
          <Text
            variant={isSmall ? 'body' : 'bodyLarge'}
            weight="medium"
            color={labelColor}
            align="center"
            style={styles.label}>
            {label}
          </Text>
          {showsIcons && trailingIcon && (
            <Icon name={trailingIcon} size={iconSize} color={labelColor} />
          )}
        </View>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            color={colors[labelColor]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </TouchTarget>
  );
}

/** Sets buttons side by side, and stacks those whose labels do not fit. */
export function ButtonRow({children}: PropsWithChildren) {
  const styles = useStyles();
  return (
    <IsInButtonRowContext value>
      <View style={styles.buttonRow}>{children}</View>
    </IsInButtonRowContext>
  );
}

/** A wrapping row of pills. It offsets the margin that their touch targets add. */
export function PillRow({children}: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.pillRow}>{children}</View>;
}

const useStyles = makeStyles(({colors, spacing}) => ({
  target: {justifyContent: 'center', maxWidth: '100%'},
  stretched: {flexGrow: 1, minWidth: '30%'},
  surface: {
    justifyContent: 'center',
    minHeight: SIZES.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: RADII.control,
  },
  stretchedSurface: {paddingHorizontal: 10},
  primary: {backgroundColor: colors.primary},
  tonal: {backgroundColor: colors.accentTint},
  destructive: {backgroundColor: colors.destructive},
  outline: {
    minHeight: SIZES.pill,
    paddingHorizontal: spacing.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: {minHeight: SIZES.pill, paddingHorizontal: 0},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  invisible: {opacity: 0},
  label: {flexShrink: 1},
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  pillRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: (SIZES.pill - SIZES.touchTarget) / 2,
  },
}));
