// Node only: a FakePrinter behind a real socket, and a TcpClient that can reach it.
import {once} from 'node:events';
import {
  createConnection,
  createServer,
  type AddressInfo,
  type Socket,
} from 'node:net';
import type {TcpClient} from '../../../src/types/printerTransports';
import type {FakePrinter} from './FakePrinter';
import {FAKE_PRINTER_HOST} from './FakeTcpClient';

export interface PrinterListener {
  host: string;
  port: number;
  /** Resolves when every accepted connection has closed and its printout is recorded. */
  waitUntilIdle(): Promise<void>;
  close(): Promise<void>;
}

async function serveSocket(printer: FakePrinter, socket: Socket) {
  const connection = await printer.acceptConnection({
    onData: bytes => socket.write(bytes),
    onDisconnect: () => socket.destroy(),
  });
  try {
    for await (const bytes of socket) {
      await connection.writeBytes(bytes);
    }
  } finally {
    await connection.close();
  }
}

/** Listens on a free loopback port and serves connections in arrival order. */
export async function startPrinterListener(
  printer: FakePrinter,
): Promise<PrinterListener> {
  const sockets: Socket[] = [];
  let lastConnection = Promise.resolve();
  const server = createServer(socket => {
    const destroySocket = () => {
      socket.destroy();
    };
    sockets.push(socket.on('error', destroySocket));
    lastConnection = lastConnection
      .then(() => serveSocket(printer, socket))
      .catch(destroySocket);
  });
  await once(server.listen(0, FAKE_PRINTER_HOST), 'listening');

  return {
    host: FAKE_PRINTER_HOST,
    port: (server.address() as AddressInfo).port,
    waitUntilIdle: () => lastConnection,
    async close() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

/** Connects to the loopback address only. */
export function createNodeTcpClient(): TcpClient {
  return {
    async connect({host, port, onData, onDisconnect}) {
      if (host !== FAKE_PRINTER_HOST) {
        throw new Error(`host must be ${FAKE_PRINTER_HOST}, got ${host}`);
      }
      const socket = createConnection({host, port});
      await once(socket, 'connect');
      // Node emits `close` after every `error`.
      socket.on('error', () => {});
      socket.on('data', onData).on('close', onDisconnect);
      return {
        writeBytes: bytes =>
          new Promise((resolve, reject) => {
            socket.write(bytes, error => (error ? reject(error) : resolve()));
          }),
        async close() {
          socket.off('close', onDisconnect).destroy();
        },
      };
    },
  };
}
