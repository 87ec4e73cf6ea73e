import type {
  SqliteConnection,
  SqlRow,
  SqlStatement,
  SqlValue,
} from '../../types/sqlite';
import {Emitter} from '../../utils/Emitter';
import {Mutex} from '../../utils/Mutex';

/**
 * Android binds the parameters of a read as text, and null as ''. So null is excluded, and a
 * number that is compared with anything but a plain column needs `CAST(? AS INTEGER)`.
 */
export type ReadParameter = string | number;

export interface SqlReader {
  selectRows<Row = SqlRow>(
    sql: string,
    parameters?: ReadParameter[],
  ): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  executeSql(sql: string, parameters?: SqlValue[]): Promise<void>;
  executeStatements(statements: SqlStatement[]): Promise<void>;
}

/** One SQLite connection. A mutex covers all access, so no read sees an open transaction. */
export class Database implements SqlReader {
  /** Writers emit it after a commit that changed what screens show. */
  readonly changes = new Emitter();

  private readonly mutex = new Mutex();
  private readonly connection: SqliteConnection;
  private readonly transaction: Transaction;

  constructor(connection: SqliteConnection) {
    this.connection = connection;
    this.transaction = {
      selectRows: <Row>(sql: string, parameters: ReadParameter[] = []) =>
        connection.executeSql(sql, parameters) as Promise<Row[]>,
      async executeSql(sql, parameters = []) {
        // Android treats a statement as a write only if its first word says so.
        await connection.executeSql(sql.trimStart(), parameters);
      },
      async executeStatements(statements) {
        for (const {sql, parameters} of statements) {
          await this.executeSql(sql, parameters);
        }
      },
    };
  }

  selectRows<Row = SqlRow>(
    sql: string,
    parameters?: ReadParameter[],
  ): Promise<Row[]> {
    return this.readSnapshot(reader => reader.selectRows<Row>(sql, parameters));
  }

  /** Runs several reads with no write between them. */
  readSnapshot<Result>(
    read: (reader: SqlReader) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(() => read(this.transaction));
  }

  /** `task` must use its argument: a call on the database itself would deadlock. */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.transaction.executeSql('BEGIN');
        const result = await task(this.transaction);
        await this.transaction.executeSql('COMMIT');
        return result;
      } catch (error) {
        await this.rollBackOpenTransaction();
        throw error;
      }
    });
  }

  /**
   * Runs the statements that `planStatements` returns atomically, with no write between the
   * planning and the batch. A batch takes two native round trips whatever its length.
   */
  runBatch(
    planStatements: (reader: SqlReader) => Promise<SqlStatement[]>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const statements = await planStatements(this.transaction);
      if (statements.length > 0) {
        await this.connection.executeBatch(statements);
      }
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private async rollBackOpenTransaction(): Promise<void> {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await this.transaction.executeSql('ROLLBACK').catch(() => undefined);
  }
}
