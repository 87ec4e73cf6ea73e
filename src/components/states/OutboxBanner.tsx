import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useSyncSummary} from '../../hooks/useSyncSummary';
import {Notice} from '../display/Notice';

// An online save syncs within this delay, so the banner does not shift the list after each one.
const PENDING_DELAY_MS = 2000;

/** Shows the offline state and the unsynced count under a header, and opens the sync screen. */
export function OutboxBanner() {
  const navigation = useNavigation();
  const {status, tone, icon, bannerText} = useSyncSummary();
  const [isDelayOver, setIsDelayOver] = useState(false);
  const isSynced = status === 'synced';

  useEffect(() => {
    if (isSynced) {
      setIsDelayOver(false);
      return;
    }
    const timer = setTimeout(() => setIsDelayOver(true), PENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSynced]);

  if (isSynced || (status === 'pending' && !isDelayOver)) {
    return null;
  }
  return (
    <Notice
      isBanner
      tone={tone}
      icon={icon}
      message={bannerText}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
