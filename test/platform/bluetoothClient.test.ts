// Runs the library's own JavaScript over a mock of its native module.
import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
};
NativeModules.BlePlx = nativeModule;
// The library reads its native module at import, so the imports follow the assignment.
const {BleErrorCode, BleManager} = jest.requireActual('react-native-ble-plx');
const {createBluetoothClient} = jest.requireActual(
  '../../src/platform/bluetoothClient',
);

const DEVICE = {id: '02:00:00:00:00:01', name: 'MTP-58', localName: null};
const CHARACTERISTIC = {
  id: 2,
  serviceUUID: '000018f0-0000-1000-8000-00805f9b34fb',
  uuid: '00002af1-0000-1000-8000-00805f9b34fb',
  isWritableWithResponse: true,
  isWritableWithoutResponse: true,
  isNotifiable: true,
};

function createNativeError(errorCode) {
  return new Error(JSON.stringify({errorCode}));
}

function mockAndroid(apiLevel, permissionResult) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async names =>
      Object.fromEntries(names.map(name => [name, permissionResult])),
    );
}

function startScan() {
  const handlers = {onDevice: jest.fn(), onFailure: jest.fn()};
  return {...handlers, stopScan: createBluetoothClient().startScan(handlers)};
}

function openConnection(onDisconnect = jest.fn()) {
  return createBluetoothClient().connect({
    deviceId: DEVICE.id,
    timeoutMs: 6_000,
    onDisconnect,
  });
}

async function discoverCharacteristic() {
  const connection = await openConnection();
  const [characteristic] = await connection.discoverCharacteristics();
  return characteristic;
}

beforeEach(() => {
  jest.restoreAllMocks();
  DeviceEventEmitter.removeAllListeners();
  BleManager.sharedInstance = null;
  Object.assign(nativeModule, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async () => DEVICE),
    cancelDeviceConnection: jest.fn(async () => DEVICE),
    requestMTUForDevice: jest.fn(async () => ({...DEVICE, mtu: 64})),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => DEVICE),
    servicesForDevice: jest.fn(async () => [{id: 1}]),
    characteristicsForService: jest.fn(async () => [CHARACTERISTIC]),
    writeCharacteristic: jest.fn(async () => CHARACTERISTIC),
    monitorCharacteristic: jest.fn(() => new Promise(() => {})),
  });
});

describe('Bluetooth access', () => {
  test('creates no native client before the first use', () => {
    createBluetoothClient();

    expect(nativeModule.createClient).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOn', 'available'],
    ['PoweredOff', 'poweredOff'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('reports the state %s as %s', async (state, expected) => {
    nativeModule.state.mockResolvedValue(state);

    expect(await createBluetoothClient().requestAccess()).toBe(expected);
  });

  test('waits for the answer to the iOS prompt', async () => {
    nativeModule.state.mockResolvedValue('Unknown');
    const availability = createBluetoothClient().requestAccess();
    await new Promise(setImmediate);

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');

    expect(await availability).toBe('available');
  });

  test.each([
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    [30, ['ACCESS_FINE_LOCATION']],
  ])('on Android API %i requests %j', async (apiLevel, names) => {
    mockAndroid(apiLevel, 'granted');

    await createBluetoothClient().requestAccess();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
      names.map(name => `android.permission.${name}`),
    );
  });

  test.each(['denied', 'never_ask_again'])(
    'reports the Android result %s as denied',
    async result => {
      mockAndroid(31, result);

      expect(await createBluetoothClient().requestAccess()).toBe('denied');
    },
  );
});

describe('Bluetooth scan', () => {
  test('reports a device', () => {
    const {onDevice} = startScan();

    DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);

    expect(onDevice).toHaveBeenCalledWith({id: DEVICE.id, name: 'MTP-58'});
  });

  test.each([
    ['LocationServicesDisabled', 'locationOff'],
    ['ScanStartFailed', 'scanFailed'],
  ])('reports the error %s as %s', (errorName, expected) => {
    const {onFailure} = startScan();
    const {message} = createNativeError(BleErrorCode[errorName]);

    DeviceEventEmitter.emit('ScanEvent', [message, null]);

    expect(onFailure).toHaveBeenCalledWith(expected);
  });

  test('stops the native scan', () => {
    startScan().stopScan();

    expect(nativeModule.stopDeviceScan).toHaveBeenCalled();
  });
});

describe('Bluetooth connection', () => {
  test('connects with a timeout and without an MTU request', async () => {
    await openConnection();

    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE.id, {
      timeout: 6_000,
    });
  });

  test('rejects when the connect fails', async () => {
    const errorCode = BleErrorCode.DeviceConnectionFailed;
    nativeModule.connectToDevice.mockRejectedValue(
      createNativeError(errorCode),
    );

    await expect(openConnection()).rejects.toMatchObject({errorCode});
  });

  test('returns the negotiated MTU', async () => {
    const connection = await openConnection();

    expect(await connection.requestMtu(103)).toBe(64);
  });

  test.each([true, false])(
    'writes with response = %s as the characteristic allows',
    async isWritableWithResponse => {
      nativeModule.characteristicsForService.mockResolvedValue([
        {...CHARACTERISTIC, isWritableWithResponse},
      ]);
      const characteristic = await discoverCharacteristic();

      await characteristic.writeBytes(Uint8Array.of(0x1b, 0xff));

      expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
        CHARACTERISTIC.id,
        'G/8=',
        isWritableWithResponse,
        expect.any(String),
      );
    },
  );

  test('reports a notification as bytes', async () => {
    const listener = jest.fn();
    (await discoverCharacteristic()).subscribeToData(listener);
    const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;

    DeviceEventEmitter.emit('ReadEvent', [
      null,
      {value: 'Eg=='},
      transactionId,
    ]);

    expect(listener).toHaveBeenCalledWith(Uint8Array.of(0x12));
  });

  test('reports a lost connection', async () => {
    const onDisconnect = jest.fn();
    await openConnection(onDisconnect);

    DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('closes without an error after the device has disconnected', async () => {
    const connection = await openConnection();
    nativeModule.cancelDeviceConnection.mockRejectedValue(
      createNativeError(BleErrorCode.DeviceNotConnected),
    );

    await expect(connection.close()).resolves.toBeUndefined();
  });
});
