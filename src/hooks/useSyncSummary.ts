import {useTranslation} from 'react-i18next';
import {joinDetails} from '../utils/joinDetails';
import {useSyncState} from './useSyncState';

const STATUS_STYLES = {
  failed: {tone: 'error', icon: 'cloud-alert-outline'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
  delayed: {tone: 'warning', icon: 'cloud-alert-outline'},
  pending: {tone: 'accent', icon: 'cloud-upload-outline'},
  synced: {tone: 'success', icon: 'cloud-check-outline'},
} as const;

/** Describes the sync state for the banner, the drawer and the sync screen. */
export function useSyncSummary() {
  const {t} = useTranslation('outbox');
  const isOnline = useSyncState('isOnline');
  const errorCode = useSyncState('errorCode');
  const pendingCount = useSyncState('pendingCount');
  const failedCount = useSyncState('failedCount');

  function getStatus(): keyof typeof STATUS_STYLES {
    if (failedCount > 0) {
      return 'failed';
    }
    if (!isOnline) {
      return 'offline';
    }
    if (errorCode !== null) {
      return 'delayed';
    }
    return pendingCount > 0 ? 'pending' : 'synced';
  }

  const status = getStatus();
  const offlineText = !isOnline && t('summary.offline');
  const delayedText = status === 'delayed' && t('summary.delayed');
  const failedText =
    failedCount > 0 && t('summary.failed', {count: failedCount});
  const pendingText =
    pendingCount > 0 && t('summary.pending', {count: pendingCount});

  return {
    status,
    ...STATUS_STYLES[status],
    title:
      failedText ||
      pendingText ||
      offlineText ||
      delayedText ||
      t('summary.synced'),
    bannerText: joinDetails(offlineText, delayedText, failedText, pendingText),
  };
}
