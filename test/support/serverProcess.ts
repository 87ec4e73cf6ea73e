import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as delay} from 'node:timers/promises';
import {findPythonExecutable, getPythonOptions} from '../../scripts/python';

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 100;

export interface ServerOptions {
  /** Whether the database gets the sample facility and its test logins. */
  isSeeded?: boolean;
  /** Whether the server has the controls in `dev/server/simulation.py`. */
  isSimulation?: boolean;
  workerCount?: number;
  /** Environment variables to add, such as server settings. */
  environment?: Record<string, string>;
}

export interface ServerProcess {
  url: string;
  pid: number;
  databaseName: string;
  photoDirectory: string;
  /** Returns what the server has written to stdout and stderr. */
  getOutput(): string;
  /** Stops the server, which drops its database. */
  stop(): Promise<void>;
  /** Kills the server, and starts it again with the same port, database and photos. */
  restart(runWhileStopped?: () => Promise<void>): Promise<void>;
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

async function launchServer(
  url: string,
  serverArguments: string[],
  environment: ServerOptions['environment'],
  onOutput: (text: string) => void,
) {
  const child = spawn(
    findPythonExecutable(),
    ['-m', 'dev.server', ...serverArguments],
    getPythonOptions(environment),
  );
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', onOutput);
  }
  let isRunning = true;
  const exited = once(child, 'exit').then(() => (isRunning = false));

  async function stop(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
  }

  const deadline = performance.now() + START_TIMEOUT_MS;
  while (!(await isServerHealthy(url))) {
    if (!isRunning || performance.now() > deadline) {
      await stop('SIGTERM');
      return null;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return {pid: child.pid!, stop};
}

/** Starts the development server on a free loopback port, with a temporary database. */
export async function startServer({
  isSeeded = false,
  isSimulation = false,
  workerCount,
  environment,
}: ServerOptions = {}): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const instanceId = randomBytes(6).toString('hex');
  const databaseName = `elakka_test_${instanceId}`;
  const serverArguments = [
    ...['--port', String(port)],
    ...['--temporary-database', '--instance-id', instanceId],
    ...(isSeeded ? [] : ['--no-seed']),
    ...(isSimulation ? ['--simulation'] : []),
    ...(workerCount ? ['--workers', String(workerCount)] : []),
  ];
  let output = '';

  async function startChild() {
    const child = await launchServer(
      url,
      serverArguments,
      environment,
      text => (output += text),
    );
    if (!child) {
      throw new Error(`The server did not start at ${url}:\n${output}`);
    }
    return child;
  }

  let currentChild = await startChild();
  return {
    url,
    databaseName,
    photoDirectory: join(tmpdir(), `${databaseName}_photos`),
    get pid() {
      return currentChild.pid;
    },
    getOutput: () => output,
    stop: () => currentChild.stop('SIGTERM'),
    async restart(runWhileStopped) {
      await currentChild.stop('SIGKILL');
      try {
        await runWhileStopped?.();
      } finally {
        currentChild = await startChild();
      }
    },
  };
}
