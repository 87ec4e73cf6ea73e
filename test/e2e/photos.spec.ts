import {expect, test} from './support/fixtures';
import {fillNewLot, getLotRow, openLot, takeInLot} from './support/lotActions';
import {closeSheet, getButton} from './support/pageActions';
import {
  addFailingPhoto,
  getPhotoTiles,
  openCamera,
  pickGalleryPhoto,
  setPhotoRequestsFailing,
  takePhoto,
} from './support/photoActions';

test.describe('taking in a lot', () => {
  test.beforeEach(async ({device, facility}) => {
    await facility.addCustomer();
    await device.signIn(facility.owner);
  });

  test('acceptance 6: a lot and a photo saved offline sync when the network returns', async ({
    page,
    device,
  }) => {
    await device.setAirplaneMode(true);
    await takeInLot(page, 'Ravi T.', '250');
    await takePhoto(page);
    await expect(getButton(page, 'Photo 1, waiting to upload')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByText('3 changes waiting to sync')).toBeVisible();

    await device.setAirplaneMode(false);

    await device.openDrawer();
    await expect(page.getByText('Everything is synced')).toBeVisible({
      timeout: 60_000,
    });
    await closeSheet(page);
    await getLotRow(page, 'Ravi T.').click();
    await expect(getButton(page, 'Photo 1, uploaded')).toBeVisible();
  });

  test('the photos left in the form are saved with the lot', async ({page}) => {
    await fillNewLot(page, 'Ravi T.', '250');
    await pickGalleryPhoto(page);
    await takePhoto(page);
    await getButton(page, 'Photo 2').click();
    await getButton(page, 'Remove').click();

    await getButton(page, 'Save lot').click();
    await getButton(page, 'View lot').click();

    await expect(getPhotoTiles(page)).toHaveAccessibleName('Photo 1, uploaded');
  });

  test('a photo that cannot be stored does not undo the lot', async ({
    page,
  }) => {
    await fillNewLot(page, 'Ravi T.', '250');
    await pickGalleryPhoto(page);
    await page.evaluate(() => {
      window.preview.platform.photoFiles.isDiskFull = true;
    });

    await getButton(page, 'Save lot').click();

    await expect(page.getByText('1 photo could not be saved')).toBeVisible();
    await expect(getButton(page, 'View lot')).toBeVisible();
  });
});

test.describe('on a lot', () => {
  let customer: {id: string; phone?: string | null};
  let lot: {id: string; code: string};

  test.beforeEach(async ({device, facility}) => {
    customer = await facility.addCustomer();
    lot = await facility.addLot({customerId: customer.id});
    await openLot(device, facility.owner, lot);
  });

  test('a denied camera offers the gallery', async ({page, device}) => {
    await device.setSwitches({isCameraDenied: true});
    await openCamera(page);
    await expect(page.getByText('not allowed to use the camera')).toBeVisible();

    await getButton(page, 'Choose from gallery').click();

    await expect(getButton(page, 'Photo 1, uploaded')).toBeVisible();
  });

  test('Retry uploads a photo that failed repeatedly', async ({
    page,
    device,
  }) => {
    await addFailingPhoto(device);
    await expect(getButton(page, 'Photo 1, not uploaded')).toBeVisible();
    await setPhotoRequestsFailing(page, false);

    await getButton(page, 'Retry').click();

    await expect(getButton(page, 'Photo 1, uploaded')).toBeVisible();
  });

  test.describe('with an uploaded photo', () => {
    test.beforeEach(async ({page}) => {
      await pickGalleryPhoto(page);
      await getButton(page, 'Photo 1, uploaded').waitFor();
    });

    test('the viewer opens on the tapped photo and pages', async ({page}) => {
      await pickGalleryPhoto(page);
      await getPhotoTiles(page).last().click();
      await expect(page.getByText('Photo 2 of 2')).toBeVisible();

      await getButton(page, 'Previous photo').click();

      await expect(page.getByText('Photo 1 of 2')).toBeVisible();
    });

    test('the owner deletes it', async ({page, device, facility}) => {
      await getPhotoTiles(page).click();
      await getButton(page, 'Delete photo').click();

      await getButton(page, 'Delete').click();

      await expect(getButton(page, 'Add photo')).toBeVisible();
      await expect(getPhotoTiles(page)).toHaveCount(0);
      await device.runSync();
      const {changes} = await facility.api.sync.pullChanges(null);
      expect(changes.photos).toMatchObject([{deleted: true}]);
    });

    test('another phone shows a placeholder offline, then downloads it', async ({
      facility,
      secondDevice,
    }) => {
      const {page} = secondDevice;
      await secondDevice.signIn(await facility.addStaff());
      await secondDevice.setAirplaneMode(true);
      await getLotRow(page, lot.code).click();
      await expect(getPhotoTiles(page)).toContainText('Offline');

      await secondDevice.setAirplaneMode(false);

      await expect(getPhotoTiles(page).locator('img')).toBeAttached();
    });

    test('the customer downloads it and cannot add or delete', async ({
      secondDevice,
    }) => {
      const {page} = secondDevice;
      await openLot(secondDevice, customer, lot);
      await expect(getPhotoTiles(page).locator('img')).toBeAttached();
      await expect(getButton(page, 'Add photo')).toBeHidden();

      await getPhotoTiles(page).click();

      await expect(page.getByText('Photo 1 of 1')).toBeVisible();
      await expect(getButton(page, 'Delete photo')).toBeHidden();
    });
  });
});
