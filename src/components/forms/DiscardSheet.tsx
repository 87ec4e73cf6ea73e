import {useTranslation} from 'react-i18next';
import {useModalQueue} from '../../context/ModalQueueContext';
import {ConfirmationSheet} from '../overlays/ConfirmationSheet';
import type {OverlayProps} from '../overlays/SlidingModal';

/** Calls `onDiscard` after this sheet has closed, so that it can close the form beneath. */
export function DiscardSheet({
  onDiscard,
  ...overlayProps
}: OverlayProps & {onDiscard(): void}) {
  const {t} = useTranslation();
  const queue = useModalQueue();
  return (
    <ConfirmationSheet
      isDestructive
      icon="pencil-off-outline"
      title={t('form.discardTitle')}
      message={t('form.discardMessage')}
      cancelLabel={t('form.keepEditing')}
      confirmLabel={t('actions.discard')}
      onConfirm={() => {
        overlayProps.onClose();
        queue.runAfterDismissal(onDiscard);
      }}
      {...overlayProps}
    />
  );
}
