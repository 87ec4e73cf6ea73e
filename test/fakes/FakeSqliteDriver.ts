import type {Database} from 'sql.js';
import type {SqliteConnection, SqliteDriver} from '../../src/types/sqlite';
import {AndroidSqliteDatabase} from './AndroidSqliteDatabase';
import {loadAndroid7Engine} from './android7Engine';

/** Any version of sql.js, such as the result of `initSqlJs()`. */
export interface SqliteEngine {
  Database: new () => Database;
}

/** In-memory databases that behave as Android's do and last as long as the driver. */
export class FakeSqliteDriver implements SqliteDriver {
  /** The number of calls so far on the driver and its connections. A batch is one call. */
  callCount = 0;
  /** While true, a statement that stores data fails and its transaction is rolled back. */
  isDiskFull = false;

  private readonly engine: SqliteEngine | undefined;
  private readonly databases = new Map<string, AndroidSqliteDatabase>();
  private readonly connections = new Map<string, SqliteConnection>();
  private firstFailingCall = Infinity;

  /** The default engine has Android 7's dialect; current sql.js is faster. */
  constructor(engine?: SqliteEngine) {
    this.engine = engine;
  }

  /** Simulates an app kill: every call fails from `callNumber` on, where 1 is the next call. */
  failFromCall(callNumber: number): void {
    this.firstFailingCall = this.callCount + callNumber;
  }

  /** Simulates the next launch: calls succeed again, and earlier connections stay closed. */
  restartProcess(): void {
    this.firstFailingCall = Infinity;
    this.connections.clear();
  }

  listFileNames(): string[] {
    return [...this.databases.keys()];
  }

  async openDatabase(fileName: string): Promise<SqliteConnection> {
    this.countCall();
    const database = this.databases.get(fileName) ?? this.createDatabase();
    this.databases.set(fileName, database);
    const connection =
      this.connections.get(fileName) ??
      this.createConnection(fileName, database);
    this.connections.set(fileName, connection);
    return connection;
  }

  async deleteDatabase(fileName: string): Promise<void> {
    this.countCall();
    this.databases.get(fileName)?.releaseMemory();
    this.databases.delete(fileName);
    this.connections.delete(fileName);
  }

  private countCall(): void {
    this.callCount += 1;
    if (this.callCount >= this.firstFailingCall) {
      throw new Error(`Process killed at SQLite call ${this.firstFailingCall}`);
    }
  }

  private createDatabase(): AndroidSqliteDatabase {
    const engine = this.engine ?? loadAndroid7Engine();
    return new AndroidSqliteDatabase(
      new engine.Database(),
      () => this.isDiskFull,
    );
  }

  private createConnection(
    fileName: string,
    database: AndroidSqliteDatabase,
  ): SqliteConnection {
    database.rollBackOpenTransaction();
    const runCall = async <Result>(call: () => Result): Promise<Result> => {
      this.countCall();
      if (this.connections.get(fileName) !== connection) {
        throw new Error(`database not open: ${fileName}`);
      }
      return call();
    };
    const connection: SqliteConnection = {
      executeSql: (sql, parameters) =>
        runCall(() => database.executeSql(sql, parameters)),
      executeBatch: statements =>
        runCall(() => database.executeBatch(statements)),
      close: () =>
        runCall(() => {
          this.connections.delete(fileName);
        }),
    };
    return connection;
  }
}
