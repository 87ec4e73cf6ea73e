import {randomUUID} from 'node:crypto';
import type {Platform} from '../../src/types/platform';
import {FakeBackgroundTasks} from './FakeBackgroundTasks';
import {FakeCamera} from './FakeCamera';
import {FakeDevice} from './FakeDevice';
import {FakeExternalApps} from './FakeExternalApps';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNetwork} from './FakeNetwork';
import {FakeNotifications} from './FakeNotifications';
import {FakePhotoFiles} from './FakePhotoFiles';
import {FakeSqliteDriver} from './FakeSqliteDriver';
import {loopbackTransport} from './loopbackTransport';
import {FakeBluetoothClient} from './printer/FakeBluetoothClient';
import {FakePrinter} from './printer/FakePrinter';
import {FakeTcpClient} from './printer/FakeTcpClient';
import {SAMPLE_PHOTO_URI} from './samplePhoto';

export type FakePlatform = ReturnType<typeof createDefaultFakes>;

function createDefaultFakes() {
  const network = new FakeNetwork(loopbackTransport);
  const printer = new FakePrinter();
  return {
    defaultServerUrl: 'https://elakka.test',
    allowsPlainHttp: true as boolean,
    sqlite: new FakeSqliteDriver(),
    secureStorage: new FakeKeyValueStorage(),
    preferences: new FakeKeyValueStorage(),
    network,
    device: new FakeDevice(randomUUID()),
    externalApps: new FakeExternalApps(),
    photoFiles: new FakePhotoFiles(network),
    camera: new FakeCamera(),
    gallery: {pickPhotos: async () => [SAMPLE_PHOTO_URI]},
    notifications: new FakeNotifications(),
    backgroundTasks: new FakeBackgroundTasks(),
    tcp: new FakeTcpClient(printer),
    bluetooth: new FakeBluetoothClient(printer),
    printer,
  } satisfies Platform & {printer: FakePrinter};
}

/** Creates one in-memory device for Node. */
export function createFakePlatform<Overrides extends Partial<Platform> = {}>(
  overrides?: Overrides,
): FakePlatform & Overrides {
  return Object.assign(createDefaultFakes(), overrides);
}
