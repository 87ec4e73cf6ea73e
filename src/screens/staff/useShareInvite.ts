import {useTranslation} from 'react-i18next';
import {useFacility} from '../../context/FacilityContext';
import {usePlatform} from '../../context/PlatformContext';
import {useToast} from '../../context/ToastContext';
import {formatPhone} from '../../domain/phone';
import type {StaffMember} from '../../types/staff';

/** The server sends no message for an invite, so the owner shares one from this device. */
export function useShareInvite(): (member: StaffMember) => void {
  const {t} = useTranslation('staff');
  const {externalApps} = usePlatform();
  const facility = useFacility();
  const showToast = useToast();
  return ({name, phone}) => {
    const text = t('shareInvite.text', {
      name,
      facilityName: facility.name,
      phone: formatPhone(phone),
    });
    externalApps
      .shareText(text)
      .catch(() => showToast(t('shareInvite.failed'), {isError: true}));
  };
}
