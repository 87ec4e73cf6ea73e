import {PrintService} from '../../../src/services/printing/PrintService';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {
  buildCustomer,
  buildFacility,
  buildHeldPayment,
  buildLedgerEntry,
  buildLot,
  buildPayment,
  buildReversal,
  CUSTOMER_ID,
  parseLocalTime,
} from '../../support/entityBuilders';
import {
  BLUETOOTH_PRINTER,
  getPrintedLines,
  scanQrCode,
} from '../../support/printers';
import {createSeededDatabase} from '../../support/seededDatabase';

const DRIED_LOT = buildLot({
  code: 'L-0142',
  stage: 'dried',
  dryGrams: 52_000,
  ratioHundredths: 481,
  chargeMinor: 100_000,
  bagCount: 5,
});
const CHARGE = buildLedgerEntry({
  lotCode: 'L-0142',
  rawGrams: 250_000,
  rateMinor: 400,
});
const PAYMENT = buildPayment();
const UPI_FACILITY = buildFacility({upiId: 'greenvalley@bank'});

const SLIP = {kind: 'lotSlip', lotId: DRIED_LOT.id};
const STATEMENT = {
  kind: 'statement',
  customerId: CUSTOMER_ID,
  dateRange: {startDate: '2027-01-01', endDate: '2027-01-31'},
};
const RECEIPT = {
  kind: 'pickupReceipt',
  customerId: CUSTOMER_ID,
  lotIds: [DRIED_LOT.id],
  paymentId: PAYMENT.id,
};

async function createService(entities, platform = createFakePlatform()) {
  const database = await createSeededDatabase({
    facilities: [buildFacility()],
    customers: [buildCustomer({id: CUSTOMER_ID})],
    lots: [DRIED_LOT],
    ledgerEntries: [CHARGE, PAYMENT],
    ...entities,
  });
  return new PrintService({platform, database});
}

async function printDocument(request, entities = {}) {
  const platform = createFakePlatform();
  const service = await createService(entities, platform);
  await service.printDocument(request, BLUETOOTH_PRINTER);
  return platform.printer.printouts.getState()[0];
}

async function printLines(request, entities = {}) {
  return getPrintedLines(await printDocument(request, entities));
}

describe('the lot slip', () => {
  test('has the facility, customer, date, stage, bags and weights', async () => {
    expect(await printLines(SLIP)).toEqual(
      expect.arrayContaining([
        'Green Valley Dryers',
        'Ravi T.',
        '90000 00163',
        'Date 7 Jan 2027, 5:10 pm',
        'Stage Dried',
        'Bags 5',
        'Raw weight 250 kg',
        'Dry weight 52 kg',
        'Ratio 4.81',
        'Outturn 20.8%',
        'Drying charge Rs 1,000.00',
      ]),
    );
  });

  test('has the code in double size', async () => {
    const {elements} = await printDocument(SLIP);

    expect(elements).toContainEqual(
      expect.objectContaining({text: 'L-0142', widthScale: 2, heightScale: 2}),
    );
  });

  test('omits the figures that a received lot does not have', async () => {
    const {text} = await printDocument(SLIP, {
      lots: [buildLot({id: DRIED_LOT.id})],
    });

    expect(text).not.toMatch(/Bags|Dry weight|Ratio|Outturn|charge/);
  });

  test('has both codes of a lot that has two', async () => {
    const lots = [{...DRIED_LOT, alternateCode: 'L-0140-B'}];

    expect(await printLines(SLIP, {lots})).toContain('Also marked L-0140-B');
  });
});

describe('the statement', () => {
  test('lists each entry with its running balance', async () => {
    expect((await printLines(STATEMENT)).join('\n')).toContain(
      [
        'Drying L-0142 +1,000.00',
        '250 kg x Rs 4.00',
        '7 Jan 2027 Bal 1,000.00',
        'Payment Cash -600.00',
        '7 Jan 2027 Bal 400.00',
      ].join('\n'),
    );
  });

  test('brings earlier entries forward into the closing balance', async () => {
    const earlierCharge = buildLedgerEntry({
      amountMinor: 54_000,
      at: parseLocalTime('2026-12-31 23:50'),
    });

    const lines = await printLines(STATEMENT, {
      ledgerEntries: [earlierCharge, CHARGE],
    });

    expect(lines).toEqual(
      expect.arrayContaining([
        'Brought forward 540.00',
        'Closing balance 1,540.00',
      ]),
    );
  });

  test('names the cause of a reversed charge', async () => {
    const reversal = buildReversal(CHARGE, {reversalCause: 'weight_corrected'});

    expect(
      await printLines(STATEMENT, {ledgerEntries: [CHARGE, reversal]}),
    ).toContain('Weight corrected');
  });

  test('has the note of an entry', async () => {
    const ledgerEntries = [buildPayment({note: 'Paid by his son'})];

    expect(await printLines(STATEMENT, {ledgerEntries})).toContain(
      'Paid by his son',
    );
  });

  test('has a UPI QR code for the amount owed', async () => {
    const printout = await printDocument(STATEMENT, {
      facilities: [UPI_FACILITY],
    });

    expect(scanQrCode(printout)).toBe(
      'upi://pay?pa=greenvalley@bank&pn=Green%20Valley%20Dryers&am=400.00&cu=INR',
    );
  });

  test('does not ask for an amount that was paid after its last day', async () => {
    const laterPayment = buildPayment({at: parseLocalTime('2027-02-01 00:10')});

    const printout = await printDocument(STATEMENT, {
      facilities: [UPI_FACILITY],
      ledgerEntries: [CHARGE, laterPayment],
    });

    expect(scanQrCode(printout)).toContain('&am=400.00&');
  });

  test.each([
    ['the facility has no UPI id', {}],
    [
      'the customer is in credit',
      {facilities: [UPI_FACILITY], ledgerEntries: [PAYMENT]},
    ],
  ])('has no QR code when %s', async (_description, entities) => {
    const {elements} = await printDocument(STATEMENT, entities);

    expect(elements.map(({kind}) => kind)).not.toContain('raster');
  });

  test('states a negative balance as credit', async () => {
    expect(await printLines(STATEMENT, {ledgerEntries: [PAYMENT]})).toContain(
      'In credit now Rs 600.00',
    );
  });
});

describe('the pickup receipt', () => {
  test('totals the dry weight of the lots handed over', async () => {
    const lots = [DRIED_LOT, buildLot({code: 'L-0150', dryGrams: 10_500})];

    const lines = await printLines(
      {...RECEIPT, lotIds: lots.map(({id}) => id)},
      {lots},
    );

    expect(lines).toEqual(
      expect.arrayContaining([
        'L-0142 52 kg',
        'L-0150 10.5 kg',
        'Handed over 62.5 kg',
      ]),
    );
  });

  test('has the payment and the balance after it', async () => {
    expect(await printLines(RECEIPT)).toEqual(
      expect.arrayContaining(['Paid Cash Rs 600.00', 'Due now Rs 400.00']),
    );
  });

  test('has no payment line when none was taken', async () => {
    const {text} = await printDocument({...RECEIPT, paymentId: null});

    expect(text).not.toContain('Paid');
  });

  test('counts a payment that awaits approval', async () => {
    const lines = await printLines(RECEIPT, {
      ledgerEntries: [CHARGE],
      heldPayments: [buildHeldPayment({id: PAYMENT.id})],
    });

    expect(lines).toEqual(
      expect.arrayContaining([
        "Awaiting the owner's approval",
        'Due now Rs 400.00',
      ]),
    );
  });
});

describe.each([SLIP, STATEMENT, RECEIPT])(
  'a document of kind $kind',
  request => {
    test('fits 58 mm paper with the longest names and amounts', async () => {
      const name = 'കൃഷ്ണൻകുട്ടി'.repeat(7).slice(0, 80);

      const {elements} = await printDocument(request, {
        facilities: [buildFacility({name})],
        customers: [buildCustomer({id: CUSTOMER_ID, name})],
        ledgerEntries: [{...CHARGE, amountMinor: 9_999_999_999}],
      });

      const columnCounts = elements.map(
        line => line.text.length * line.widthScale,
      );
      expect(Math.max(...columnCounts)).toBe(32);
    });

    test('keeps the script of a name when shared as text', async () => {
      const service = await createService({
        customers: [buildCustomer({id: CUSTOMER_ID, name: 'സാജു മാത്യു'})],
      });

      expect(await service.getDocumentText(request, 'en')).toContain(
        'സാജു മാത്യു',
      );
    });
  },
);

describe('a shared document', () => {
  test('has labelled values in place of columns', async () => {
    const service = await createService({});

    expect(await service.getDocumentText(SLIP, 'en')).toContain(
      'Outturn: 20.8%\nDrying charge: ₹1,000.00',
    );
  });
});
