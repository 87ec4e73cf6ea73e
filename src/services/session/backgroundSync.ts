import type {Platform} from '../../types/platform';
import {getSessionManager} from './SessionManager';

/** Runs one sync without a React tree. It never rejects. */
export async function runBackgroundSync(platform: Platform): Promise<void> {
  const sessionManager = getSessionManager(platform);
  await sessionManager.restoreSession();
  const state = sessionManager.state.getState();
  if (state.status === 'signedIn') {
    await state.workspace.sync.requestSync();
  }
}
