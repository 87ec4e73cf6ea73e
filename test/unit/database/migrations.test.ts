import {Database} from '../../../src/services/database/Database';
import {migrateDatabase} from '../../../src/services/database/migrations';
import {FakeSqliteDriver} from '../../fakes/FakeSqliteDriver';

test('a migration that was interrupted runs again from its start', async () => {
  const driver = new FakeSqliteDriver();
  const interruptedDatabase = new Database(
    await driver.openDatabase('test.db'),
  );
  driver.failFromCall(8);
  await migrateDatabase(interruptedDatabase).catch(() => undefined);
  driver.restartProcess();

  expect(
    await migrateDatabase(new Database(await driver.openDatabase('test.db'))),
  ).toBe(0);
});

test('a database from a newer app is refused', async () => {
  const database = new Database(
    await new FakeSqliteDriver().openDatabase('test.db'),
  );
  await database.runTransaction(transaction =>
    transaction.executeSql('PRAGMA user_version = 999'),
  );

  await expect(migrateDatabase(database)).rejects.toThrow(
    'Database version 999 is newer',
  );
});
