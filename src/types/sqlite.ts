export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

export interface SqliteConnection {
  /** Runs one statement and returns the rows that it selects. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  /** Runs `statements` atomically. It must not be called inside a transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  openDatabase(fileName: string): Promise<SqliteConnection>;
  /** Does nothing if the database does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
}
