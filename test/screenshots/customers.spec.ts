import {
  addDebtor,
  chooseCustomerOption,
  getCustomerRows,
  getField,
  getLedgerRows,
  getPastDate,
  openCustomer,
  openCustomers,
  takeHeldPayment,
} from '../e2e/support/customerActions';
import {test} from '../e2e/support/fixtures';
import {
  getButton,
  swipeLeft,
  waitForSheetsToClose,
} from '../e2e/support/lotActions';
import {captureState, captureWhenVisible} from './support/captureState';

const LONG_NAME =
  'Puthenpurackal Kuruvilla Varghese Thomas and Sons Cardamom Plantations, Anavilas';

async function closeSheet(page) {
  await page.keyboard.press('Escape');
  await waitForSheetsToClose(page);
}

async function addRegularCustomer(facility) {
  const customer = await facility.addCustomer({preferredChannel: 'whatsapp'});
  const customerId = customer.id;
  await facility.addLot({
    customerId,
    stage: 'picked_up',
    rawKg: '182',
    dryKg: '37.5',
    at: getPastDate(41),
  });
  await facility.addPayment(customer, '728', {
    at: getPastDate(20).toISOString(),
  });
  const lot = await facility.addLot({
    customerId,
    stage: 'ready',
    rawKg: '205',
    at: getPastDate(2),
  });
  await facility.upsertRow('lots', {rawKg: '250'}, lot.id);
  await facility.addLot({
    customerId,
    stage: 'drying',
    rawKg: '128.5',
    at: getPastDate(1),
  });
  await facility.addPayment(customer, '600', {
    method: 'upi',
    note: 'Paid by his son',
  });
  await facility.addAdjustment(customer, '-50', 'Regular customer discount');
  return customer;
}

test('customer list', async ({page, device, sampleLogins}) => {
  await openCustomers(device, sampleLogins.owner);
  await captureWhenVisible(page, 'To collect', 'customers/list');
  await getButton(page, 'Sort customers').click();
  await captureWhenVisible(page, 'Oldest debt first', 'customers/sort');
  await page.getByRole('radio', {name: 'Oldest debt first'}).click();
  await waitForSheetsToClose(page);
  await swipeLeft(getCustomerRows(page).nth(1));
  await captureState(page, 'customers/oldest-debt-swiped');
  await page.getByLabel('Search name or phone').fill('Zachariah');
  await captureWhenVisible(page, 'Nothing matches', 'customers/no-results');
});

test('new customer', async ({page, device, facility}) => {
  await openCustomers(device, facility.owner);
  await captureWhenVisible(page, 'Add your first', 'customers/empty');
  await getButton(page, 'Add customer').click();
  await captureWhenVisible(page, 'New customer', 'customers/form');

  const {phone} = await facility.addCustomer();
  await device.runSync();
  await getField(page, 'Phone number').fill(phone!);
  await getButton(page, 'Save customer').click();
  await captureWhenVisible(page, 'Enter a name.', 'customers/form-invalid');
});

test('customer without history', async ({page, device, facility}) => {
  const customer = await facility.addCustomer({phone: null});
  await openCustomer(device, facility.owner);
  await captureWhenVisible(page, 'No charges', 'customers/detail-empty');
  await chooseCustomerOption(page, 'Delete');
  await captureWhenVisible(page, 'Delete customer', 'customers/delete');
  await facility.deleteRow('customers', customer.id);
  await device.runSync();
  await captureWhenVisible(page, 'no longer here', 'customers/deleted');
});

test('customer detail', async ({page, device, facility}) => {
  await addRegularCustomer(facility);
  await openCustomer(device, facility.owner);
  await captureWhenVisible(page, 'Payment · UPI', 'customers/detail');
  await getButton(page, 'Remind').click();
  await captureWhenVisible(page, 'Send a reminder', 'customers/reminder');
  await closeSheet(page);
  await page.getByRole('tab', {name: 'Lots'}).click();
  await captureWhenVisible(page, 'Usual ratio', 'customers/detail-lots');
  await getButton(page, 'More options').click();
  await captureWhenVisible(page, 'Erase personal', 'customers/options');
  await page.getByText('Erase personal details').click();
  await captureWhenVisible(page, 'still owes', 'customers/anonymise');
  await getButton(page, 'Erase details').click();
  await captureWhenVisible(page, 'were erased', 'customers/anonymised');
});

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
});

test('held payment', async ({page, device, secondDevice, facility}) => {
  await addDebtor(facility);
  await takeHeldPayment(secondDevice, facility);
  await openCustomers(device, facility.owner);
  await getButton(page, '1 payment is awaiting approval').click();
  await captureWhenVisible(page, 'taken by staff', 'ledger/held-list');
  await page.getByRole('dialog').getByText('Ravi T.').click();
  await captureWhenVisible(page, 'once you accept', 'ledger/held-owner');
  await captureWhenVisible(
    secondDevice.page,
    'once the owner',
    'ledger/held-staff',
  );
  await getButton(page, 'Dismiss').click();
  await captureWhenVisible(page, 'Dismiss payment', 'ledger/held-dismiss');
  await getButton(page, 'Dismiss payment').click();
  await waitForSheetsToClose(page);
  await device.runSync();
  await secondDevice.runSync();
  await captureWhenVisible(
    secondDevice.page,
    'Got it',
    'ledger/held-dismissed',
  );
});

test('longest name and largest amount', async ({page, device, facility}) => {
  const customer = await addDebtor(facility, {
    name: LONG_NAME,
    ratePerKg: '3.50',
    notes: 'Call the manager before pickup.',
  });
  await facility.addAdjustment(
    customer,
    '9999124',
    'Carried over from the paper book',
  );
  await openCustomers(device, facility.owner);
  await device.setAirplaneMode(true);
  await captureWhenVisible(page, 'To collect', 'customers/list-extreme');
  await getCustomerRows(page).click();
  await captureWhenVisible(page, 'Carried over', 'customers/detail-extreme');
  await getButton(page, 'Record payment').click();
  await getField(page, 'Amount').fill('1');
  await captureWhenVisible(page, 'New balance', 'ledger/payment-extreme');
});

test('customer app', async ({page, device, facility}) => {
  await device.signIn(await addRegularCustomer(facility));
  await captureWhenVisible(page, 'ready for pickup', 'portal/lots');
  await getButton(page, 'My Statement').click();
  await captureWhenVisible(page, 'Brought forward', 'portal/statement');
  await getLedgerRows(page).filter({hasText: 'Weight corrected'}).click();
  await captureWhenVisible(page, 'takes back', 'portal/reversal');
});

test('customer app without history', async ({page, device, facility}) => {
  await device.signIn(await facility.addCustomer());
  await captureWhenVisible(page, 'No lots yet', 'portal/lots-empty');
  await getButton(page, 'My Statement').click();
  await captureWhenVisible(page, 'No entries', 'portal/statement-empty');
});
