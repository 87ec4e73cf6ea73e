import type {Facility} from '../../../types/entities';
import type {SqlReader} from '../Database';
import {selectEntities} from '../entityTables';

/** A local database holds one facility. Null until the first sync has stored it. */
export async function findFacility(
  reader: SqlReader,
): Promise<Facility | null> {
  const [facility] = await selectEntities(
    reader,
    'facilities',
    'SELECT * FROM facilities LIMIT 1',
  );
  return facility ?? null;
}

/** The facility's currency is locked from its first ledger entry. */
export async function hasLedgerEntries(reader: SqlReader): Promise<boolean> {
  const rows = await reader.selectRows('SELECT id FROM ledgerEntries LIMIT 1');
  return rows.length > 0;
}
