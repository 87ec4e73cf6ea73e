import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {Notice} from '../display/Notice';
import {usePushPermission} from './usePushPermission';

const STORAGE_KEY = 'hasRequestedNotificationPermission';

/** Explains alerts before the system's prompt, and goes away once the customer has answered it. */
export function PushInvitation() {
  const {t} = useTranslation('push');
  const {preferences} = usePlatform();
  const {status, isPushOffered, enablePush} = usePushPermission();
  const {data: hasRequested = true, refetch} = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await preferences.getItem(STORAGE_KEY)) !== null,
  });
  const request = useMutation({
    async mutationFn() {
      await enablePush();
      await preferences.setItem(STORAGE_KEY, 'true');
      await refetch();
    },
    onError: useErrorToast(),
  });

  if (!isPushOffered || hasRequested || !status || status === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="bell-ring-outline"
      title={t('invitation.title')}
      message={t('invitation.message')}
      action={{label: t('turnOn'), onPress: request.mutate}}
    />
  );
}
