import {Divider} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppMark} from '../assets/AppMark';
import {
  Avatar,
  Icon,
  ListRow,
  Notice,
  Span,
  Text,
  TouchTarget,
} from '../components';
import {useFacilityProfile} from '../context/FacilityContext';
import {formatCount} from '../domain/numberFormatting';
import {formatPhone} from '../domain/phone';
import {useIsCompactHeight} from '../hooks/useIsCompactHeight';
import {useLastSyncText} from '../hooks/useLastSyncText';
import {useLocalQuery} from '../hooks/useLocalQuery';
import {useSyncSummary} from '../hooks/useSyncSummary';
import {countActiveLots} from '../services/database/queries/lots';
import {makeStyles, RADII} from '../theme';
import {DRAWER_ICONS, DRAWER_ROUTES, type DrawerRouteName} from './drawerItems';

export type DrawerDestination = DrawerRouteName | 'Outbox' | 'Account';

interface DrawerItemProps {
  routeName: DrawerRouteName;
  isActive: boolean;
  count?: number;
  onPress(): void;
}

function DrawerItem({
  routeName,
  isActive,
  count = 0,
  onPress,
}: DrawerItemProps) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  const label = t(`routes.${routeName}`);
  const detailColor = isActive ? 'accent' : 'secondaryText';
  return (
    <TouchTarget
      role="menuitem"
      aria-label={label}
      aria-selected={isActive}
      feedback="highlight"
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}>
      <Icon name={DRAWER_ICONS[routeName]} color={detailColor} />
      <Text
        variant="heading"
        weight="medium"
        color={isActive ? 'accent' : 'text'}
        style={styles.fill}>
        {label}
      </Text>
      {count > 0 && (
        <Text weight="medium" color={detailColor}>
          {formatCount(count)}
        </Text>
      )}
    </TouchTarget>
  );
}

interface DrawerMenuProps {
  activeRouteName: string | undefined;
  onSelect(destination: DrawerDestination): void;
}

export function DrawerMenu({activeRouteName, onSelect}: DrawerMenuProps) {
  const {t} = useTranslation(['navigation', 'common']);
  const styles = useStyles();
  const isCompactHeight = useIsCompactHeight();
  const insets = useSafeAreaInsets();
  const {facility, member} = useFacilityProfile();
  const {tone, icon, title} = useSyncSummary();
  const lastSyncText = useLastSyncText();
  const {data: countsByStage = {}} = useLocalQuery(
    ['activeLotCounts'],
    countActiveLots,
  );
  const activeLotCount = Object.values(countsByStage).reduce(
    (sum, count) => sum + count,
    0,
  );

  return (
    <View
      style={[
        styles.fill,
        {
          marginTop: insets.top,
          marginBottom: insets.bottom,
          marginLeft: insets.left,
        },
      ]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <AppMark size={48} />
          <View style={styles.fill}>
            <Text variant="rowTitle" weight="bold" numberOfLines={2}>
              {facility.name}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {facility.place} · {t(`common:roles.${member.role}`)}
            </Text>
          </View>
        </View>
        <Divider />
        <View
          role="menu"
          style={[styles.items, !isCompactHeight && styles.spacedItems]}>
          {DRAWER_ROUTES[member.role].map(routeName => (
            <DrawerItem
              key={routeName}
              routeName={routeName}
              isActive={routeName === activeRouteName}
              count={routeName === 'Lots' ? activeLotCount : undefined}
              onPress={() => onSelect(routeName)}
            />
          ))}
        </View>
        <View style={styles.syncNotice}>
          <Notice
            tone={tone}
            icon={icon}
            title={isCompactHeight ? undefined : title}
            message={isCompactHeight ? title : lastSyncText}
            onPress={() => onSelect('Outbox')}
          />
        </View>
      </ScrollView>
      <Divider />
      <ListRow
        title={member.name || formatPhone(member.phone)}
        titleLineCount={1}
        subtitle={<Span variant="small">{t('accountHint')}</Span>}
        leading={<Avatar name={member.name} />}
        trailing={<Icon name="chevron-right" size={20} />}
        style={styles.account}
        onPress={() => onSelect('Account')}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors, spacing}) => ({
  fill: {flex: 1},
  content: {flexGrow: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 20,
    paddingVertical: spacing.lg,
  },
  items: {flexGrow: 1, padding: spacing.sm},
  spacedItems: {gap: spacing.xs, paddingTop: spacing.md},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: RADII.pill,
  },
  activeItem: {backgroundColor: colors.accentTint},
  syncNotice: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  account: {paddingRight: spacing.xl},
}));
