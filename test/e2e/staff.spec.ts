import {generatePhone} from '../support/TestFacility';
import {verifyPhone} from './support/accountActions';
import {expect, test} from './support/fixtures';
import {
  chooseMemberOption,
  openOwnerScreen,
  submitInvite,
} from './support/ownerActions';
import {getButton} from './support/pageActions';

test('an invited number is linked at its first sign-in', async ({
  page,
  device,
  secondDevice,
  facility,
  serverUrl,
}) => {
  const phone = generatePhone();
  const row = page.getByRole('button', {name: 'Biju Staff'});
  await openOwnerScreen(device, facility, 'Staff');
  await submitInvite(page, 'Biju', phone);
  await expect(row).toContainText('Has not signed in yet');

  await verifyPhone(secondDevice.page, serverUrl, phone);
  await secondDevice.page.getByRole('heading', {name: 'Lots'}).waitFor();
  await device.runSync();

  await expect(row).toContainText('Last synced');
});

test('a removed member’s phone says so', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  await secondDevice.signIn(await facility.addStaff());
  await openOwnerScreen(device, facility, 'Staff');

  await chooseMemberOption(page, 'Biju', 'Remove from facility');
  await getButton(page, 'Remove').click();

  await expect(
    secondDevice.page.getByText('You no longer have access to this facility.'),
  ).toBeVisible();
});

test('a lost phone is signed out and its user stays a member', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  await secondDevice.signIn(await facility.addStaff());
  await openOwnerScreen(device, facility, 'Staff');

  await chooseMemberOption(page, 'Biju', 'Sign out a lost phone');
  await getButton(page, 'Sign out').click();

  await expect(
    secondDevice.page.getByText('This phone was signed out.'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Biju Staff'})).toBeVisible();
});

test('a member can be made an owner', async ({page, device, facility}) => {
  await facility.addStaff();
  await openOwnerScreen(device, facility, 'Staff');

  await chooseMemberOption(page, 'Biju', 'Edit name or role');
  await page.getByRole('radio', {name: 'Owner'}).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('button', {name: 'Biju Owner'})).toBeVisible();
});

test('the only owner cannot become staff', async ({page, device, facility}) => {
  await openOwnerScreen(device, facility, 'Staff');

  await chooseMemberOption(page, 'Latha (you)', 'Edit name or role');
  await page.getByRole('radio', {name: 'Staff'}).click();
  await getButton(page, 'Save changes').click();

  await expect(
    page.getByText('A facility needs at least one owner.'),
  ).toBeVisible();
});

test('an owner who becomes staff returns to Lots', async ({
  page,
  device,
  secondDevice,
  facility,
}) => {
  await secondDevice.signIn(await facility.addStaff({role: 'owner'}));
  await openOwnerScreen(device, facility, 'Staff');

  await chooseMemberOption(page, 'Latha (you)', 'Edit name or role');
  await page.getByRole('radio', {name: 'Staff'}).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', {name: 'Lots'})).toBeVisible();
});

test('the offline state gives way to the list when the network returns', async ({
  page,
  device,
  facility,
}) => {
  await device.signIn(facility.owner);
  await device.setAirplaneMode(true);
  await device.openDrawerItem('Staff');
  await expect(page.getByText('You’re offline')).toBeVisible();

  await device.setAirplaneMode(false);

  await expect(page.getByText('Latha (you)')).toBeVisible();
});
