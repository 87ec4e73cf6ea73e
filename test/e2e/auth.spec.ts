import {createFacility, generatePhone} from '../support/TestFacility';
import {fillFacilityForm, verifyPhone} from './support/accountActions';
import {expect, test} from './support/fixtures';

test('acceptance 1: a new number creates a facility and sees the empty Lots list', async ({
  page,
  serverUrl,
}) => {
  await page.getByRole('button', {name: 'Set up a new facility'}).click();
  await verifyPhone(page, serverUrl, generatePhone());
  await fillFacilityForm(page);
  await page.getByRole('button', {name: 'Create facility'}).click();

  await expect(
    page.getByText('No lots yet – tap + to take in the first lot.'),
  ).toBeVisible();
});

test('an unknown number is told to ask for an invite', async ({
  page,
  serverUrl,
}) => {
  await verifyPhone(page, serverUrl, generatePhone());

  await expect(
    page.getByText('Ask your facility to invite you.'),
  ).toBeVisible();
});

test('an unknown number reaches Create Facility without a second code', async ({
  page,
  serverUrl,
}) => {
  await verifyPhone(page, serverUrl, generatePhone());
  await page.getByRole('button', {name: 'Set up a new facility'}).click();

  await expect(
    page.getByRole('heading', {name: 'Create Facility'}),
  ).toBeVisible();
});

test('a number that is invited while it waits gets in with Check again', async ({
  page,
  facility,
  serverUrl,
}) => {
  const phone = generatePhone();
  await verifyPhone(page, serverUrl, phone);
  await page.getByText('Ask your facility to invite you.').waitFor();

  await facility.addStaff({phone});
  await page.getByRole('button', {name: 'Check again'}).click();

  await expect(page.getByRole('heading', {name: 'Lots'})).toBeVisible();
});

test('a number with two memberships opens the one that it chooses', async ({
  page,
  facility,
  serverUrl,
}) => {
  const otherFacility = await createFacility(serverUrl, {
    name: 'Hill Top Dryers',
  });
  await otherFacility.addCustomer({phone: facility.owner.phone});

  await verifyPhone(page, serverUrl, facility.owner.phone);
  await page.getByRole('button', {name: 'Hill Top Dryers'}).click();

  await expect(page.getByRole('heading', {name: 'My Lots'})).toBeVisible();
});

test('a session survives a restart in airplane mode', async ({
  page,
  device,
  facility,
}) => {
  await device.signIn(facility.owner);

  await device.setAirplaneMode(true);
  await device.restartApp();

  await expect(page.getByRole('heading', {name: 'Lots'})).toBeVisible();
});

test('a removed member returns to sign-in and is told why', async ({
  page,
  device,
  facility,
}) => {
  const staff = await facility.addStaff();
  await device.signIn(staff);

  await facility.api.members.removeMember(staff.id);
  await device.runSync();

  await expect(
    page.getByText('You no longer have access to this facility.'),
  ).toBeVisible();
});
