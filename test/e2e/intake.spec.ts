import {setGatewayModes} from '../support/devServer';
import {WIFI_PRINTER} from '../support/printers';
import {expect, test} from './support/fixtures';
import {
  fillNewLot,
  getLotRow,
  getMessageLog,
  getTimeline,
  takeInLot,
} from './support/lotActions';
import {getButton, getFigure, startTapCounter} from './support/pageActions';
import {savePrinters, waitForPrintedLines} from './support/printing';

test('acceptance 2: a new lot is Received as L-0001 with a queued message', async ({
  page,
  device,
  facility,
  serverUrl,
}) => {
  const customer = await facility.addCustomer({name: 'Ravi T.'});
  await setGatewayModes(serverUrl, {sms: 'slow'}, customer.phone!);
  await device.signIn(facility.owner);

  await takeInLot(page, 'Ravi T.', '250');

  await expect(
    page.getByRole('heading', {name: 'L-0001', exact: true}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Ravi T.'})).toContainText(
    'Received',
  );
  await expect(getTimeline(page)).toContainText('Received250 kg');
  await expect(getMessageLog(page)).toHaveText([/Received · SMS.*Queued/]);
});

test('a returning customer’s lot takes at most four taps', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({stage: 'picked_up'});
  await device.signIn(facility.owner);
  const getTapCount = await startTapCounter(page);

  await fillNewLot(page, 'Ravi T.', '128.5');
  await getButton(page, 'Save lot').click();

  await expect(page.getByRole('heading', {name: 'L-0002'})).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(4);
});

test('Next lot starts an empty form at the customer picker', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer();
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '250');
  await getButton(page, 'Save lot').click();

  await getButton(page, 'Next lot').click();

  await expect(
    page.getByRole('dialog', {name: 'Choose a customer'}),
  ).toBeVisible();
  await expect(page.getByLabel('Raw weight')).toHaveValue('');
});

test('a mistyped weight is corrected from the saved lot’s summary', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer();
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '2500');
  await getButton(page, 'Save lot').click();

  await getButton(page, 'Edit').click();
  await page.getByLabel('Raw weight').fill('250');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('250 kg').filter({visible: true})).toBeVisible();
  await expect(getButton(page, 'Next lot')).toBeVisible();
});

test('a customer is created from the picker’s search text', async ({
  page,
  device,
  facility,
}) => {
  await device.signIn(facility.owner);
  await getButton(page, 'New lot').click();

  await page.getByRole('searchbox').fill('Mercy Joseph');
  await getButton(page, 'New customer').click();
  await getButton(page, 'Save customer').click();

  await expect(getButton(page, 'Customer: Mercy Joseph')).toBeVisible();
  await expect(page.getByLabel('Raw weight')).toBeFocused();
});

test('a picked customer whom another device deletes must be chosen again', async ({
  page,
  device,
  facility,
}) => {
  const customer = await facility.addCustomer();
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '250');
  await facility.deleteRow('customers', customer.id);
  await getButton(page, 'Customer: Choose a customer').waitFor();

  await getButton(page, 'Save lot').click();

  await expect(page.getByRole('alert')).toHaveText('Choose a customer.');
});

test('a repeated customer and weight is saved after a warning', async ({
  page,
  device,
  facility,
}) => {
  await facility.addLot({rawKg: '250'});
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '250');

  await getButton(page, 'Save lot').click();
  await expect(page.getByRole('dialog')).toContainText('L-0001 was saved');
  await getButton(page, 'Save anyway').click();

  await expect(page.getByRole('heading', {name: 'L-0002'})).toBeVisible();
});

test('the slip offered after a save has the bag count', async ({
  page,
  device,
  facility,
}) => {
  await facility.addCustomer();
  await savePrinters(device, WIFI_PRINTER);
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '250');
  await page.getByLabel('Bags').fill('5');
  await getButton(page, 'Save lot').click();

  await getButton(page, 'Print slip').click();

  expect(await waitForPrintedLines(device)).toContainEqual(
    expect.stringMatching(/^Bags +5$/),
  );
});

test('a lot taken in offline survives a restart and reaches a second device', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  await facility.addCustomer();
  await device.signIn(facility.owner);
  await secondDevice.signIn(await facility.addStaff());
  await device.setAirplaneMode(true);
  await takeInLot(page, 'Ravi T.', '86.5');
  const code = await page
    .getByRole('heading', {name: /^L-0001-[A-Z]+$/})
    .innerText();

  await device.restartApp();
  await expect(getLotRow(page, code)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await device.setAirplaneMode(false);

  await expect(
    getFigure(getLotRow(secondDevice.page, code), 'Raw'),
  ).toContainText('86.5 kg');
});
