import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {findPythonExecutable, getPythonOptions} from '../../scripts/python';
import type {ServerProcess} from './serverProcess';

/** Runs `statements` on the MySQL database of `server`, and returns the rows of each. */
export async function selectServerRows(
  server: ServerProcess,
  statements: string[],
): Promise<Record<string, string | number | null>[][]> {
  const {stdout} = await promisify(execFile)(
    findPythonExecutable(),
    [
      path.join(__dirname, 'select_rows.py'),
      server.databaseName,
      ...statements,
    ],
    getPythonOptions(),
  );
  return JSON.parse(stdout);
}
