import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import type {Device} from './Device';
import {getButton, waitForSheetsToClose} from './pageActions';

export function getPhotoTiles(page: Page): Locator {
  return page.getByRole('button', {name: /^Photo \d/});
}

export async function openCamera(page: Page): Promise<void> {
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Take a photo').click();
}

export async function takePhoto(page: Page): Promise<void> {
  await openCamera(page);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}

export async function pickGalleryPhoto(page: Page): Promise<void> {
  await getButton(page, 'Add photo').waitFor();
  const previousCount = await getPhotoTiles(page).count();
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from gallery').click();
  await waitForSheetsToClose(page);
  await expect(getPhotoTiles(page)).toHaveCount(previousCount + 1);
}

/** Answers the device's uploads and downloads with a 503 while `areFailing`. */
export function setPhotoRequestsFailing(
  page: Page,
  areFailing: boolean,
): Promise<void> {
  return page.evaluate(isEnabled => {
    window.preview.platform.network.interceptRequest = ({url}) =>
      isEnabled && url?.includes('/photos') ? {status: 503} : undefined;
  }, areFailing);
}

/** From a lot, adds a photo and syncs until its upload has used all its attempts. */
export async function addFailingPhoto(device: Device): Promise<void> {
  const {page} = device;
  await setPhotoRequestsFailing(page, true);
  await pickGalleryPhoto(page);
  await expect(async () => {
    await device.runSync();
    expect(await getButton(page, 'Retry').isVisible()).toBe(true);
  }).toPass({intervals: [100]});
}
