import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../context/ToastContext';
import {useCustomerDetail} from '../../hooks/useCustomerDetail';
import {useFormatters} from '../../hooks/useFormatters';
import {usePrinting} from '../../hooks/usePrinting';
import {BottomSheet} from '../overlays/BottomSheet';
import type {OverlayProps} from '../overlays/SlidingModal';
import {useOpenCount} from '../overlays/useOpenCount';
import {useSheet} from '../overlays/useSheet';
import {ErrorState} from '../states/ProblemStates';
import {PickupFormSheet, type SavedPickup} from './PickupFormSheet';
import {ReceiptSheet} from './ReceiptSheet';

interface PickupSheetProps extends OverlayProps {
  customerId: string;
  /** The only lot that starts checked. Without it, every ready lot does. */
  lotId?: string;
}

/** The whole pickup flow. Keep it mounted after `onClose`, because it then offers the receipt. */
export function PickupSheet({
  customerId,
  lotId,
  ...overlayProps
}: PickupSheetProps) {
  const {t} = useTranslation('pickup');
  const {formatKilograms} = useFormatters();
  const {printPickupReceipt} = usePrinting();
  const showToast = useToast();
  const {data: customerDetail, error, refetch} = useCustomerDetail(customerId);
  const openCount = useOpenCount(overlayProps.isOpen);
  const receiptSheet = useSheet();
  const [savedPickup, setSavedPickup] = useState<SavedPickup | null>(null);

  function offerReceipt(pickup: SavedPickup) {
    overlayProps.onClose();
    if (pickup.payment) {
      setSavedPickup(pickup);
      receiptSheet.open();
    } else {
      showToast(t('saved', {weight: formatKilograms(pickup.dryGrams)}), {
        action: {
          label: t('receipt.print'),
          onPress: () => printPickupReceipt(pickup.reference),
        },
      });
    }
  }

  return (
    <>
      {error && !customerDetail && (
        <BottomSheet {...overlayProps} title={t('title')}>
          <ErrorState error={error} onRetry={refetch} />
        </BottomSheet>
      )}
      {customerDetail && (
        <PickupFormSheet
          key={openCount}
          {...overlayProps}
          customerDetail={customerDetail}
          lotId={lotId}
          onSaved={offerReceipt}
        />
      )}
      {savedPickup?.payment && (
        <ReceiptSheet
          {...receiptSheet.props}
          {...savedPickup}
          payment={savedPickup.payment}
        />
      )}
    </>
  );
}
