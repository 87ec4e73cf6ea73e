import {buildSaveStatements} from '../../../src/services/database/entityTables';
import {getBalanceTotals} from '../../../src/services/database/queries/balances';
import {buildLedgerEntry} from '../../support/entityBuilders';
import {createSeededDatabase} from '../../support/seededDatabase';

const firstCharge = buildLedgerEntry({amountMinor: 100, at: 1});
const secondCharge = buildLedgerEntry({amountMinor: 20, at: 2});

async function getTotalsAfter(statements, endAt = undefined) {
  const database = await createSeededDatabase({
    ledgerEntries: [firstCharge, secondCharge],
  });
  await database.runBatch(async () => statements);
  return getBalanceTotals(database, endAt);
}

test('an entry that is pulled again counts once', async () => {
  const totals = await getTotalsAfter(
    buildSaveStatements('ledgerEntries', [firstCharge, firstCharge]),
  );

  expect(totals.outstandingMinor).toBe(120);
});

test('a replaced entry moves to its new customer', async () => {
  const totals = await getTotalsAfter(
    buildSaveStatements('ledgerEntries', [
      {...firstCharge, customerId: 'other', amountMinor: -5},
    ]),
  );

  expect(totals).toMatchObject({outstandingMinor: 20, creditMinor: 5});
});

test.each([
  ['DELETE FROM ledgerEntries WHERE at = 1', 20],
  ['DELETE FROM ledgerEntries', 0],
  ['UPDATE ledgerEntries SET amountMinor = 3', 6],
])('the totals follow %s', async (sql, expectedMinor) => {
  const totals = await getTotalsAfter([{sql, parameters: []}]);

  expect(totals.outstandingMinor).toBe(expectedMinor);
});

test('entries from endAt on are left out', async () => {
  const totals = await getTotalsAfter([], secondCharge.at);

  expect(totals.outstandingMinor).toBe(100);
});
