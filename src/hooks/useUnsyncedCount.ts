import {useSyncState} from './useSyncState';

/** The number of pending and failed outbox items. */
export function useUnsyncedCount(): number {
  return useSyncState('pendingCount') + useSyncState('failedCount');
}
