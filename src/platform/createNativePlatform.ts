import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Platform} from '../types/platform';
import {backgroundTasks} from './backgroundTasks';
import {createBluetoothClient} from './bluetoothClient';
import {camera} from './camera';
import {DEVELOPMENT_SERVER_URL, RELEASE_SERVER_URL} from './config';
import {device} from './device';
import {externalApps} from './externalApps';
import {gallery} from './gallery';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {photoFiles} from './photoFiles';
import {secureStorage} from './secureStorage';
import {createSqliteDriver} from './sqliteDriver';
import {createTcpClient} from './tcpClient';

export function createNativePlatform(): Platform {
  return {
    defaultServerUrl: __DEV__ ? DEVELOPMENT_SERVER_URL : RELEASE_SERVER_URL,
    allowsPlainHttp: __DEV__,
    sqlite: createSqliteDriver(),
    secureStorage,
    preferences: createAsyncStorage('preferences'),
    network: createNetwork(),
    device,
    externalApps,
    photoFiles,
    camera,
    gallery,
    notifications: createNotifications(),
    backgroundTasks,
    tcp: createTcpClient(),
    bluetooth: createBluetoothClient(),
  };
}
