import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet, Notice, type OverlayProps} from '../../components';
import {useModalQueue} from '../../context/ModalQueueContext';
import {useToast} from '../../context/ToastContext';
import {useFormatters} from '../../hooks/useFormatters';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import type {CustomerDetail} from '../../services/database/queries/customerDetail';
import {
  anonymiseCustomer,
  deleteCustomer,
} from '../../services/repositories/customerRepository';

interface RemovalSheetProps extends OverlayProps {
  detail: CustomerDetail;
}

export function DeleteCustomerSheet({
  detail: {customer},
  ...overlayProps
}: RemovalSheetProps) {
  const {t} = useTranslation('customers');
  const navigation = useNavigation();
  const modalQueue = useModalQueue();
  const showToast = useToast();
  const {mutate, isPending, error} = useWriteMutation(deleteCustomer, {
    onSuccess() {
      overlayProps.onClose();
      modalQueue.runAfterDismissal(navigation.goBack);
      showToast(t('deletion.done'));
    },
  });
  return (
    <ConfirmationSheet
      {...overlayProps}
      isDestructive
      icon="trash-can-outline"
      title={t('deletion.title', {name: customer.name})}
      message={t('deletion.message')}
      confirmLabel={t('deletion.confirm')}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(customer.id)}
    />
  );
}

export function AnonymiseCustomerSheet({
  detail: {customer, balanceMinor},
  ...overlayProps
}: RemovalSheetProps) {
  const {t} = useTranslation('customers');
  const {formatAmount} = useFormatters();
  const showToast = useToast();
  const {mutate, isPending, error} = useWriteMutation(anonymiseCustomer, {
    onSuccess() {
      overlayProps.onClose();
      showToast(t('anonymisation.done'));
    },
  });
  return (
    <ConfirmationSheet
      {...overlayProps}
      isDestructive
      icon="account-off-outline"
      title={t('anonymisation.title', {name: customer.name})}
      message={t('anonymisation.message')}
      confirmLabel={t('anonymisation.confirm')}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(customer.id)}>
      {balanceMinor !== 0 && (
        <Notice
          tone="warning"
          message={t(
            balanceMinor > 0
              ? 'anonymisation.owesWarning'
              : 'anonymisation.creditWarning',
            {amount: formatAmount(Math.abs(balanceMinor))},
          )}
        />
      )}
    </ConfirmationSheet>
  );
}
