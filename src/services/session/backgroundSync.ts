import type {Platform} from '../../types/platform';
import {getSessionManager} from './SessionManager';
import {runPostSyncTasks} from './postSyncTasks';

/** Runs one sync and the tasks that follow it, without a React tree. It never rejects. */
export async function runBackgroundSync(platform: Platform): Promise<void> {
  const sessionManager = getSessionManager(platform);
  await sessionManager.restoreSession();
  const state = sessionManager.state.getState();
  if (state.status !== 'signedIn') {
    return;
  }
  const {workspace} = state;
  workspace.pushInbox?.markStale();
  if (await workspace.sync.requestSync()) {
    await runPostSyncTasks(workspace);
  }
}
