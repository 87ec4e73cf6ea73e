import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/display/Card';
import {SegmentedField} from '../../components/forms/ChoiceFields';
import {TextField} from '../../components/forms/TextFields';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {FormScreen} from '../../components/layout/FormScreen';
import {usePrintingContext} from '../../context/PrintingContext';
import {useToast} from '../../context/ToastContext';
import {usePrinterMutation} from '../../hooks/usePrinters';
import type {ScreenProps} from '../../types/navigation';
import type {PaperWidthMm, PrinterSettings} from '../../types/printers';
import {createFormResolver} from '../../utils/createFormResolver';
import {generateId} from '../../utils/generateId';
import {ConnectionCard} from './ConnectionCard';
import {RemovePrinterRow} from './RemovePrinterRow';
import {WifiFields} from './WifiFields';
import {createPrinterFormSchema, getInitialValues} from './printerFormSchema';

const PAPER_WIDTHS_MM: PaperWidthMm[] = [58, 80];
const MAX_PRINTER_NAME_LENGTH = 40;

export function PrinterFormScreen({
  navigation,
  route,
}: ScreenProps<'PrinterForm'>) {
  const {printer: savedPrinter, pendingRequest} = route.params;
  const {t} = useTranslation('printing');
  const showToast = useToast();
  const {runJob} = usePrintingContext();
  const [newId] = useState(generateId);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: getInitialValues(savedPrinter, newId),
    resolver: createFormResolver(createPrinterFormSchema(t)),
  });
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(formState.isDirty);
  const saveMutation = usePrinterMutation(
    (printers, printer: PrinterSettings) => printers.savePrinter(printer),
  );

  function closeForm(printer: PrinterSettings) {
    showToast(t('form.saved'));
    leaveWithoutAsking(() => navigation.goBack());
    if (pendingRequest) {
      void runJob({request: pendingRequest, printer});
    }
  }

  const savePrinter = handleSubmit(printer =>
    saveMutation.mutate(printer, {onSuccess: () => closeForm(printer)}),
  );
  const printTestPage = handleSubmit(printer =>
    runJob({request: {kind: 'testPage'}, printer, isPrinterUnsaved: true}),
  );

  return (
    <FormScreen
      title={t(savedPrinter ? 'form.editTitle' : 'actions.addPrinter')}
      error={saveMutation.error}
      actions={
        <>
          <Button
            variant="tonal"
            label={t('actions.testPrint')}
            onPress={printTestPage}
          />
          <Button
            label={t(pendingRequest ? 'form.saveAndPrint' : 'form.save')}
            isBusy={saveMutation.isPending}
            onPress={savePrinter}
          />
        </>
      }>
      {!savedPrinter && <ConnectionCard control={control} />}
      {savedPrinter?.kind === 'wifi' && (
        <Card>
          <WifiFields control={control} />
        </Card>
      )}
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          isOptional
          placeholder={t('form.namePlaceholder')}
          maxLength={MAX_PRINTER_NAME_LENGTH}
        />
        <SegmentedField
          control={control}
          name="widthMm"
          label={t('form.paperWidth')}
          hint={t('form.paperWidthHint')}
          choices={PAPER_WIDTHS_MM.map(widthMm => ({
            value: widthMm,
            label: t('form.paperWidthChoice', {widthMm}),
          }))}
        />
      </Card>
      {savedPrinter && (
        <RemovePrinterRow
          printer={savedPrinter}
          onRemoved={() => leaveWithoutAsking(() => navigation.goBack())}
        />
      )}
      {discardSheet}
    </FormScreen>
  );
}
