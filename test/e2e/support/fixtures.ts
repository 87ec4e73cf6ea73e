import {test as baseTest, expect} from '@playwright/test';
import type {Page} from '@playwright/test';
import type {Role} from '../../../src/types/entities';
import {createFacility} from '../../support/TestFacility';
import type {TestFacility} from '../../support/TestFacility';
import {listTestLogins} from '../../support/devServer';
import type {TestLogin} from '../../support/devServer';
import {Device} from './Device';

const INDIA_MIDNIGHT_UTC_HOUR = 18;

interface Fixtures {
  serverUrl: string;
  /** India's, except around its midnight, so that the facility's day cannot end during a test. */
  timeZone: string;
  /** A new, empty facility. */
  facility: TestFacility;
  /** The logins of the sample facility. All tests share it, so they must not change it. */
  sampleLogins: Record<Role, TestLogin>;
  /** A fresh install, open in `page`. */
  device: Device;
  secondDevice: Device;
}

async function provideDevice(
  page: Page,
  serverUrl: string,
  provide: (device: Device) => Promise<void>,
): Promise<void> {
  const device = new Device(page);
  try {
    await device.launchApp(
      `${process.env.E2E_PREVIEW_URL}/?server=${serverUrl}`,
    );
    await provide(device);
  } finally {
    expect(device.consoleProblems, 'console errors and warnings').toEqual([]);
  }
}

export const test = baseTest.extend<Fixtures>({
  serverUrl: process.env.E2E_SERVER_URL!,

  timeZone: ({}, provide) =>
    provide(
      new Date().getUTCHours() === INDIA_MIDNIGHT_UTC_HOUR
        ? 'Asia/Jakarta'
        : 'Asia/Kolkata',
    ),
  facility: async ({serverUrl, timeZone}, provide) =>
    provide(await createFacility(serverUrl, {timeZone})),

  async sampleLogins({serverUrl}, provide) {
    const logins = await listTestLogins(serverUrl);
    const entries = logins.map(login => [login.role, login]);
    await provide(Object.fromEntries(entries));
  },

  device: [
    ({page, serverUrl}, provide) => provideDevice(page, serverUrl, provide),
    {auto: true},
  ],

  async secondDevice({browser, serverUrl}, provide) {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), serverUrl, provide);
    await context.close();
  },
});

export {expect};
