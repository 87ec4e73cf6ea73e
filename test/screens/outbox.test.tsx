import {act, screen} from '@testing-library/react-native';
import {buildCustomer, CUSTOMER_ID} from '../support/entityBuilders';
import {renderSignedInApp} from './support/render';
import {pressButton} from './support/userActions';

async function renderWithPendingPayments(paymentCount: number) {
  const device = await renderSignedInApp({
    customers: [buildCustomer({id: CUSTOMER_ID, name: 'Ravi T.'})],
  });
  await act(async () => {
    for (let index = 0; index < paymentCount; index++) {
      await device.takePayment(CUSTOMER_ID, 60_000);
    }
  });
}

test('the banner shows the offline state and the pending count', async () => {
  await renderWithPendingPayments(3);

  expect(
    await screen.findByText('Offline · 3 changes waiting to sync'),
  ).toBeOnTheScreen();
});

test('a waiting item is named by its action, amount and customer', async () => {
  await renderWithPendingPayments(1);

  await pressButton(/1 change waiting to sync/);

  expect(await screen.findByText('Payment · ₹600.00')).toBeOnTheScreen();
  expect(screen.getByText('Ravi T. · just now')).toBeOnTheScreen();
});

test('items after the first 50 are counted', async () => {
  await renderWithPendingPayments(53);

  await pressButton(/53 changes waiting to sync/);

  expect(await screen.findByText('And 3 more')).toBeOnTheScreen();
});

test('Sync now says why it failed', async () => {
  await renderSignedInApp();
  await pressButton('Offline');

  await pressButton('Sync now');

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});
