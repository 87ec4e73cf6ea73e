import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';

const MIN_TARGET_SIZE = 48;

// react-native-web gives every pressable a tabindex, whether or not it has a role.
const CONTROL_SELECTOR = `
  :is([tabindex="0"], button, input, textarea):not(#panel *, [aria-hidden="true"], [aria-hidden="true"] *)`;

/** Runs in the page. */
function listControlProblems(controls: HTMLElement[], minSize: number) {
  // A virtualised list can unmount a row after the locator has found it.
  const mountedControls = controls.filter(control => control.isConnected);
  return mountedControls.flatMap(control => {
    const {offsetWidth: width, offsetHeight: height} = control;
    // An icon is a private-use character, which a screen reader cannot read.
    const name =
      control.ariaLabel ?? control.innerText.replace(/\p{Co}/gu, '').trim();
    const hasRole =
      control.role !== null || control.matches('button, input, textarea');
    return [
      !hasRole && 'no role',
      !name && 'no name',
      Math.min(width, height) < minSize && `a target of ${width} × ${height}`,
    ]
      .filter(Boolean)
      .map(problem => `${name || control.outerHTML} has ${problem}`);
  });
}

/** Checks that each visible control has a role, a name and a touch target of 48. The test continues after a failure. */
export async function expectAccessibleControls(
  page: Page,
  stateName: string,
): Promise<void> {
  const controls = page.locator(CONTROL_SELECTOR).filter({visible: true});
  const problems = await controls.evaluateAll(
    listControlProblems,
    MIN_TARGET_SIZE,
  );
  expect.soft(problems, `controls of ${stateName}`).toEqual([]);
}
