import {test} from '../e2e/support/fixtures';
import {submitSetting} from '../e2e/support/ownerActions';
import {getButton} from '../e2e/support/pageActions';
import {captureText} from './support/captureText';
import {captureSaveStates} from './support/databaseStates';

test('settings', async ({page, device, facility}) => {
  await facility.addLot({stage: 'dried'});
  await device.signIn(facility.owner);
  await device.openDrawerItem('Settings');
  await page.getByText('fixed since').waitFor();
  await captureText(page, /^Facility$/, 'settings/top');
  await captureText(page, 'Tell customers by', 'settings/messages');

  await page.getByRole('button', {name: 'Time zone'}).click();
  await captureText(page, 'It decides when', 'settings/time-zone');
  await page.keyboard.press('Escape');

  await page.getByRole('button', {name: 'Drying rate'}).click();
  await captureText(page, 'Rate for raw weight', 'settings/rate');
  await page.keyboard.press('Escape');

  await submitSetting(page, 'UPI ID', 'latha');
  await captureText(page, 'Enter a UPI ID', 'settings/upi-invalid');
});

test('channels that the server lacks', async ({page, device, facility}) => {
  await page.route('**/sync/pull*', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: {...(await response.json()), availableChannels: ['whatsapp']},
    });
  });
  await device.signIn(facility.owner);
  await device.openDrawerItem('Settings');
  await captureText(page, 'Tell customers by', 'settings/channels-unavailable');
  await page.unrouteAll({behavior: 'wait'});
});

test('template editor', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.openDrawerItem('Settings');
  await getButton(page, 'Ready Standard text').click();
  await captureText(page, 'Ready message', 'settings/template');

  await page
    .getByRole('textbox', {name: 'Message text'})
    .fill('{name}, collect {weight} kg before 6 pm.');
  await captureText(page, 'Ready message', 'settings/template-invalid');
});

test('saving a setting', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.setAirplaneMode(true);
  await device.openDrawerItem('Settings');
  await captureText(page, 'Drying rate', 'settings/offline');
  await page.getByRole('button', {name: 'Drying rate'}).click();
  await page.getByRole('textbox', {name: 'Rate for raw weight'}).fill('4.50');
  await captureSaveStates(device, 'settings/rate-', 'Save');
});
