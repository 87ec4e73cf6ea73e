import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice, OutboxBanner, Screen, useSheet} from '../../components';
import {CustomerLoader} from '../../components/customers/CustomerLoader';
import {ReadyLotsNotice} from '../../components/customers/ReadyLotsNotice';
import {PickupSheet} from '../../components/pickup/PickupSheet';
import {usePermissions} from '../../context/FacilityContext';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import type {ScreenProps} from '../../types/navigation';
import {DismissalCards} from '../ledger/DismissedPayments';
import {PendingPaymentCard} from '../ledger/PendingPaymentCard';
import {CustomerActivityList} from './CustomerActivityList';
import {CustomerHeader} from './CustomerHeader';
import {CustomerSummaryCard} from './CustomerSummaryCard';

function LedgerActions({customerId}: {customerId: string}) {
  const {t} = useTranslation('ledger');
  const navigation = useNavigation();
  const {isOwner} = usePermissions();
  return (
    <>
      {isOwner && (
        <Button
          variant="tonal"
          label={t('adjustment.title')}
          onPress={() => navigation.navigate('Adjustment', {customerId})}
        />
      )}
      <Button
        icon="cash-plus"
        label={t('payment.title')}
        onPress={() => navigation.navigate('Payment', {customerId})}
      />
    </>
  );
}

function CustomerDetailContent({detail}: {detail: CustomerDetail}) {
  const {customer, readyLots, pendingHeldPayments} = detail;
  const {t} = useTranslation('customers');
  const {canRecordPayments} = usePermissions();
  const pickupSheet = useSheet();
  return (
    <Screen
      header={<CustomerHeader detail={detail} />}
      actions={canRecordPayments && <LedgerActions customerId={customer.id} />}>
      <OutboxBanner />
      <CustomerActivityList detail={detail}>
        {customer.anonymised && (
          <Notice
            tone="neutral"
            icon="account-off-outline"
            message={t('detail.anonymised')}
          />
        )}
        <CustomerSummaryCard detail={detail} />
        <ReadyLotsNotice readyLots={readyLots} onPress={pickupSheet.open} />
        <DismissalCards customerId={customer.id} />
        {pendingHeldPayments.map(payment => (
          <PendingPaymentCard key={payment.id} payment={payment} />
        ))}
      </CustomerActivityList>
      <PickupSheet {...pickupSheet.props} customerId={customer.id} />
    </Screen>
  );
}

export function CustomerDetailScreen({route}: ScreenProps<'CustomerDetail'>) {
  return (
    <CustomerLoader customerId={route.params.customerId}>
      {detail => <CustomerDetailContent detail={detail} />}
    </CustomerLoader>
  );
}
