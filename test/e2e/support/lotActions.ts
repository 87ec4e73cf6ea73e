import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import type {LotOptions, TestFacility} from '../../support/TestFacility';
import type {Device} from './Device';
import {getButton, waitForSheetsToClose} from './pageActions';

/** Finds a card of the Lots list by its code or customer. */
export function getLotRow(page: Page, text: string): Locator {
  return page
    .getByRole('button')
    .filter({hasText: /Raw.*Dry.*Ratio/})
    .filter({hasText: text});
}

export function getTimeline(page: Page): Locator {
  return page.getByRole('list', {name: 'Stages'});
}

export function getMessageLog(page: Page): Locator {
  return page.getByRole('list', {name: 'Messages'}).getByRole('listitem');
}

/** Signs `member` in and opens `lot` from the list. */
export async function openLot(
  device: Device,
  member: {phone?: string | null},
  lot: {code: string},
): Promise<void> {
  await device.signIn(member);
  await getLotRow(device.page, lot.code).click();
}

/** Adds a lot and opens it as the owner. */
export async function addAndOpenLot(
  device: Device,
  facility: TestFacility,
  options?: LotOptions,
) {
  const lot = await facility.addLot(options);
  await openLot(device, facility.owner, lot);
  return lot;
}

/** Returns the amounts of the server's ledger entries, oldest first. */
export async function listServerAmounts(
  facility: TestFacility,
): Promise<string[]> {
  const {changes} = await facility.api.sync.pullChanges(null);
  return changes.ledgerEntries.map(entry => entry.amount);
}

/** From Lots, opens New lot and fills its required fields. */
export async function fillNewLot(
  page: Page,
  customerName: string,
  rawKg: string,
): Promise<void> {
  await getButton(page, 'New lot').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: customerName})
    .click();
  await expect(page.getByLabel('Raw weight')).toBeFocused();
  await page.keyboard.insertText(rawKg);
}

/** From Lots, takes in a lot and opens it. */
export async function takeInLot(
  page: Page,
  customerName: string,
  rawKg: string,
): Promise<void> {
  await fillNewLot(page, customerName, rawKg);
  await getButton(page, 'Save lot').click();
  await getButton(page, 'View lot').click();
}

/** From a lot, submits Advance stage. */
export async function submitAdvance(
  page: Page,
  stageName: string,
  dryKg?: string,
): Promise<void> {
  await getButton(page, 'Advance stage').click();
  if (dryKg) {
    await page.getByLabel('Dry weight').fill(dryKg);
  }
  await getButton(page, `Mark as ${stageName}`).click();
}

export async function advanceLot(
  page: Page,
  stageName: string,
  dryKg?: string,
): Promise<void> {
  await submitAdvance(page, stageName, dryKg);
  await waitForSheetsToClose(page);
}
