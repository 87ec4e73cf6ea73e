import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DrawerHeader,
  EmptyState,
  ErrorState,
  FloatingButton,
  Notice,
  Screen,
  ScreenScrollView,
  SkeletonState,
  useSheet,
} from '../../components';
import {useFacility} from '../../context/FacilityContext';
import {useSyncState} from '../../hooks/useSyncState';
import {getErrorCode} from '../../services/AppError';
import type {ScreenProps} from '../../types/navigation';
import type {StaffMember} from '../../types/staff';
import {MemberList} from './MemberList';
import {MemberOptions} from './MemberOptions';
import {useMembersQuery} from './useMembers';

/** Stands in for a list that has not loaded: loading, offline or failed. */
function ListPlaceholder({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry(): void;
}) {
  const {t} = useTranslation(['staff', 'common']);
  if (!error) {
    return <SkeletonState cardCount={2} />;
  }
  return (
    <ScreenScrollView>
      {getErrorCode(error) === 'network_unreachable' ? (
        <EmptyState
          illustration="offline"
          title={t('offlineTitle')}
          message={t('offlineMessage')}
          action={{
            label: t('common:actions.retry'),
            variant: 'tonal',
            onPress: onRetry,
          }}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </ScreenScrollView>
  );
}

export function StaffScreen({navigation}: ScreenProps<'Staff'>) {
  const {t} = useTranslation('staff');
  const facility = useFacility();
  const isOnline = useSyncState('isOnline');
  const {data: members, error, refetch} = useMembersQuery();
  const optionsSheet = useSheet();
  const [selectedMember, setSelectedMember] = useState<StaffMember>();

  function openOptions(member: StaffMember) {
    setSelectedMember(member);
    optionsSheet.open();
  }

  return (
    <Screen
      header={<DrawerHeader title={t('title')} subtitle={facility.name} />}
      floatingButton={
        members &&
        isOnline && (
          <FloatingButton
            icon="account-plus"
            label={t('invite')}
            onPress={() => navigation.navigate('MemberForm', {})}
          />
        )
      }>
      {members && !isOnline && (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-off-outline"
          message={t('offlineBanner')}
        />
      )}
      {members ? (
        <MemberList
          members={members}
          onSelect={isOnline ? openOptions : undefined}
        />
      ) : (
        <ListPlaceholder error={error} onRetry={refetch} />
      )}
      {selectedMember && (
        <MemberOptions {...optionsSheet.props} member={selectedMember} />
      )}
    </Screen>
  );
}
