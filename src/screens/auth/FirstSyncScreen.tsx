import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, MessageScreen, ProgressBar, Text} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {useSyncState} from '../../hooks/useSyncState';
import {useUnsyncedCount} from '../../hooks/useUnsyncedCount';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {makeStyles} from '../../theme';

function PullProgress() {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const fraction = useSyncState('pullProgress');
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={t('firstSync.progress')} />
      <Text aria-hidden variant="label" color="secondaryText" align="center">
        {Math.round(fraction * 100)}%
      </Text>
    </View>
  );
}

export function FirstSyncScreen() {
  const {t} = useTranslation(['auth', 'account', 'common', 'errors']);
  const {session, sync} = useWorkspace();
  const sessionManager = useSessionManager();
  const errorCode = useSyncState('errorCode');
  const isSyncing = useSyncState('isSyncing');
  const hasProgress = useSyncState('pullProgress') > 0;
  const canSignOut = useUnsyncedCount() === 0;
  const signOut = useWriteMutation(workspace =>
    sessionManager.signOut(workspace),
  );

  // `errorCode` is the previous run's until the current one ends.
  if (errorCode === null || (isSyncing && hasProgress)) {
    return (
      <MessageScreen
        illustration="lots"
        title={t('firstSync.title', {
          facilityName: session.member.facilityName,
        })}
        message={t('firstSync.message')}>
        <PullProgress />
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

const useStyles = makeStyles(({spacing}) => ({
  progress: {gap: spacing.sm, width: 240, marginTop: spacing.sm},
}));
