import type {Platform} from '../../types/platform';
import type {PrinterEndpoint} from '../../types/printers';
import {Mutex} from '../../utils/Mutex';
import {awaitWithTimeout} from '../../utils/timers';
import {PrintError} from './PrintError';
import {StatusMonitor} from './StatusMonitor';
import {openBluetoothConnection} from './bluetoothConnection';
import {REQUEST_PAPER_STATUS} from './escPosCommands';
import {
  DEFAULT_PRINT_TIMEOUTS,
  type ConnectionHandlers,
  type PrinterConnection,
  type PrintTimeouts,
} from './printerConnection';
import {openWifiConnection} from './wifiConnection';

type Transports = Pick<Platform, 'tcp' | 'bluetooth'>;

/**
 * Sends jobs one at a time, each over a connection of its own: a printer serves one connection,
 * and drops an idle one without notice.
 */
export class PrintQueue {
  private readonly mutex = new Mutex();
  private readonly transports: Transports;
  private readonly timeouts: PrintTimeouts;

  constructor(transports: Transports, timeouts = DEFAULT_PRINT_TIMEOUTS) {
    this.transports = transports;
    this.timeouts = timeouts;
  }

  /** Rejects with a `PrintError`. */
  async submitJob(endpoint: PrinterEndpoint, bytes: Uint8Array): Promise<void> {
    try {
      await this.mutex.runExclusive(() => this.sendJob(endpoint, bytes));
    } catch (error) {
      throw error instanceof PrintError
        ? error
        : new PrintError('unreachable', error);
    }
  }

  private async sendJob(endpoint: PrinterEndpoint, bytes: Uint8Array) {
    const {statusMs, completionMs} = this.timeouts;
    const monitor = new StatusMonitor();
    const connection = await this.openConnection(endpoint, monitor.handlers);
    try {
      await this.writeChunks(connection, REQUEST_PAPER_STATUS);
      let supportsStatus = await monitor.verifyStatus(statusMs);
      await this.writeChunks(connection, bytes);
      // A late reply to the first request must not be taken for the reply to the second.
      supportsStatus ||= await monitor.verifyStatus(statusMs);
      // This write also detects a reset TCP connection, which raises no event on Android.
      await this.writeChunks(connection, REQUEST_PAPER_STATUS);
      const isConfirmed = await monitor.verifyStatus(
        supportsStatus ? completionMs : statusMs,
      );
      if (supportsStatus && !isConfirmed) {
        throw new PrintError('unreachable');
      }
    } finally {
      await connection.close();
    }
  }

  private openConnection(
    endpoint: PrinterEndpoint,
    handlers: ConnectionHandlers,
  ): Promise<PrinterConnection> {
    const {tcp, bluetooth} = this.transports;
    const {connectMs} = this.timeouts;
    return endpoint.kind === 'wifi'
      ? openWifiConnection(tcp, endpoint, handlers, connectMs)
      : openBluetoothConnection(bluetooth, endpoint, handlers, connectMs);
  }

  private async writeChunks(connection: PrinterConnection, bytes: Uint8Array) {
    const {chunkSize} = connection;
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      await awaitWithTimeout(
        connection.writeBytes(bytes.slice(offset, offset + chunkSize)),
        this.timeouts.writeMs,
      );
    }
  }
}
