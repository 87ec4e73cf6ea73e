import {openAccountScreen} from '../e2e/support/accountActions';
import {test} from '../e2e/support/fixtures';
import {captureState, captureWhenVisible} from './support/captureState';

test.beforeEach(async ({device, facility}) => {
  await facility.addLot();
  await device.signIn(facility.owner);
});

test('drawer', async ({page, device}) => {
  await device.openDrawer();
  await captureState(page, 'account/drawer');
});

test('account', async ({page, device}) => {
  await device.setSwitches({isCameraDenied: true});
  await openAccountScreen(device);
  await captureState(page, 'account/screen');

  const sheets = {
    'account/language': /^Language English/,
    'account/theme': /^Theme/,
    'account/camera-denied': /^Camera access/,
    'account/switch-facility': /^Switch facility/,
    'account/sign-out': /^Sign out/,
  };
  for (const [stateName, rowName] of Object.entries(sheets)) {
    await page.getByRole('button', {name: rowName}).click();
    await captureState(page, stateName);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'detached'});
  }
});

test('a screen that throws', async ({page, device}) => {
  await page.evaluate(() => {
    window.preview.platform.device.getAppVersion = () => {
      throw new Error('Simulated render failure');
    };
  });
  await openAccountScreen(device);
  await captureWhenVisible(page, 'Something went wrong', 'account/crash');
  // React logs the simulated failure, which would otherwise fail the test.
  device.consoleProblems.length = 0;
});
