import {
  listBalanceExportRows,
  listLedgerExportRows,
  listLotExportRows,
} from '../../../src/services/database/queries/exports';
import {
  buildCustomer,
  buildLedgerEntry,
  buildLot,
  buildPayment,
  CUSTOMER_ID,
  DEFAULT_TIME,
  parseLocalTime,
  TIME_ZONE,
} from '../../support/entityBuilders';
import {createSeededDatabase, readAllPages} from '../../support/seededDatabase';

const RANGE = {startDate: '2027-01-07', endDate: '2027-01-07'};
const BEFORE_RANGE = parseLocalTime('2027-01-06 23:59');
const AFTER_RANGE = parseLocalTime('2027-01-08 00:00');
const ravi = buildCustomer({id: CUSTOMER_ID});

async function readExport(listRows, entities) {
  const database = await createSeededDatabase({customers: [ravi], ...entities});
  return readAllPages(request => listRows(database, RANGE, TIME_ZONE, request));
}

test('exports the lots received in the range with their customer', async () => {
  const lots = [0, 1, 2].map(offset =>
    buildLot({createdAt: DEFAULT_TIME + offset}),
  );

  const rows = await readExport(listLotExportRows, {
    lots: [
      ...lots,
      buildLot({createdAt: AFTER_RANGE}),
      buildLot({deleted: true}),
    ],
  });

  expect(rows).toEqual(
    lots.map(lot => ({
      ...lot,
      customerName: ravi.name,
      customerPhone: ravi.phone,
    })),
  );
});

test('exports the entries of the range in ledger order', async () => {
  const entries = [
    buildLedgerEntry(),
    buildPayment(),
    buildPayment({changeSequence: null}),
  ];

  const rows = await readExport(listLedgerExportRows, {
    ledgerEntries: [...entries, buildPayment({at: BEFORE_RANGE})],
  });

  expect(rows).toMatchObject(entries);
});

test("exports a customer's figures for the range", async () => {
  const rows = await readExport(listBalanceExportRows, {
    ledgerEntries: [
      buildLedgerEntry({amountMinor: 700, at: BEFORE_RANGE}),
      buildLedgerEntry(),
      buildPayment(),
      buildLedgerEntry({kind: 'adjustment', amountMinor: -5000}),
      buildPayment({at: AFTER_RANGE}),
    ],
  });

  expect(rows).toMatchObject([
    {
      openingBalanceMinor: 700,
      chargesMinor: 100_000,
      adjustmentsMinor: -5000,
      paymentsMinor: 60_000,
      closingBalanceMinor: 35_700,
    },
  ]);
});

test('exports each namesake once across pages', async () => {
  const customers = ['a', 'b', 'c'].map(id => buildCustomer({id}));

  expect(await readExport(listBalanceExportRows, {customers})).toMatchObject(
    customers,
  );
});
