import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AmountText, BottomSheet, Notice, useSheet} from '../../components';
import {CustomerAmountRow} from '../../components/customers/CustomerAmountRow';
import {useLocalQuery} from '../../hooks/useLocalQuery';
import {listHeldPayments} from '../../services/database/queries/heldPayments';
import {HeldPaymentDetails} from './HeldPaymentDetails';

/** Counts the facility's payments awaiting approval, and leads to the customer of each. */
export function PendingPaymentsNotice() {
  const {t} = useTranslation('ledger');
  const navigation = useNavigation();
  const sheet = useSheet();
  const {data: payments = []} = useLocalQuery(['pendingPayments'], reader =>
    listHeldPayments(reader, 'pending'),
  );
  const summary = t('held.pendingNotice', {count: payments.length});

  function openCustomer(customerId: string) {
    sheet.closeAndRun(() =>
      navigation.navigate('CustomerDetail', {customerId}),
    );
  }

  return (
    <>
      {payments.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={summary}
          onPress={sheet.open}
        />
      )}
      <BottomSheet
        {...sheet.props}
        title={t('held.listTitle')}
        subtitle={summary}
        layout="flush">
        {payments.map(payment => (
          <CustomerAmountRow
            key={payment.id}
            name={payment.customerName}
            subtitle={<HeldPaymentDetails payment={payment} />}
            trailing={<AmountText amountMinor={-payment.amountMinor} />}
            onPress={() => openCustomer(payment.customerId)}
          />
        ))}
      </BottomSheet>
    </>
  );
}
