import {test} from '../e2e/support/fixtures';
import {selectPastMonths} from '../e2e/support/ownerActions';
import {
  closeSheet,
  getButton,
  waitForSheetsToClose,
} from '../e2e/support/pageActions';
import {captureState} from './support/captureState';
import {captureText} from './support/captureText';
import {captureReadStates} from './support/databaseStates';

test('reports of the sample facility', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.owner);
  await device.openDrawerItem('Reports');
  await captureText(page, 'Lots received', 'reports/week');
  await captureText(page, 'Lots per day', 'reports/week-chart');
  await captureText(page, 'Top customers', 'reports/rankings');
  await captureText(page, 'Balance of all customers', 'reports/balance');

  await page.getByRole('radio', {name: 'Today'}).click();
  await captureText(page, 'Lots received', 'reports/today');

  await page.getByRole('radio', {name: '30 days'}).click();
  await captureText(page, 'Lots per day', 'reports/month');

  await page.getByRole('radio', {name: 'Custom'}).click();
  await getButton(page, 'Previous month').waitFor();
  await captureState(page, 'reports/custom-range');
  await closeSheet(page);

  await selectPastMonths(page, 3);
  await waitForSheetsToClose(page);
  await captureText(page, 'Lots per week', 'reports/quarter');

  await selectPastMonths(page, 11);
  await waitForSheetsToClose(page);
  await captureText(page, 'Lots per month', 'reports/year');

  await getButton(page, 'Export as CSV').click();
  await captureText(page, 'Each lot received', 'reports/export');
});

test('empty and extreme reports', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.setAirplaneMode(true);
  await device.openDrawerItem('Reports');
  await captureText(page, 'Lots received', 'reports/empty-offline');

  const customer = await facility.addCustomer({
    name: 'Puthenpurackal Estate '.repeat(4).slice(0, 80),
  });
  await facility.addLot({
    customerId: customer.id,
    stage: 'dried',
    rawKg: '4999.999',
    dryKg: '1041.125',
  });
  await facility.addAdjustment(customer, '9979999', 'Old dues');
  await device.setAirplaneMode(false);
  await captureText(page, 'Top customers', 'reports/extreme-lower');
  await captureText(page, 'Lots received', 'reports/extreme');
});

test('Reports before its data', async ({device, facility}) => {
  await device.signIn(facility.owner);
  await captureReadStates(device, 'reports/', () =>
    device.openDrawerItem('Reports'),
  );
});
