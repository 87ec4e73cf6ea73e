import {useTranslation} from 'react-i18next';
import {ConfirmationSheet, Notice, type OverlayProps} from '../../components';
import {useToast} from '../../context/ToastContext';
import type {StaffMember} from '../../types/staff';
import {useMemberDescription} from './useMemberDescription';
import {useMemberMutation} from './useMembers';

interface MemberSheetProps extends OverlayProps {
  member: StaffMember;
}

export function SignOutMemberSheet({
  member,
  isOpen,
  onClose,
}: MemberSheetProps) {
  const {t} = useTranslation('staff');
  const showToast = useToast();
  const {name, isSelf} = useMemberDescription(member);
  const signOut = useMemberMutation(
    members => members.signOutMember(member.id),
    () => {
      onClose();
      showToast(isSelf ? t('signOut.selfDone') : t('signOut.done', {name}));
    },
  );
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      icon="cellphone-lock"
      title={isSelf ? t('signOut.selfTitle') : t('signOut.title', {name})}
      message={t('signOut.message')}
      confirmLabel={t('signOut.confirm')}
      isBusy={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
    />
  );
}

export function RemoveMemberSheet({member, isOpen, onClose}: MemberSheetProps) {
  const {t} = useTranslation(['staff', 'common']);
  const showToast = useToast();
  const {name, activityText} = useMemberDescription(member);
  const removal = useMemberMutation(
    members => members.removeMember(member.id),
    () => {
      onClose();
      showToast(t(`remove.${member.status}.done`, {name}));
    },
  );
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      icon="account-remove-outline"
      title={t(`remove.${member.status}.title`, {name})}
      message={t(`remove.${member.status}.message`)}
      confirmLabel={t('common:actions.remove')}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={removal.mutate}>
      {member.status === 'active' && (
        <Notice
          tone="neutral"
          icon="cloud-sync-outline"
          message={activityText}
        />
      )}
    </ConfirmationSheet>
  );
}
