import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, ListRow, RowGroup} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {HeldPaymentCard} from './HeldPaymentCard';
import {HeldPaymentDetails} from './HeldPaymentDetails';
import {useDismissedPayments} from './useDismissedPayments';

/** Tells the member who took a payment that it was dismissed, until they acknowledge it. */
export function DismissalCards({customerId}: {customerId?: string}) {
  const {t} = useTranslation('ledger');
  const {formatCustomerName} = useFormatters();
  const {unacknowledgedPayments, acknowledgeMutation} =
    useDismissedPayments(customerId);
  return unacknowledgedPayments.map(payment => (
    <HeldPaymentCard
      key={payment.id}
      payment={payment}
      explanation={t('held.dismissedHint', {
        name: formatCustomerName(payment.customerName),
      })}>
      <ErrorNotice error={acknowledgeMutation.error} />
      <Button
        variant="tonal"
        label={t('held.acknowledge')}
        isBusy={acknowledgeMutation.isPending}
        onPress={() => acknowledgeMutation.mutate(payment.id)}
      />
    </HeldPaymentCard>
  ));
}

/** The permanent record of a customer's dismissed payments. */
export function DismissedPaymentHistory({customerId}: {customerId: string}) {
  const {t} = useTranslation('ledger');
  const {formatAmount} = useFormatters();
  const {payments} = useDismissedPayments(customerId);
  if (payments.length === 0) {
    return null;
  }
  return (
    <RowGroup
      title={t('held.dismissedTitle')}
      footnote={t('held.dismissedFootnote')}>
      {payments.map(payment => (
        <ListRow
          key={payment.id}
          title={formatAmount(-payment.amountMinor)}
          titleColor="secondaryText"
          subtitle={<HeldPaymentDetails payment={payment} />}
        />
      ))}
    </RowGroup>
  );
}
