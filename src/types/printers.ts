import type {DateRange} from './entities';

export type PaperWidthMm = 58 | 80;

export interface WifiEndpoint {
  kind: 'wifi';
  /** An IPv4 address. */
  address: string;
  port: number;
}

export interface BluetoothEndpoint {
  kind: 'bluetooth';
  /** The device id that a scan reported. */
  address: string;
}

export type PrinterEndpoint = WifiEndpoint | BluetoothEndpoint;

export type PrinterSettings = PrinterEndpoint & {
  id: string;
  name: string;
  widthMm: PaperWidthMm;
};

/** A printer saved on this device. Of one or more printers, exactly one is the default. */
export type Printer = PrinterSettings & {isDefault: boolean};

export interface PickupReference {
  customerId: string;
  lotIds: string[];
  /** Null if no payment was taken. */
  paymentId: string | null;
}

/** Identifies a document. Its content is read each time that it is printed or shared. */
export type DocumentRequest =
  | {kind: 'lotSlip'; lotId: string}
  | {kind: 'statement'; customerId: string; dateRange: DateRange}
  | ({kind: 'pickupReceipt'} & PickupReference)
  | {kind: 'testPage'};
