import {useTranslation} from 'react-i18next';
import {useFacilityProfile} from '../../context/FacilityContext';
import {formatShortPhone} from '../../domain/phone';
import {useFormatters} from '../../hooks/useFormatters';
import type {StaffMember} from '../../types/staff';

export function useMemberDescription(member: StaffMember) {
  const {t} = useTranslation('staff');
  const {formatRelativeTime} = useFormatters();
  const signedInMember = useFacilityProfile().member;

  function getActivityText(): string {
    if (member.status === 'pending') {
      return t('notSignedIn');
    }
    return member.lastSyncedAt === null
      ? t('neverSynced')
      : t('lastSync', {
          time: formatRelativeTime(Date.parse(member.lastSyncedAt)),
        });
  }

  return {
    name: member.name || formatShortPhone(member.phone),
    isSelf: member.id === signedInMember.id,
    activityText: getActivityText(),
  };
}
