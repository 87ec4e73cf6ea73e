import {
  addDebtor,
  getLedgerRows,
  openCustomer,
  openCustomers,
  submitPayment,
  takeHeldPayment,
} from '../e2e/support/customerActions';
import {test} from '../e2e/support/fixtures';
import {
  closeSheet,
  getButton,
  getField,
  waitForSheetsToClose,
} from '../e2e/support/pageActions';
import {addRegularCustomer} from './support/addRegularCustomer';
import {captureState, captureWhenVisible} from './support/captureState';
import {captureText} from './support/captureText';
import {captureSaveStates} from './support/databaseStates';

test('ledger forms', async ({page, device, facility}) => {
  await addRegularCustomer(facility);
  await openCustomer(device, facility.owner);
  await getLedgerRows(page).filter({hasText: 'Payment · UPI'}).click();
  await captureWhenVisible(page, 'Recorded by', 'ledger/entry');
  await getButton(page, 'Void entry').click();
  await captureWhenVisible(page, 'New balance', 'ledger/void');
  await closeSheet(page);

  await getButton(page, 'Add adjustment').click();
  await getButton(page, 'Save adjustment').click();
  await captureWhenVisible(
    page,
    'Enter a reason.',
    'ledger/adjustment-invalid',
  );
  await getButton(page, 'Close').click();

  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('500');
  await captureWhenVisible(page, 'New balance', 'ledger/payment');
  await captureState(page, 'ledger/payment-method', page.getByText('Method'));
});

test('held payment', async ({page, device, secondDevice, facility}) => {
  await addDebtor(facility);
  await takeHeldPayment(secondDevice, facility);
  await openCustomers(device, facility.owner);
  await getButton(page, '1 payment is awaiting approval').click();
  await captureWhenVisible(page, 'taken by staff', 'ledger/held-list');
  await page.getByRole('dialog').getByText('Ravi T.').click();
  await captureText(page, /^Awaiting approval/, 'ledger/held-owner');
  await captureText(
    secondDevice.page,
    /^Awaiting approval/,
    'ledger/held-staff',
  );
  await getButton(page, 'Dismiss').click();
  await captureWhenVisible(page, 'Dismiss payment', 'ledger/held-dismiss');
  await getButton(page, 'Dismiss payment').click();
  await waitForSheetsToClose(page);
  await device.runSync();
  await secondDevice.runSync();
  await captureText(secondDevice.page, /^Dismissed$/, 'ledger/held-dismissed');
});

test('saving a payment', async ({page, device, facility}) => {
  await addDebtor(facility);
  await openCustomer(device, facility.owner);
  await submitPayment(page, '6000');
  await captureWhenVisible(page, 'Save anyway', 'ledger/payment-warning');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Date: Today').click();
  await captureState(page, 'ledger/payment-date');
  await closeSheet(page);
  await getField(page, 'Amount').fill('600');
  await captureSaveStates(device, 'ledger/payment-', 'Save payment');
});
