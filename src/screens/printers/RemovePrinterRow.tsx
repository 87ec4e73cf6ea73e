import {useTranslation} from 'react-i18next';
import {RowGroup, SettingsRow} from '../../components/lists/SettingsRows';
import {ConfirmationSheet} from '../../components/overlays/ConfirmationSheet';
import {useSheet} from '../../components/overlays/useSheet';
import {useToast} from '../../context/ToastContext';
import {usePrinterMutation} from '../../hooks/usePrinters';
import type {Printer} from '../../types/printers';

export function RemovePrinterRow({
  printer,
  onRemoved,
}: {
  printer: Printer;
  onRemoved(): void;
}) {
  const {t} = useTranslation(['printing', 'common']);
  const showToast = useToast();
  const sheet = useSheet();
  const removeMutation = usePrinterMutation(async printers => {
    await printers.removePrinter(printer.id);
    showToast(t('form.removed'));
    sheet.closeAndRun(onRemoved);
  });

  return (
    <>
      <RowGroup>
        <SettingsRow
          isDestructive
          icon="trash-can-outline"
          title={t('form.remove')}
          onPress={sheet.open}
        />
      </RowGroup>
      <ConfirmationSheet
        {...sheet.props}
        isDestructive
        icon="trash-can-outline"
        title={t('form.removeTitle', {name: printer.name})}
        message={t('form.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isBusy={removeMutation.isPending}
        error={removeMutation.error}
        onConfirm={removeMutation.mutate}
      />
    </>
  );
}
