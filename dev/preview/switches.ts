import type {BluetoothAvailability} from '../../src/types/printerTransports';
import {Store} from '../../src/utils/Store';
import type {FakePrinterMode} from '../../test/fakes/printer/FakePrinter';

export interface Switches {
  isAirplaneModeOn: boolean;
  isDiskFull: boolean;
  /** While `paused`, SQLite calls wait, so screens stay in their loading and saving states. */
  databaseMode: 'ready' | 'paused' | 'unreadable';
  /** Statements that name this table fail, while the rest of the database works. */
  unreadableTable: string | null;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
  bluetoothAvailability: BluetoothAvailability;
  printerMode: FakePrinterMode;
}

const STORAGE_KEY = 'preview:switches';

const DEFAULT_SWITCHES: Switches = {
  isAirplaneModeOn: false,
  isDiskFull: false,
  databaseMode: 'ready',
  unreadableTable: null,
  isCameraDenied: false,
  areNotificationsDenied: false,
  bluetoothAvailability: 'available',
  printerMode: 'ready',
};

/** The simulated conditions of the device. They survive a reload, which is an app restart. */
export const switchStore = new Store<Switches>({
  ...DEFAULT_SWITCHES,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export function setSwitches(changes: Partial<Switches>): void {
  const switches = {...switchStore.getState(), ...changes};
  localStorage.setItem(STORAGE_KEY, JSON.stringify(switches));
  switchStore.setState(switches);
}
