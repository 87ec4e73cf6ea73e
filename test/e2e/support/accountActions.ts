import {expect, type Page} from '@playwright/test';
import {readLatestOtpCode} from '../../support/devServer';
import type {Device} from './Device';

export async function requestCode(page: Page, phone: string) {
  await page.getByRole('textbox', {name: 'Phone number'}).fill(phone);
  await page.getByRole('button', {name: 'Send code'}).click();
  await expect(page.getByText('Enter the code')).toBeVisible();
}

/** Goes through the sign-in screens with the code from the fake SMS gateway. */
export async function verifyPhone(
  page: Page,
  serverUrl: string,
  phone: string,
) {
  await requestCode(page, phone);
  await page
    .getByRole('textbox', {name: '6-digit code'})
    .fill(await readLatestOtpCode(serverUrl, phone));
}

export async function fillFacilityForm(page: Page) {
  await page
    .getByRole('textbox', {name: 'Facility name'})
    .fill('Green Valley Dryers');
  await page.getByRole('textbox', {name: 'Place'}).fill('Vandanmedu');
  await page.getByRole('textbox', {name: 'Your name'}).fill('Latha');
  await page.getByRole('textbox', {name: 'Drying rate'}).fill('4');
}

export async function openAccountScreen(device: Device) {
  await device.openDrawer();
  await device.page
    .getByRole('button', {name: 'Language, theme, sign out'})
    .click();
}

export async function openOutboxScreen(device: Device) {
  await device.openDrawer();
  await device.page.getByRole('button', {name: 'Last synced'}).click();
}
