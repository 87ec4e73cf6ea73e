import {spawnSync} from 'node:child_process';

const TIMEOUT_MS = 400_000;

jest.setTimeout(TIMEOUT_MS);

/** Uses a process of its own, because the simulation replaces the clock and the timers. */
function runSimulation(options: string): string {
  const {stdout, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'test/simulation/main.ts', ...options.split(' ')],
    {encoding: 'utf8', timeout: TIMEOUT_MS},
  );
  return stderr + stdout;
}

function readLastDigest(options: string) {
  return runSimulation(`${options} --trace`)
    .match(/^SHA-256.*/gm)!
    .at(-1);
}

test('the first ten seeds violate no invariant', () => {
  expect(runSimulation('--seeds 10')).toContain('\n10 of 10 seeds passed.');
});

test('a seed gives the same rows alone as after another seed', () => {
  expect(readLastDigest('--first-seed 25 --seeds 1')).toBe(
    readLastDigest('--first-seed 24 --seeds 2'),
  );
});
