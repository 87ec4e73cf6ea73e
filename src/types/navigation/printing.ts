import type {DocumentRequest, Printer} from '../printers';

export type PrintingParamList = {
  Printers: undefined;
  PrinterForm: {
    /** The printer to edit. Without it, the form adds one. */
    printer?: Printer;
    /** Printed once the printer is saved. */
    pendingRequest?: DocumentRequest;
  };
};
