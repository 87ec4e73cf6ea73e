import {awaitWithTimeout} from '../../utils/timers';

export interface PrintTimeouts {
  connectMs: number;
  /** For each chunk. A printer with a full buffer accepts nothing until it has printed some. */
  writeMs: number;
  /** For the status reply before a job. Many printers never send one. */
  statusMs: number;
  /** For the status reply after a job, which waits behind the job's unprinted bytes. */
  completionMs: number;
}

export const DEFAULT_PRINT_TIMEOUTS: PrintTimeouts = {
  connectMs: 6_000,
  writeMs: 10_000,
  statusMs: 500,
  completionMs: 30_000,
};

export interface ConnectionHandlers {
  onData(bytes: Uint8Array): void;
  onDisconnect(): void;
}

/** An open connection to a printer, over either transport. */
export interface PrinterConnection {
  /** The most bytes that one `writeBytes` call may carry. */
  chunkSize: number;
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Closes a connection that opens after `timeoutMs`, since it would block the next job. */
export async function awaitConnection<
  Connection extends Pick<PrinterConnection, 'close'>,
>(
  pendingConnection: Promise<Connection>,
  timeoutMs: number,
): Promise<Connection> {
  try {
    return await awaitWithTimeout(pendingConnection, timeoutMs);
  } catch (error) {
    pendingConnection.then(
      connection => connection.close(),
      () => undefined,
    );
    throw error;
  }
}
