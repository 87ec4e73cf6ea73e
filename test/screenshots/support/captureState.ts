import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Locator, Page} from '@playwright/test';
import {expectAccessibleControls} from '../../e2e/support/accessibility';
import {writeContactSheet} from './contactSheet';
import type {Capture} from './contactSheet';
import {
  applyVariant,
  formatVariantName,
  getCurrentVariant,
  listVariantRows,
} from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

// Android's status bar and gesture bar.
const SAFE_AREA_INSETS = {top: 24, bottom: 16};

// A looping animation, such as a skeleton's, never gives two equal screenshots.
const MAX_RETAKE_COUNT = 5;

function takeScreenshot(page: Page): Promise<Buffer> {
  return page.screenshot({
    animations: 'disabled',
    style: '#panel {display: none}',
  });
}

/** Repeats the screenshot until two in a row are equal, so that transitions have ended. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await takeScreenshot(page);
  for (let retakeCount = 0; retakeCount < MAX_RETAKE_COUNT; retakeCount++) {
    const previousImage = image;
    image = await takeScreenshot(page);
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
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
 * contact sheet `screenshots/<stateName>.png`. It then restores the page's variant and checks
 * the controls. Each variant has `scrollTarget` near the top of its scroll view.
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

  // A handle outlives the changes of language, which a locator by text does not.
  const scrollElement = await scrollTarget?.elementHandle();
  const initialVariant = await getCurrentVariant(page);
  const captureRows: Capture[][] = [];
  for (const variants of listVariantRows()) {
    const captures: Capture[] = [];
    for (const variant of variants) {
      await applyVariant(page, variant);
      await scrollElement?.evaluate(scrollNearTop);
      const variantName = formatVariantName(variant);
      const image = await takeStableScreenshot(page);
      await writeFile(path.join(stateDirectory, `${variantName}.png`), image);
      captures.push({variantName, image});
    }
    captureRows.push(captures);
  }
  await applyVariant(page, initialVariant);
  await expectAccessibleControls(page, stateName);
  await writeContactSheet(
    page.context().browser()!,
    captureRows,
    `${stateDirectory}.png`,
  );
}

export async function captureWhenVisible(
  page: Page,
  text: string,
  stateName: string,
): Promise<void> {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureState(page, stateName);
}
