import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import type {AddressInfo} from 'node:net';
import {setTimeout as delay} from 'node:timers/promises';
import {findPythonExecutable, getPythonOptions} from '../../scripts/python';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

export interface ServerOptions {
  /** Whether the database gets the sample facility and its test logins. */
  isSeeded?: boolean;
  workerCount?: number;
  /** Environment variables to add, such as server settings. */
  environment?: Record<string, string>;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns what the server has written to stdout and stderr. */
  getOutput(): string;
  /** Stops the server, which drops its database. */
  stop(): Promise<void>;
}

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function isServerHealthy(serverUrl: string): Promise<boolean> {
  try {
    return (await fetch(`${serverUrl}/health`)).ok;
  } catch {
    return false;
  }
}

/** Starts the development server on a free loopback port, with a temporary database. */
export async function startServer({
  isSeeded = false,
  workerCount,
  environment,
}: ServerOptions = {}): Promise<ServerProcess> {
  const executable = findPythonExecutable();
  const port = await findFreePort();
  const child = spawn(
    executable,
    [
      ...['-m', 'dev.server', '--port', String(port), '--temporary-database'],
      ...(isSeeded ? [] : ['--no-seed']),
      ...(workerCount ? ['--workers', String(workerCount)] : []),
    ],
    getPythonOptions(environment),
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  let isRunning = true;
  const exited = once(child, 'exit').then(() => (isRunning = false));

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  const url = `http://127.0.0.1:${port}`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServerHealthy(url))) {
    if (!isRunning || Date.now() > deadline) {
      await stop();
      throw new Error(`The server did not start at ${url}:\n${output}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return {url, pid: child.pid!, getOutput: () => output, stop};
}
