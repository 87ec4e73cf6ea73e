import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {makeStyles, type Tone} from '../../theme';
import {Button} from '../controls/Button';
import {IconBadge, type IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {BottomSheet} from './BottomSheet';
import type {OverlayProps} from './SlidingModal';

const MAX_MESSAGE_WIDTH = 304;

interface ConfirmationSheetProps extends OverlayProps, PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  confirmLabel: string;
  /** The caller closes the sheet, usually once the action has succeeded. */
  onConfirm(): void;
  cancelLabel?: string;
  /** Defaults to `onClose`. */
  onCancel?(): void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: unknown;
}

export function ConfirmationSheet({
  icon,
  isDestructive = false,
  tone = isDestructive ? 'error' : 'accent',
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  onCancel,
  isBusy,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  // On a short screen the badge would push `children` or large text out of view.
  const isBadgeHidden =
    useIsCompactHeight() && (Boolean(children) || fontScale > 1);
  return (
    <BottomSheet
      isTitleHidden
      actions={
        <>
          <Button
            variant="tonal"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onCancel ?? sheetProps.onClose}
            style={styles.button}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.button}
          />
        </>
      }
      {...sheetProps}>
      <View style={styles.summary}>
        {!isBadgeHidden && (
          <View style={styles.badge}>
            <IconBadge name={icon} tone={tone} size={64} />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {sheetProps.title}
        </Text>
        {message !== undefined && (
          <Text
            color="secondaryText"
            align="center"
            style={[styles.message, {maxWidth: MAX_MESSAGE_WIDTH * fontScale}]}>
            {message}
          </Text>
        )}
      </View>
      {children}
    </BottomSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {alignSelf: 'center', marginBottom: spacing.xs},
  message: {alignSelf: 'center', width: '100%'},
  button: {minWidth: '48%'},
}));
