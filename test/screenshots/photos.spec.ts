import {expect, test} from '../e2e/support/fixtures';
import {fillNewLot, getLotRow, openLot} from '../e2e/support/lotActions';
import {getButton} from '../e2e/support/pageActions';
import {
  addFailingPhoto,
  getPhotoTiles,
  openCamera,
  pickGalleryPhoto,
  setPhotoRequestsFailing,
} from '../e2e/support/photoActions';
import {captureState} from './support/captureState';

test('camera and draft photos', async ({page, device, facility}) => {
  await facility.addCustomer();
  await device.signIn(facility.owner);
  await fillNewLot(page, 'Ravi T.', '128.5');
  await pickGalleryPhoto(page);
  await getButton(page, 'Add photo').click();
  await captureState(page, 'photos/chooser');

  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await captureState(page, 'photos/camera');

  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Use photo')).toBeVisible();
  await captureState(page, 'photos/camera-review');

  await getButton(page, 'Use photo').click();
  await getButton(page, 'Photo 2').waitFor();
  await captureState(page, 'photos/drafts', getPhotoTiles(page).first());

  await getButton(page, 'Photo 2').click();
  await captureState(page, 'photos/draft-preview');
});

test('camera problems', async ({page, device, facility}) => {
  await openLot(device, facility.owner, await facility.addLot());
  await page.evaluate(() => {
    window.preview.platform.camera.requestPermission = () =>
      Promise.reject(new Error('Camera service is unavailable'));
  });
  await openCamera(page);
  await expect(page.getByText('The camera could not start')).toBeVisible();
  await captureState(page, 'photos/camera-failed');

  await getButton(page, 'Close').click();
  await device.setSwitches({isCameraDenied: true});
  await openCamera(page);
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
  await captureState(page, 'photos/camera-denied');
});

test('photo being saved', async ({page, device, facility}) => {
  await openLot(device, facility.owner, await facility.addLot());
  await getButton(page, 'Add photo').click();
  await device.setSwitches({databaseMode: 'paused'});
  await getButton(page, 'Choose from gallery').click();
  await captureState(page, 'photos/saving', page.locator('[aria-busy=true]'));
});

test('grid and viewer', async ({page, device, facility}) => {
  await openLot(device, facility.owner, await facility.addLot());
  await pickGalleryPhoto(page);
  await getButton(page, 'Photo 1, uploaded').waitFor();
  await addFailingPhoto(device);
  await device.setAirplaneMode(true);
  await pickGalleryPhoto(page);
  await expect(page.getByText('Photo added')).toBeHidden();
  await captureState(page, 'photos/grid', getPhotoTiles(page).first());

  await getPhotoTiles(page).first().click();
  await expect(page.getByText('Photo 1 of 3')).toBeVisible();
  await captureState(page, 'photos/viewer');

  await getButton(page, 'Next photo').click();
  await expect(page.getByText('Photo 2 of 3')).toBeVisible();
  await captureState(page, 'photos/viewer-upload-failed');

  await getButton(page, 'Next photo').click();
  await expect(page.getByText('Photo 3 of 3')).toBeVisible();
  await captureState(page, 'photos/viewer-pending');

  await getButton(page, 'Delete photo').click();
  await captureState(page, 'photos/delete');
});

test('photos that are not on the device', async ({page, device, facility}) => {
  const lot = await facility.addLot();
  await openLot(device, facility.owner, lot);
  await pickGalleryPhoto(page);
  await getButton(page, 'Photo 1, uploaded').waitFor();
  await device.signIn(await facility.addStaff());
  await device.setAirplaneMode(true);
  await getLotRow(page, lot.code).click();
  await expect(getPhotoTiles(page)).toContainText('Offline');
  await expect(page.getByText('Photo added')).toBeHidden();
  await captureState(page, 'photos/grid-offline', getPhotoTiles(page).first());

  await getPhotoTiles(page).click();
  await expect(page.getByText('not on your phone yet')).toBeVisible();
  await captureState(page, 'photos/viewer-offline');

  await setPhotoRequestsFailing(page, true);
  await device.setAirplaneMode(false);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'photos/viewer-download-failed');

  await facility.deleteRow('lots', lot.id);
  await expect(page.getByText('This photo is no longer here')).toBeVisible();
  await captureState(page, 'photos/viewer-deleted');
});
