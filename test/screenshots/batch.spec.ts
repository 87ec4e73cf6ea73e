import {test} from '../e2e/support/fixtures';
import {getLotRow} from '../e2e/support/lotActions';
import {getButton} from '../e2e/support/pageActions';
import {captureState, captureWhenVisible} from './support/captureState';
import {captureText} from './support/captureText';
import {captureReadStates, captureSaveStates} from './support/databaseStates';

test('batch selection', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.staff);
  await page.getByRole('radio', {name: /^Received \d/}).click();
  await getButton(page, 'Update several lots').click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureState(page, 'batch/selection');
  await page.getByRole('button', {name: /^Advance \d/}).click();
  await captureState(page, 'batch/confirmation');
});

test('batch without lots', async ({page, device, facility}) => {
  const lot = await facility.addLot({stage: 'picked_up'});
  await device.signIn(facility.owner);
  await getLotRow(page, lot.code).waitFor();
  await captureReadStates(device, 'batch/', () =>
    getButton(page, 'Update several lots').click(),
  );
  await device.setSwitches({databaseMode: 'ready'});
  await page.getByRole('radio', {name: 'Ready'}).click();
  await captureWhenVisible(page, 'Choose another stage', 'batch/empty');
});

test('dry weights', async ({page, device, facility}) => {
  const customer = await facility.addCustomer({name: 'Mini Sebastian'});
  const lot = await facility.addLot({stage: 'drying'});
  for (const rawKg of ['234.5', '126.5']) {
    await facility.addLot({customerId: customer.id, stage: 'drying', rawKg});
  }
  await device.signIn(facility.owner);
  await page.getByRole('radio', {name: 'Drying'}).click();
  await getButton(page, 'Update several lots').click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await getButton(page, 'Enter 3 dry weights').click();
  await page.getByLabel('Dry weight of L-0001').fill('52');
  await page.getByLabel('Dry weight of L-0003').fill('1');
  await getButton(page, 'Mark 3 lots as Dried').click();
  await captureWhenVisible(page, 'Leave in Drying', 'batch/dry-weights');

  await page.getByLabel('Dry weight of L-0002').fill('48.6');
  await page.getByLabel('Dry weight of L-0003').fill('26');
  await facility.addStageEvent(lot, {stage: 'cancelled'});
  await captureText(page, 'changed on another phone', 'batch/skipped');
  await captureSaveStates(device, 'batch/', 'Mark 2 lots as Dried');
});
