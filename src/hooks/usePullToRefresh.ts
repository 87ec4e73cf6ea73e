import {useCallback, useState} from 'react';
import {useWorkspace} from '../context/WorkspaceContext';

/** Returns the list props that make a pull-down gesture sync. */
export function usePullToRefresh(): {refreshing: boolean; onRefresh(): void} {
  const {sync} = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(async () => {
    setRefreshing(true);
    await sync.requestSync();
    setRefreshing(false);
  }, [sync]);
  return {refreshing, onRefresh};
}
