import {useSyncExternalStore} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';
import type {SyncState} from '../services/sync/SyncService';

/** Reads one field, so that a sync run renders only the components whose field changed. */
export function useSyncState<Field extends keyof SyncState>(
  field: Field,
): SyncState[Field] {
  const {state} = useWorkspace().sync;
  return useSyncExternalStore(state.subscribe, () => state.getState()[field]);
}
