import {expect, test} from '../e2e/support/fixtures';
import {fillNewLot, getButton, getLotRow} from '../e2e/support/lotActions';
import {captureState} from './support/captureState';

test('customer picker', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.staff);
  await getButton(page, 'New lot').click();
  await expect(page.getByText('Last lot').first()).toBeVisible();
  await captureState(page, 'intake/picker');
  await page.keyboard.press('Escape');
  await getButton(page, 'Save lot').click();
  await captureState(page, 'intake/errors');
});

test('intake', async ({page, device, facility}) => {
  await facility.addLot({stage: 'dried', rawKg: '128.5', dryKg: '26.6'});
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '128.5');
  await page.getByLabel('Bags').fill('3');
  await page.getByLabel('Grade note').fill('Bold, deep green');
  await page.getByLabel('Raw weight').focus();
  await captureState(page, 'intake/form');
  await getButton(page, 'Save lot').click();
  await expect(getButton(page, 'Save anyway')).toBeVisible();
  await captureState(page, 'intake/duplicate');
  await device.setAirplaneMode(true);
  await getButton(page, 'Save anyway').click();
  await expect(getButton(page, 'Next lot')).toBeVisible();
  await captureState(page, 'intake/saved');
});

test('batch update', async ({page, device, sampleLogins}) => {
  await device.signIn(sampleLogins.staff);
  await getButton(page, 'Update several lots').click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureState(page, 'batch/selection');
  await page.getByRole('button', {name: /^Advance \d/}).click();
  await captureState(page, 'batch/confirmation');
  await page.keyboard.press('Escape');

  await page.getByRole('radio', {name: 'Drying'}).click();
  await page.getByRole('checkbox', {name: 'Select all'}).click();
  await page.getByRole('button', {name: /^Enter \d/}).click();
  for (const [index, dryKg] of ['30', '1', '4000'].entries()) {
    await page.getByLabel('Dry weight of').nth(index).fill(dryKg);
  }
  await captureState(page, 'batch/dry-weights');
});

test('pickup', async ({page, device, facility}) => {
  await facility.updateSettings({upiId: 'greenvalley@okbank'});
  const {customerId, code} = await facility.addLot({
    stage: 'ready',
    bagCount: 5,
  });
  await facility.addLot({
    customerId,
    stage: 'ready',
    rawKg: '128.5',
    dryKg: '26.6',
  });
  await device.signIn(facility.owner);
  await getLotRow(page, code).click();
  await getButton(page, 'Advance stage').click();
  await expect(page.getByRole('img', {name: 'UPI QR code'})).toBeVisible();
  await captureState(page, 'pickup/sheet');
  await page.getByRole('checkbox').last().click();
  await page.getByLabel('Payment', {exact: true}).fill('1000');
  await captureState(page, 'pickup/payment');
  await getButton(page, 'Mark as Picked up').click();
  await expect(getButton(page, 'Print receipt')).toBeVisible();
  await captureState(page, 'pickup/receipt');
});
