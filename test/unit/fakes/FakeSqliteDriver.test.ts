import initSqlJs from 'sql.js';
import {FakeSqliteDriver} from '../../fakes/FakeSqliteDriver';
import {loadAndroid7Engine} from '../../fakes/android7Engine';

const INSERT_SQL = 'INSERT INTO items VALUES (1)';

async function openItemsDatabase(engine) {
  const driver = new FakeSqliteDriver(engine);
  const connection = await driver.openDatabase('items.db');
  await connection.executeSql('CREATE TABLE items (id INTEGER UNIQUE)', []);
  return {driver, connection};
}

function selectItems(connection) {
  return connection.executeSql('SELECT id FROM items', []);
}

test('the default engine rejects syntax that Android 7 lacks', async () => {
  const {connection} = await openItemsDatabase();

  await expect(
    connection.executeSql(`${INSERT_SQL} ON CONFLICT DO NOTHING`, []),
  ).rejects.toThrow('syntax error');
});

describe.each([
  ['Android 7', loadAndroid7Engine],
  ['current', initSqlJs],
])('on the %s engine', (_name, loadEngine) => {
  let driver;
  let connection;

  beforeEach(async () => {
    ({driver, connection} = await openItemsDatabase(await loadEngine()));
  });

  test('binds the parameters of a read as text', async () => {
    const rows = await connection.executeSql('SELECT ? a, ? b', [7, null]);

    expect(rows).toEqual([{a: '7', b: ''}]);
  });

  test('rejects 1,000 variables', async () => {
    const parameters = Array(1000).fill(1);
    const sql = `SELECT 1 IN (${parameters.map(() => '?')})`;

    await expect(connection.executeSql(sql, parameters)).rejects.toThrow(
      'too many SQL variables',
    );
  });

  test('rejects a batch inside a transaction', async () => {
    await connection.executeSql('BEGIN', []);

    await expect(connection.executeBatch([])).rejects.toThrow('transaction');
  });

  test('stores nothing from a batch that fails', async () => {
    const statement = {sql: INSERT_SQL, parameters: []};

    await expect(
      connection.executeBatch([statement, statement]),
    ).rejects.toThrow('UNIQUE');

    expect(await selectItems(connection)).toEqual([]);
  });

  test('keeps committed rows after close and reopen', async () => {
    await connection.executeSql(INSERT_SQL, []);
    await connection.close();

    const reopened = await driver.openDatabase('items.db');

    expect(await selectItems(reopened)).toEqual([{id: 1}]);
  });

  test('rolls back the transaction that a kill interrupted', async () => {
    driver.failFromCall(3);
    await connection.executeSql('BEGIN', []);
    await connection.executeSql(INSERT_SQL, []);
    await expect(connection.executeSql('COMMIT', [])).rejects.toThrow('killed');

    driver.restartProcess();
    const reopened = await driver.openDatabase('items.db');

    expect(await selectItems(reopened)).toEqual([]);
  });

  test('keeps the connection of the previous process closed', async () => {
    driver.restartProcess();
    await driver.openDatabase('items.db');

    await expect(selectItems(connection)).rejects.toThrow('not open');
  });

  test('fails writes but not reads on a full disk', async () => {
    driver.isDiskFull = true;

    await expect(connection.executeSql(INSERT_SQL, [])).rejects.toThrow('full');
    expect(await selectItems(connection)).toEqual([]);
  });
});
