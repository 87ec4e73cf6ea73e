import {useTranslation} from 'react-i18next';
import {Button, MessageScreen, PercentProgress} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useSyncState} from '../../hooks/useSyncState';
import {useUnsyncedCount} from '../../hooks/useUnsyncedCount';
import {useWriteMutation} from '../../hooks/useWriteMutation';

export function FirstSyncScreen() {
  const {t} = useTranslation(['auth', 'account', 'common', 'errors']);
  const {session, sync} = useWorkspace();
  const sessionManager = useSessionManager();
  const errorCode = useSyncState('errorCode');
  const isSyncing = useSyncState('isSyncing');
  const pullProgress = useSyncState('pullProgress');
  const canSignOut = useUnsyncedCount() === 0;
  const signOut = useWriteMutation(
    workspace => sessionManager.signOut(workspace),
    {onError: useErrorToast()},
  );

  // `errorCode` is the previous run's until the current one ends.
  if (errorCode === null || (isSyncing && pullProgress > 0)) {
    return (
      <MessageScreen
        illustration="lots"
        title={t('firstSync.title', {
          facilityName: session.member.facilityName,
        })}
        message={t('firstSync.message')}>
        <PercentProgress
          fraction={pullProgress}
          label={t('firstSync.progress')}
        />
      </MessageScreen>
    );
  }

  const isOffline = errorCode === 'network_unreachable';
  return (
    <MessageScreen
      illustration={isOffline ? 'offline' : 'warning'}
      title={t(isOffline ? 'firstSync.offlineTitle' : 'firstSync.failedTitle')}
      message={
        isOffline ? t('firstSync.offlineMessage') : t(`errors:${errorCode}`)
      }
      action={{
        label: t('common:actions.retry'),
        isBusy: isSyncing,
        onPress: () => sync.requestSync(),
      }}>
      {canSignOut && (
        <Button
          variant="text"
          label={t('account:signOut.action')}
          isBusy={signOut.isPending}
          onPress={signOut.mutate}
        />
      )}
    </MessageScreen>
  );
}
