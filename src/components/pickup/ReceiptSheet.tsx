import {useTranslation} from 'react-i18next';
import {useModalQueue} from '../../context/ModalQueueContext';
import {useFormatters} from '../../hooks/useFormatters';
import {usePrinting} from '../../hooks/usePrinting';
import {makeStyles} from '../../theme';
import type {PickupReference} from '../../types/printers';
import {Button} from '../controls/Button';
import {StatRow, StatTile} from '../display/StatTile';
import {ConfirmationSheet} from '../overlays/ConfirmationSheet';
import type {OverlayProps} from '../overlays/SlidingModal';
import {BalanceTile} from './BalanceTile';
import type {SavedPickup} from './PickupFormSheet';

/** Confirms a pickup at which money was taken. */
export function ReceiptSheet({
  reference,
  dryGrams,
  payment,
  remainingBalanceMinor,
  ...overlayProps
}: Required<SavedPickup> & OverlayProps) {
  const {t} = useTranslation(['pickup', 'common']);
  const styles = useStyles();
  const queue = useModalQueue();
  const {formatAmount, formatKilograms} = useFormatters();
  const {printPickupReceipt, sharePickupReceipt} = usePrinting();

  function issueReceipt(issue: (pickup: PickupReference) => void) {
    overlayProps.onClose();
    queue.runAfterDismissal(() => issue(reference));
  }

  return (
    <ConfirmationSheet
      {...overlayProps}
      icon="check"
      tone="success"
      title={t('saved', {weight: formatKilograms(dryGrams)})}
      cancelLabel={t('common:actions.done')}
      confirmLabel={t('receipt.print')}
      onConfirm={() => issueReceipt(printPickupReceipt)}>
      <StatRow>
        <StatTile
          label={t('receipt.paid', {
            method: t(`common:methods.${payment.method}`),
          })}
          value={formatAmount(payment.amountMinor)}
          color="success"
        />
        <BalanceTile balanceMinor={remainingBalanceMinor} />
      </StatRow>
      <Button
        variant="text"
        icon="share-variant-outline"
        label={t('receipt.share')}
        onPress={() => issueReceipt(sharePickupReceipt)}
        style={styles.shareButton}
      />
    </ConfirmationSheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  shareButton: {alignSelf: 'center', marginVertical: -spacing.xs},
}));
