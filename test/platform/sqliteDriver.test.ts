// Runs the library's own JavaScript over a mock of its Android module.
import {NativeModules} from 'react-native';
import {createSqliteDriver} from '../../src/platform/sqliteDriver';
import {AndroidSqliteDatabase} from '../fakes/AndroidSqliteDatabase';
import {loadAndroid7Engine} from '../fakes/android7Engine';

const INSERT_SQL = 'INSERT INTO items VALUES (?)';
const databases = new Map();
let driver;
let connection;

function executeStatement(database, {sql, params}) {
  try {
    return {type: 'success', result: {rows: database.executeSql(sql, params)}};
  } catch (error) {
    return {type: 'error', result: {message: error.message}};
  }
}

NativeModules.SQLite = {
  open: jest.fn(({name}, onSuccess) => {
    const {Database} = loadAndroid7Engine();
    if (!databases.has(name)) {
      databases.set(name, new AndroidSqliteDatabase(new Database()));
    }
    onSuccess();
  }),
  close: (_options, onSuccess) => onSuccess(),
  delete: jest.fn(({path}, onSuccess, onError) =>
    databases.delete(path) ? onSuccess() : onError("couldn't delete database"),
  ),
  backgroundExecuteSqlBatch({dbargs, executes}, onSuccess) {
    const database = databases.get(dbargs.dbname);
    onSuccess(executes.map(statement => executeStatement(database, statement)));
  },
};

function failNextCall(nativeMethod) {
  nativeMethod.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError('I/O error'),
  );
}

function selectItems() {
  return connection.executeSql('SELECT id FROM items', []);
}

function insertBatch(ids) {
  return connection.executeBatch(
    ids.map(id => ({sql: INSERT_SQL, parameters: [id]})),
  );
}

beforeEach(async () => {
  driver = createSqliteDriver();
  connection = await driver.openDatabase('items.db');
  await connection.executeSql('CREATE TABLE items (id INTEGER UNIQUE)', []);
});

afterEach(() => driver.deleteDatabase('items.db'));

test('selects the rows that a batch stored', async () => {
  await insertBatch([1, 2]);

  expect(await selectItems()).toEqual([{id: 1}, {id: 2}]);
});

test('stores nothing from a batch that fails', async () => {
  await expect(insertBatch([1, 1])).rejects.toThrow('UNIQUE');

  expect(await selectItems()).toEqual([]);
});

test('rejects a failed statement with an Error', async () => {
  await expect(connection.executeSql('SELEC', [])).rejects.toBeInstanceOf(
    Error,
  );
});

test('rejects when the database cannot be opened', async () => {
  failNextCall(NativeModules.SQLite.open);

  await expect(driver.openDatabase('other.db')).rejects.toThrow('not open');
});

test('rolls back the transaction that a reload left open', async () => {
  await connection.executeSql('BEGIN', []);
  await connection.executeSql(INSERT_SQL, [1]);

  connection = await createSqliteDriver().openDatabase('items.db');

  expect(await selectItems()).toEqual([]);
});

test('keeps a running transaction when the database is opened twice', async () => {
  await connection.executeSql('BEGIN', []);
  await connection.executeSql(INSERT_SQL, [1]);

  await driver.openDatabase('items.db');

  expect(await selectItems()).toEqual([{id: 1}]);
});

test('deletes a closed database', async () => {
  await connection.close();

  await driver.deleteDatabase('items.db');

  expect(databases.has('items.db')).toBe(false);
});

test('accepts the deletion of a missing database', async () => {
  await expect(driver.deleteDatabase('missing.db')).resolves.toBeUndefined();
});

test('rejects when an existing database cannot be deleted', async () => {
  failNextCall(NativeModules.SQLite.delete);

  await expect(driver.deleteDatabase('items.db')).rejects.toThrow('I/O error');
});
