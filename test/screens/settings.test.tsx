import {act, screen} from '@testing-library/react-native';
import {buildLedgerEntry} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {
  fillField,
  openDrawerItem,
  pressButton,
  pressControl,
} from './support/userActions';

async function openSettings(rows = {}) {
  const device = await renderSignedInApp(rows);
  await openDrawerItem('Settings');
  return device;
}

test('a rate edit queues only the rate', async () => {
  const device = await openSettings();
  await pressButton(/Drying rate/);

  await fillField('Rate for raw weight', '11,5');
  await pressButton('Save');

  await screen.findByText('Setting saved');
  const items = await device.listUnsyncedItems();
  expect(items.map(item => item.payload)).toEqual([
    {ratePerKg: '11.50', updatedAt: expect.any(String)},
  ]);
});

test('the currency cannot be opened after the first ledger entry', async () => {
  await openSettings({ledgerEntries: [buildLedgerEntry()]});

  await screen.findByText(/fixed since the first charge or payment/);

  expect(screen.queryByRole('button', {name: /Currency/})).toBeNull();
});

test('turning off the last channel warns that customers get no messages', async () => {
  await openSettings();

  await pressControl('switch', /SMS/);

  expect(
    await screen.findByText(/Customers get no messages/),
  ).toBeOnTheScreen();
});

test('a channel without a gateway has no switch', async () => {
  const {database} = (await openSettings()).workspace;

  await act(async () => {
    await database.runTransaction(transaction =>
      transaction.executeSql('UPDATE syncMetadata SET availableChannels = ?', [
        '["push","sms"]',
      ]),
    );
    database.changes.emit();
  });

  expect(await screen.findByText(/^Not set up/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', {name: /WhatsApp/})).toBeNull();
});

test('a template with an unknown variable names it and is not saved', async () => {
  const device = await openSettings();
  await pressButton(/Ready/);

  await fillField('Message text', 'Collect {weight} kg');
  await pressButton('Save message');

  expect(await screen.findByText(/can’t fill in \{weight\}/)).toBeOnTheScreen();
  expect(await device.listUnsyncedItems()).toEqual([]);
});
