import {
  fillFacilityForm,
  requestCode,
  verifyPhone,
} from '../e2e/support/accountActions';
import {expect, test} from '../e2e/support/fixtures';
import {createFacility, generatePhone} from '../support/TestFacility';
import {captureState, captureWhenVisible} from './support/captureState';

test('sign-in', async ({page, device}) => {
  await page.getByRole('textbox', {name: 'Phone number'}).fill('90000 00101');
  await captureState(page, 'auth/sign-in');

  await device.setAirplaneMode(true);
  await page.getByRole('button', {name: 'Send code'}).click();
  await page.getByRole('alert').waitFor();
  await captureState(page, 'auth/offline');

  await page.getByRole('button', {name: 'Change server address'}).click();
  await captureState(page, 'auth/server-address');
});

test('launch', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.setSwitches({databaseMode: 'paused'});
  await device.restartApp();
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureState(page, 'auth/launch');
});

test('new owner', async ({page}) => {
  await page.getByRole('button', {name: 'Set up a new facility'}).click();
  await page.getByRole('button', {name: 'Send code'}).click();
  await captureWhenVisible(page, 'Enter the phone', 'auth/new-owner-invalid');
});

test('country code', async ({page}) => {
  await page.getByRole('button', {name: 'Country code'}).click();
  await captureState(page, 'auth/country-code');
});

test('ended session', async ({page, device, facility}) => {
  const staff = await facility.addStaff();
  await device.signIn(staff);
  await facility.api.members.removeMember(staff.id);
  await device.runSync();
  await page.getByText('You no longer have access').waitFor();
  await captureState(page, 'auth/ended-session');
});

test('code step', async ({page}) => {
  await requestCode(page, generatePhone());
  await page.getByRole('textbox', {name: '6-digit code'}).fill('482');
  await captureState(page, 'auth/code');

  await page.route('**/auth/verify', route =>
    route.fulfill({status: 400, json: {errorCode: 'otp_incorrect'}}),
  );
  await page.getByRole('textbox', {name: '6-digit code'}).fill('482913');
  await captureWhenVisible(page, 'That code is not right', 'auth/code-invalid');
});

test('unknown number and Create Facility', async ({page, serverUrl}) => {
  await verifyPhone(page, serverUrl, generatePhone());
  await page.getByText('Ask your facility to invite you.').waitFor();
  await captureState(page, 'auth/not-invited');

  await page.getByRole('button', {name: 'Set up a new facility'}).click();
  await page.getByRole('button', {name: 'Create facility'}).click();
  await captureState(page, 'auth/create-facility-invalid');

  await fillFacilityForm(page);
  await captureState(page, 'auth/create-facility');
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
  await captureState(page, 'auth/memberships');
});

test('first sync in progress', async ({page, facility, serverUrl}) => {
  await page.evaluate(() => {
    window.preview.platform.network.interceptRequest = ({url}) =>
      url === '/sync/pull' ? new Promise(() => {}) : undefined;
  });
  await verifyPhone(page, serverUrl, facility.owner.phone);
  await page.getByRole('progressbar', {name: 'Download progress'}).waitFor();
  await captureState(page, 'auth/first-sync');
});

test('first sync offline', async ({page, device, facility}) => {
  await page.evaluate(() => {
    window.preview.platform.network.interceptRequest = ({url}) =>
      url === '/sync/pull' ? 'dropRequest' : undefined;
  });
  await device.signIn(facility.owner);
  await page.getByText('You’re offline').waitFor();
  await captureState(page, 'auth/first-sync-offline');
});

test('full disk', async ({page, device, facility, serverUrl}) => {
  await device.setSwitches({isDiskFull: true});
  await verifyPhone(page, serverUrl, facility.owner.phone);
  await page.getByText('Elakka can’t open its records').waitFor();
  await captureState(page, 'auth/storage-failed');
  expect(device.consoleProblems.shift()).toMatch(
    /^Accessing the session storage failed/,
  );
});
