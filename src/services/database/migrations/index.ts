import type {Database} from '../Database';
import {INITIAL_SCHEMA} from './001-initial-schema';
import {SYNC_TABLES_SCHEMA} from './002-sync-tables';
import {CUSTOMER_BALANCES_SCHEMA} from './003-customer-balances';

// `PRAGMA user_version` is the number of migrations applied. Never edit a released one.
const MIGRATIONS = [
  INITIAL_SCHEMA,
  SYNC_TABLES_SCHEMA,
  CUSTOMER_BALANCES_SCHEMA,
];

/** Applies the missing migrations in one transaction and returns the version found before. */
export function migrateDatabase(database: Database): Promise<number> {
  return database.runTransaction(async transaction => {
    const [row] = await transaction.selectRows<{user_version: number}>(
      'PRAGMA user_version',
    );
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error(
        `Database version ${version} is newer than the app's version ${MIGRATIONS.length}`,
      );
    }
    if (version < MIGRATIONS.length) {
      for (const sql of MIGRATIONS.slice(version).flat()) {
        await transaction.executeSql(sql);
      }
      await transaction.executeSql(
        `PRAGMA user_version = ${MIGRATIONS.length}`,
      );
    }
    return version;
  });
}
