import type {TestFacility} from '../support/TestFacility';
import {expect, test} from './support/fixtures';
import {getButton} from './support/pageActions';

let customerId: string;

async function listDeliveries(facility: TestFacility): Promise<string[]> {
  const {changes} = await facility.api.sync.pullChanges(null);
  return changes.notificationLogs.map(log => `${log.channel} ${log.status}`);
}

test.beforeEach(async ({page, device, facility}) => {
  await facility.updateSettings({
    channels: {push: true, whatsapp: false, sms: true},
  });
  const customer = await facility.addCustomer({preferredChannel: 'push'});
  customerId = customer.id;
  await page.evaluate(() => {
    window.preview.platform.notifications.permissionStatus = 'undetermined';
  });
  await device.signIn(customer);
  const registration = page.waitForResponse(
    response =>
      response.url().endsWith('/push/registrations') &&
      response.request().method() === 'POST',
  );
  await getButton(page, 'Turn on alerts').click();
  await registration;
});

test('a push is displayed and acknowledged, and a tap opens its lot', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot({customerId});
  await expect.poll(() => listDeliveries(facility)).toEqual(['push sent']);
  const [notification] = await device.getNotifications();
  expect(notification?.body).toContain(lot.code);

  await device.tapNotification(notification!.lotId);

  await expect(page.getByRole('heading', {name: lot.code})).toBeVisible();
});

test('the tap that launches the app opens its lot', async ({
  page,
  device,
  facility,
}) => {
  const lot = await facility.addLot({customerId});
  await device.runSync();
  // Taps as soon as the platform exists, which is before the app has rendered.
  await page.addInitScript(lotId => {
    Object.defineProperty(window, 'preview', {
      set: ({platform}) => platform.notifications.tapNotification(lotId),
    });
  }, lot.id);

  await device.restartApp();

  await expect(page.getByRole('heading', {name: lot.code})).toBeVisible();
});

test('an unacknowledged push falls back to SMS', async ({device, facility}) => {
  await device.setAirplaneMode(true);

  await facility.addLot({customerId});

  await expect
    .poll(() => listDeliveries(facility), {timeout: 60_000})
    .toEqual(['push failed', 'sms sent']);
});
