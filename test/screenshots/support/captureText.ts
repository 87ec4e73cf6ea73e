import type {Page} from '@playwright/test';
import {captureState} from './captureState';

/** Waits for `text`, scrolls it near the top of its scroll view, and captures the state. */
export async function captureText(
  page: Page,
  text: string | RegExp,
  stateName: string,
): Promise<void> {
  await page
    .getByText(text)
    .filter({visible: true})
    .first()
    .evaluate(element => {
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
    });
  await captureState(page, stateName);
}
