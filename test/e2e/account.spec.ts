import {createFacility} from '../support/TestFacility';
import {openAccountScreen} from './support/accountActions';
import {expect, test} from './support/fixtures';

test.beforeEach(async ({device, facility}) => {
  await device.signIn(facility.owner);
  await openAccountScreen(device);
});

test('the chosen theme survives a restart', async ({page, device}) => {
  await page.getByRole('button', {name: /^Theme/}).click();
  await page.getByRole('radio', {name: 'Dark'}).click();

  await device.restartApp();

  await expect(page.getByRole('heading', {name: 'Lots'})).toHaveCSS(
    'color',
    'rgb(144, 202, 249)',
  );
});

test('a member switches to a facility that invited them after sign-in', async ({
  page,
  facility,
  serverUrl,
}) => {
  const otherFacility = await createFacility(serverUrl, {
    name: 'Hill Top Dryers',
  });
  await otherFacility.addCustomer({phone: facility.owner.phone});

  await page.getByRole('button', {name: 'Switch facility'}).click();
  await page.getByRole('button', {name: 'Hill Top Dryers'}).click();

  await expect(page.getByRole('heading', {name: 'My Lots'})).toBeVisible();
});

test('signing out returns to sign-in', async ({page}) => {
  await page.getByRole('button', {name: 'Sign out', exact: true}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out', exact: true})
    .click();

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});
