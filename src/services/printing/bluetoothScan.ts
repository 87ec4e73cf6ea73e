import type {
  BluetoothClient,
  BluetoothDevice,
  BluetoothScanFailure,
} from '../../types/printerTransports';

export const SCAN_DURATION_MS = 8_000;

export interface ScanState {
  status: 'scanning' | 'finished' | 'poweredOff' | BluetoothScanFailure;
  /** In order of discovery. */
  devices: BluetoothDevice[];
}

export const INITIAL_SCAN_STATE: ScanState = {status: 'scanning', devices: []};

/**
 * Scans for `SCAN_DURATION_MS` and reports each new state. Devices without a name, which are
 * mostly beacons and phones, are left out. Returns the function that cancels the scan.
 */
export function startPrinterScan(
  bluetooth: BluetoothClient,
  onChange: (state: ScanState) => void,
): () => void {
  const devicesById = new Map<string, BluetoothDevice>();
  let isStopped = false;
  let stopClientScan: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportState(status: ScanState['status']) {
    if (!isStopped) {
      onChange({status, devices: [...devicesById.values()]});
    }
  }

  function stopScan() {
    if (!isStopped) {
      isStopped = true;
      clearTimeout(timer);
      stopClientScan?.();
    }
  }

  function finishScan(status: ScanState['status']) {
    reportState(status);
    stopScan();
  }

  function addDevice(device: BluetoothDevice) {
    if (device.name && !devicesById.has(device.id)) {
      devicesById.set(device.id, device);
      reportState('scanning');
    }
  }

  async function runScan() {
    reportState('scanning');
    const availability = await bluetooth.requestAccess();
    if (availability !== 'available') {
      finishScan(availability === 'poweredOff' ? 'poweredOff' : 'scanFailed');
    } else if (!isStopped) {
      timer = setTimeout(() => finishScan('finished'), SCAN_DURATION_MS);
      stopClientScan = bluetooth.startScan({
        onDevice: addDevice,
        onFailure: finishScan,
      });
    }
  }

  runScan().catch(() => finishScan('scanFailed'));
  return stopScan;
}
