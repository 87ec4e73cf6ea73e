import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet} from '../../../components';
import {useModalQueue} from '../../../context/ModalQueueContext';
import {useToast} from '../../../context/ToastContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWriteMutation} from '../../../hooks/useWriteMutation';
import {deleteLot} from '../../../services/repositories/lotRepository';
import type {LotSheetProps} from './LotSheetProps';

/** Leaves the lot's screen once the lot is deleted. */
export function DeleteLotSheet({
  detail: {lot},
  ...overlayProps
}: LotSheetProps) {
  const {t} = useTranslation('lots');
  const navigation = useNavigation();
  const queue = useModalQueue();
  const {formatCustomerName, formatKilograms} = useFormatters();
  const showToast = useToast();
  const deletion = useWriteMutation(deleteLot);

  function finishDeletion() {
    overlayProps.onClose();
    queue.runAfterDismissal(navigation.goBack);
    showToast(t('delete.saved', {code: lot.code}));
  }

  return (
    <ConfirmationSheet
      {...overlayProps}
      isDestructive
      icon="trash-can-outline"
      title={t('delete.title', {code: lot.code})}
      message={t('delete.message', {
        name: formatCustomerName(lot.customerName),
        weight: formatKilograms(lot.rawGrams),
      })}
      cancelLabel={t('cancel.keep')}
      confirmLabel={t('delete.confirm')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(lot.id, {onSuccess: finishDeletion})}
    />
  );
}
