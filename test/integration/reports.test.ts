import {addDays, getLocalDate} from '../../src/domain/dates';
import {getReport} from '../../src/services/database/queries/report';
import {openDevice} from '../support/TestDevice';
import {listTestLogins} from '../support/devServer';
import {TIME_ZONE} from '../support/entityBuilders';
import {selectServerRows} from '../support/serverDatabase';
import {startServer} from '../support/serverProcess';

const SETUP_TIMEOUT_MS = 180_000;

let server;
let device;

beforeAll(async () => {
  server = await startServer({isSeeded: true});
  const logins = await listTestLogins(server.url);
  device = await openDevice(
    server.url,
    logins.find(login => login.role === 'owner').phone,
  );
}, SETUP_TIMEOUT_MS);

afterAll(() => server?.stop());

/** Calculates the report in MySQL, with none of the app's queries or date helpers. */
async function calculateExpectedReport({startDate, endDate}) {
  const getDay = column => `DATE(${column} + INTERVAL 330 MINUTE)`;
  const isInRange = column =>
    `${getDay(column)} BETWEEN '${startDate}' AND '${endDate}'`;
  const sumAmounts = condition =>
    `COALESCE(SUM(IF(${condition}, amount, 0)), 0) * 100`;
  const isCounted = "NOT lots.deleted AND lots.stage <> 'cancelled'";
  const hasEntered = stage =>
    isInRange(`(
      SELECT MIN(entered.at) FROM stage_events entered
      WHERE entered.lot_id = lots.id AND entered.kind = 'transition' AND entered.stage = '${stage}'
        AND NOT EXISTS (
          SELECT 1 FROM stage_events undoing WHERE undoing.lot_id = entered.lot_id
            AND JSON_CONTAINS(undoing.undone_event_ids, JSON_QUOTE(entered.id))))`);
  const payments = `
    ledger_entries entry
    JOIN ledger_entries original ON original.id = COALESCE(entry.reversed_entry_id, entry.id)
    WHERE entry.kind = 'payment' AND ${isInRange('entry.at')}`;

  const [
    lotsPerDay,
    topCustomers,
    paymentsByMethod,
    paymentsByMember,
    ...totals
  ] = await selectServerRows(server, [
    `SELECT CAST(${getDay('created_at')} AS CHAR) AS date, COUNT(*) AS lotCount
       FROM lots WHERE NOT deleted AND ${isInRange('created_at')} GROUP BY 1 ORDER BY 1`,
    `SELECT customers.name AS customerName, COUNT(*) AS lotCount, SUM(raw_kg) * 1000 AS rawGrams
       FROM lots JOIN customers ON customers.id = customer_id
       WHERE ${isCounted} AND ${isInRange('lots.created_at')}
       GROUP BY customers.id, customers.name ORDER BY 3 DESC, 1 LIMIT 5`,
    `SELECT original.method, -SUM(entry.amount) * 100 AS paymentsMinor
       FROM ${payments} GROUP BY 1 HAVING paymentsMinor <> 0 ORDER BY 2 DESC`,
    `SELECT original.by_member_id AS memberId, -SUM(entry.amount) * 100 AS paymentsMinor
       FROM ${payments} GROUP BY 1 HAVING paymentsMinor <> 0 ORDER BY 2 DESC`,
    `SELECT COUNT(*) AS receivedLotCount,
         COALESCE(SUM(IF(stage = 'cancelled', 0, raw_kg)), 0) * 1000 AS rawGrams
       FROM lots WHERE NOT deleted AND ${isInRange('created_at')}`,
    `SELECT COUNT(*) AS pickedUpLotCount FROM lots WHERE ${isCounted} AND ${hasEntered('picked_up')}`,
    `SELECT COALESCE(SUM(dry_kg), 0) * 1000 AS dryGrams,
         ROUND(SUM(raw_kg) * 100 / SUM(dry_kg)) AS averageRatioHundredths,
         ROUND(SUM(dry_kg) * 100 / SUM(raw_kg), 1) AS yieldPercent
       FROM lots WHERE ${isCounted} AND ${hasEntered('dried')}`,
    `SELECT COALESCE(SUM(dry_kg), 0) * 1000 AS inStoreDryGrams
       FROM lots WHERE NOT deleted AND stage IN ('dried', 'ready')`,
    `SELECT
         ${sumAmounts(`is_opening_balance OR NOT ${isInRange('at')}`)} AS openingBalanceMinor,
         ${sumAmounts(`kind = 'charge' AND ${isInRange('at')}`)} AS chargesMinor,
         ${sumAmounts(`kind = 'adjustment' AND NOT is_opening_balance AND ${isInRange('at')}`)} AS adjustmentsMinor,
         0 - ${sumAmounts(`kind = 'payment' AND ${isInRange('at')}`)} AS paymentsMinor,
         ${sumAmounts('TRUE')} AS closingBalanceMinor
       FROM ledger_entries WHERE ${getDay('at')} <= '${endDate}'`,
    `SELECT ${sumAmounts('amount > 0')} AS outstandingMinor, 0 - ${sumAmounts('amount < 0')} AS creditMinor,
         COUNT(IF(amount > 0, 1, NULL)) AS owingCustomerCount,
         COUNT(IF(amount < 0, 1, NULL)) AS creditCustomerCount
       FROM (SELECT SUM(amount) AS amount FROM ledger_entries
             WHERE ${getDay('at')} <= '${endDate}' GROUP BY customer_id) balances`,
  ]);
  return Object.assign(
    {lotsPerDay, topCustomers, paymentsByMethod, paymentsByMember},
    ...totals.flat(),
  );
}

test('the sample facility has lots and entries to report on', async () => {
  expect((await device.listRows('lots')).length).toBeGreaterThan(50);
  expect((await device.listAmounts()).length).toBeGreaterThan(50);
});

test.each([
  ['today', 0, 0],
  ['7 days', -6, 0],
  ['30 days', -29, 0],
  ['a range in the past', -24, -9],
  ['a year', -364, 0],
])(
  'the sample facility’s report for %s equals the calculation in MySQL',
  async (_name, startOffset, endOffset) => {
    const today = getLocalDate(Date.now(), TIME_ZONE);
    const range = {
      startDate: addDays(today, startOffset),
      endDate: addDays(today, endOffset),
    };

    const report = await getReport(device.workspace.database, range, TIME_ZONE);

    const lotsPerDay = report.lotsPerDay.filter(day => day.lotCount > 0);
    expect({...report, lotsPerDay}).toMatchObject(
      await calculateExpectedReport(range),
    );
  },
);
