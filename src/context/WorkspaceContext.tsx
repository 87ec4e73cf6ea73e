import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createContext, useEffect, useState, type ReactNode} from 'react';
import {startPostSyncTasks} from '../services/session/postSyncTasks';
import type {Workspace} from '../services/session/workspace';
import {startSyncTriggers} from '../services/sync/syncTriggers';
import {useRequiredContext} from './useRequiredContext';

const WorkspaceContext = createContext<Workspace | null>(null);

/** Local queries must run offline, and they go stale only when the database changes. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Without a cache, a form can never open on a row's outdated values.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Provides the signed-in membership's services, and keeps it syncing while mounted. */
export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => startPostSyncTasks(workspace), [workspace]);
  useEffect(() => startSyncTriggers(workspace), [workspace]);

  useEffect(
    () =>
      workspace.database.changes.subscribe(async () => {
        // Invalidation alone would let a first load that began before the change stand.
        await queryClient.cancelQueries({queryKey: ['local']});
        await queryClient.invalidateQueries({queryKey: ['local']});
      }),
    [workspace, queryClient],
  );

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceProvider');
}
