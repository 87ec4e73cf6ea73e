import {createContext} from 'react';
import type {PrintService} from '../services/printing/PrintService';
import type {DocumentRequest, PrinterSettings} from '../types/printers';
import {useRequiredContext} from './useRequiredContext';

export interface PrintJob {
  request: DocumentRequest;
  printer: PrinterSettings;
  /** True if `printer` comes from an open printer form. */
  isPrinterUnsaved?: boolean;
}

/** The functions never reject: `PrintingHost` shows each outcome. */
interface PrintingContextValue {
  service: PrintService;
  runJob(job: PrintJob): Promise<void>;
  printOnDefaultPrinter(request: DocumentRequest): Promise<void>;
}

export const PrintingContext = createContext<PrintingContextValue | null>(null);

export function usePrintingContext(): PrintingContextValue {
  return useRequiredContext(PrintingContext, 'PrintingHost');
}
