import Papa from 'papaparse';
import {createExportFile} from '../../../src/services/csv/exportFile';
import {
  buildCustomer,
  buildLedgerEntry,
  buildLot,
  buildMember,
  CUSTOMER_ID,
  MEMBER_ID,
  parseLocalTime,
  TIME_ZONE,
} from '../../support/entityBuilders';
import {createSeededDatabase} from '../../support/seededDatabase';

const PAYMENT = {kind: 'payment', amountMinor: -60_000, method: 'upi'} as const;

async function exportFile(kind, entities = {}) {
  const database = await createSeededDatabase({
    customers: [buildCustomer({id: CUSTOMER_ID, name: 'സാജു മാത്യു'})],
    members: [buildMember({id: MEMBER_ID})],
    ...entities,
  });
  return createExportFile(database, {
    kind,
    range: {startDate: '2027-01-01', endDate: '2027-01-07'},
    currency: 'INR',
    timeZone: TIME_ZONE,
    language: 'en',
  });
}

async function exportRecords(kind, entities) {
  const {text} = await exportFile(kind, entities);
  return Papa.parse(text, {header: true, skipEmptyLines: true}).data;
}

test('a file starts with the byte-order mark that Excel needs for Malayalam', async () => {
  expect((await exportFile('balances')).text).toMatch(
    /^\uFEFFCustomer,.*\r\nസാജു മാത്യു,/,
  );
});

test('a file is named for its content and dates', async () => {
  expect((await exportFile('balances')).fileName).toBe(
    'elakka-balances-2027-01-01-to-2027-01-07.csv',
  );
});

test('a lot has plain numbers and the facility’s local time', async () => {
  const lot = buildLot({
    code: 'L-0142',
    stage: 'dried',
    rawGrams: 1_250_000,
    dryGrams: 260_500,
    ratioHundredths: 480,
    chargeMinor: 500_000,
  });

  expect(await exportRecords('lots', {lots: [lot]})).toEqual([
    {
      Lot: 'L-0142',
      Date: '2027-01-07',
      Time: '5:10 pm',
      Customer: 'സാജു മാത്യു',
      Phone: '90000 00163',
      Stage: 'Dried',
      Bags: '',
      'Raw kg': '1250',
      'Dry kg': '260.5',
      Ratio: '4.80',
      'Outturn %': '20.8',
      Charge: '5000.00',
      Note: '',
    },
  ]);
});

test('a payment stays a negative number that a spreadsheet can sum', async () => {
  expect(
    await exportRecords('ledger', {ledgerEntries: [buildLedgerEntry(PAYMENT)]}),
  ).toMatchObject([
    {Type: 'Payment', Amount: '-600.00', Method: 'UPI', 'Recorded by': 'Biju'},
  ]);
});

test('a balance row brings forward the entries before the range', async () => {
  const ledgerEntries = [
    buildLedgerEntry({at: parseLocalTime('2026-12-31 23:50')}),
    buildLedgerEntry(PAYMENT),
  ];

  expect(await exportRecords('balances', {ledgerEntries})).toMatchObject([
    {
      'Opening balance': '1000.00',
      Charges: '0.00',
      Payments: '600.00',
      'Closing balance': '400.00',
    },
  ]);
});

test.each(['=SUM(A1:A9)', '+1+1', '-1+1', '@Ravi', '=1\n+2'])(
  'the name %j stays text',
  async name => {
    expect(
      await exportRecords('balances', {customers: [buildCustomer({name})]}),
    ).toMatchObject([{Customer: `'${name}`}]);
  },
);

test('a file holds the rows of every page', async () => {
  const lots = Array.from({length: 1001}, () => buildLot());

  expect(await exportRecords('lots', {lots})).toHaveLength(1001);
});

test('a range without rows gives no file', async () => {
  expect(await exportFile('lots')).toBeNull();
});
