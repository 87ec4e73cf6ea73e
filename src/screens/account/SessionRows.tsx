import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmationSheet, RowGroup, SettingsRow} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {useModalQueue} from '../../context/ModalQueueContext';
import {useSessionManager} from '../../context/SessionContext';
import {useUnsyncedCount} from '../../hooks/useUnsyncedCount';
import {useWriteMutation} from '../../hooks/useWriteMutation';
import {SwitchFacilitySheet} from './SwitchFacilitySheet';

/** Switch facility and Sign out. While work is unsynced, a refusal replaces the sheet of either. */
export function SessionRows() {
  const {t} = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const modalQueue = useModalQueue();
  const sessionManager = useSessionManager();
  const facility = useFacility();
  const unsyncedCount = useUnsyncedCount();
  const [requestedAction, setRequestedAction] = useState<
    'switch' | 'signOut' | null
  >(null);
  const signOut = useWriteMutation(workspace =>
    sessionManager.signOut(workspace),
  );

  const openSheetName =
    requestedAction && unsyncedCount > 0 ? 'refusal' : requestedAction;
  const closeSheet = () => setRequestedAction(null);

  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="swap-horizontal"
          title={t('switchFacility.title')}
          value={facility.name}
          onPress={() => setRequestedAction('switch')}
        />
        <SettingsRow
          icon="logout"
          title={t('signOut.action')}
          isDestructive
          onPress={() => setRequestedAction('signOut')}
        />
      </RowGroup>
      <SwitchFacilitySheet
        isOpen={openSheetName === 'switch'}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isOpen={openSheetName === 'signOut'}
        onClose={closeSheet}
        isDestructive
        icon="logout"
        title={t('signOut.title', {facilityName: facility.name})}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        isBusy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
      />
      <ConfirmationSheet
        isOpen={openSheetName === 'refusal'}
        onClose={closeSheet}
        tone="warning"
        icon="cloud-upload-outline"
        title={t('unsynced.title', {count: unsyncedCount})}
        message={t('unsynced.message')}
        cancelLabel={t('common:actions.close')}
        confirmLabel={t('unsynced.review')}
        onConfirm={() => {
          closeSheet();
          modalQueue.runAfterDismissal(() => navigation.navigate('Outbox'));
        }}
      />
    </>
  );
}
