import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect} from '@playwright/test';
import type {CDPSession, Locator, Page} from '@playwright/test';
import {expectAccessibleControls} from '../../e2e/support/accessibility';
import {writeContactSheet} from './contactSheet';
import type {Capture} from './contactSheet';
import {listTextProblems} from './textProblems';
import {
  applyVariant,
  formatVariantName,
  getCurrentVariant,
  listVariants,
} from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

// Android's status bar and gesture bar.
const SAFE_AREA_INSETS = {top: 24, bottom: 16};
const CAPTURE_STYLE =
  '#panel {display: none} * {caret-color: transparent !important}';

// A looping animation, such as a skeleton's, never gives two equal screenshots.
const MAX_RETAKE_COUNT = 5;

// On a narrower screen, the seven days of a week cannot each be 48 wide.
const MIN_CALENDAR_WIDTH = 7 * 48;
const CALENDAR_STATE_NAMES = ['ledger/payment-date', 'reports/custom-range'];

/** Returns a PNG in base64, several times faster than `page.screenshot`. */
async function takeScreenshot(devTools: CDPSession): Promise<string> {
  const {data} = await devTools.send('Page.captureScreenshot', {
    optimizeForSpeed: true,
  });
  return data;
}

/** Takes screenshots until two in a row are equal. */
async function waitForTransitions(devTools: CDPSession): Promise<void> {
  let image = await takeScreenshot(devTools);
  for (let retakeCount = 0; retakeCount < MAX_RETAKE_COUNT; retakeCount++) {
    const previousImage = image;
    image = await takeScreenshot(devTools);
    if (image === previousImage) {
      return;
    }
  }
}

/** Runs in the page. */
function scrollNearTop(element: Element): void {
  let container = element.parentElement;
  while (container && getComputedStyle(container).overflowY !== 'auto') {
    container = container.parentElement;
  }
  const topMargin = 44;
  if (container) {
    container.scrollTop +=
      element.getBoundingClientRect().top -
      container.getBoundingClientRect().top -
      topMargin;
  }
}

/**
 * Writes each variant of what `page` shows to `screenshots/<stateName>/`, and all of them to the
 * contact sheet `screenshots/<stateName>.png`. It checks the text and the controls of each, and
 * then restores the page's variant. Each variant has `scrollTarget` near the top of its scroll view.
 */
export async function captureState(
  page: Page,
  stateName: string,
  scrollTarget?: Locator,
): Promise<void> {
  const stateDirectory = path.join(OUTPUT_DIRECTORY, stateName);
  await mkdir(stateDirectory, {recursive: true});
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.addStyleTag({content: CAPTURE_STYLE});

  // A handle outlives the changes of language, which a locator by text does not.
  const scrollElement = await scrollTarget?.elementHandle();
  const initialVariant = await getCurrentVariant(page);
  await waitForTransitions(devTools);
  const captures: Capture[] = [];
  const textProblems: string[] = [];
  for (const variant of listVariants()) {
    await applyVariant(page, variant);
    await scrollElement?.evaluate(scrollNearTop);
    const variantName = formatVariantName(variant);
    const pngBase64 = await takeScreenshot(devTools);
    const imagePath = path.join(stateDirectory, `${variantName}.png`);
    await writeFile(imagePath, pngBase64, 'base64');
    captures.push({variantName, pngBase64});

    const captureName = `${stateName}/${variantName}`;
    const problems = await page.evaluate(listTextProblems);
    textProblems.push(...problems.map(problem => `${captureName}: ${problem}`));
    const hasNarrowCalendar =
      CALENDAR_STATE_NAMES.includes(stateName) &&
      variant.viewport.width < MIN_CALENDAR_WIDTH;
    if (!hasNarrowCalendar) {
      await expectAccessibleControls(page, captureName);
    }
  }
  expect.soft(textProblems, `text of ${stateName}`).toEqual([]);
  await applyVariant(page, initialVariant);
  await writeContactSheet(page, captures, `${stateDirectory}.png`);
}

export async function captureWhenVisible(
  page: Page,
  text: string,
  stateName: string,
): Promise<void> {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureState(page, stateName);
}
