import {mkdir, rmdir} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from '@playwright/test';

/** Runs one sign-in of `phone` at a time across workers, because a new code replaces the last. */
export async function runWithPhoneLock(
  phone: string,
  task: () => Promise<void>,
): Promise<void> {
  const lockPath = path.join(test.info().project.outputDir, `${phone}.lock`);
  await expect(() => mkdir(lockPath)).toPass({intervals: [50]});
  try {
    await task();
  } finally {
    await rmdir(lockPath);
  }
}
