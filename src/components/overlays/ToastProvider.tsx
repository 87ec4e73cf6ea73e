import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMaxActionBarHeight} from '../../context/ActionBarContext';
import {
  ToastContext,
  type ShowToast,
  type ToastOptions,
} from '../../context/ToastContext';
import {makeStyles, RADII, SHADOWS, SIZES, SPACING} from '../../theme';
import {Button} from '../controls/Button';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';
import {KeyboardAvoider} from '../layout/KeyboardAvoider';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

interface Toast extends ToastOptions {
  message: string;
}

function ToastView({toast, onHide}: {toast: Toast; onHide(): void}) {
  const styles = useStyles();
  const floatingButtonTop =
    useSafeAreaInsets().bottom + SPACING.lg + SIZES.floatingButton;
  const marginBottom =
    Math.max(floatingButtonTop, useMaxActionBarHeight()) + SPACING.md;
  const {message, action, isError} = toast;
  return (
    <View
      role="status"
      style={[styles.toast, !action && styles.passive, {marginBottom}]}>
      <View style={styles.content}>
        <Icon
          name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
          size={20}
          color="onPrimary"
        />
        <Text color="onPrimary" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          labelColor="toastAction"
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastProvider({children}: PropsWithChildren) {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, options) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({message, ...options});
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const duration =
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoider style={styles.layer}>
        {toast && <ToastView toast={toast} onHide={() => setToast(null)} />}
      </KeyboardAvoider>
    </ToastContext>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  // An action that does not fit beside the message moves under it.
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  passive: {pointerEvents: 'none'},
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.md,
    minHeight: SIZES.touchTarget,
  },
  message: {flexShrink: 1, paddingVertical: spacing.md},
}));
