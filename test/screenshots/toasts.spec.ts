import {test} from '../e2e/support/fixtures';
import {openLot} from '../e2e/support/lotActions';
import {submitInvite} from '../e2e/support/ownerActions';
import {getButton, waitForSheetsToClose} from '../e2e/support/pageActions';
import {captureState} from './support/captureState';

async function captureToast(page, stateName) {
  await page.getByRole('status').waitFor();
  await waitForSheetsToClose(page);
  await captureState(page, stateName);
}

// A toast's timer would expire before its last variant is captured.
test.beforeEach(({page}) =>
  page.evaluate(() => {
    const minToastDurationMs = 3000;
    const {setTimeout} = window;
    window.setTimeout = (callback, delayMs) =>
      setTimeout(callback, delayMs >= minToastDurationMs ? 600_000 : delayMs);
  }),
);

test('confirmation toast', async ({page, device, facility}) => {
  await openLot(device, facility.owner, await facility.addLot());
  await getButton(page, 'Advance stage').click();
  await getButton(page, 'Mark as Drying').click();
  await captureToast(page, 'toasts/saved');
});

test('error toast', async ({page, device, facility}) => {
  await openLot(device, facility.owner, await facility.addLot());
  await getButton(page, 'Add photo').waitFor();
  await device.setSwitches({databaseMode: 'unreadable'});
  await getButton(page, 'Advance stage').click();
  await captureToast(page, 'toasts/error');
});

test('toast that offers a receipt', async ({page, device, facility}) => {
  const lot = await facility.addLot({stage: 'ready'});
  await openLot(device, await facility.addStaff(), lot);
  await getButton(page, 'Advance stage').click();
  await getButton(page, 'Mark as Picked up').click();
  await captureToast(page, 'toasts/receipt');
});

test('toast that offers to share', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await device.openDrawerItem('Staff');
  await submitInvite(page, 'Biju', '94000 00127');
  await captureToast(page, 'toasts/invite');
});
