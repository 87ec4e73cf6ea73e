import {version} from '../../package.json';
import type {Platform} from '../../src/types/platform';
import {FakeBackgroundTasks} from '../../test/fakes/FakeBackgroundTasks';
import {FakeDevice} from '../../test/fakes/FakeDevice';
import {FakeExternalApps} from '../../test/fakes/FakeExternalApps';
import {FakeNetwork} from '../../test/fakes/FakeNetwork';
import {FakeNotifications} from '../../test/fakes/FakeNotifications';
import {FakePermission} from '../../test/fakes/FakePermission';
import {FakeBluetoothClient} from '../../test/fakes/printer/FakeBluetoothClient';
import {FakePrinter} from '../../test/fakes/printer/FakePrinter';
import {FakeTcpClient} from '../../test/fakes/printer/FakeTcpClient';
import {CameraView} from './fakes/CameraView';
import {PersistentPhotoFiles} from './fakes/PersistentPhotoFiles';
import {browserTransport} from './fakes/browserTransport';
import {createCardamomPhoto} from './fakes/cardamomPicture';
import {pickTextFile} from './fakes/pickTextFile';
import {sqliteDriver} from './fakes/sqliteDriver';
import {createStorage} from './fakes/storage';
import {SERVER_URL} from './serverUrl';
import {switchStore} from './switches';

const DEVICE_ID_KEY = 'preview:deviceId';

export type PreviewPlatform = ReturnType<typeof createFakes>;

function loadDeviceId(): string {
  const deviceId = localStorage.getItem(DEVICE_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

function createFakes() {
  const network = new FakeNetwork(browserTransport);
  const printer = new FakePrinter();
  return {
    defaultServerUrl: SERVER_URL,
    allowsPlainHttp: true,
    sqlite: sqliteDriver,
    secureStorage: createStorage('secureStorage'),
    preferences: createStorage('preferences'),
    network,
    device: Object.assign(new FakeDevice(loadDeviceId()), {
      appVersion: version,
    }),
    externalApps: Object.assign(new FakeExternalApps(), {pickTextFile}),
    photoFiles: new PersistentPhotoFiles(network),
    camera: Object.assign(new FakePermission(), {CameraView}),
    gallery: {pickPhotos: async () => [await createCardamomPhoto()]},
    notifications: new FakeNotifications(),
    backgroundTasks: new FakeBackgroundTasks(),
    tcp: new FakeTcpClient(printer),
    bluetooth: new FakeBluetoothClient(printer),
    printer,
  } satisfies Platform & {printer: FakePrinter};
}

function applySwitches(platform: PreviewPlatform): void {
  const switches = switchStore.getState();
  platform.network.setConnected(!switches.isAirplaneModeOn);
  platform.photoFiles.isDiskFull = switches.isDiskFull;
  platform.camera.permissionStatus = switches.isCameraDenied
    ? 'denied'
    : 'granted';
  platform.notifications.permissionStatus = switches.areNotificationsDenied
    ? 'denied'
    : 'granted';
  platform.bluetooth.availability = switches.bluetoothAvailability;
  platform.printer.mode = switches.printerMode;
}

export async function createPreviewPlatform(): Promise<PreviewPlatform> {
  const platform = createFakes();
  await platform.photoFiles.loadFiles();
  applySwitches(platform);
  switchStore.subscribe(() => applySwitches(platform));
  document.addEventListener('visibilitychange', () =>
    platform.device.setForeground(!document.hidden),
  );
  return platform;
}
