import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';

export function StorageFailedScreen() {
  const {t} = useTranslation(['auth', 'common', 'errors']);
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRestore() {
    setIsRetrying(true);
    await sessionManager.restoreSession();
    setIsRetrying(false);
    if (sessionManager.state.getState().status === 'storageFailed') {
      showToast(t('errors:storage_failed'), {isError: true});
    }
  }

  return (
    <MessageScreen
      illustration="warning"
      title={t('storageFailed.title')}
      message={t('storageFailed.message')}
      action={{
        label: t('common:actions.retry'),
        isBusy: isRetrying,
        onPress: retryRestore,
      }}
    />
  );
}
