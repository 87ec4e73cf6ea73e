import {CoalescingRunner} from '../../../src/utils/CoalescingRunner';

test('requests made during a run share one further run', async () => {
  let runCount = 0;
  const laterRuns: Promise<number>[] = [];
  const runner: CoalescingRunner<number> = new CoalescingRunner(async () => {
    if (runCount === 0) {
      laterRuns.push(runner.requestRun(), runner.requestRun());
    }
    return ++runCount;
  });

  await runner.requestRun();

  expect(await Promise.all(laterRuns)).toEqual([2, 2]);
});

test('a failed run does not stop the next one', async () => {
  const runner = new CoalescingRunner(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('Run failed'))
      .mockResolvedValue('done'),
  );
  await runner.requestRun().catch(() => undefined);

  expect(await runner.requestRun()).toBe('done');
});
