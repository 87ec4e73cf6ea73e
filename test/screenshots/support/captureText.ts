import type {Page} from '@playwright/test';
import {captureState} from './captureState';

/** Waits for `text`, and captures the state with it near the top of its scroll view. */
export function captureText(
  page: Page,
  text: string | RegExp,
  stateName: string,
): Promise<void> {
  return captureState(
    page,
    stateName,
    page.getByText(text).filter({visible: true}).first(),
  );
}
