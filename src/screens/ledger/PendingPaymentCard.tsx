import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmationSheet,
  ErrorNotice,
  useSheet,
} from '../../components';
import {usePermissions} from '../../context/FacilityContext';
import {useToast} from '../../context/ToastContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {HeldPaymentListItem} from '../../services/database/queries/heldPayments';
import {reviewHeldPayment} from '../../services/repositories/ledgerRepository';
import {HeldPaymentCard} from './HeldPaymentCard';

/** A staff payment awaiting approval, which an owner can accept or dismiss. */
export function PendingPaymentCard({payment}: {payment: HeldPaymentListItem}) {
  const {t} = useTranslation('ledger');
  const {formatAmount, formatCustomerName} = useFormatters();
  const {isOwner} = usePermissions();
  const showToast = useToast();
  const dismissSheet = useSheet();
  const reviewMutation = useWriteMutation(
    (workspace, status: 'accepted' | 'dismissed') =>
      reviewHeldPayment(workspace, payment.id, status),
    {
      onSuccess(_result, status) {
        dismissSheet.close();
        showToast(t(`held.reviewed.${status}`));
      },
    },
  );

  if (!isOwner) {
    return (
      <HeldPaymentCard payment={payment} explanation={t('held.staffHint')} />
    );
  }
  return (
    <HeldPaymentCard payment={payment} explanation={t('held.ownerHint')}>
      <ErrorNotice error={reviewMutation.error} />
      <ButtonRow>
        <Button
          variant="tonal"
          icon="close"
          label={t('held.dismiss')}
          onPress={dismissSheet.open}
        />
        <Button
          variant="tonal"
          icon="check"
          label={t('held.accept')}
          isBusy={reviewMutation.isPending}
          onPress={() => reviewMutation.mutate('accepted')}
        />
      </ButtonRow>
      <ConfirmationSheet
        {...dismissSheet.props}
        isDestructive
        icon="cash-remove"
        title={t('held.dismissTitle', {
          amount: formatAmount(-payment.amountMinor),
        })}
        message={t('held.dismissMessage', {
          name: formatCustomerName(payment.customerName),
        })}
        confirmLabel={t('held.dismissConfirm')}
        isBusy={reviewMutation.isPending}
        error={reviewMutation.error}
        onConfirm={() => reviewMutation.mutate('dismissed')}
      />
    </HeldPaymentCard>
  );
}
