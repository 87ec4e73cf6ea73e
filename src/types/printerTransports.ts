export interface TcpConnectOptions {
  host: string;
  port: number;
  timeoutMs: number;
  onData(bytes: Uint8Array): void;
  /** Reports that the peer closed or broke an open connection. */
  onDisconnect(): void;
}

export interface TcpConnection {
  /** Resolves when the system has accepted `bytes`. It may never settle if the peer stalls. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Discards unfinished writes. Safe to repeat. */
  close(): Promise<void>;
}

export interface TcpClient {
  connect(options: TcpConnectOptions): Promise<TcpConnection>;
}

export type BluetoothAvailability =
  'available' | 'denied' | 'poweredOff' | 'unsupported';

/** Android 11 and older refuse to scan while Location is off. */
export type BluetoothScanFailure = 'locationOff' | 'scanFailed';

export interface BluetoothDevice {
  /** A MAC address on Android; on iOS, a UUID that is valid on this device only. */
  id: string;
  name: string | null;
}

export interface BluetoothScanHandlers {
  /** May report one device several times. */
  onDevice(device: BluetoothDevice): void;
  onFailure(failure: BluetoothScanFailure): void;
}

/** A GATT characteristic. Both UUIDs are in the lower-case 128-bit form. */
export interface BluetoothCharacteristic {
  serviceUuid: string;
  uuid: string;
  /** The mode that `writeBytes` uses; null if the characteristic is not writable. */
  writeMode: 'withResponse' | 'withoutResponse' | null;
  isNotifiable: boolean;
  /** Sends one packet. `bytes` is not split, so it must fit in the MTU less 3. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** Reports each notification until the connection closes. */
  subscribeToData(listener: (bytes: Uint8Array) => void): void;
}

export interface BluetoothConnectOptions {
  deviceId: string;
  timeoutMs: number;
  /** Reports that an open connection was lost. */
  onDisconnect(): void;
}

export interface BluetoothConnection {
  /** Resolves to the negotiated MTU. */
  requestMtu(mtu: number): Promise<number>;
  discoverCharacteristics(): Promise<BluetoothCharacteristic[]>;
  /** Never rejects. */
  close(): Promise<void>;
}

/** A Bluetooth Low Energy central. */
export interface BluetoothClient {
  /** Shows the system's permission prompt if needed. Call it before a scan or a connect. */
  requestAccess(): Promise<BluetoothAvailability>;
  /** Returns the function that stops the scan. */
  startScan(handlers: BluetoothScanHandlers): () => void;
  connect(options: BluetoothConnectOptions): Promise<BluetoothConnection>;
}
