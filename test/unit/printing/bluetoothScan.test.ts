import {
  SCAN_DURATION_MS,
  startPrinterScan,
} from '../../../src/services/printing/bluetoothScan';
import {
  FAKE_BLUETOOTH_PRINTER,
  FakeBluetoothClient,
} from '../../fakes/printer/FakeBluetoothClient';
import {FakePrinter} from '../../fakes/printer/FakePrinter';

jest.useFakeTimers();

async function runScan(clientProperties = {}) {
  const bluetooth = new FakeBluetoothClient(new FakePrinter());
  const onChange = jest.fn();
  startPrinterScan(Object.assign(bluetooth, clientProperties), onChange);
  await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);
  return onChange.mock.lastCall[0];
}

describe('startPrinterScan', () => {
  test('lists each named device once', async () => {
    expect(await runScan()).toEqual({
      status: 'finished',
      devices: [FAKE_BLUETOOTH_PRINTER],
    });
  });

  test.each([
    [{availability: 'poweredOff'}, 'poweredOff'],
    [{availability: 'denied'}, 'scanFailed'],
    [{scanFailure: 'locationOff'}, 'locationOff'],
  ])('reports %j as %s', async (clientProperties, status) => {
    expect(await runScan(clientProperties)).toEqual({status, devices: []});
  });

  test('stops the client scan when the time is up', async () => {
    const stopScan = jest.fn();

    await runScan({startScan: () => stopScan});

    expect(stopScan).toHaveBeenCalledTimes(1);
  });

  test('starts no client scan when cancelled during the access request', async () => {
    const bluetooth = new FakeBluetoothClient(new FakePrinter());
    const startScan = jest.spyOn(bluetooth, 'startScan');
    const cancelScan = startPrinterScan(bluetooth, jest.fn());

    cancelScan();
    await jest.runAllTimersAsync();

    expect(startScan).not.toHaveBeenCalled();
  });
});
