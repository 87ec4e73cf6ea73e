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
      const supportsStatus = await this.checkStatus(
        connection,
        monitor,
        statusMs,
      );
      await this.writeChunks(connection, bytes);
      const isConfirmed = await this.checkStatus(
        connection,
        monitor,
        supportsStatus ? completionMs : statusMs,
      );
      if (supportsStatus && !isConfirmed) {
        throw new PrintError('unreachable');
      }
      if (!isConfirmed) {
        // On Android a reset TCP connection raises no event; only a write detects it.
        await this.writeChunks(connection, REQUEST_PAPER_STATUS);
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

  /** Throws if the printer is out of paper or disconnected. Returns whether it replied. */
  private async checkStatus(
    connection: PrinterConnection,
    monitor: StatusMonitor,
    timeoutMs: number,
  ): Promise<boolean> {
    await this.writeChunks(connection, REQUEST_PAPER_STATUS);
    const status = await monitor.readStatus(timeoutMs);
    if (status === 'paperAbsent') {
      throw new PrintError('outOfPaper');
    }
    if (status === 'disconnected') {
      throw new PrintError('unreachable');
    }
    return status === 'paperPresent';
  }
}
