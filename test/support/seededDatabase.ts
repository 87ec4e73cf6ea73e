import {Database} from '../../src/services/database/Database';
import {buildSaveStatements} from '../../src/services/database/entityTables';
import {migrateDatabase} from '../../src/services/database/migrations';
import type {
  Page,
  PageCursor,
  PageRequest,
} from '../../src/services/database/queries/paging';
import type {SyncTable} from '../../src/types/api';
import {FakeSqliteDriver} from '../fakes/FakeSqliteDriver';
import type {SyncedRows} from './entityBuilders';

const openDatabases: Database[] = [];

afterEach(() =>
  Promise.all(openDatabases.splice(0).map(database => database.close())),
);

/** Opens a migrated database with Android 7's dialect. It is closed after the test. */
export async function createSeededDatabase(
  entities: SyncedRows = {},
): Promise<Database> {
  const database = new Database(
    await new FakeSqliteDriver().openDatabase('test.db'),
  );
  openDatabases.push(database);
  await migrateDatabase(database);
  const tables = Object.keys(entities) as SyncTable[];
  await database.runBatch(async () =>
    tables.flatMap(table => buildSaveStatements(table, entities[table] ?? [])),
  );
  return database;
}

/** Reads pages of two items, so that a few rows cross several page boundaries. */
export async function readAllPages<Item>(
  readPage: (request: PageRequest) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Item> = await readPage({cursor, pageSize: 2});
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
