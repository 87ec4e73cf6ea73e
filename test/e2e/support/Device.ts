import type {Page} from '@playwright/test';
import type {Switches} from '../../../dev/preview/switches';
import {runWithPhoneLock} from './phoneLock';

// Chromium logs this for every 4xx and 5xx response, including those that the app handles.
const HTTP_STATUS_MESSAGE =
  /^Failed to load resource: the server responded with a status of/;
// react-native-web has no native animation driver, and animates in JavaScript.
const NATIVE_DRIVER_MESSAGE = /^Animated: `useNativeDriver` is not supported/;
const EXPECTED_MESSAGES = [HTTP_STATUS_MESSAGE, NATIVE_DRIVER_MESSAGE];

/** One installation of the app, with its own storage and fakes. */
export class Device {
  readonly page: Page;
  /** Console errors and warnings, and uncaught exceptions. Any entry fails the test. */
  readonly consoleProblems: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error =>
      this.consoleProblems.push(error.stack || error.message),
    );
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      const isExpected = EXPECTED_MESSAGES.some(pattern =>
        pattern.test(message.text()),
      );
      if (isProblem && !isExpected) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  async launchApp(url: string): Promise<void> {
    await this.page.goto(url);
    await this.page.waitForFunction(() => 'preview' in window);
  }

  restartApp(): Promise<void> {
    return this.launchApp(this.page.url());
  }

  /** Signs in without the sign-in screens and waits for the first sync. */
  async signIn({phone}: {phone?: string | null}): Promise<void> {
    if (!phone) {
      throw new Error('Cannot sign in a user without a phone');
    }
    await runWithPhoneLock(phone, () =>
      this.page.evaluate(value => window.preview.signIn(value), phone),
    );
    await this.runSync();
  }

  /** Pushes and pulls now, and resolves when the run has ended. */
  runSync(): Promise<void> {
    return this.page.evaluate(() => window.preview.runSync());
  }

  setSwitches(changes: Partial<Switches>): Promise<void> {
    return this.page.evaluate(
      value => window.preview.setSwitches(value),
      changes,
    );
  }

  setAirplaneMode(isAirplaneModeOn: boolean): Promise<void> {
    return this.setSwitches({isAirplaneModeOn});
  }

  openDrawer(): Promise<void> {
    return this.page.getByRole('button', {name: 'Open menu'}).click();
  }

  async openDrawerItem(label: string): Promise<void> {
    await this.openDrawer();
    await this.page.getByRole('menuitem', {name: label, exact: true}).click();
  }

  getPrintouts() {
    return this.page.evaluate(() =>
      window.preview.platform.printer.printouts
        .getState()
        .map(({text, isCut}) => ({text, isCut})),
    );
  }

  getNotifications() {
    return this.page.evaluate(
      () => window.preview.platform.notifications.displayedNotifications,
    );
  }

  tapNotification(lotId: string): Promise<void> {
    return this.page.evaluate(
      value => window.preview.platform.notifications.tapNotification(value),
      lotId,
    );
  }

  getExternalAppRequests() {
    return this.page.evaluate(
      () => window.preview.platform.externalApps.requests,
    );
  }
}
