import assert from 'node:assert/strict';
import {convertServerRow} from './oracle';
import {listAppliedItems, pickColumns, wasPurged} from './rows';

const MERGED_COLUMNS = {
  facilities: [
    'name',
    'place',
    'rateMinor',
    'currency',
    'timeZone',
    'channels',
    'templates',
    'staffCanTakePayments',
    'upiId',
  ],
  customers: ['name', 'phone', 'language', 'notes', 'rateMinor'],
  lots: ['customerId', 'rawGrams', 'bagCount', 'gradeNote'],
};

/** Users discard every item that shows an error before this runs, so any other row must have arrived. */
export function checkSavedRows({history}, rows): void {
  const unacceptedPayments = rows.heldPayments.filter(
    ({status}) => status !== 'accepted',
  );
  for (const {table, id, values = {}} of history.savedRows) {
    const matches = [...rows[table], ...unacceptedPayments].filter(
      row => row.id === id,
    );
    const mayBeAbsent = history.abandonedRowIds.has(id) || wasPurged(rows, id);
    if (matches.length > 0 || !mayBeAbsent) {
      assert.deepEqual(
        matches.map(row => ({
          table,
          id,
          ...pickColumns(row, Object.keys(values)),
        })),
        [{table, id, ...values}],
      );
    }
  }
}

export function checkEntryOrigins({history}, {ledgerEntries}): void {
  const unsavedEntries = ledgerEntries.filter(
    ({id, kind}) =>
      kind !== 'charge' && !history.savedRows.some(row => row.id === id),
  );
  assert.deepEqual(
    unsavedEntries.filter(entry => !entry.isOpeningBalance),
    [],
  );
  const importedCustomerIds = unsavedEntries.map(entry => entry.customerId);
  assert.deepEqual(importedCustomerIds, [...new Set(importedCustomerIds)]);
}

export function checkDeletedRows(
  _world,
  {customers, lots, ledgerEntries, heldPayments},
): void {
  const deletedIds = [...customers, ...lots]
    .filter(row => row.deleted)
    .map(row => row.id);
  const visibleRows = [
    ...lots.filter(lot => !lot.deleted),
    ...ledgerEntries,
    ...heldPayments.filter(({status}) => status === 'pending'),
  ];
  assert.deepEqual(
    visibleRows.filter(
      row =>
        deletedIds.includes(row.customerId) || deletedIds.includes(row.lotId),
    ),
    [],
  );
}

function mergeEdits(appliedItems) {
  const payloads = appliedItems
    .filter(({item}, index) => index === 0 || !item.payload.createOnly)
    .sort((left, right) => left.writtenAt - right.writtenAt)
    .map(({item}) => convertServerRow(item.payload));
  return Object.assign({}, ...payloads);
}

export function checkLastWriterWins({history, hasChangingClocks}, rows): void {
  if (hasChangingClocks) {
    return;
  }
  for (const [table, allColumns] of Object.entries(MERGED_COLUMNS)) {
    for (const row of rows[table].filter(
      ({id, anonymised}) => !anonymised && !wasPurged(rows, id),
    )) {
      const edits = listAppliedItems(history, table).filter(
        ({item}) => item.rowId === row.id,
      );
      const expected = {...mergeEdits(edits), id: row.id};
      const columns = [
        'id',
        ...allColumns.filter(column => column in expected),
      ];
      assert.deepEqual(
        pickColumns(row, columns),
        pickColumns(expected, columns),
      );
    }
  }
}

export function checkEventTimes(
  {history, hasChangingClocks},
  {stageEvents},
): void {
  if (hasChangingClocks) {
    return;
  }
  const appliedItems = listAppliedItems(history, 'stageEvents');
  for (const {id, at} of stageEvents) {
    const {writtenAt, correctionErrorMs} = appliedItems.find(
      ({item}) => item.rowId === id,
    );
    assert.ok(
      at === writtenAt + correctionErrorMs,
      `Event ${id} is dated ${at - writtenAt} ms from its true time`,
    );
  }
}
