import type {PropsWithChildren, ReactNode} from 'react';
import {Animated, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, RADII, SPACING} from '../../theme';
import {ButtonRow} from '../controls/Button';
import {ErrorNotice} from '../display/Notice';
import {Text} from '../display/Text';
import {SlidingModal, type OverlayProps} from './SlidingModal';
import {useDragToClose} from './useDragToClose';

export interface BottomSheetProps extends OverlayProps, PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Leaves `title` to screen readers, for content that draws its own. */
  isTitleHidden?: boolean;
  /** Buttons that stay visible under the scrolling content. */
  actions?: ReactNode;
  /** A failed action's error, shown above `actions`. */
  error?: unknown;
  /**
   * `padded` and `flush` scroll, with and without side margins.
   * `list` takes the full height and does not scroll, for a child `FlatList`.
   */
  layout?: 'padded' | 'flush' | 'list';
}

/** Sibling sheets open one at a time. To open a sheet over another, render it as a child. */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  isTitleHidden = false,
  actions,
  error,
  layout = 'padded',
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {dragHandlers, dragStyle} = useDragToClose(onClose);
  const heightStyle =
    layout === 'list' ? styles.fullHeight : styles.contentHeight;

  return (
    <SlidingModal
      isOpen={isOpen}
      onClose={onClose}
      label={title}
      edge="bottom"
      panelStyle={[heightStyle, {marginTop: insets.top + SPACING.xl}]}>
      <Animated.View
        style={[
          styles.sheet,
          heightStyle,
          dragStyle,
          {paddingBottom: insets.bottom + SPACING.md},
        ]}>
        <View style={styles.header} {...dragHandlers}>
          <View style={styles.handle} />
          {!isTitleHidden && (
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {layout === 'list' ? (
          <View style={styles.fullHeight}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout === 'padded' && styles.paddedContent}>
            {children}
          </ScrollView>
        )}
        {actions ? (
          <View style={styles.footer}>
            <ErrorNotice error={error} />
            <ButtonRow>{actions}</ButtonRow>
          </View>
        ) : null}
      </Animated.View>
    </SlidingModal>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  fullHeight: {flex: 1},
  contentHeight: {flexShrink: 1},
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  paddedContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
}));
