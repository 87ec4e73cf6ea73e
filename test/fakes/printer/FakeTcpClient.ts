import type {
  TcpClient,
  TcpConnection,
  TcpConnectOptions,
} from '../../../src/types/printerTransports';
import type {FakePrinter} from './FakePrinter';

export const FAKE_PRINTER_HOST = '127.0.0.1';
export const FAKE_PRINTER_PORT = 9100;

/** An in-memory network whose only host is `printer`. It opens no socket. */
export class FakeTcpClient implements TcpClient {
  private readonly printer: FakePrinter;

  constructor(printer: FakePrinter) {
    this.printer = printer;
  }

  async connect(options: TcpConnectOptions): Promise<TcpConnection> {
    const {host, port} = options;
    if (host !== FAKE_PRINTER_HOST || port !== FAKE_PRINTER_PORT) {
      throw new Error(`No route to ${host}:${port}`);
    }
    return this.printer.acceptConnection(options);
  }
}
