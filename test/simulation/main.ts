// Usage: npm run simulate -- [--seeds COUNT] [--first-seed SEED] [--workers COUNT] [--trace]
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {splitIntoChunks} from '../../src/utils/collections';
import {createCoverage} from './History';
import type {SeedResult} from './runSeed';

/** Starting a worker's server costs about as much as a few seeds. */
const MIN_SEEDS_PER_WORKER = 10;
const PROGRESS_INTERVAL = 50;

const {values: options} = parseArgs({
  options: {
    seeds: {type: 'string', default: '100'},
    'first-seed': {type: 'string', default: '1'},
    workers: {type: 'string', default: String(availableParallelism())},
    trace: {type: 'boolean', default: false},
  },
});

const totalCoverage = createCoverage();
const failedSeeds: number[] = [];
let finishedCount = 0;

function parseIntegerOption(name: 'seeds' | 'first-seed' | 'workers'): number {
  if (!/^[1-9]\d*$/.test(options[name])) {
    console.error(
      `--${name} must be a positive integer, not "${options[name]}".`,
    );
    process.exit(2);
  }
  return Number(options[name]);
}

function recordResult({seed, violations, coverage, trace}: SeedResult): void {
  for (const [group, counts] of Object.entries(coverage)) {
    for (const [name, count] of Object.entries(counts)) {
      totalCoverage[group][name] = (totalCoverage[group][name] ?? 0) + count;
    }
  }
  if (options.trace) {
    console.log(trace.join('\n'));
  }
  if (violations.length > 0) {
    failedSeeds.push(seed);
    violations.forEach(violation =>
      console.log(`Seed ${seed} violates: ${violation}`),
    );
    console.log(
      `Reproduce: npm run simulate -- --seeds 1 --first-seed ${seed} --trace\n`,
    );
  }
  finishedCount += 1;
  if (finishedCount % PROGRESS_INTERVAL === 0) {
    console.log(`${finishedCount} seeds finished`);
  }
}

function printCoverage(): void {
  for (const [group, counts] of Object.entries(totalCoverage)) {
    console.log(`\n${group}`);
    for (const name of Object.keys(counts).sort()) {
      console.log(`${String(counts[name]).padStart(8)}  ${name}`);
    }
  }
}

async function runWorker(seeds: number[]): Promise<void> {
  const worker = fork(join(__dirname, 'worker.ts'), seeds.map(String));
  worker.on('message', recordResult);
  await once(worker, 'close');
}

async function runSimulation(): Promise<void> {
  const seedCount = parseIntegerOption('seeds');
  const firstSeed = parseIntegerOption('first-seed');
  const workerCount = Math.min(
    parseIntegerOption('workers'),
    Math.ceil(seedCount / MIN_SEEDS_PER_WORKER),
  );
  const seeds = Array.from(
    {length: seedCount},
    (_, index) => firstSeed + index,
  );
  await Promise.all(
    splitIntoChunks(seeds, Math.ceil(seedCount / workerCount)).map(runWorker),
  );

  printCoverage();
  const passedCount = finishedCount - failedSeeds.length;
  console.log(`\n${passedCount} of ${seedCount} seeds passed.`);
  if (failedSeeds.length > 0) {
    console.log(`Failed seeds: ${failedSeeds.join(', ')}`);
  }
  process.exitCode = passedCount === seedCount ? 0 : 1;
}

void runSimulation();
