// Uses the library's callback mode, because its promise mode hides a failure to open.
import SQLite from 'react-native-sqlite-storage';
import type {ResultSet, SQLError} from 'react-native-sqlite-storage';
import type {SqliteConnection, SqliteDriver, SqlValue} from '../types/sqlite';

type ErrorCallback = (error?: SQLError | string) => void;

/** The published types lack `sqlBatch` and give `executeSql` the callbacks of a transaction. */
interface NativeDatabase {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(
    statements: [string, SqlValue[]][],
    onSuccess: () => void,
    onError: ErrorCallback,
  ): void;
  close(onSuccess: () => void, onError: ErrorCallback): void;
}

function callNative<Result = void>(
  call: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call(resolve, error => {
      const message = typeof error === 'string' ? error : error?.message;
      reject(new Error(message ?? 'SQLite call failed without a message'));
    });
  });
}

async function openConnection(fileName: string): Promise<SqliteConnection> {
  const database = (await callNative<unknown>((...callbacks) =>
    SQLite.openDatabase({name: fileName, location: 'default'}, ...callbacks),
  )) as NativeDatabase;
  return {
    async executeSql(sql, parameters) {
      const result = await callNative<ResultSet>((...callbacks) =>
        database.executeSql(sql, parameters, ...callbacks),
      );
      return result.rows.raw();
    },
    executeBatch: statements =>
      callNative((...callbacks) =>
        database.sqlBatch(
          statements.map(({sql, parameters}) => [sql, parameters]),
          ...callbacks,
        ),
      ),
    close: () => callNative((...callbacks) => database.close(...callbacks)),
  };
}

export function createSqliteDriver(): SqliteDriver {
  const openedFileNames = new Set<string>();
  return {
    async openDatabase(fileName) {
      const connection = await openConnection(fileName);
      if (!openedFileNames.has(fileName)) {
        openedFileNames.add(fileName);
        // Android's connection outlives a JavaScript reload, possibly inside a transaction.
        // ROLLBACK fails in the usual case, where there is none.
        await connection.executeSql('ROLLBACK', []).catch(() => undefined);
      }
      return connection;
    },

    async deleteDatabase(fileName) {
      // The library reports a missing file as a failure, so the file is created first.
      // A file that cannot be opened must still be deleted.
      await openConnection(fileName)
        .then(connection => connection.close())
        .catch(() => undefined);
      await callNative((...callbacks) =>
        SQLite.deleteDatabase(
          {name: fileName, location: 'default'},
          ...callbacks,
        ),
      );
    },
  };
}
