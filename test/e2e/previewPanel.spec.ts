import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1360, height: 900}});

test('a test login in the panel signs the app in', async ({page}) => {
  await page.getByRole('button', {name: 'Use owner'}).click();

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('button', {name: 'Open menu'})).toBeVisible();
});

test('airplane mode survives a restart', async ({page, device}) => {
  const airplaneSwitch = page.getByRole('switch', {name: 'Airplane mode'});
  await airplaneSwitch.check();

  await device.restartApp();

  await expect(airplaneSwitch).toBeChecked();
});
