import {
  addDebtor,
  getCustomerRows,
  openCustomer,
  openCustomers,
} from '../e2e/support/customerActions';
import {test} from '../e2e/support/fixtures';
import {
  chooseOption,
  closeSheet,
  getButton,
  getField,
  swipeLeft,
  waitForSheetsToClose,
} from '../e2e/support/pageActions';
import {addRegularCustomer} from './support/addRegularCustomer';
import {captureState, captureWhenVisible} from './support/captureState';
import {captureText} from './support/captureText';
import {captureReadStates, captureSaveStates} from './support/databaseStates';

const LONG_NAME =
  'Puthenpurackal Kuruvilla Varghese Thomas and Sons Cardamom Plantations, Anavilas';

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
  await chooseOption(page, 'Delete');
  await captureWhenVisible(page, 'Delete customer', 'customers/delete');
  await facility.deleteRow('customers', customer.id);
  await device.runSync();
  await captureWhenVisible(page, 'no longer here', 'customers/deleted');
});

test('customer detail', async ({page, device, facility}) => {
  await addRegularCustomer(facility);
  await openCustomer(device, facility.owner);
  await captureWhenVisible(page, 'Payment · UPI', 'customers/detail');
  await captureText(page, 'Payment · UPI', 'customers/detail-ledger');
  await getButton(page, 'Remind').click();
  await captureWhenVisible(page, 'Send a reminder', 'customers/reminder');
  await closeSheet(page);
  await page.getByRole('tab', {name: 'Lots'}).click();
  await captureText(page, 'Usual ratio', 'customers/detail-lots');
  await getButton(page, 'More options').click();
  await captureWhenVisible(page, 'Erase personal', 'customers/options');
  await page.getByText('Erase personal details').click();
  await captureWhenVisible(page, 'still owes', 'customers/anonymise');
  await getButton(page, 'Erase details').click();
  await captureWhenVisible(page, 'were erased', 'customers/anonymised');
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

test('customer list before its data', async ({device, facility}) => {
  await device.signIn(facility.owner);
  await captureReadStates(device, 'customers/', () =>
    device.openDrawerItem('Customers'),
  );
});

test('customer detail before its data', async ({page, device, facility}) => {
  await facility.addCustomer();
  await openCustomers(device, facility.owner);
  await getCustomerRows(page).waitFor();
  await captureReadStates(device, 'customers/detail-', () =>
    getCustomerRows(page).click(),
  );
});

test('staff edit a customer', async ({page, device, facility}) => {
  await addDebtor(facility);
  await openCustomer(device, await facility.addStaff());
  await captureWhenVisible(page, 'Drying · L-0001', 'customers/detail-staff');
  await chooseOption(page, 'Edit');
  await getField(page, 'Notes').fill('Call before pickup.');
  await getButton(page, 'Send messages by: SMS').click();
  await captureWhenVisible(page, 'No messages', 'customers/form-channel');
  await page.getByRole('radio', {name: 'No messages'}).click();
  await captureSaveStates(device, 'customers/form-', 'Save changes');
});
