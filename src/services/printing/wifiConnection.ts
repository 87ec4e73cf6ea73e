import type {TcpClient} from '../../types/printerTransports';
import type {WifiEndpoint} from '../../types/printers';
import {
  awaitConnection,
  type ConnectionHandlers,
  type PrinterConnection,
} from './printerConnection';

/** Each chunk has its own deadline, so a long job does not time out while it makes progress. */
const CHUNK_SIZE = 1024;

export async function openWifiConnection(
  tcp: TcpClient,
  {address, port}: WifiEndpoint,
  handlers: ConnectionHandlers,
  timeoutMs: number,
): Promise<PrinterConnection> {
  const connection = await awaitConnection(
    tcp.connect({host: address, port, timeoutMs, ...handlers}),
    timeoutMs,
  );
  return {
    chunkSize: CHUNK_SIZE,
    writeBytes: bytes => connection.writeBytes(bytes),
    close: () => connection.close(),
  };
}
