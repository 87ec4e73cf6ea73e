import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundTasks} from '../types/platform';

// The shortest interval that either system allows.
const FETCH_INTERVAL_MINUTES = 15;

/** The system stops waking an app that does not call `finish`. */
async function runTask(taskId: string, task: () => Promise<void>) {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task failed, taskId=${taskId}`, error);
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundTasks: BackgroundTasks = {
  schedulePeriodicTask: task =>
    BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    ).then(
      status => status === BackgroundFetch.STATUS_AVAILABLE,
      // `configure` rejects when background refresh is turned off.
      () => false,
    ),
};

/** Runs `task` when Android wakes the app after it was terminated. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, task);
    }
  });
}
