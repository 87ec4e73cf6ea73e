import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  Button,
  Card,
  FormScreen,
  PhoneField,
  SegmentedField,
  TextField,
  useDiscardGuard,
} from '../../components';
import {useToast} from '../../context/ToastContext';
import {useWorkspace} from '../../context/WorkspaceContext';
import {nameField, phoneField} from '../../domain/fieldSchemas';
import {formatPhone} from '../../domain/phone';
import type {ScreenProps} from '../../types/navigation';
import {createFormResolver} from '../../utils/createFormResolver';
import {pickChangedFields} from '../../utils/objects';
import {useMemberMutation} from './useMembers';
import {useShareInvite} from './useShareInvite';

const ROLES = ['staff', 'owner'] as const;

const inviteSchema = z.object({
  name: nameField,
  phone: phoneField,
  role: z.enum(ROLES),
});
// A member's phone cannot be edited, so it is not validated again.
const editSchema = inviteSchema.extend({phone: z.string()});

export function MemberFormScreen({
  navigation,
  route,
}: ScreenProps<'MemberForm'>) {
  const {member} = route.params;
  const {t} = useTranslation(['staff', 'common']);
  const {sync} = useWorkspace();
  const showToast = useToast();
  const shareInvite = useShareInvite();
  const {control, formState, handleSubmit, setFocus} = useForm({
    resolver: createFormResolver(member ? editSchema : inviteSchema),
    defaultValues: {
      name: member?.name ?? '',
      phone: member?.phone ?? '',
      role: member?.role ?? 'staff',
    },
  });
  const role = useWatch({control, name: 'role'});
  const {discardSheet, leaveWithoutAsking} = useDiscardGuard(formState.isDirty);

  const save = useMemberMutation(
    (members, fields: z.output<typeof inviteSchema>) =>
      member
        ? members.updateMember(member.id, pickChangedFields(member, fields))
        : members.inviteMember(fields),
    savedMember => {
      // The signed-in member's own name and role reach the drawer through a pull.
      void sync.requestSync();
      if (navigation.isFocused()) {
        leaveWithoutAsking(navigation.goBack);
      }
      if (member) {
        showToast(t('form.saved'));
      } else {
        showToast(t('form.invited', {name: savedMember.name}), {
          action: {
            label: t('common:actions.share'),
            onPress: () => shareInvite(savedMember),
          },
        });
      }
    },
  );

  return (
    <FormScreen
      title={t(member ? 'form.editTitle' : 'invite')}
      subtitle={member && formatPhone(member.phone)}
      error={save.error}
      actions={
        <Button
          label={t(member ? 'common:actions.saveChanges' : 'form.submitInvite')}
          isBusy={save.isPending}
          onPress={handleSubmit(fields => save.mutate(fields))}
        />
      }>
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('form.name')}
          autoCapitalize="words"
          autoFocus
          onNext={member ? undefined : () => setFocus('phone')}
        />
        {!member && (
          <PhoneField
            control={control}
            name="phone"
            label={t('form.phone')}
            hint={t('form.phoneHint')}
          />
        )}
        <SegmentedField
          control={control}
          name="role"
          label={t('form.role')}
          hint={t(`form.roleHints.${role}`)}
          choices={ROLES.map(value => ({
            value,
            label: t(`common:roles.${value}`),
          }))}
        />
      </Card>
      {discardSheet}
    </FormScreen>
  );
}
