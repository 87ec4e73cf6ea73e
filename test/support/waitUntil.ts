import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Repeats `assertion` until it stops throwing. After `timeoutMs`, its error fails the test. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
}
