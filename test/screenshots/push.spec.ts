import {openAccountScreen} from '../e2e/support/accountActions';
import {expect, test} from '../e2e/support/fixtures';
import {getButton} from '../e2e/support/pageActions';
import {captureState} from './support/captureState';

test('alerts turned off', async ({page, device, facility}) => {
  await facility.updateSettings({
    channels: {push: true, whatsapp: false, sms: true},
  });
  const customer = await facility.addCustomer();
  await facility.addLot({customerId: customer.id, stage: 'drying'});
  await device.setSwitches({areNotificationsDenied: true});
  await device.signIn(customer);
  await expect(getButton(page, 'Turn on alerts')).toBeVisible();
  await captureState(page, 'push/invitation');

  await openAccountScreen(device);
  await page.getByRole('button', {name: /^Alerts/}).click();
  await captureState(page, 'push/help');
});
