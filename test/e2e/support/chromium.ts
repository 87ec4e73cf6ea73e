import {existsSync} from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it starts no browser UI for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumExecutable(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
