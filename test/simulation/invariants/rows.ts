export function filterByLot(rows, lotId: string) {
  return rows.filter(row => row.lotId === lotId);
}

export function pickColumns(row, columns: string[]) {
  return Object.fromEntries(columns.map(column => [column, row[column]]));
}

export function wasPurged({tombstones}, rowId: string): boolean {
  return tombstones.some(
    tombstone => tombstone.rowId === rowId && tombstone.isPurged,
  );
}

export function listAppliedItems({appliedItems}, table: string) {
  return [...appliedItems.values()].filter(({item}) => item.table === table);
}
