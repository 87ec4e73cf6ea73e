import {expect, test} from '../e2e/support/fixtures';
import {fillNewLot} from '../e2e/support/lotActions';
import {getButton} from '../e2e/support/pageActions';
import {captureState, captureWhenVisible} from './support/captureState';
import {captureText} from './support/captureText';
import {captureReadStates, captureSaveStates} from './support/databaseStates';

test('customer picker', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.staff);
  await getButton(page, 'New lot').click();
  await captureWhenVisible(page, 'Last lot', 'intake/picker');
  await page.keyboard.press('Escape');
  await getButton(page, 'Save lot').click();
  await captureState(page, 'intake/errors');
});

test('picker without customers', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await page.getByText('No lots yet').waitFor();
  await captureReadStates(device, 'intake/picker-', () =>
    getButton(page, 'New lot').click(),
  );
  await device.setSwitches({databaseMode: 'ready'});
  await getButton(page, 'Retry').click();
  await captureWhenVisible(
    page,
    'Add your first customer.',
    'intake/picker-empty',
  );
  await page.getByRole('searchbox').fill('Zacharias');
  await captureWhenVisible(page, 'Nothing matches', 'intake/picker-no-results');
});

test('intake form', async ({page, device, facility}) => {
  await facility.addLot({stage: 'dried', rawKg: '128.5', dryKg: '26.6'});
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '128.5');
  await page.getByLabel('Bags').fill('3');
  await page.getByLabel('Grade note').fill('Bold, deep green');
  await page.getByLabel('Raw weight').focus();
  await captureState(page, 'intake/form');
  await captureText(page, 'Bags (optional)', 'intake/optional-fields');
  await getButton(page, 'Save lot').click();
  await captureWhenVisible(page, 'Save anyway', 'intake/duplicate');
  await device.setAirplaneMode(true);
  await getButton(page, 'Save anyway').click();
  await captureWhenVisible(page, 'Next lot', 'intake/saved');
});

test('unsaved intake', async ({page, device, facility}) => {
  await facility.addCustomer();
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '128.5');
  await captureSaveStates(device, 'intake/', 'Save lot');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await captureState(page, 'intake/discard');
});
