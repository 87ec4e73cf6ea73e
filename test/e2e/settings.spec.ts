import {listGatewayMessages} from '../support/devServer';
import {expect, test} from './support/fixtures';
import {openOwnerScreen, submitSetting} from './support/ownerActions';
import {getButton, waitForSheetsToClose} from './support/pageActions';

function pollServerFacility(facility) {
  return expect.poll(
    async () =>
      (await facility.api.sync.pullChanges(null)).changes.facilities[0],
  );
}

test('edited settings reach the server', async ({page, device, facility}) => {
  await openOwnerScreen(device, facility, 'Settings');

  await submitSetting(page, 'Facility name', 'Hill Top Dryers');
  await submitSetting(page, 'Place', 'Kumily');
  await submitSetting(page, 'Drying rate', '11,5');
  await submitSetting(page, 'UPI ID', 'hilltop@okbank');
  await submitSetting(page, 'Currency', 'lkr');
  await page.getByRole('button', {name: 'Time zone'}).click();
  await page.getByRole('searchbox', {name: 'Search by city'}).fill('colombo');
  await page.getByRole('radio', {name: 'Colombo'}).click();
  await page.getByRole('switch', {name: 'WhatsApp'}).click();
  await page.getByRole('switch', {name: 'SMS'}).click();
  await page.getByRole('switch', {name: 'Staff can take payments'}).click();

  await pollServerFacility(facility).toMatchObject({
    name: 'Hill Top Dryers',
    place: 'Kumily',
    ratePerKg: '11.50',
    upiId: 'hilltop@okbank',
    currency: 'LKR',
    timeZone: 'Asia/Colombo',
    channels: {whatsapp: true, sms: false},
    staffCanTakePayments: true,
  });
});

test('an offline edit keeps a rate that another phone set meanwhile', async ({
  page,
  device,
  facility,
}) => {
  await openOwnerScreen(device, facility, 'Settings');
  await device.setAirplaneMode(true);
  await facility.updateSettings({ratePerKg: '5.00'});

  await submitSetting(page, 'Place', 'Kumily');
  await waitForSheetsToClose(page);
  await device.setAirplaneMode(false);

  await pollServerFacility(facility).toMatchObject({
    place: 'Kumily',
    ratePerKg: '5.00',
  });
});

test('a customer receives the owner’s own message', async ({
  page,
  device,
  facility,
  serverUrl,
}) => {
  const customer = await facility.addCustomer();
  await openOwnerScreen(device, facility, 'Settings');
  await getButton(page, 'Received Standard text').click();
  await page.getByRole('textbox', {name: 'Message text'}).fill('We have ');
  await getButton(page, 'Add Lot code').click();
  await getButton(page, 'Save message').click();
  await page.getByText('Message saved').waitFor();
  await device.runSync();

  await facility.addLot({customerId: customer.id});

  await expect
    .poll(() => listGatewayMessages(serverUrl, customer.phone))
    .toMatchObject([{text: 'We have L-0001'}]);
});

test('variables are inserted at the caret and shown in the preview', async ({
  page,
  device,
  facility,
}) => {
  await openOwnerScreen(device, facility, 'Settings');
  await getButton(page, 'Ready Standard text').click();
  await page.getByRole('textbox', {name: 'Message text'}).fill(' is ready');
  await page.keyboard.press('Home');

  await getButton(page, 'Add Name').click();
  await getButton(page, 'Add Lot code').click();

  await expect(page.getByText('Ravi T.L-0142 is ready')).toBeVisible();
});

test('Reset returns a message to the default text', async ({
  page,
  device,
  facility,
}) => {
  await facility.updateSettings({templates: {ready: 'Come now', dried: 'Dry'}});
  await openOwnerScreen(device, facility, 'Settings');
  await page.getByRole('button', {name: 'Come now'}).click();

  await getButton(page, 'Reset text').click();
  await getButton(page, 'Save message').click();

  await pollServerFacility(facility).toHaveProperty('templates', {
    dried: 'Dry',
  });
});
