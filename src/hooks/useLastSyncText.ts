import {useTranslation} from 'react-i18next';
import {useFormatters} from './useFormatters';
import {useSyncState} from './useSyncState';

/** Separate from `useSyncSummary`, because every sync run renders its caller. */
export function useLastSyncText(): string | undefined {
  const {t} = useTranslation('outbox');
  const {formatRelativeTime} = useFormatters();
  const lastSyncedAt = useSyncState('lastSyncedAt');
  return lastSyncedAt === null
    ? undefined
    : t('summary.lastSync', {time: formatRelativeTime(lastSyncedAt)});
}
