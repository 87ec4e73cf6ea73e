import fc from 'fast-check';
import {getReport} from '../../../src/services/database/queries/report';
import {
  buildCustomer,
  buildLedgerEntry,
  buildLot,
  buildMember,
  buildPayment,
  buildReversal,
  buildStageEvent,
  CUSTOMER_ID,
  LOT_ID,
  MEMBER_ID,
  parseLocalTime,
  TIME_ZONE,
} from '../../support/entityBuilders';
import {PROPERTY_OPTIONS} from '../../support/properties';
import {createSeededDatabase} from '../../support/seededDatabase';

const RANGE = {startDate: '2027-01-06', endDate: '2027-01-08'};
const START_AT = parseLocalTime('2027-01-06 00:00');
const END_AT = parseLocalTime('2027-01-09 00:00');

async function readReport(entities) {
  const database = await createSeededDatabase({
    customers: [buildCustomer({id: CUSTOMER_ID})],
    ...entities,
  });
  return getReport(database, RANGE, TIME_ZONE);
}

function sumAmounts(entries) {
  return entries.reduce((total, entry) => total + entry.amountMinor, 0);
}

test('a range without activity has zero totals and no ratio', async () => {
  expect(await readReport({})).toMatchObject({
    receivedLotCount: 0,
    rawGrams: 0,
    averageRatioHundredths: null,
    yieldPercent: null,
    chargesMinor: 0,
    closingBalanceMinor: 0,
    topCustomers: [],
    paymentsByMethod: [],
  });
});

test("lots are counted on the facility's days", async () => {
  const report = await readReport({
    lots: [
      START_AT - 1,
      START_AT,
      parseLocalTime('2027-01-08 00:10'),
      END_AT - 1,
      END_AT,
    ].map(createdAt => buildLot({createdAt})),
  });

  expect(report.lotsPerDay).toEqual([
    {date: '2027-01-06', lotCount: 1},
    {date: '2027-01-07', lotCount: 0},
    {date: '2027-01-08', lotCount: 2},
  ]);
});

test('the average ratio is total raw ÷ total dry over the dried lots', async () => {
  const driedLots = [
    buildLot({stage: 'dried', rawGrams: 1_000_000, dryGrams: 200_000}),
    buildLot({
      stage: 'dried',
      rawGrams: 10_000,
      dryGrams: 2500,
      createdAt: START_AT - 1,
    }),
  ];

  const report = await readReport({
    lots: [...driedLots, buildLot()],
    stageEvents: driedLots.map(lot =>
      buildStageEvent({lotId: lot.id, stage: 'dried'}),
    ),
  });

  expect(report).toMatchObject({
    dryGrams: 202_500,
    averageRatioHundredths: 499,
  });
});

test('cancelled and deleted lots add no weight', async () => {
  const report = await readReport({
    lots: [
      buildLot({id: LOT_ID, stage: 'cancelled', dryGrams: 52_000}),
      buildLot({deleted: true}),
    ],
    stageEvents: [buildStageEvent({stage: 'dried'})],
  });

  expect(report).toMatchObject({
    receivedLotCount: 1,
    rawGrams: 0,
    dryGrams: 0,
    topCustomers: [],
  });
});

test.each([
  ['counts once when two devices record it', {stage: 'picked_up'}, 1],
  [
    'belongs to the range of its first record',
    {stage: 'picked_up', at: START_AT - 1},
    0,
  ],
  [
    'does not count after a rollback',
    {kind: 'rollback', stage: 'ready', undoneEventIds: ['pickup']},
    0,
  ],
])('a pickup %s', async (_, otherEvent, expected) => {
  const report = await readReport({
    lots: [buildLot({id: LOT_ID, createdAt: START_AT - 2})],
    stageEvents: [
      buildStageEvent({id: 'pickup', stage: 'picked_up'}),
      buildStageEvent(otherEvent),
    ],
  });

  expect(report.pickedUpLotCount).toBe(expected);
});

test('the weight in store covers Dried and Ready lots of any date', async () => {
  const report = await readReport({
    lots: ['dried', 'ready', 'picked_up', 'cancelled'].map(stage =>
      buildLot({stage, dryGrams: 52_000, createdAt: 0}),
    ),
  });

  expect(report).toMatchObject({inStoreDryGrams: 104_000});
});

test('top customers are ranked by total raw weight', async () => {
  const report = await readReport({
    lots: [
      buildLot({customerId: 'other', rawGrams: 400_000}),
      buildLot(),
      buildLot(),
    ],
  });

  expect(report.topCustomers).toMatchObject([
    {customerName: 'Ravi T.', lotCount: 2, rawGrams: 500_000},
    {customerId: 'other'},
  ]);
});

test('a void is deducted from the method and member of its payment', async () => {
  const mistypedPayment = buildPayment({method: 'upi', amountMinor: -600_000});

  const report = await readReport({
    members: [buildMember({id: MEMBER_ID})],
    ledgerEntries: [
      buildPayment(),
      mistypedPayment,
      buildReversal(mistypedPayment, {method: null, byMemberId: 'owner'}),
    ],
  });

  expect(report).toMatchObject({
    paymentsMinor: 60_000,
    paymentsByMethod: [{method: 'cash', paymentsMinor: 60_000}],
    paymentsByMember: [{memberName: 'Biju', paymentsMinor: 60_000}],
  });
});

test("an imported opening balance stays out of the period's movements", async () => {
  const report = await readReport({
    ledgerEntries: [
      buildLedgerEntry({kind: 'adjustment', isOpeningBalance: true}),
    ],
  });

  expect(report).toMatchObject({
    openingBalanceMinor: 100_000,
    chargesMinor: 0,
    adjustmentsMinor: 0,
  });
});

test('opening + charges + adjustments − payments equals closing for any ledger', async () => {
  const entryArbitrary = fc
    .record({
      kind: fc.constantFrom('charge', 'payment', 'adjustment'),
      amountMinor: fc.integer(),
      at: fc.constantFrom(START_AT - 1, START_AT, END_AT - 1, END_AT),
    })
    .map(buildLedgerEntry);

  await fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary), async ledgerEntries => {
      const openingBalanceMinor = sumAmounts(
        ledgerEntries.filter(entry => entry.at < START_AT),
      );
      const closingBalanceMinor = sumAmounts(
        ledgerEntries.filter(entry => entry.at < END_AT),
      );

      const report = await readReport({ledgerEntries});

      expect(report).toMatchObject({openingBalanceMinor, closingBalanceMinor});
      expect(
        openingBalanceMinor +
          report.chargesMinor +
          report.adjustmentsMinor -
          report.paymentsMinor,
      ).toBe(closingBalanceMinor);
    }),
    {...PROPERTY_OPTIONS, numRuns: 20},
  );
});
