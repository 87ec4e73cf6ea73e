import {
  fillFacilityForm,
  requestCode,
  verifyPhone,
} from '../e2e/support/accountActions';
import {test} from '../e2e/support/fixtures';
import {createFacility, generatePhone} from '../support/TestFacility';
import {captureState} from './support/captureState';

test('sign-in', async ({page, device}) => {
  await page.getByRole('textbox', {name: 'Phone number'}).fill('90000 00101');
  await captureState(page, 'sign-in');

  await device.setAirplaneMode(true);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('alert').waitFor();
  await captureState(page, 'sign-in-offline');

  await page.getByRole('button', {name: 'Change server address'}).click();
  await captureState(page, 'sign-in-server-address');
});

test('country code', async ({page}) => {
  await page.getByRole('button', {name: 'Country code'}).click();
  await captureState(page, 'sign-in-country-code');
});

test('ended session', async ({page, device, facility}) => {
  const staff = await facility.addStaff();
  await device.signIn(staff);
  await facility.api.members.removeMember(staff.id);
  await device.runSync();
  await page.getByText('You no longer have access').waitFor();
  await captureState(page, 'sign-in-ended-session');
});

test('code step', async ({page}) => {
  await requestCode(page, generatePhone());
  await page.getByRole('textbox', {name: '6-digit code'}).fill('482');
  await captureState(page, 'sign-in-code');
});

test('unknown number and Create Facility', async ({page, serverUrl}) => {
  await verifyPhone(page, serverUrl, generatePhone());
  await page.getByText('Ask your facility to invite you.').waitFor();
  await captureState(page, 'sign-in-not-invited');

  await page.getByRole('button', {name: 'Set up a new facility'}).click();
  await page.getByRole('button', {name: 'Create facility'}).click();
  await captureState(page, 'create-facility-errors');

  await fillFacilityForm(page);
  await captureState(page, 'create-facility');
});

test('membership choice', async ({page, facility, serverUrl}) => {
  const otherFacility = await createFacility(serverUrl, {
    name: 'Hill Top Dryers',
    place: 'Kattappana',
  });
  await otherFacility.addCustomer({
    name: 'Latha K.',
    phone: facility.owner.phone,
  });
  await verifyPhone(page, serverUrl, facility.owner.phone);
  await page.getByText('Hill Top Dryers').waitFor();
  await captureState(page, 'sign-in-memberships');
});

test('first sync in progress', async ({page, facility, serverUrl}) => {
  await page.evaluate(() => {
    window.preview.platform.network.interceptRequest = ({url}) =>
      url === '/sync/pull' ? new Promise(() => {}) : undefined;
  });
  await verifyPhone(page, serverUrl, facility.owner.phone);
  await page.getByRole('progressbar', {name: 'Download progress'}).waitFor();
  await captureState(page, 'first-sync');
});

test('first sync offline', async ({page, device, facility}) => {
  await page.evaluate(() => {
    window.preview.platform.network.interceptRequest = ({url}) =>
      url === '/sync/pull' ? 'dropRequest' : undefined;
  });
  await device.signIn(facility.owner);
  await page.getByText('You’re offline').waitFor();
  await captureState(page, 'first-sync-offline');
});

test('full disk', async ({page, device, facility, serverUrl}) => {
  await device.setSwitches({isDiskFull: true});
  await verifyPhone(page, serverUrl, facility.owner.phone);
  await page.getByText('Elakka can’t open its records').waitFor();
  await captureState(page, 'storage-failed');
});
