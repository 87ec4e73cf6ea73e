import type {Database} from 'sql.js';
import type {SqlRow, SqlStatement, SqlValue} from '../../src/types/sqlite';

const MAX_VARIABLE_COUNT = 999;
const TYPED_BINDING_KEYWORDS = ['INSERT', 'UPDATE', 'DELETE'];
const STORING_KEYWORDS = ['INSERT', 'UPDATE', 'REPLACE', 'CREATE', 'ALTER'];
const TRANSACTION_KEYWORDS = ['BEGIN', 'COMMIT', 'ROLLBACK'];

function getFirstKeyword(sql: string): string {
  return /\w+/.exec(sql)?.[0].toUpperCase() ?? '';
}

/** Applies the rules of react-native-sqlite-storage on Android to a database of any sql.js. */
export class AndroidSqliteDatabase {
  isInTransaction = false;

  private readonly database: Database;
  private readonly isDiskFull: () => boolean;

  constructor(database: Database, isDiskFull = () => false) {
    this.database = database;
    this.isDiskFull = isDiskFull;
  }

  executeSql(sql: string, parameters: SqlValue[] = []): SqlRow[] {
    const keyword = getFirstKeyword(sql);
    if (parameters.length > MAX_VARIABLE_COUNT) {
      throw new Error(`too many SQL variables: ${parameters.length}`);
    }
    if (this.isDiskFull() && STORING_KEYWORDS.includes(keyword)) {
      this.rollBackOpenTransaction();
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    const rows = this.runStatement(
      sql,
      TYPED_BINDING_KEYWORDS.includes(keyword)
        ? parameters
        : parameters.map(value => String(value ?? '')),
    );
    if (TRANSACTION_KEYWORDS.includes(keyword)) {
      this.isInTransaction = keyword === 'BEGIN';
    }
    return rows;
  }

  /** Inside a transaction it throws, because its own BEGIN fails. */
  executeBatch(statements: SqlStatement[]): void {
    this.executeSql('BEGIN');
    try {
      for (const {sql, parameters} of statements) {
        this.executeSql(sql, parameters);
      }
      this.executeSql('COMMIT');
    } catch (error) {
      this.rollBackOpenTransaction();
      throw error;
    }
  }

  rollBackOpenTransaction(): void {
    if (this.isInTransaction) {
      this.executeSql('ROLLBACK');
    }
  }

  releaseMemory(): void {
    this.database.close();
  }

  private runStatement(sql: string, parameters: SqlValue[]): SqlRow[] {
    const statement = this.database.prepare(sql);
    try {
      statement.bind(parameters);
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
      return rows;
    } finally {
      statement.free();
    }
  }
}
