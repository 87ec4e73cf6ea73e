import {Platform} from 'react-native';
import TcpSockets from 'react-native-tcp-socket';
import type {
  TcpClient,
  TcpConnection,
  TcpConnectOptions,
} from '../types/printerTransports';

type Socket = InstanceType<typeof TcpSockets.Socket>;

function wrapSocket(socket: Socket): TcpConnection {
  return {
    writeBytes: bytes =>
      new Promise((resolve, reject) => {
        socket.write(bytes, undefined, error =>
          error ? reject(error) : resolve(),
        );
      }),
    async close() {
      socket.destroy();
    },
  };
}

function openSocket(
  {host, port, timeoutMs, onData, onDisconnect}: TcpConnectOptions,
  routingOptions: {interface?: 'wifi'},
): Promise<TcpConnection> {
  return new Promise((resolve, reject) => {
    let isConnected = false;
    // iOS truncates `connectTimeout` to whole seconds.
    const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;
    const socket = TcpSockets.createConnection(
      {host, port, connectTimeout, ...routingOptions},
      () => {
        isConnected = true;
        resolve(wrapSocket(socket));
      },
    );

    function handleDisconnect(error?: Error) {
      // A destroyed socket refuses writes in JavaScript. In native code they crash Android.
      socket.destroy();
      if (isConnected) {
        isConnected = false;
        onDisconnect();
      } else {
        reject(error ?? new Error(`Connection to ${host}:${port} closed`));
      }
    }

    socket.on('error', handleDisconnect);
    socket.on('end', () => handleDisconnect());
    socket.on('close', () => {
      if (!socket.destroyed) {
        handleDisconnect();
      }
    });
    socket.on('data', data => {
      if (typeof data !== 'string') {
        onData(Uint8Array.from(data));
      }
    });
  });
}

/**
 * Android routes past a Wi-Fi network that has no internet unless the socket is bound to it.
 * A printer on the device's own hotspot is reachable only without that binding.
 */
async function connectOnAndroid(
  options: TcpConnectOptions,
): Promise<TcpConnection> {
  const attemptOptions = {...options, timeoutMs: options.timeoutMs / 2};
  try {
    return await openSocket(attemptOptions, {interface: 'wifi'});
  } catch {
    return openSocket(attemptOptions, {});
  }
}

export function createTcpClient(): TcpClient {
  return {
    connect: options =>
      Platform.OS === 'android'
        ? connectOnAndroid(options)
        : openSocket(options, {}),
  };
}
