import {getCustomerRows} from '../e2e/support/customerActions';
import {test} from '../e2e/support/fixtures';
import {getLotRow} from '../e2e/support/lotActions';
import {
  getButton,
  getField,
  waitForSheetsToClose,
} from '../e2e/support/pageActions';
import {captureState, captureWhenVisible} from './support/captureState';

// The pictures in docs/images are rows of these captures, in the variant 390-light-en.

test.describe('the sample facility’s owner', () => {
  test.beforeEach(({device, sampleLogins}) =>
    device.signIn(sampleLogins.owner),
  );

  test('intake', async ({page}) => {
    await captureWhenVisible(page, 'Ratio', 'guide/lots');
    await getButton(page, 'New lot').click();
    await captureWhenVisible(page, 'Last lot', 'guide/picker');
    await page.getByLabel('Search name or phone').fill('Ravi T.');
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Ravi T.'})
      .last()
      .click();
    await waitForSheetsToClose(page);
    await page.getByLabel('Raw weight').fill('250');
    await page.getByLabel('Bags').fill('5');
    await captureState(page, 'guide/new-lot');
  });

  test('drying', async ({page}) => {
    await page.getByRole('radio', {name: 'Drying'}).click();
    await getButton(page, 'Update several lots').click();
    await page.getByRole('checkbox', {name: 'Select all'}).click();
    await captureState(page, 'guide/batch');
  });

  test('pickup', async ({page}) => {
    await page.getByRole('radio', {name: 'Ready'}).click();
    await getLotRow(page, 'Ready')
      .filter({hasNotText: 'Not delivered'})
      .first()
      .click();
    await captureWhenVisible(page, 'Advance stage', 'guide/lot');
    await getButton(page, 'Advance stage').click();
    await captureWhenVisible(page, 'To hand over', 'guide/pickup');
  });

  test('money', async ({page, device}) => {
    await device.openDrawerItem('Reports');
    await captureWhenVisible(page, 'Lots per day', 'guide/reports');
    await device.openDrawerItem('Customers');
    await captureWhenVisible(page, 'Owes', 'guide/customers');
    await getCustomerRows(page).filter({hasText: 'Jomon Chacko'}).click();
    await captureWhenVisible(page, 'Drying ·', 'guide/customer');
    await getButton(page, 'Record payment').click();
    await getField(page, 'Amount').fill('1000');
    await captureState(page, 'guide/payment');
  });

  test('set-up', async ({page, device}) => {
    await device.openDrawerItem('Settings');
    await captureWhenVisible(page, 'fixed since', 'guide/settings');
    await device.openDrawerItem('Staff');
    await captureWhenVisible(page, '(you)', 'guide/staff');
  });
});

test('the sample facility’s customer', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.customer);
  await captureWhenVisible(page, 'Brought in', 'guide/my-lots');
  await getButton(page, 'My Statement').click();
  await captureWhenVisible(page, 'Brought forward', 'guide/my-statement');
});
