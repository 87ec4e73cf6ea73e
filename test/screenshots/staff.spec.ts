import {test} from '../e2e/support/fixtures';
import {chooseMemberOption, submitInvite} from '../e2e/support/ownerActions';
import {getButton} from '../e2e/support/pageActions';
import {captureState} from './support/captureState';
import {captureText} from './support/captureText';

test('staff before the first invite', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.setAirplaneMode(true);
  await device.openDrawerItem('Staff');
  await captureText(page, 'You’re offline', 'staff/offline');

  await device.setAirplaneMode(false);
  await captureText(page, 'Latha (you)', 'staff/empty');

  await submitInvite(page, 'Biju', facility.owner.phone);
  await captureText(page, 'already on your staff list', 'staff/invite-refused');
});

test('staff list', async ({page, device, secondDevice, facility}) => {
  await secondDevice.signIn(await facility.addStaff());
  await facility.addStaff({name: 'സാജു മാത്യു'});
  await facility.addStaff({
    name: 'Puthenpurackal Thomas '.repeat(4).slice(0, 80),
    role: 'owner',
  });
  await device.signIn(facility.owner);
  await device.openDrawerItem('Staff');
  await captureText(page, /^Active$/, 'staff/list');

  await page.getByRole('button', {name: 'Biju'}).click();
  await captureText(page, 'Edit name or role', 'staff/options');

  await page.getByRole('button', {name: 'Sign out a lost phone'}).click();
  await captureText(page, 'on every phone?', 'staff/sign-out');
  await getButton(page, 'Cancel').click();

  await chooseMemberOption(page, 'Biju', 'Remove from facility');
  await captureText(page, 'Remove Biju?', 'staff/remove');
  await getButton(page, 'Cancel').click();

  await chooseMemberOption(page, 'Biju', 'Edit name or role');
  await captureText(page, 'Edit member', 'staff/edit');
  await getButton(page, 'Close').click();

  await device.setAirplaneMode(true);
  await captureText(page, 'connect to manage staff', 'staff/list-offline');
});

test('sending an invite', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.openDrawerItem('Staff');
  await page.getByText('Latha (you)').waitFor();
  await page.route('**/members', () => {});
  await submitInvite(page, 'Biju', '94000 00127');
  await captureState(page, 'staff/invite-saving');
});

test('staff while the server fails', async ({page, device, facility}) => {
  const pendingRoutes = [];
  await page.route('**/members', route => pendingRoutes.push(route));
  await device.signIn(facility.owner);
  await device.openDrawerItem('Staff');
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureState(page, 'staff/loading');

  await pendingRoutes[0].fulfill({status: 503});
  await captureText(page, 'This could not be loaded', 'staff/error');
});
