import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useSyncState} from '../../hooks/useSyncState';
import type {Photo} from '../../types/entities';

export const DOWNLOAD_PROBLEM_ICONS = {
  offline: 'cloud-off-outline',
  failed: 'image-broken-variant',
} as const;

interface PhotoSource {
  /** Undefined while the photo loads, and after a failure. */
  uri: string | undefined;
  problem: keyof typeof DOWNLOAD_PROBLEM_ICONS | null;
  retryDownload(): void;
}

/** Loads `photo` from the cache or the server. A failed download repeats after the next sync. */
export function usePhotoSource(photo: Photo): PhotoSource {
  const {photoCache, sync} = useWorkspace();
  const isOnline = useSyncState('isOnline');
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photoUri', photo.id],
    queryFn: () => photoCache.loadPhotoUri(photo),
  });

  useEffect(
    () =>
      sync.finishedRuns.subscribe(hasSucceeded => {
        if (hasSucceeded && isError) {
          void refetch();
        }
      }),
    [sync, isError, refetch],
  );

  const failureCause = isOnline ? 'failed' : 'offline';
  return {
    uri,
    problem: isError ? failureCause : null,
    retryDownload: () => refetch(),
  };
}
