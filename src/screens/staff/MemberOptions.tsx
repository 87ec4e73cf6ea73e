import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OptionsSheet,
  useOpenCount,
  useSheet,
  type OverlayProps,
} from '../../components';
import {formatPhone} from '../../domain/phone';
import type {StaffMember} from '../../types/staff';
import {joinDetails} from '../../utils/joinDetails';
import {
  RemoveMemberSheet,
  SignOutMemberSheet,
} from './MemberConfirmationSheets';
import {useMemberDescription} from './useMemberDescription';
import {useShareInvite} from './useShareInvite';

/** The options sheet of `member`, with the confirmations that it leads to. */
export function MemberOptions({
  member,
  ...overlayProps
}: OverlayProps & {member: StaffMember}) {
  const {t} = useTranslation(['staff', 'common']);
  const navigation = useNavigation();
  const {name, isSelf} = useMemberDescription(member);
  const shareInvite = useShareInvite();
  const openCount = useOpenCount(overlayProps.isOpen);
  const signOutSheet = useSheet();
  const removeSheet = useSheet();

  return (
    <>
      <OptionsSheet
        {...overlayProps}
        title={name}
        subtitle={joinDetails(
          formatPhone(member.phone),
          t(`common:roles.${member.role}`),
        )}
        options={[
          member.status === 'pending' && {
            icon: 'share-variant-outline',
            label: t('shareInvite.action'),
            description: t('shareInvite.description'),
            onPress: () => shareInvite(member),
          },
          {
            icon: 'pencil-outline',
            label: t('edit'),
            onPress: () => navigation.navigate('MemberForm', {member}),
          },
          member.status === 'active' && {
            icon: 'cellphone-lock',
            label: t('signOut.action'),
            description: t(
              isSelf ? 'signOut.selfDescription' : 'signOut.description',
            ),
            onPress: signOutSheet.open,
          },
          !isSelf && {
            icon: 'account-remove-outline',
            label: t(`remove.${member.status}.action`),
            isDestructive: true,
            onPress: removeSheet.open,
          },
        ]}
      />
      <Fragment key={openCount}>
        <SignOutMemberSheet {...signOutSheet.props} member={member} />
        <RemoveMemberSheet {...removeSheet.props} member={member} />
      </Fragment>
    </>
  );
}
