import type {
  BluetoothAvailability,
  BluetoothCharacteristic,
  BluetoothClient,
  BluetoothConnection,
  BluetoothConnectOptions,
  BluetoothDevice,
  BluetoothScanFailure,
  BluetoothScanHandlers,
} from '../../../src/types/printerTransports';
import {Emitter} from '../../../src/utils/Emitter';
import type {FakePrinter} from './FakePrinter';

export const FAKE_BLUETOOTH_PRINTER = {id: '02:00:00:00:00:01', name: 'MTP-58'};

const DEFAULT_MTU = 23;
const ATT_HEADER_LENGTH = 3;
const RECEIVE_BUFFER_LENGTH = 100;

/** A Bluetooth central with one connectable peripheral, `printer`. */
export class FakeBluetoothClient implements BluetoothClient {
  availability: BluetoothAvailability = 'available';
  scanFailure: BluetoothScanFailure | null = null;
  /** Reported by a scan in addition to the printer. */
  otherDevices: BluetoothDevice[] = [{id: '02:00:00:00:00:02', name: null}];
  /** Null makes the peripheral reject an MTU request. */
  maxMtu: number | null = 185;
  serviceUuid = '000018f0-0000-1000-8000-00805f9b34fb';
  writeCharacteristicUuid = '00002af1-0000-1000-8000-00805f9b34fb';
  writeMode: BluetoothCharacteristic['writeMode'] = 'withResponse';

  private readonly printer: FakePrinter;

  constructor(printer: FakePrinter) {
    this.printer = printer;
  }

  async requestAccess(): Promise<BluetoothAvailability> {
    return this.availability;
  }

  startScan({onDevice, onFailure}: BluetoothScanHandlers): () => void {
    const timer = setTimeout(() => {
      if (this.availability !== 'available' || this.scanFailure) {
        onFailure(this.scanFailure ?? 'scanFailed');
        return;
      }
      this.otherDevices.forEach(device => onDevice(device));
      if (this.printer.mode !== 'unreachable') {
        // A peripheral advertises repeatedly.
        onDevice(FAKE_BLUETOOTH_PRINTER);
        onDevice(FAKE_BLUETOOTH_PRINTER);
      }
    }, 0);
    return () => clearTimeout(timer);
  }

  async connect({
    deviceId,
    onDisconnect,
  }: BluetoothConnectOptions): Promise<BluetoothConnection> {
    if (this.availability !== 'available') {
      throw new Error(`Bluetooth availability is ${this.availability}`);
    }
    if (deviceId !== FAKE_BLUETOOTH_PRINTER.id) {
      throw new Error(`Device ${deviceId} not found`);
    }
    const notifications = new Emitter<Uint8Array>();
    const connection = await this.printer.acceptConnection({
      onData: bytes => notifications.emit(bytes),
      onDisconnect,
    });
    let mtu = DEFAULT_MTU;

    const writeCharacteristic: BluetoothCharacteristic = {
      serviceUuid: this.serviceUuid,
      uuid: this.writeCharacteristicUuid,
      writeMode: this.writeMode,
      isNotifiable: false,
      async writeBytes(bytes) {
        const limit = Math.min(mtu - ATT_HEADER_LENGTH, RECEIVE_BUFFER_LENGTH);
        if (bytes.length > limit) {
          throw new Error(`Write of ${bytes.length} bytes exceeds ${limit}`);
        }
        await connection.writeBytes(bytes);
      },
      subscribeToData() {},
    };
    const notifyCharacteristic: BluetoothCharacteristic = {
      serviceUuid: this.serviceUuid,
      uuid: '00002af0-0000-1000-8000-00805f9b34fb',
      writeMode: null,
      isNotifiable: true,
      writeBytes: () => Promise.reject(new Error('Write not permitted')),
      subscribeToData: notifications.subscribe,
    };

    return {
      requestMtu: async requestedMtu => {
        if (this.maxMtu === null) {
          throw new Error('MTU request rejected');
        }
        mtu = Math.min(requestedMtu, this.maxMtu);
        return mtu;
      },
      discoverCharacteristics: async () => [
        notifyCharacteristic,
        writeCharacteristic,
      ],
      close: connection.close,
    };
  }
}
