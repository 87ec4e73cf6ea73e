import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Divider} from '@rneui/themed';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppearance} from '../../context/AppearanceContext';
import {useOpenDrawer} from '../../context/DrawerContext';
import {
  makeStyles,
  SIZES,
  SPACING,
  useColors,
  type ColorName,
} from '../../theme';
import type {Language} from '../../types/entities';
import {IconButton, type IconButtonProps} from '../controls/IconButton';
import {Text} from '../display/Text';
import {useAndroidBackButton} from './useAndroidBackButton';

const MAX_HEADER_FONT_SCALE = 1.3;
// The width of a title's average character, rounded up, at a font scale of 1.
const TITLE_CHARACTER_WIDTHS: Record<Language, number> = {
  en: 11,
  ml: 15,
  ta: 15,
};

type HeaderColors = Record<
  'background' | 'title' | 'subtitle' | 'icon',
  ColorName
>;

const DRAWER_COLORS: HeaderColors = {
  background: 'card',
  title: 'accent',
  subtitle: 'secondaryText',
  icon: 'text',
};
const NESTED_COLORS: HeaderColors = {
  background: 'nestedHeader',
  title: 'onPrimary',
  subtitle: 'onPrimary',
  icon: 'onPrimary',
};

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so an action can be conditional. */
  actions?: (IconButtonProps | false)[];
}

interface HeaderBarProps extends HeaderProps {
  leadingAction: IconButtonProps;
  headerColors: HeaderColors;
}

/** A title that may not fit one line, such as an estate's name or a translation, gets smaller type. */
function useIsTitleLong(title: string, buttonCount: number): boolean {
  const {language} = useAppearance();
  const {width, fontScale} = useWindowDimensions();
  const titleWidth =
    title.length *
    TITLE_CHARACTER_WIDTHS[language] *
    Math.min(fontScale, MAX_HEADER_FONT_SCALE);
  return titleWidth > width - buttonCount * SIZES.touchTarget - SPACING.lg;
}

function HeaderBar({
  title,
  subtitle,
  actions = [],
  leadingAction,
  headerColors,
  children,
}: HeaderBarProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[headerColors.background];
  const isTitleLong = useIsTitleLong(
    title,
    [leadingAction, ...actions].filter(Boolean).length,
  );
  const {top} = useSafeAreaInsets();
  return (
    <View style={{backgroundColor, paddingTop: top}}>
      <View style={styles.bar}>
        <IconButton color={headerColors.icon} {...leadingAction} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isTitleLong ? 'rowTitle' : 'title'}
            weight="bold"
            color={headerColors.title}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              color={headerColors.subtitle}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions.map(
          action =>
            action && (
              <IconButton
                key={action.label}
                color={headerColors.icon}
                {...action}
              />
            ),
        )}
      </View>
      {children}
    </View>
  );
}

/** The header of a drawer destination. `children` are its search field and filters. */
export function DrawerHeader({children, ...headerProps}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const openDrawer = useOpenDrawer();
  return (
    <HeaderBar
      headerColors={DRAWER_COLORS}
      leadingAction={{
        icon: 'menu',
        label: t('actions.openMenu'),
        onPress: openDrawer,
      }}
      {...headerProps}>
      {children ? <View style={styles.tools}>{children}</View> : <Divider />}
    </HeaderBar>
  );
}

interface NestedHeaderProps extends HeaderProps {
  /** Forms use `close`. */
  backIcon?: 'arrow-left' | 'close';
  /** Also handles Android's back button. Defaults to going back one screen. */
  onBack?(): void;
}

/** The header of a pushed screen. `children` are its search field and filters. */
export function NestedHeader({
  backIcon = 'arrow-left',
  onBack,
  children,
  ...headerProps
}: NestedHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useAndroidBackButton(isFocused ? onBack : undefined);
  return (
    <HeaderBar
      headerColors={NESTED_COLORS}
      leadingAction={{
        icon: backIcon,
        label: t(backIcon === 'close' ? 'actions.close' : 'actions.back'),
        onPress: onBack ?? navigation.goBack,
      }}
      {...headerProps}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children ? (
        <View style={[styles.tools, styles.nestedTools]}>{children}</View>
      ) : null}
    </HeaderBar>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.header,
    paddingHorizontal: spacing.xs,
  },
  titles: {flex: 1, padding: spacing.xs},
  subtitle: {marginTop: -3},
  tools: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  nestedTools: {paddingTop: 10},
}));
