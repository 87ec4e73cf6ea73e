import {useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import type {PrintJob} from '../../context/PrintingContext';
import {useToast} from '../../context/ToastContext';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {
  PrintError,
  type PrintFailure,
} from '../../services/printing/PrintError';
import type {PrintService} from '../../services/printing/PrintService';
import type {DocumentRequest} from '../../types/printers';
import {Store} from '../../utils/Store';
import {isJsonEqual} from '../../utils/objects';

export interface FailedJob {
  job: PrintJob;
  failure: PrintFailure;
}

/** Runs print jobs and holds the state that `PrintingHost` shows. */
export function usePrintJobs(service: PrintService) {
  const {t} = useTranslation('printing');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  // A store is current before the next render, which the check for a double tap needs.
  const [activeJobs] = useState(() => new Store<PrintJob[]>([]));
  const [activeJob] = useSyncExternalStore(
    activeJobs.subscribe,
    activeJobs.getState,
  );
  const [failedJobs, setFailedJobs] = useState<FailedJob[]>([]);
  const [requestWithoutPrinter, setRequestWithoutPrinter] =
    useState<DocumentRequest>();

  function showError(error: unknown) {
    showToast(getErrorMessage(error), {isError: true});
  }

  async function runJob(job: PrintJob): Promise<void> {
    if (activeJobs.getState().some(item => isJsonEqual(item, job))) {
      return;
    }
    const {request, printer} = job;
    activeJobs.setState([...activeJobs.getState(), job]);
    try {
      await service.printDocument(request, printer);
      showToast(t(`jobs.printed.${request.kind}`, {name: printer.name}));
    } catch (error) {
      if (error instanceof PrintError) {
        const {failure} = error;
        setFailedJobs(current => [...current, {job, failure}]);
      } else {
        showError(error);
      }
    } finally {
      activeJobs.setState(activeJobs.getState().filter(item => item !== job));
    }
  }

  async function printOnDefaultPrinter(
    request: DocumentRequest,
  ): Promise<void> {
    try {
      const printers = await service.printers.listPrinters();
      const printer = printers.find(item => item.isDefault);
      if (printer) {
        await runJob({request, printer});
      } else {
        setRequestWithoutPrinter(request);
      }
    } catch (error) {
      showError(error);
    }
  }

  return {
    activeJob,
    failedJob: failedJobs[0],
    requestWithoutPrinter,
    runJob,
    printOnDefaultPrinter,
    dismissFailedJob: () => setFailedJobs(current => current.slice(1)),
    dismissRequestWithoutPrinter: () => setRequestWithoutPrinter(undefined),
  };
}
