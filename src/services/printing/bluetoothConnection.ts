import type {
  BluetoothClient,
  BluetoothConnection,
} from '../../types/printerTransports';
import type {BluetoothEndpoint} from '../../types/printers';
import {awaitWithTimeout, waitForDelay} from '../../utils/timers';
import {PrintError} from './PrintError';
import {
  findStatusCharacteristic,
  findWriteCharacteristic,
} from './bluetoothCharacteristics';
import {
  awaitConnection,
  type ConnectionHandlers,
  type PrinterConnection,
} from './printerConnection';

const DEFAULT_MTU = 23;
const ATT_HEADER_LENGTH = 3;
/** Low-cost printers drop longer packets, whatever the MTU. */
const MAX_CHUNK_SIZE = 100;
/** A write without response has no flow control, so a pause lets the printer keep up. */
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;

async function configureConnection(
  connection: BluetoothConnection,
  onData: ConnectionHandlers['onData'],
): Promise<PrinterConnection> {
  const characteristics = await connection.discoverCharacteristics();
  const writeCharacteristic = findWriteCharacteristic(characteristics);
  if (!writeCharacteristic) {
    throw new PrintError('incompatibleDevice');
  }
  const mtu = await connection
    .requestMtu(MAX_CHUNK_SIZE + ATT_HEADER_LENGTH)
    .catch(() => DEFAULT_MTU);
  findStatusCharacteristic(
    characteristics,
    writeCharacteristic.serviceUuid,
  )?.subscribeToData(onData);

  return {
    chunkSize: Math.min(mtu - ATT_HEADER_LENGTH, MAX_CHUNK_SIZE),
    async writeBytes(bytes) {
      await writeCharacteristic.writeBytes(bytes);
      if (writeCharacteristic.writeMode === 'withoutResponse') {
        await waitForDelay(UNACKNOWLEDGED_WRITE_DELAY_MS);
      }
    },
    close: () => connection.close(),
  };
}

export async function openBluetoothConnection(
  bluetooth: BluetoothClient,
  {address}: BluetoothEndpoint,
  {onData, onDisconnect}: ConnectionHandlers,
  timeoutMs: number,
): Promise<PrinterConnection> {
  const availability = await bluetooth.requestAccess();
  if (availability !== 'available') {
    throw new PrintError(
      availability === 'denied' ? 'bluetoothDenied' : 'bluetoothOff',
    );
  }
  const connection = await awaitConnection(
    bluetooth.connect({deviceId: address, timeoutMs, onDisconnect}),
    timeoutMs,
  );
  try {
    return await awaitWithTimeout(
      configureConnection(connection, onData),
      timeoutMs,
    );
  } catch (error) {
    await connection.close();
    throw error;
  }
}
