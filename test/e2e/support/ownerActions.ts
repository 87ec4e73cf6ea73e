import type {Page} from '@playwright/test';
import type {TestFacility} from '../../support/TestFacility';
import type {Device} from './Device';
import {getButton} from './pageActions';

/** Signs the owner in and opens the drawer item `label`. */
export async function openOwnerScreen(
  device: Device,
  facility: TestFacility,
  label: string,
): Promise<void> {
  await device.signIn(facility.owner);
  await device.openDrawerItem(label);
}

export async function openImportScreen(device: Device): Promise<void> {
  const {page} = device;
  await device.openDrawerItem('Customers');
  await getButton(page, 'More options').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Import from CSV'})
    .click();
}

export async function chooseCsvFile(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: /^Choose (another )?file$/}).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'customers.csv',
    mimeType: 'text/csv',
    buffer: typeof content === 'string' ? Buffer.from(content) : content,
  });
}

/** Selects the range from the first day of the month `monthCount` months ago to today. */
export async function selectPastMonths(
  page: Page,
  monthCount: number,
): Promise<void> {
  await page.getByRole('radio', {name: 'Custom'}).click();
  const days = page
    .getByRole('dialog')
    .getByRole('button', {name: /^\d+ \w+ \d{4}$/, disabled: false});
  await days.last().click();
  for (let index = 0; index < monthCount; index++) {
    await getButton(page, 'Previous month').click();
  }
  await days.first().click();
  await getButton(page, 'Use these dates').click();
}

/** From Settings, submits `text` in the sheet of the row `title`. */
export async function submitSetting(
  page: Page,
  title: string,
  text: string,
): Promise<void> {
  await page.getByRole('button', {name: title}).click();
  const sheet = page.getByRole('dialog', {name: title});
  await sheet.getByRole('textbox').fill(text);
  await getButton(sheet, 'Save').click();
}

/** From Staff, submits the invite form. */
export async function submitInvite(
  page: Page,
  name: string,
  phone: string,
): Promise<void> {
  await getButton(page, 'Invite staff').click();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.getByRole('textbox', {name: 'Phone number'}).fill(phone);
  await getButton(page, 'Invite').click();
}

export async function chooseMemberOption(
  page: Page,
  memberName: string,
  label: string,
): Promise<void> {
  await page.getByRole('button', {name: memberName}).click();
  await page.getByRole('dialog').getByRole('button', {name: label}).click();
}
