import {getBalanceTotals} from '../../../src/services/database/queries/balances';
import {findCustomerDetail} from '../../../src/services/database/queries/customerDetail';
import {
  listCustomers,
  listCustomersWithPhone,
  listPickerCustomers,
} from '../../../src/services/database/queries/customers';
import {
  buildCustomer,
  buildHeldPayment,
  buildLedgerEntry,
  buildLot,
  buildPayment,
  buildReversal,
  CUSTOMER_ID,
} from '../../support/entityBuilders';
import {createSeededDatabase, readAllPages} from '../../support/seededDatabase';

const ravi = buildCustomer({id: CUSTOMER_ID});

async function listNames(database, filter) {
  const customers = await readAllPages(request =>
    listCustomers(database, filter, request),
  );
  return customers.map(customer => customer.name);
}

function createBalanceDatabase() {
  return createSeededDatabase({
    customers: [
      ...['Mercy', 'anitha', 'Jose', 'Pandian'].map(name =>
        buildCustomer({id: name, name}),
      ),
      buildCustomer({deleted: true}),
    ],
    ledgerEntries: [
      buildLedgerEntry({customerId: 'Mercy', amountMinor: 900, at: 2}),
      buildLedgerEntry({customerId: 'Pandian', amountMinor: 100, at: 1}),
      buildPayment({customerId: 'anitha', amountMinor: -50}),
    ],
  });
}

test.each([
  ['name', ['anitha', 'Jose', 'Mercy', 'Pandian']],
  ['amount', ['Mercy', 'Pandian', 'Jose', 'anitha']],
  ['oldestDebt', ['Pandian', 'Mercy', 'anitha', 'Jose']],
])('pages the customers by %s', async (sortOrder, expected) => {
  expect(await listNames(await createBalanceDatabase(), {sortOrder})).toEqual(
    expected,
  );
});

test('credit does not reduce the total outstanding', async () => {
  expect(await getBalanceTotals(await createBalanceDatabase())).toEqual({
    outstandingMinor: 1000,
    owingCustomerCount: 2,
    creditMinor: 50,
    creditCustomerCount: 1,
  });
});

describe('search', () => {
  test.each([
    ['JOSE\u0301', ['José']],
    ['ജ\u0d47\u0d3eസ്', ['ജോസ്']],
    ['%', ['100% Estate']],
    ['_', ['A_[1]']],
    ['[1', ['A_[1]']],
    ['*', []],
    ['?', []],
    ["'", []],
    ['00163', ['Ravi T.']],
    ['090000 00163', ['Ravi T.']],
    ['+91 90000-00163', ['Ravi T.']],
  ])('%j finds %j', async (searchText, expected) => {
    const database = await createSeededDatabase({
      customers: [
        ravi,
        ...['José', 'ജോസ്', '100% Estate', 'A_[1]'].map(name =>
          buildCustomer({name, phone: null}),
        ),
      ],
    });

    expect(await listNames(database, {searchText})).toEqual(expected);
  });

  test('very long text finds nobody', async () => {
    expect(
      await listNames(await createBalanceDatabase(), {
        searchText: 'a'.repeat(60_000),
      }),
    ).toEqual([]);
  });
});

describe('the oldest unpaid debt', () => {
  const charges = [1, 2, 3].map(at => buildLedgerEntry({amountMinor: 100, at}));
  const payment = buildPayment({amountMinor: -100, at: 4});

  test.each([
    ['stays after a part payment', [{...payment, amountMinor: -99}], 1],
    ['advances when a payment covers it', [payment], 2],
    [
      'returns when the payment is voided',
      [payment, buildReversal(payment, {at: 5})],
      1,
    ],
    [
      'is not settled by the reversal of a later charge',
      [buildReversal(charges[2], {at: 5})],
      1,
    ],
    [
      'accounts for equal charges of the same time',
      [buildLedgerEntry({amountMinor: 100, at: 3}), payment],
      2,
    ],
    [
      'is null when everything is paid',
      [{...payment, amountMinor: -300}],
      null,
    ],
  ])('%s', async (_, laterEntries, oldestDebtAt) => {
    const database = await createSeededDatabase({
      customers: [ravi],
      ledgerEntries: [...charges, ...laterEntries],
    });

    const page = await listCustomers(database, {sortOrder: 'oldestDebt'});

    expect(page.items).toMatchObject([{oldestDebtAt}]);
  });

  test('a customer stays listed when a void is stored before its payment', async () => {
    const database = await createSeededDatabase({
      customers: [ravi],
      ledgerEntries: [buildReversal(payment)],
    });

    expect(await listNames(database, {sortOrder: 'oldestDebt'})).toEqual([
      'Ravi T.',
    ]);
  });
});

describe('the picker', () => {
  test('lists recent customers first', async () => {
    const database = await createSeededDatabase({
      customers: ['Anitha', 'Jose', 'Mercy'].map(name =>
        buildCustomer({id: name, name}),
      ),
      lots: [
        buildLot({customerId: 'Jose', createdAt: 1}),
        buildLot({customerId: 'Mercy', createdAt: 2}),
      ],
    });

    const page = await listPickerCustomers(database);

    expect(page.items.map(customer => customer.name)).toEqual([
      'Mercy',
      'Jose',
      'Anitha',
    ]);
  });

  test('hides anonymised customers', async () => {
    const database = await createSeededDatabase({
      customers: [buildCustomer({name: '', anonymised: true})],
    });

    expect((await listPickerCustomers(database)).items).toEqual([]);
  });
});

test('finds the other customers who share a phone', async () => {
  const relative = buildCustomer({name: 'Suma'});
  const database = await createSeededDatabase({
    customers: [ravi, relative, buildCustomer({deleted: true})],
  });

  expect(await listCustomersWithPhone(database, ravi.phone, ravi.id)).toEqual([
    relative,
  ]);
});

describe('findCustomerDetail', () => {
  test("summarizes the customer's own rows", async () => {
    const database = await createSeededDatabase({
      customers: [ravi],
      lots: [buildLot(), buildLot({stage: 'ready'}), buildLot({deleted: true})],
      ledgerEntries: [
        buildLedgerEntry(),
        buildPayment(),
        buildPayment({customerId: 'other'}),
      ],
      heldPayments: [
        buildHeldPayment(),
        buildHeldPayment({status: 'dismissed'}),
        buildHeldPayment({customerId: 'other'}),
      ],
    });

    expect(await findCustomerDetail(database, ravi.id)).toMatchObject({
      balanceMinor: 40_000,
      entryCount: 2,
      lotCount: 2,
      readyLots: [{stage: 'ready'}],
      pendingHeldPayments: [{customerName: 'Ravi T.'}],
    });
  });

  test('the usual ratio divides the totals of the dried lots', async () => {
    const database = await createSeededDatabase({
      customers: [ravi],
      lots: [
        buildLot({stage: 'dried', rawGrams: 1_000_000, dryGrams: 200_000}),
        buildLot({stage: 'picked_up', rawGrams: 10_000, dryGrams: 2500}),
        buildLot({stage: 'cancelled', dryGrams: 100_000}),
        buildLot(),
      ],
    });

    expect(await findCustomerDetail(database, ravi.id)).toMatchObject({
      usualRatioHundredths: 499,
    });
  });

  test('returns null for a deleted customer', async () => {
    const database = await createSeededDatabase({
      customers: [{...ravi, deleted: true}],
    });

    expect(await findCustomerDetail(database, ravi.id)).toBeNull();
  });
});
