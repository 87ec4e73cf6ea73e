// The commands of docs/backup.md.
import {execFile} from 'node:child_process';
import {cp, readFile, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {findPythonExecutable, getPythonOptions} from '../../../scripts/python';
import type {ServerProcess} from '../../support/serverProcess';

const DATABASE_SERVER_URL =
  process.env.DATABASE_URL || 'mysql+pymysql://root@127.0.0.1:3306';

const runProgram = promisify(execFile);

async function runMysqlProgram(
  program: 'mysql' | 'mysqldump',
  programArguments: string[],
  input?: Buffer,
) {
  const {hostname, port, username, password} = new URL(DATABASE_SERVER_URL);
  const result = runProgram(
    program,
    [
      '--no-defaults',
      '--protocol=tcp',
      `--host=${hostname}`,
      `--port=${port || 3306}`,
      `--user=${decodeURIComponent(username)}`,
      '--default-character-set=utf8mb4',
      ...programArguments,
    ],
    {env: {...process.env, MYSQL_PWD: decodeURIComponent(password)}},
  );
  result.child.stdin!.end(input);
  await result;
}

function runPythonModule(databaseName: string, moduleArguments: string[]) {
  const databaseUrl = new URL(DATABASE_SERVER_URL);
  databaseUrl.pathname = `/${databaseName}`;
  const {cwd, env} = getPythonOptions({DATABASE_URL: databaseUrl.href});
  return runProgram(findPythonExecutable(), ['-m', ...moduleArguments], {
    cwd: join(cwd, 'server'),
    env,
  });
}

export async function createBackup(
  {databaseName, photoDirectory}: ServerProcess,
  backupDirectory: string,
) {
  await runMysqlProgram('mysqldump', [
    '--single-transaction',
    '--no-tablespaces',
    `--result-file=${join(backupDirectory, 'elakka.sql')}`,
    databaseName,
  ]);
  await cp(photoDirectory, join(backupDirectory, 'photos'), {recursive: true});
}

/** Loses the server's database and photo directory, then restores both. */
export function restoreBackup(server: ServerProcess, backupDirectory: string) {
  const {databaseName, photoDirectory} = server;
  return server.restart(async () => {
    await runMysqlProgram('mysql', [
      '--execute',
      `DROP DATABASE ${databaseName}; CREATE DATABASE ${databaseName}`,
    ]);
    await rm(photoDirectory, {recursive: true});

    await runMysqlProgram(
      'mysql',
      [databaseName],
      await readFile(join(backupDirectory, 'elakka.sql')),
    );
    await cp(join(backupDirectory, 'photos'), photoDirectory, {
      recursive: true,
    });
    await runPythonModule(databaseName, ['alembic', 'upgrade', 'head']);
    await runPythonModule(databaseName, ['app.sync.restore']);
  });
}
