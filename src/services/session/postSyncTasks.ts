import type {Unsubscribe} from '../../types/platform';
import type {Workspace} from './workspace';

/** Uploads photos, prunes their files and displays pushes. It never rejects. */
export async function runPostSyncTasks({
  photoUploader,
  photoCache,
  pushInbox,
}: Workspace): Promise<void> {
  await Promise.all([
    photoUploader.requestUploads(),
    photoCache.pruneFiles(),
    pushInbox?.requestRefresh(),
  ]);
}

/**
 * Starts the tasks after each successful sync run. No sync run waits for them. The photo tasks
 * are skipped while no item is pending and the database has not changed since they last ran.
 */
export function startPostSyncTasks(workspace: Workspace): Unsubscribe {
  const {database, sync, pushInbox} = workspace;
  let hasDatabaseChanged = true;

  function handleFinishedRun(hasSucceeded: boolean): void {
    if (!hasSucceeded) {
      return;
    }
    if (hasDatabaseChanged || sync.state.getState().pendingCount > 0) {
      hasDatabaseChanged = false;
      void runPostSyncTasks(workspace);
    } else {
      void pushInbox?.requestRefresh();
    }
  }

  const subscriptions = [
    database.changes.subscribe(() => {
      hasDatabaseChanged = true;
    }),
    sync.finishedRuns.subscribe(handleFinishedRun),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
