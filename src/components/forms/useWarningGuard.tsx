import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useModalQueue} from '../../context/ModalQueueContext';
import {ConfirmationSheet} from '../overlays/ConfirmationSheet';
import type {OverlayProps} from '../overlays/SlidingModal';
import {useSheet} from '../overlays/useSheet';

export interface FormWarning {
  title: string;
  message: string;
  /** The label of the button that returns to the form. */
  editLabel?: string;
}

interface BlockedSave {
  warning: FormWarning;
  save(): void;
}

/** Returning to the form is the primary action, so that a habitual tap does not save a typing error. */
function WarningSheet({
  warning,
  save,
  ...overlayProps
}: BlockedSave & OverlayProps) {
  const {t} = useTranslation();
  const queue = useModalQueue();
  return (
    <ConfirmationSheet
      icon="alert-outline"
      tone="warning"
      title={warning.title}
      message={warning.message}
      confirmLabel={warning.editLabel ?? t('form.keepEditing')}
      onConfirm={overlayProps.onClose}
      cancelLabel={t('actions.saveAnyway')}
      onCancel={() => {
        overlayProps.onClose();
        queue.runAfterDismissal(save);
      }}
      {...overlayProps}
    />
  );
}

/** Asks before an unusual value is saved. Render `warningSheet` inside the form's screen or sheet. */
export function useWarningGuard() {
  const sheet = useSheet();
  const [blockedSave, setBlockedSave] = useState<BlockedSave | null>(null);

  /** Calls `save` at once if `warning` is null, and otherwise when the user overrides it. */
  function guardSave(warning: FormWarning | null, save: () => void) {
    if (warning) {
      setBlockedSave({warning, save});
      sheet.open();
    } else {
      save();
    }
  }

  const warningSheet = blockedSave && (
    <WarningSheet {...blockedSave} {...sheet.props} />
  );
  return {guardSave, warningSheet};
}
