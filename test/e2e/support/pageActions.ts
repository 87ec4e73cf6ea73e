import {expect} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', {name: label, exact: true});
}

/** Finds a labelled figure, such as "Ratio" or "Charge". */
export function getFigure(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('group').filter({hasText: new RegExp(`^${label}`)});
}

export async function waitForSheetsToClose(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function closeSheet(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await waitForSheetsToClose(page);
}

export async function chooseOption(page: Page, label: string): Promise<void> {
  await getButton(page, 'More options').click();
  await page.getByRole('dialog').getByText(label, {exact: true}).click();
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
