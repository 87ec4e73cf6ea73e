export type PrintFailure =
  | 'unreachable'
  | 'outOfPaper'
  | 'incompatibleDevice'
  | 'bluetoothDenied'
  | 'bluetoothOff';

export class PrintError extends Error {
  readonly failure: PrintFailure;
  readonly transportError: unknown;

  constructor(failure: PrintFailure, transportError?: unknown) {
    super(`Print job failed: ${failure}`);
    this.name = 'PrintError';
    this.failure = failure;
    this.transportError = transportError;
  }
}
