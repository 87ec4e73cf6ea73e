import type {Device} from '../../e2e/support/Device';
import {getButton} from '../../e2e/support/pageActions';
import {captureState, captureWhenVisible} from './captureState';

/** Captures `<prefix>loading` and `<prefix>error` of the screen that `openScreen` opens. */
export async function captureReadStates(
  device: Device,
  prefix: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const {page} = device;
  await device.setSwitches({databaseMode: 'paused'});
  await openScreen();
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureState(page, `${prefix}loading`);

  await device.setSwitches({databaseMode: 'unreadable'});
  await captureWhenVisible(page, 'This could not be loaded', `${prefix}error`);
}

/** `captureReadStates` for the home screen, which loads only at start-up. */
export function captureHomeReadStates(
  device: Device,
  prefix: string,
): Promise<void> {
  return captureReadStates(device, prefix, async () => {
    // The session needs the database to start, so it pauses as soon as the header is drawn.
    await device.setSwitches({databaseMode: 'ready'});
    await device.page.addInitScript(() => {
      new MutationObserver((_mutations, observer) => {
        if (document.querySelector('[aria-label="Open menu"]')) {
          observer.disconnect();
          window.preview.setSwitches({databaseMode: 'paused'});
        }
      }).observe(document, {childList: true, subtree: true});
    });
    await device.restartApp();
    await getButton(device.page, 'Open menu').waitFor();
  });
}

/** Presses the button `saveLabel`, and captures `<prefix>saving` and `<prefix>save-failed`. */
export async function captureSaveStates(
  device: Device,
  prefix: string,
  saveLabel: string,
): Promise<void> {
  const {page} = device;
  await device.setSwitches({databaseMode: 'paused'});
  await getButton(page, saveLabel).click();
  await captureState(page, `${prefix}saving`);

  await device.setSwitches({databaseMode: 'unreadable'});
  await captureWhenVisible(page, 'Free some space', `${prefix}save-failed`);
}
