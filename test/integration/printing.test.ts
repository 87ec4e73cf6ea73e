import {PrintService} from '../../src/services/printing/PrintService';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {
  createNodeTcpClient,
  startPrinterListener,
} from '../fakes/printer/loopbackPrinter';
import {
  buildCustomer,
  buildFacility,
  buildLedgerEntry,
  CUSTOMER_ID,
} from '../support/entityBuilders';
import {BLUETOOTH_PRINTER, scanQrCode, WIFI_PRINTER} from '../support/printers';
import {createSeededDatabase} from '../support/seededDatabase';

const LOT_CODES = Array.from({length: 200}, (_, index) => `L-${1000 + index}`);
const STATEMENT = {
  kind: 'statement',
  customerId: CUSTOMER_ID,
  dateRange: {startDate: '2027-01-01', endDate: '2027-01-31'},
};

let printer;
let listener;
let service;

beforeEach(async () => {
  const platform = createFakePlatform({tcp: createNodeTcpClient()});
  const database = await createSeededDatabase({
    facilities: [buildFacility({upiId: 'greenvalley@bank'})],
    customers: [buildCustomer({id: CUSTOMER_ID})],
    ledgerEntries: LOT_CODES.map(lotCode => buildLedgerEntry({lotCode})),
  });
  printer = platform.printer;
  listener = await startPrinterListener(printer);
  service = new PrintService({platform, database});
});

afterEach(() => listener.close());

async function listPrintouts() {
  await listener.waitUntilIdle();
  return printer.printouts.getState();
}

describe.each(['TCP', 'BLE'])('a 200-line statement over %s', transport => {
  function printStatement() {
    const settings =
      transport === 'TCP'
        ? {...WIFI_PRINTER, port: listener.port}
        : BLUETOOTH_PRINTER;
    return service.printDocument(STATEMENT, settings);
  }

  describe.each([true, false])(
    'with status replies = %s',
    answersStatusRequests => {
      beforeEach(() => {
        printer.answersStatusRequests = answersStatusRequests;
      });

      test('arrives whole', async () => {
        await printStatement();

        const [{text, isCut}] = await listPrintouts();
        expect(text.match(/L-\d+/g)).toEqual(LOT_CODES);
        expect(isCut).toBe(true);
      });

      test('fails when the printer disconnects mid-job', async () => {
        printer.mode = 'disconnectsMidJob';

        await expect(printStatement()).rejects.toMatchObject({
          failure: 'unreachable',
        });
      });
    },
  );

  test('has a readable QR code', async () => {
    await printStatement();

    const [printout] = await listPrintouts();
    expect(scanQrCode(printout)).toContain('&am=200000.00&');
  });

  test('fails when the printer is unreachable', async () => {
    printer.mode = 'unreachable';

    await expect(printStatement()).rejects.toMatchObject({
      failure: 'unreachable',
    });
  });

  test.each(['outOfPaper', 'runsOutOfPaperMidJob'])(
    'is not reported as printed in mode %s',
    async mode => {
      printer.mode = mode;

      await expect(printStatement()).rejects.toMatchObject({
        failure: 'outOfPaper',
      });
    },
  );

  test('prints again after the printer has dropped idle connections', async () => {
    await printStatement();
    printer.disconnectPeer();

    await printStatement();

    expect(await listPrintouts()).toMatchObject([{isCut: true}, {isCut: true}]);
  });
});
