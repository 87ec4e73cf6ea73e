// Runs the seeds in its arguments on a server of its own, and sends each result to `main.ts`.
import './globals';
import initSqlJs from 'sql.js';
import {startServer} from '../support/serverProcess';
import {runSeed} from './runSeed';

async function runSeeds(seeds: number[]): Promise<void> {
  const sqliteEngine = await initSqlJs();
  const server = await startServer({
    isSimulation: true,
    environment: {RUN_JOBS: 'false', LOG_LEVEL: 'ERROR'},
  });
  try {
    for (const seed of seeds) {
      if (!process.connected) {
        return;
      }
      const outputOffset = server.getOutput().length;
      const result = await runSeed(seed, server, sqliteEngine);
      const serverLines = server.getOutput().slice(outputOffset).split('\n');
      result.trace.push(
        ...serverLines.filter(line => line && !line.startsWith('SMS to')),
      );
      await new Promise(resolve => process.send!(result, resolve));
    }
  } finally {
    await server.stop();
  }
}

void runSeeds(process.argv.slice(2).map(Number));
