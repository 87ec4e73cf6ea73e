import {getLedgerRows} from '../e2e/support/customerActions';
import {test} from '../e2e/support/fixtures';
import {getButton} from '../e2e/support/pageActions';
import {addRegularCustomer} from './support/addRegularCustomer';
import {captureWhenVisible} from './support/captureState';
import {captureText} from './support/captureText';
import {
  captureHomeReadStates,
  captureReadStates,
} from './support/databaseStates';

test('customer app', async ({page, device, facility}) => {
  await device.signIn(await addRegularCustomer(facility));
  await captureWhenVisible(page, 'ready for pickup', 'portal/lots');
  await captureText(page, 'L-0003', 'portal/lots-progress');
  await getButton(page, 'My Statement').click();
  await captureWhenVisible(page, 'Brought forward', 'portal/statement');
  await captureText(page, 'Reversed:', 'portal/statement-entries');
  await getLedgerRows(page).filter({hasText: 'Weight corrected'}).click();
  await captureWhenVisible(page, 'takes back', 'portal/reversal');
});

test('customer app without history', async ({page, device, facility}) => {
  await device.signIn(await facility.addCustomer());
  await captureWhenVisible(page, 'No lots yet', 'portal/lots-empty');
  await getButton(page, 'My Statement').click();
  await captureWhenVisible(page, 'No entries', 'portal/statement-empty');
});

test('largest amount, offline', async ({page, device, facility}) => {
  const customer = await facility.addCustomer();
  await facility.addAdjustment(
    customer,
    '9999999',
    'Carried over from the paper book',
  );
  await device.signIn(customer);
  await device.setAirplaneMode(true);
  await captureWhenVisible(page, 'You owe', 'portal/lots-extreme');
  await getButton(page, 'My Statement').click();
  await captureText(page, 'Carried over', 'portal/statement-extreme');
});

test('My Lots before its data', async ({device, facility}) => {
  await device.signIn(await facility.addCustomer());
  await captureHomeReadStates(device, 'portal/lots-');
});

test('My Statement before its data', async ({device, facility}) => {
  await device.signIn(await facility.addCustomer());
  await captureReadStates(device, 'portal/statement-', () =>
    device.openDrawerItem('My Statement'),
  );
});
