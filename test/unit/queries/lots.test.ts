import {findLotDetail} from '../../../src/services/database/queries/lotDetail';
import {
  countActiveLots,
  findSimilarLot,
  listLots,
} from '../../../src/services/database/queries/lots';
import {
  buildCustomer,
  buildLedgerEntry,
  buildLot,
  buildMember,
  buildNotificationLog,
  buildStageEvent,
  CUSTOMER_ID,
  DEFAULT_TIME,
  LOT_ID,
  MEMBER_ID,
} from '../../support/entityBuilders';
import {createSeededDatabase, readAllPages} from '../../support/seededDatabase';

async function listCodes(database, filter = {}) {
  const lots = await readAllPages(request =>
    listLots(database, filter, request),
  );
  return lots.map(lot => lot.code);
}

describe('listLots', () => {
  test('pages by newest update, then by code', async () => {
    const database = await createSeededDatabase({
      lots: [9, 5, 5, 5, 1].map((updatedAt, index) =>
        buildLot({code: `L-000${index + 1}`, updatedAt}),
      ),
    });

    expect(await listCodes(database)).toEqual([
      'L-0001',
      'L-0004',
      'L-0003',
      'L-0002',
      'L-0005',
    ]);
  });

  test('hides deleted lots', async () => {
    const database = await createSeededDatabase({
      lots: [buildLot({deleted: true})],
    });

    expect(await listCodes(database)).toEqual([]);
  });

  test.each([
    [{stage: 'ready'}, ['L-0142']],
    [{customerId: CUSTOMER_ID}, ['L-0142']],
    [{searchText: '142'}, ['L-0142']],
    [{searchText: 'l-142'}, ['L-0142']],
    [{searchText: '൧൪൨'}, ['L-0142']],
    [{searchText: 'L-0199-b'}, ['L-0200']],
    [{searchText: ' RAVI '}, ['L-0142']],
    [{searchText: 'ravi', stage: 'received'}, []],
    [{searchText: '%'}, []],
    [{searchText: '_'}, []],
  ])('the filter %j finds %j', async (filter, expected) => {
    const database = await createSeededDatabase({
      customers: [buildCustomer({id: CUSTOMER_ID})],
      lots: [
        buildLot({code: 'L-0142', stage: 'ready'}),
        buildLot({
          code: 'L-0200',
          alternateCode: 'L-0199-B',
          customerId: 'other',
        }),
      ],
    });

    expect(await listCodes(database, filter)).toEqual(expected);
  });

  test.each([
    ['a failed fallback', {deliveryIndex: 1, status: 'failed'}, true],
    ['a sent fallback', {deliveryIndex: 1}, false],
    ['a newer queued message', {messageSequence: 2, status: 'queued'}, false],
    [
      'a cancelled fallback',
      {deliveryIndex: 1, status: 'failed', error: 'cancelled'},
      false,
    ],
  ] as const)(
    'derives isUndelivered from a failure followed by %s',
    async (_, newestLog, isUndelivered) => {
      const database = await createSeededDatabase({
        lots: [buildLot({id: LOT_ID})],
        notificationLogs: [
          buildNotificationLog(newestLog),
          buildNotificationLog({status: 'failed'}),
        ],
      });

      expect((await listLots(database)).items).toMatchObject([{isUndelivered}]);
    },
  );
});

test('countActiveLots leaves out finished and deleted lots', async () => {
  const database = await createSeededDatabase({
    lots: [
      buildLot(),
      buildLot({deleted: true}),
      buildLot({stage: 'ready'}),
      buildLot({stage: 'picked_up'}),
    ],
  });

  expect(await countActiveLots(database)).toEqual({
    received: 1,
    drying: 0,
    dried: 0,
    ready: 1,
  });
});

describe('findSimilarLot', () => {
  const newLot = buildLot({id: LOT_ID});

  test('finds the same customer and weight from ten minutes ago', async () => {
    const lot = buildLot({createdAt: DEFAULT_TIME - 600_000});
    const database = await createSeededDatabase({lots: [lot]});

    expect(await findSimilarLot(database, newLot, DEFAULT_TIME)).toEqual(lot);
  });

  test.each([
    {createdAt: DEFAULT_TIME - 600_001},
    {rawGrams: 250_001},
    {customerId: 'other'},
    {stage: 'cancelled'},
    {deleted: true},
    {id: LOT_ID},
  ] as const)('ignores a lot with %j', async overrides => {
    const database = await createSeededDatabase({lots: [buildLot(overrides)]});

    expect(await findSimilarLot(database, newLot, DEFAULT_TIME)).toBeNull();
  });
});

describe('findLotDetail', () => {
  test('returns the lot with its related rows', async () => {
    const database = await createSeededDatabase({
      members: [buildMember({id: MEMBER_ID})],
      customers: [buildCustomer({id: CUSTOMER_ID})],
      lots: [buildLot({id: LOT_ID})],
      stageEvents: [buildStageEvent(), buildStageEvent({lotId: 'other'})],
      notificationLogs: [buildNotificationLog()],
      ledgerEntries: [buildLedgerEntry({lotId: LOT_ID})],
    });

    expect(await findLotDetail(database, LOT_ID)).toMatchObject({
      customer: {name: 'Ravi T.'},
      events: [{memberName: 'Biju'}],
      notificationLogs: [{status: 'sent'}],
      hasLedgerEntries: true,
    });
  });

  test('tolerates a customer and a member that are not synced yet', async () => {
    const database = await createSeededDatabase({
      lots: [buildLot({id: LOT_ID})],
      stageEvents: [buildStageEvent()],
    });

    expect(await findLotDetail(database, LOT_ID)).toMatchObject({
      lot: {customerName: ''},
      customer: null,
      events: [{memberName: null}],
    });
  });

  test('returns null for a deleted lot', async () => {
    const database = await createSeededDatabase({
      lots: [buildLot({id: LOT_ID, deleted: true})],
    });

    expect(await findLotDetail(database, LOT_ID)).toBeNull();
  });
});
