import {
  getStatement,
  listLedgerLines,
} from '../../../src/services/database/queries/ledger';
import {
  buildLedgerEntry,
  buildPayment,
  buildReversal,
  CUSTOMER_ID,
  parseLocalTime,
  TIME_ZONE,
} from '../../support/entityBuilders';
import {createSeededDatabase, readAllPages} from '../../support/seededDatabase';

const TWO_DAY_ENTRIES = [
  buildLedgerEntry({at: parseLocalTime('2027-03-31 10:00')}),
  buildPayment({at: parseLocalTime('2027-03-31 23:59')}),
  buildLedgerEntry({
    kind: 'adjustment',
    amountMinor: -5000,
    at: parseLocalTime('2027-04-01 00:10'),
  }),
  buildLedgerEntry({customerId: 'other'}),
];

async function readLedger(ledgerEntries) {
  const database = await createSeededDatabase({ledgerEntries});
  return readAllPages(request =>
    listLedgerLines(database, CUSTOMER_ID, request),
  );
}

async function readStatement(date) {
  const database = await createSeededDatabase({ledgerEntries: TWO_DAY_ENTRIES});
  return getStatement(
    database,
    CUSTOMER_ID,
    {startDate: date, endDate: date},
    TIME_ZONE,
  );
}

test('the running balance continues across days and pages', async () => {
  const lines = await readLedger(TWO_DAY_ENTRIES);

  expect(lines.map(line => line.balanceMinor)).toEqual([
    35_000, 40_000, 100_000,
  ]);
});

test('entries of the same time follow the change sequence, with unsynced ones newest', async () => {
  const lines = await readLedger([
    buildLedgerEntry({changeSequence: null, amountMinor: 100}),
    buildLedgerEntry({changeSequence: null, amountMinor: 1000}),
    buildLedgerEntry({changeSequence: 10, amountMinor: 10}),
    buildLedgerEntry({changeSequence: 9, amountMinor: 1}),
  ]);

  expect(lines.map(line => line.balanceMinor)).toEqual([1111, 111, 11, 1]);
});

test('a voided payment is marked as reversed', async () => {
  const payment = buildPayment();

  expect(await readLedger([payment, buildReversal(payment)])).toMatchObject([
    {isReversed: false},
    {id: payment.id, isReversed: true},
  ]);
});

test('a statement starts with the balance brought forward', async () => {
  expect(await readStatement('2027-04-01')).toMatchObject({
    openingBalanceMinor: 40_000,
    lines: [{balanceMinor: 35_000}],
    closingBalanceMinor: 35_000,
  });
});

test('a statement leaves out later entries', async () => {
  expect(await readStatement('2027-03-31')).toMatchObject({
    closingBalanceMinor: 40_000,
  });
});

test('a statement without entries closes at its opening balance', async () => {
  expect(await readStatement('2027-04-02')).toMatchObject({
    lines: [],
    closingBalanceMinor: 35_000,
  });
});
