import {screen, waitFor} from '@testing-library/react-native';
import type {Role} from '../../src/types/entities';
import {
  buildCustomer,
  buildHeldPayment,
  buildLedgerEntry,
  buildPayment,
  buildReversal,
  CUSTOMER_ID,
  type SyncedRows,
} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {
  fillField,
  openDrawerItem,
  pressButton,
  pressControl,
} from './support/userActions';

/** Opens Ravi T., who by default owes 1,000.00. */
async function renderCustomer(rows: SyncedRows = {}, role: Role = 'owner') {
  const device = await renderSignedInApp(
    {
      customers: [buildCustomer({id: CUSTOMER_ID})],
      ledgerEntries: [buildLedgerEntry()],
      ...rows,
    },
    role,
  );
  await openDrawerItem('Customers');
  await pressButton(/Ravi T\./);
  return device;
}

async function renderAdjustmentForm() {
  await renderCustomer();
  await pressButton('Add adjustment');
}

test('an adjustment without a sign reduces the balance', async () => {
  await renderAdjustmentForm();

  await fillField('Amount', '50');

  expect(screen.getByText('₹950.00')).toBeOnTheScreen();
});

test('a typed minus moves the switch to Reduce', async () => {
  await renderAdjustmentForm();
  await pressControl('radio', 'Add');

  await fillField('Amount', '-50');

  expect(screen.getByRole('radio', {name: 'Reduce'})).toBeChecked();
  expect(screen.getByText('₹950.00')).toBeOnTheScreen();
});

test('choosing Add overrides a minus typed before', async () => {
  await renderAdjustmentForm();
  await fillField('Amount', '-50');
  await fillField('Reason', 'Transport');

  await pressControl('radio', 'Add');
  await pressButton('Save adjustment');

  expect(await screen.findByText('Balance ₹1,050.00')).toBeOnTheScreen();
});

async function submitPayment(amountText: string) {
  await pressButton('Record payment');
  await fillField('Amount', amountText);
  await pressButton('Save payment');
}

test('a payment of more than twice the debt is saved after a warning', async () => {
  await renderCustomer();
  await submitPayment('6000');
  await screen.findByText('Is ₹6,000.00 right?');

  await pressButton('Save anyway');

  expect(await screen.findByText('Credit ₹5,000.00')).toBeOnTheScreen();
});

test('an advance from a settled customer gets no warning', async () => {
  await renderCustomer({ledgerEntries: []});

  await submitPayment('6000');

  expect(await screen.findByText('Credit ₹6,000.00')).toBeOnTheScreen();
});

test('a ledger row shows its note', async () => {
  await renderCustomer({
    ledgerEntries: [buildPayment({note: 'Paid by his son'})],
  });

  expect(await screen.findByText(/Paid by his son/)).toBeOnTheScreen();
});

const payment = buildPayment();

test.each([
  ['staff', 'a payment', [payment]],
  ['owner', 'a reversed payment', [payment, buildReversal(payment)]],
] as const)('%s cannot void %s', async (role, _description, entries) => {
  await renderCustomer({ledgerEntries: [...entries]}, role);

  await pressButton(/^Payment · Cash/);

  expect(await screen.findByText('Recorded by')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Void entry'})).toBeNull();
});

test('a reminder does not ask for a payment that awaits approval', async () => {
  await renderCustomer({heldPayments: [buildHeldPayment()]});

  await pressButton('Remind');

  expect(await screen.findByText(/₹400\.00 is due/)).toBeOnTheScreen();
});

test('a reminder reports that WhatsApp is not installed', async () => {
  const {platform} = await renderCustomer();
  platform.externalApps.unavailableKinds.add('whatsapp');

  await pressButton('Remind');
  await pressButton('WhatsApp');

  expect(
    await screen.findByText('WhatsApp could not be opened on this phone.'),
  ).toBeOnTheScreen();
});

test('an acknowledged dismissal remains only in the history', async () => {
  await renderCustomer(
    {heldPayments: [buildHeldPayment({status: 'dismissed'})]},
    'staff',
  );
  await screen.findByText('Dismissed payments');

  await pressButton('Got it');

  await waitFor(() =>
    expect(screen.queryByText(/The owner dismissed/)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Dismissed payments')).toBeOnTheScreen();
});
