import {expect, test} from '../e2e/support/fixtures';
import {getLotRow, getTimeline, openLot} from '../e2e/support/lotActions';
import {
  chooseOption,
  getButton,
  swipeLeft,
  waitForSheetsToClose,
} from '../e2e/support/pageActions';
import {setGatewayModes} from '../support/devServer';
import {captureState} from './support/captureState';
import {captureText} from './support/captureText';
import {
  captureHomeReadStates,
  captureReadStates,
  captureSaveStates,
} from './support/databaseStates';

test('empty lot list', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await expect(page.getByText('No lots yet')).toBeVisible();
  await captureState(page, 'lots/empty');
});

test('unreadable lot list', async ({device, facility}) => {
  await device.signIn(facility.owner);
  await captureHomeReadStates(device, 'lots/list-');
});

test('lot list', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.owner);
  await device.setAirplaneMode(true);
  await expect(getLotRow(page, 'L-').first()).toBeVisible();
  await captureState(page, 'lots/list');
  await getLotRow(page, '.5 kg').first().click();
  await expect(getTimeline(page)).toBeVisible();
  await captureState(page, 'lots/received');
  await getButton(page, 'Advance stage').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'lots/advance-to-drying');
  await page.keyboard.press('Escape');
  await getButton(page, 'Back').click();
  await swipeLeft(getLotRow(page, 'L-').first());
  await captureState(page, 'lots/swipe');
  await page.getByRole('searchbox').fill('Zacharias');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureState(page, 'lots/no-results');
  await page.getByRole('radio', {name: 'Received'}).click();
  await expect(getButton(page, 'Show all stages')).toBeVisible();
  await captureState(page, 'lots/empty-stage');
});

test('lot detail and its sheets', async ({page, device, facility}) => {
  const {customerId} = await facility.addLot({stage: 'picked_up', dryKg: '51'});
  const lot = await facility.addLot({
    customerId,
    bagCount: 5,
    gradeNote: 'Bold, deep green',
  });
  await facility.addStageEvent(lot, {
    stage: 'drying',
    weightKg: '248',
    chamber: '2',
  });
  await openLot(device, facility.owner, lot);

  await getButton(page, 'Advance stage').click();
  await page.getByLabel('Dry weight').fill('260');
  await getButton(page, 'Mark as Dried').click();
  await captureState(page, 'lots/advance-error');
  await page.getByLabel('Dry weight').fill('152');
  await getButton(page, 'Mark as Dried').click();
  await captureState(page, 'lots/advance-warning');
  await getButton(page, 'Change weight').click();
  await expect(page.getByText('Is 152 kg right?')).toHaveCount(0);
  await page.getByLabel('Dry weight').fill('52');
  await captureState(page, 'lots/advance');
  await getButton(page, 'Mark as Dried').click();
  await waitForSheetsToClose(page);
  await expect(page.getByRole('status')).toBeHidden();
  await captureState(page, 'lots/detail');

  await getButton(page, 'More options').click();
  await captureState(page, 'lots/options');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Raw weight').fill('205');
  await captureState(page, 'lots/edit');
});

test('unreadable lot', async ({page, device, facility}) => {
  const lot = await facility.addLot();
  await device.signIn(facility.owner);
  await getLotRow(page, lot.code).waitFor();
  await captureReadStates(device, 'lots/detail-', () =>
    getLotRow(page, lot.code).click(),
  );
});

test('unsaved stage change', async ({page, device, facility}) => {
  await openLot(
    device,
    facility.owner,
    await facility.addLot({stage: 'drying'}),
  );
  await getButton(page, 'Advance stage').click();
  await page.getByLabel('Dry weight').fill('52');
  await captureSaveStates(device, 'lots/advance-', 'Mark as Dried');
});

test('lot corrections', async ({page, device, facility}) => {
  const lot = await facility.addLot({stage: 'dried'});
  await openLot(device, facility.owner, lot);

  await getButton(page, 'Log weight').click();
  await page.getByLabel('Dry weight').fill('51.5');
  await captureState(page, 'lots/log-weight');
  await getButton(page, 'Save weight').click();
  await chooseOption(page, 'Cancel lot');
  await page.getByRole('switch', {name: 'Waive the charge'}).click();
  await captureState(page, 'lots/cancel');
  await getButton(page, 'Keep lot').click();
  await chooseOption(page, 'Step back one stage');
  await page.getByLabel('Reason').fill('Still damp in the middle');
  await captureState(page, 'lots/rollback');
  await getButton(page, 'Move back to Drying').click();
  await chooseOption(page, 'Cancel lot');
  await page.getByLabel('Reason').fill('Taken back by the grower');
  await getButton(page, 'Cancel lot').click();
  await expect(getTimeline(page)).toContainText('Cancelled');
  await captureState(page, 'lots/cancelled');
});

test('lot deletion', async ({page, device, facility}) => {
  const customer = await facility.addCustomer({
    name: 'Puthenpurackal Kuriakose Varghese and Brothers Cardamom Estate, Vandanmedu East',
    phone: null,
  });
  const lot = await facility.addLot({
    customerId: customer.id,
    rawKg: '4999.125',
  });
  await openLot(device, facility.owner, lot);
  await expect(getTimeline(page)).toBeVisible();
  await captureState(page, 'lots/long-values');
  await chooseOption(page, 'Delete');
  await expect(getButton(page, 'Delete lot')).toBeVisible();
  await captureState(page, 'lots/delete');
  await getButton(page, 'Keep lot').click();
  await facility.deleteRow('lots', lot.id);
  await expect(page.getByText('This lot is no longer here')).toBeVisible();
  await captureState(page, 'lots/deleted');
});

test('lot deleted during an edit', async ({page, device, facility}) => {
  const lot = await facility.addLot();
  await openLot(device, facility.owner, lot);
  await chooseOption(page, 'Edit');
  await getButton(page, 'Save changes').waitFor();
  await facility.deleteRow('lots', lot.id);
  await captureText(page, 'This lot is no longer here', 'lots/edit-deleted');
});

test('undelivered message', async ({page, device, facility, serverUrl}) => {
  const customer = await facility.addCustomer();
  await setGatewayModes(serverUrl, {sms: 'refuse'}, customer.phone!);
  await facility.addLot({customerId: customer.id, stage: 'ready'});
  await device.signIn(facility.owner);
  await getLotRow(page, 'Not delivered').click();
  await expect(getTimeline(page)).toBeVisible();
  await captureState(page, 'lots/not-delivered');
  await captureText(page, 'did not accept', 'lots/messages');
});
