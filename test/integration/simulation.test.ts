import {spawnSync} from 'node:child_process';

const SEED_COUNT = 10;
const TIMEOUT_MS = 300_000;

test(
  `the first ${SEED_COUNT} seeds of the sync simulation violate no invariant`,
  () => {
    // A process of its own, because the simulation replaces the clock and the timers.
    const {stdout, stderr} = spawnSync(
      process.execPath,
      [
        '--import',
        'tsx',
        'test/simulation/main.ts',
        '--seeds',
        `${SEED_COUNT}`,
      ],
      {encoding: 'utf8', timeout: TIMEOUT_MS},
    );

    expect(stderr + stdout).toContain(
      `\n${SEED_COUNT} of ${SEED_COUNT} seeds passed.`,
    );
  },
  TIMEOUT_MS,
);
