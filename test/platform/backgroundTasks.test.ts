import BackgroundFetch from 'react-native-background-fetch';
import {
  backgroundTasks,
  registerHeadlessTask,
} from '../../src/platform/backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const task = jest.fn();

async function scheduleTask() {
  await backgroundTasks.schedulePeriodicTask(task);
  const [configuration, onWake, onTimeout] =
    BackgroundFetch.configure.mock.lastCall;
  return {configuration, onWake, onTimeout};
}

function emitHeadlessEvent(event) {
  registerHeadlessTask(task);
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return handleEvent(event);
}

beforeEach(() => {
  jest.resetAllMocks();
  BackgroundFetch.configure.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
});

test('resolves to true when wakes are available', async () => {
  expect(await backgroundTasks.schedulePeriodicTask(task)).toBe(true);
});

test('resolves to false when background refresh is off', async () => {
  BackgroundFetch.configure.mockRejectedValue(new Error('Denied'));

  expect(await backgroundTasks.schedulePeriodicTask(task)).toBe(false);
});

test('asks for wakes after termination and after a reboot', async () => {
  const {configuration} = await scheduleTask();

  expect(configuration).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

test('finishes a wake only after the task', async () => {
  const {onWake} = await scheduleTask();

  const wake = onWake('fetch');
  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
  await wake;

  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a wake whose task fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  task.mockRejectedValue(new Error('Network Error'));
  const {onWake} = await scheduleTask();

  await onWake('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a wake that times out', async () => {
  const {onTimeout} = await scheduleTask();

  onTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'finishes a headless event with timeout=%s after %i task runs',
  async (timeout, runCount) => {
    await emitHeadlessEvent({taskId: 'fetch', timeout});

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
  },
);
