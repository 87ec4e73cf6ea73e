import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

/** Returns the standard output, and rejects if the exit code is not 0. */
export async function runProgram(
  executable: string,
  programArguments: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(executable, programArguments, {
    cwd: PROJECT_DIRECTORY,
    // Jest sets NODE_ENV to 'test', which changes the behaviour of Metro and Babel.
    env: {...process.env, NODE_ENV: 'production'},
  });
  return stdout;
}

export function runReactNativeCli(cliArguments: string[]): Promise<string> {
  return runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    ...cliArguments,
  ]);
}

export async function runInTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'elakka-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, {recursive: true});
  }
}
