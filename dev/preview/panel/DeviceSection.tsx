import {useSyncExternalStore} from 'react';
import {setSwitches, switchStore} from '../switches';
import {Section} from './Section';
import {SelectRow} from './SelectRow';

const TOGGLES = [
  ['isAirplaneModeOn', 'Airplane mode'],
  ['isDiskFull', 'Storage full'],
  ['isCameraDenied', 'Camera denied'],
  ['areNotificationsDenied', 'Notifications denied'],
] as const;

const DATABASE_LABELS = {
  ready: 'Ready',
  paused: 'Paused',
  unreadable: 'Unreadable',
};

const BLUETOOTH_LABELS = {
  available: 'On',
  denied: 'Denied',
  poweredOff: 'Off',
  unsupported: 'Not supported',
};

const PRINTER_LABELS = {
  ready: 'Ready',
  unreachable: 'Off',
  outOfPaper: 'Out of paper',
  slow: 'Slow',
  unresponsive: 'Not answering',
  runsOutOfPaperMidJob: 'Paper ends mid-job',
  disconnectsMidJob: 'Disconnects mid-job',
};

export function DeviceSection() {
  const switches = useSyncExternalStore(
    switchStore.subscribe,
    switchStore.getState,
  );
  return (
    <Section title="Phone">
      {TOGGLES.map(([name, label]) => (
        <label key={name} className="row">
          {label}
          <input
            type="checkbox"
            role="switch"
            checked={switches[name]}
            onChange={event => setSwitches({[name]: event.target.checked})}
          />
        </label>
      ))}
      <SelectRow
        label="Database"
        value={switches.databaseMode}
        optionLabels={DATABASE_LABELS}
        onChange={databaseMode => setSwitches({databaseMode})}
      />
      <SelectRow
        label="Bluetooth"
        value={switches.bluetoothAvailability}
        optionLabels={BLUETOOTH_LABELS}
        onChange={bluetoothAvailability => setSwitches({bluetoothAvailability})}
      />
      <SelectRow
        label="Printer"
        value={switches.printerMode}
        optionLabels={PRINTER_LABELS}
        onChange={printerMode => setSwitches({printerMode})}
      />
    </Section>
  );
}
