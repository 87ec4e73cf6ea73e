import {PrintQueue} from '../../../src/services/printing/PrintQueue';
import {createText} from '../../../src/services/printing/documents/blocks';
import {encodeEscPos} from '../../../src/services/printing/escPosEncoder';
import {DEFAULT_PRINT_TIMEOUTS} from '../../../src/services/printing/printerConnection';
import {FakeBluetoothClient} from '../../fakes/printer/FakeBluetoothClient';
import {FakePrinter} from '../../fakes/printer/FakePrinter';
import {FakeTcpClient} from '../../fakes/printer/FakeTcpClient';
import {decodeEscPos} from '../../fakes/printer/decodeEscPos';
import {BLUETOOTH_PRINTER, WIFI_PRINTER} from '../../support/printers';

const JOB = encodeEscPos([createText('cardamom '.repeat(300))], 58);
const EXPECTED_PRINTOUT = decodeEscPos(JOB);

let printer;
let bluetooth;
let queue;

beforeEach(() => {
  jest.useFakeTimers();
  printer = new FakePrinter();
  bluetooth = new FakeBluetoothClient(printer);
  queue = new PrintQueue({tcp: new FakeTcpClient(printer), bluetooth});
});

afterEach(() => {
  jest.useRealTimers();
});

/** Resolves to "printed" or to the failure. */
function startJob(endpoint) {
  return queue.submitJob(endpoint, JOB).then(
    () => 'printed',
    error => error.failure,
  );
}

async function runJob(endpoint) {
  const outcome = startJob(endpoint);
  await jest.runAllTimersAsync();
  return outcome;
}

describe.each([WIFI_PRINTER, BLUETOOTH_PRINTER])(
  'PrintQueue over $kind',
  endpoint => {
    test('prints concurrent jobs one at a time', async () => {
      await Promise.all([startJob(endpoint), runJob(endpoint)]);

      expect(printer.printouts.getState()).toEqual([
        EXPECTED_PRINTOUT,
        EXPECTED_PRINTOUT,
      ]);
    });

    test('waits for a slow printer that makes progress', async () => {
      printer.mode = 'slow';
      printer.slowDelayMs = 5_000;

      expect(await runJob(endpoint)).toBe('printed');
    });

    test('prints on a printer that ignores status requests', async () => {
      printer.answersStatusRequests = false;

      expect(await runJob(endpoint)).toBe('printed');
    });

    test.each([
      ['unreachable', 'unreachable'],
      ['unresponsive', 'unreachable'],
      ['disconnectsMidJob', 'unreachable'],
      ['outOfPaper', 'outOfPaper'],
      ['runsOutOfPaperMidJob', 'outOfPaper'],
    ])('reports a printer in mode %s as %s', async (mode, expectedFailure) => {
      printer.mode = mode;

      expect(await runJob(endpoint)).toBe(expectedFailure);
    });

    test('detects a mid-job paper-out when status replies are late', async () => {
      printer.mode = 'runsOutOfPaperMidJob';
      printer.statusDelayMs = DEFAULT_PRINT_TIMEOUTS.statusMs + 100;

      expect(await runJob(endpoint)).toBe('outOfPaper');
    });

    test('fails when the printer replies before the job but not after it', async () => {
      printer.statusDelayMs = 100;
      const outcome = startJob(endpoint);
      await jest.advanceTimersByTimeAsync(50);

      printer.answersStatusRequests = false;
      await jest.runAllTimersAsync();

      expect(await outcome).toBe('unreachable');
    });

    test('times out when the printer stalls mid-job', async () => {
      printer.mode = 'slow';
      const outcome = startJob(endpoint);
      await jest.advanceTimersByTimeAsync(printer.slowDelayMs * 3);

      printer.mode = 'unresponsive';
      await jest.runAllTimersAsync();

      expect(await outcome).toBe('unreachable');
    });

    test.each(['unresponsive', 'disconnectsMidJob', 'outOfPaper'])(
      'prints again after a failure in mode %s',
      async mode => {
        printer.mode = mode;
        await runJob(endpoint);

        printer.mode = 'ready';

        expect(await runJob(endpoint)).toBe('printed');
      },
    );

    test('closes a connection that opens after the timeout', async () => {
      printer.mode = 'slow';
      printer.slowDelayMs = DEFAULT_PRINT_TIMEOUTS.connectMs + 1;

      await runJob(endpoint);

      expect(printer.isConnected).toBe(false);
    });
  },
);

describe('PrintQueue with a Bluetooth peripheral', () => {
  test.each([
    ['has the minimum MTU', {maxMtu: 23}],
    ['rejects the MTU request', {maxMtu: null}],
    ['accepts only writes without response', {writeMode: 'withoutResponse'}],
    [
      'has an unknown vendor service',
      {serviceUuid: '0000fff0-0000-1000-8000-00805f9b34fb'},
    ],
  ])('prints the whole job when it %s', async (_description, properties) => {
    Object.assign(bluetooth, properties);

    await runJob(BLUETOOTH_PRINTER);

    expect(printer.printouts.getState()).toEqual([EXPECTED_PRINTOUT]);
  });

  test.each(['ae30', '1800'])('refuses to write to service %s', async uuid => {
    bluetooth.serviceUuid = `0000${uuid}-0000-1000-8000-00805f9b34fb`;

    expect(await runJob(BLUETOOTH_PRINTER)).toBe('incompatibleDevice');
  });

  test.each([
    ['denied', 'bluetoothDenied'],
    ['poweredOff', 'bluetoothOff'],
  ])('reports availability %s as %s', async (availability, expectedFailure) => {
    bluetooth.availability = availability;

    expect(await runJob(BLUETOOTH_PRINTER)).toBe(expectedFailure);
  });
});
