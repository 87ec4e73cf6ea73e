// Runs the library's own JavaScript over a mock of its native module.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
// The library reads its native module at import, so the import follows the assignment.
const {createTcpClient} = jest.requireActual('../../src/platform/tcpClient');

function emitSocketEvent(name, fields = {}) {
  const [id] = nativeModule.connect.mock.lastCall;
  DeviceEventEmitter.emit(name, {id, ...fields});
}

function acceptConnect() {
  queueMicrotask(() => emitSocketEvent('connect', {connection: {}}));
}

function refuseConnect() {
  queueMicrotask(() => emitSocketEvent('error', {error: 'ECONNREFUSED'}));
}

function openConnection(overrides = {}) {
  return createTcpClient().connect({
    host: '127.0.0.1',
    port: 9100,
    timeoutMs: 5_000,
    onData: jest.fn(),
    onDisconnect: jest.fn(),
    ...overrides,
  });
}

function listConnectOptions() {
  return nativeModule.connect.mock.calls.map(call => call[3]);
}

beforeEach(() => {
  Object.values(nativeModule).forEach(mock => mock.mockReset());
  nativeModule.connect.mockImplementation(acceptConnect);
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('tcpClient', () => {
  test('passes bytes above 0x7f to the native module unchanged', async () => {
    const connection = await openConnection();

    const pendingWrite = connection.writeBytes(Uint8Array.of(0x1b, 0xff));
    emitSocketEvent('written', {msgId: 0});
    await pendingWrite;

    expect(nativeModule.write.mock.lastCall[1]).toBe('G/8=');
  });

  test('rejects a write that the native module fails', async () => {
    const connection = await openConnection();

    const pendingWrite = connection.writeBytes(Uint8Array.of(1));
    emitSocketEvent('written', {msgId: 0, err: 'Broken pipe'});

    await expect(pendingWrite).rejects.toThrow('Broken pipe');
  });

  test('reports received bytes', async () => {
    const onData = jest.fn();
    await openConnection({onData});

    emitSocketEvent('data', {data: 'Eg=='});

    expect(onData).toHaveBeenCalledWith(Uint8Array.of(0x12));
  });

  test('passes the connect timeout in whole seconds', async () => {
    await openConnection();

    expect(listConnectOptions()).toMatchObject([{connectTimeout: 3_000}]);
  });

  test('tries the Wi-Fi interface and then the default route on Android', async () => {
    nativeModule.connect.mockImplementationOnce(refuseConnect);

    await openConnection();

    expect(listConnectOptions().map(options => options.interface)).toEqual([
      'wifi',
      undefined,
    ]);
  });

  test.each(['android', 'ios'])(
    'rejects a refused or denied connection on %s',
    async os => {
      jest.replaceProperty(Platform, 'OS', os);
      nativeModule.connect.mockImplementation(refuseConnect);

      await expect(openConnection()).rejects.toThrow('ECONNREFUSED');
    },
  );

  test.each(['end', 'close', 'error'])(
    'reports a disconnect on %s',
    async eventName => {
      const onDisconnect = jest.fn();
      await openConnection({onDisconnect});

      emitSocketEvent(eventName);

      expect(onDisconnect).toHaveBeenCalledTimes(1);
    },
  );

  test.each(['end', 'close', 'error'])(
    'keeps a write after %s from the native module',
    async eventName => {
      const connection = await openConnection();

      emitSocketEvent(eventName);

      await expect(connection.writeBytes(Uint8Array.of(1))).rejects.toThrow(
        'Socket is closed',
      );
      expect(nativeModule.write).not.toHaveBeenCalled();
    },
  );

  test('destroys the native socket on close', async () => {
    const connection = await openConnection();

    await connection.close();

    expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
  });
});
