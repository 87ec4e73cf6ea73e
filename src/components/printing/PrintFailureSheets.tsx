import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import type {PrintJob} from '../../context/PrintingContext';
import type {PrintFailure} from '../../services/printing/PrintError';
import type {Tone} from '../../theme';
import type {DocumentRequest} from '../../types/printers';
import {Button} from '../controls/Button';
import type {IconName} from '../display/Icon';
import {ConfirmationSheet} from '../overlays/ConfirmationSheet';
import {PrinterChoiceSheet} from './PrinterChoiceSheet';
import type {FailedJob} from './usePrintJobs';

const FAILURE_STYLES: Record<PrintFailure, {icon: IconName; tone: Tone}> = {
  unreachable: {icon: 'printer-off-outline', tone: 'error'},
  outOfPaper: {icon: 'printer-alert', tone: 'warning'},
  incompatibleDevice: {icon: 'printer-alert', tone: 'error'},
  bluetoothDenied: {icon: 'bluetooth-off', tone: 'warning'},
  bluetoothOff: {icon: 'bluetooth-off', tone: 'warning'},
};

function getFailureMessage(
  t: TFunction<['printing', 'common']>,
  {job, failure}: FailedJob,
): string {
  const {kind, name} = job.printer;
  if (failure !== 'unreachable') {
    return t(`failures.${failure}.message`, {name});
  }
  const message = t(`failures.unreachable.${kind}`, {name});
  // On iOS a denied local network permission is indistinguishable from an unreachable printer.
  return kind === 'wifi' && Platform.OS === 'ios'
    ? `${message} ${t('failures.unreachable.localNetwork')}`
    : message;
}

interface PrintFailureSheetsProps {
  /** The sheets are closed while it is undefined. */
  failedJob: FailedJob | undefined;
  onDismiss(): void;
  onRunJob(job: PrintJob): void;
  onAddPrinter(pendingRequest: DocumentRequest): void;
}

/** Explains why a job failed, and lets the user retry it on the same printer or on another. */
export function PrintFailureSheets({
  failedJob,
  onDismiss,
  onRunJob,
  onAddPrinter,
}: PrintFailureSheetsProps) {
  const {t} = useTranslation(['printing', 'common']);
  const {device} = usePlatform();
  const [isChoosingPrinter, setIsChoosingPrinter] = useState(false);
  const failure = failedJob?.failure ?? 'unreachable';

  function closeSheets() {
    setIsChoosingPrinter(false);
    onDismiss();
  }

  function closeAndRun(action: (job: PrintJob) => void) {
    closeSheets();
    if (failedJob) {
      action(failedJob.job);
    }
  }

  return (
    <>
      <ConfirmationSheet
        isOpen={failedJob !== undefined && !isChoosingPrinter}
        onClose={closeSheets}
        {...FAILURE_STYLES[failure]}
        title={t(`failures.${failure}.title`)}
        message={failedJob && getFailureMessage(t, failedJob)}
        cancelLabel={t('actions.chooseAnother')}
        // The form under the sheet is where an unsaved printer is replaced.
        onCancel={
          failedJob?.job.isPrinterUnsaved
            ? closeSheets
            : () => setIsChoosingPrinter(true)
        }
        confirmLabel={t('common:actions.retry')}
        onConfirm={() => closeAndRun(onRunJob)}>
        {failure === 'bluetoothDenied' && (
          <Button
            variant="text"
            label={t('common:actions.openPhoneSettings')}
            onPress={() => device.openAppSettings()}
          />
        )}
      </ConfirmationSheet>
      <PrinterChoiceSheet
        isOpen={isChoosingPrinter}
        onClose={closeSheets}
        isWifiOnly={failure === 'bluetoothDenied'}
        onChoose={printer =>
          closeAndRun(({request}) => onRunJob({request, printer}))
        }
        onAddPrinter={() => closeAndRun(({request}) => onAddPrinter(request))}
      />
    </>
  );
}
