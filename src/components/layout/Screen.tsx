import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useActionBarRegistration} from '../../context/ActionBarContext';
import {makeStyles, SIZES, SPACING, useColors} from '../../theme';
import {ButtonRow} from '../controls/Button';
import {ErrorNotice} from '../display/Notice';
import {KeyboardAvoider} from './KeyboardAvoider';

/** The height at the bottom of the content that the floating button and the home bar cover. */
const CoveredHeightContext = createContext(0);

export interface ScreenLayoutProps extends PropsWithChildren {
  header?: ReactNode;
  /** The buttons of the bottom action bar. */
  actions?: ReactNode;
  /** A failed action's error, shown above `actions`. */
  error?: unknown;
  floatingButton?: ReactNode;
  background?: 'background' | 'card';
}

function ActionBar({
  actions,
  error,
}: Pick<ScreenLayoutProps, 'actions' | 'error'>) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  const [height, setHeight] = useState(0);
  useActionBarRegistration(height);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.actionBar, {paddingBottom}]}>
      <ErrorNotice error={error} />
      <ButtonRow>{actions}</ButtonRow>
    </View>
  );
}

/** The frame of every screen. It handles the safe areas and the keyboard, and does not scroll. */
export function Screen({
  header,
  actions,
  error,
  floatingButton,
  background = 'background',
  children,
}: ScreenLayoutProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[background];
  const insets = useSafeAreaInsets();
  const coveredHeight =
    (actions ? 0 : insets.bottom) +
    (floatingButton ? SIZES.floatingButton + SPACING.lg : 0);

  return (
    <KeyboardAvoider
      style={[
        styles.fill,
        {backgroundColor, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {header ?? <View style={{height: insets.top}} />}
      <View style={styles.fill}>
        <CoveredHeightContext value={coveredHeight}>
          {children}
        </CoveredHeightContext>
        {floatingButton}
      </View>
      {actions ? <ActionBar actions={actions} error={error} /> : null}
    </KeyboardAvoider>
  );
}

/**
 * Returns the props for a screen's `FlatList` or `SwipeListView`: the page margins, space for
 * the floating button, and keyboard handling. Call it in a component inside `Screen`.
 */
export function useScreenListProps({hasCardGap = true} = {}) {
  const styles = useStyles();
  const paddingBottom = useContext(CoveredHeightContext) + SPACING.md;
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      hasCardGap && styles.cardGap,
      {paddingBottom},
    ],
  } satisfies ScrollViewProps;
}

/** A scrolling column of cards inside `Screen`. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps) {
  const listProps = useScreenListProps();
  return (
    <ScrollView
      {...listProps}
      {...scrollViewProps}
      contentContainerStyle={[
        listProps.contentContainerStyle,
        contentContainerStyle,
      ]}
    />
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  fill: {flex: 1},
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: SIZES.cardGap,
  },
  cardGap: {gap: SIZES.cardGap},
  actionBar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
