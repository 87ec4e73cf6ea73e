import initSqlJs from 'sql.js';
import type {Database} from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqliteConnection, SqliteDriver} from '../../../src/types/sqlite';
import {Mutex} from '../../../src/utils/Mutex';
import {AndroidSqliteDatabase} from '../../../test/fakes/AndroidSqliteDatabase';
import {switchStore} from '../switches';
import {FileDirectory} from './FileDirectory';

const WRITE_STATEMENT =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM|PRAGMA.*=)/i;

const engine = initSqlJs({locateFile: () => wasmUrl});
const directory = new FileDirectory('databases');
const mutex = new Mutex();

function waitForSwitchChange(): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = switchStore.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function applyDatabaseMode(sql = ''): Promise<void> {
  while (switchStore.getState().databaseMode === 'paused') {
    await waitForSwitchChange();
  }
  const {databaseMode, unreadableTable} = switchStore.getState();
  if (
    databaseMode === 'unreadable' ||
    (unreadableTable && sql.includes(unreadableTable))
  ) {
    throw new Error('disk I/O error (code 266 SQLITE_IOERR_READ)');
  }
}

function createConnection(
  fileName: string,
  memoryDatabase: Database,
): SqliteConnection {
  const database = new AndroidSqliteDatabase(
    memoryDatabase,
    () => switchStore.getState().isDiskFull,
  );
  let hasUnsavedChanges = false;

  async function saveCommittedChanges(): Promise<void> {
    if (hasUnsavedChanges && !database.isInTransaction) {
      await directory.writeFile(fileName, memoryDatabase.export());
      hasUnsavedChanges = false;
    }
  }

  return {
    executeSql: (sql, parameters) =>
      mutex.runExclusive(async () => {
        // A transaction that the mode interrupts must still be able to end.
        if (sql !== 'ROLLBACK') {
          await applyDatabaseMode(sql);
        }
        const rows = database.executeSql(sql, parameters);
        hasUnsavedChanges ||= WRITE_STATEMENT.test(sql);
        await saveCommittedChanges();
        return rows;
      }),
    executeBatch: statements =>
      mutex.runExclusive(async () => {
        await applyDatabaseMode();
        database.executeBatch(statements);
        hasUnsavedChanges = true;
        await saveCommittedChanges();
      }),
    close: () => mutex.runExclusive(async () => database.releaseMemory()),
  };
}

/** sql.js with Android's rules. A commit is on disk before its promise resolves. */
export const sqliteDriver: SqliteDriver = {
  openDatabase: fileName =>
    mutex.runExclusive(async () => {
      const sqlJs = await engine;
      const file = await directory.readFile(fileName);
      const bytes = file && new Uint8Array(await file.arrayBuffer());
      return createConnection(fileName, new sqlJs.Database(bytes));
    }),
  deleteDatabase: fileName =>
    mutex.runExclusive(() => directory.deleteFile(fileName)),
};
