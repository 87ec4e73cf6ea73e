import {test} from '../e2e/support/fixtures';
import {getLotRow, openLot} from '../e2e/support/lotActions';
import {getButton} from '../e2e/support/pageActions';
import {captureState, captureWhenVisible} from './support/captureState';
import {captureText} from './support/captureText';
import {captureSaveStates} from './support/databaseStates';

test('pickup with payment', async ({page, device, facility}) => {
  await facility.updateSettings({upiId: 'greenvalley@okbank'});
  const lot = await facility.addLot({stage: 'ready', bagCount: 5});
  await facility.addLot({
    customerId: lot.customerId,
    stage: 'ready',
    rawKg: '128.5',
    dryKg: '26.6',
  });
  await openLot(device, facility.owner, lot);
  await getButton(page, 'Advance stage').click();
  await captureWhenVisible(page, 'Scan to pay', 'pickup/sheet');
  await page.getByRole('checkbox').last().click();
  await page.getByLabel('Payment', {exact: true}).fill('1000');
  await captureText(page, 'After this payment', 'pickup/payment');
  await captureState(
    page,
    'pickup/upi',
    page.getByRole('img', {name: 'UPI QR code'}),
  );
  await getButton(page, 'Mark as Picked up').click();
  await captureWhenVisible(page, 'Print receipt', 'pickup/receipt');
});

test('pickup by staff', async ({page, device, facility}) => {
  const lot = await facility.addLot({stage: 'ready'});
  await facility.addAdjustment({id: lot.customerId}, '9998999', 'Old dues');
  await openLot(device, await facility.addStaff(), lot);
  await getButton(page, 'Advance stage').click();
  await captureText(page, 'Only the owner', 'pickup/payment-denied');
  await captureSaveStates(device, 'pickup/', 'Mark as Picked up');
});

test('unreadable balance', async ({page, device, facility}) => {
  const lot = await facility.addLot({stage: 'ready'});
  await device.signIn(facility.owner);
  await device.setSwitches({unreadableTable: 'heldPayments'});
  await getLotRow(page, lot.code).click();
  await getButton(page, 'Advance stage').click();
  await captureWhenVisible(page, 'This could not be loaded', 'pickup/error');
});
