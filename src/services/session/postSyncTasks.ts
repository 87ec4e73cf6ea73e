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

/** Starts the tasks after each successful sync run. No sync run waits for them. */
export function startPostSyncTasks(workspace: Workspace): Unsubscribe {
  return workspace.sync.finishedRuns.subscribe(hasSucceeded => {
    if (hasSucceeded) {
      void runPostSyncTasks(workspace);
    }
  });
}
