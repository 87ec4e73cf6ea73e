import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import type {TestFacility} from '../../support/TestFacility';
import type {Device} from './Device';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', {name, exact: true});
}

/** Finds a card of the Lots list by its code or customer. */
export function getLotRow(page: Page, text: string): Locator {
  return page
    .getByRole('button')
    .filter({hasText: /Raw.*Dry.*Ratio/})
    .filter({hasText: text});
}

/** Finds a labelled figure, such as "Ratio" or "Charge". */
export function getFigure(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('group').filter({hasText: new RegExp(`^${label}`)});
}

export function getTimeline(page: Page): Locator {
  return page.getByRole('list', {name: 'Stages'});
}

export function getMessageLog(page: Page): Locator {
  return page.getByRole('list', {name: 'Messages'}).getByRole('listitem');
}

export async function waitForSheetsToClose(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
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

export async function chooseLotOption(
  page: Page,
  label: string,
): Promise<void> {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), label).click();
}

/** Uses touch events, because Chromium ends a mouse drag with a click on the row. */
export async function swipeLeft(row: Locator): Promise<void> {
  const devTools = await row.page().context().newCDPSession(row.page());
  const {x, y, width, height} = (await row.boundingBox())!;
  for (let distance = 0; distance <= 180; distance += 20) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: x + width - 40 - distance, y: y + height / 2}],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Starts counting taps on `page`, and returns a function that reads the count. */
export async function startTapCounter(
  page: Page,
): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    document.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}
