import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {
  Button,
  DrawerHeader,
  EmptyState,
  ErrorNotice,
  ErrorState,
  OutboxBanner,
  Screen,
  ScreenScrollView,
  SkeletonState,
  useScreenListProps,
} from '../../components';
import {ReadyLotsNotice} from '../../components/customers/ReadyLotsNotice';
import {PushInvitation} from '../../components/push/PushInvitation';
import {useTappedLotNavigation} from '../../components/push/useTappedLotNavigation';
import {useFacility} from '../../context/FacilityContext';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {makeStyles, SIZES} from '../../theme';
import {useCustomerLots} from '../customers/useCustomerLots';
import {MyBalanceCard} from './MyBalanceCard';
import {MyLotCard} from './MyLotCard';
import {useOwnCustomerId} from './useOwnCustomerId';

function MyLotsSummary({customerId}: {customerId: string}) {
  const {t} = useTranslation('navigation');
  const styles = useStyles();
  const navigation = useNavigation();
  const {data: detail, error} = useCustomerDetail(customerId);
  if (!detail) {
    return <ErrorNotice error={error} />;
  }
  return (
    <View style={styles.summary}>
      <ReadyLotsNotice readyLots={detail.readyLots} />
      <MyBalanceCard balanceMinor={detail.balanceMinor}>
        <Button
          variant="text"
          label={t('routes.MyStatement')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('MyStatement')}
        />
      </MyBalanceCard>
      <PushInvitation />
    </View>
  );
}

function MyLotList() {
  const {t} = useTranslation('portal');
  const facility = useFacility();
  const customerId = useOwnCustomerId();
  const listProps = useScreenListProps();
  const refreshProps = usePullToRefresh();
  const {items, error, refetch, loadNextPage} = useCustomerLots(customerId);

  if (error) {
    return (
      <ScreenScrollView>
        <ErrorState error={error} onRetry={refetch} />
      </ScreenScrollView>
    );
  }
  if (!items) {
    return <SkeletonState />;
  }
  return (
    <FlatList
      {...listProps}
      {...refreshProps}
      data={items}
      renderItem={({item}) => <MyLotCard lot={item} />}
      ListHeaderComponent={<MyLotsSummary customerId={customerId} />}
      ListEmptyComponent={
        <EmptyState
          illustration="lots"
          title={t('lots.emptyTitle')}
          message={t('lots.emptyMessage', {facility: facility.name})}
        />
      }
      onEndReached={loadNextPage}
    />
  );
}

export function MyLotsScreen() {
  const {t} = useTranslation('navigation');
  const facility = useFacility();
  useTappedLotNavigation();
  return (
    <Screen
      header={
        <DrawerHeader title={t('routes.MyLots')} subtitle={facility.name} />
      }>
      <OutboxBanner />
      <MyLotList />
    </Screen>
  );
}

const useStyles = makeStyles({summary: {gap: SIZES.cardGap}});
