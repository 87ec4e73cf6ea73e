import {useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useModalQueue} from '../../context/ModalQueueContext';
import {PrintingContext} from '../../context/PrintingContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {PrintService} from '../../services/printing/PrintService';
import type {DocumentRequest} from '../../types/printers';
import {ConfirmationSheet} from '../overlays/ConfirmationSheet';
import {PrintFailureSheets} from './PrintFailureSheets';
import {PrintProgress} from './PrintProgress';
import {usePrintJobs} from './usePrintJobs';

/** Serves `usePrinting` to `children`, and shows each job's progress and outcome over them. */
export function PrintingHost({children}: PropsWithChildren) {
  const {t} = useTranslation('printing');
  const navigation = useNavigation();
  const modalQueue = useModalQueue();
  const workspace = useWorkspace();
  const [service] = useState(() => new PrintService(workspace));
  const {runJob, printOnDefaultPrinter, ...jobs} = usePrintJobs(service);

  function openPrinterForm(pendingRequest: DocumentRequest | undefined) {
    modalQueue.runAfterDismissal(() =>
      navigation.navigate('PrinterForm', {pendingRequest}),
    );
  }

  return (
    <PrintingContext value={{service, runJob, printOnDefaultPrinter}}>
      {children}
      {jobs.activeJob && (
        <PrintProgress printerName={jobs.activeJob.printer.name} />
      )}
      <ConfirmationSheet
        isOpen={jobs.requestWithoutPrinter !== undefined}
        onClose={jobs.dismissRequestWithoutPrinter}
        icon="printer-outline"
        title={t('printers.emptyTitle')}
        message={t('printers.emptyMessage')}
        confirmLabel={t('actions.addPrinter')}
        onConfirm={() => {
          jobs.dismissRequestWithoutPrinter();
          openPrinterForm(jobs.requestWithoutPrinter);
        }}
      />
      <PrintFailureSheets
        failedJob={jobs.failedJob}
        onDismiss={jobs.dismissFailedJob}
        onRunJob={runJob}
        onAddPrinter={openPrinterForm}
      />
    </PrintingContext>
  );
}
