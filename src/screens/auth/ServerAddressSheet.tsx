import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {
  Button,
  FormSheet,
  TextField,
  type OverlayProps,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useServerUrl, useSessionManager} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';
import {serverAddressField} from '../../domain/fieldSchemas';
import type {InputError} from '../../domain/inputErrors';
import {createFormResolver} from '../../utils/createFormResolver';

function createSchema(allowsPlainHttp: boolean) {
  return z.object({
    serverUrl: serverAddressField.refine(
      serverUrl => allowsPlainHttp || serverUrl.startsWith('https://'),
      'serverAddressInsecure' satisfies InputError,
    ),
  });
}

export function ServerAddressSheet({isOpen, onClose}: OverlayProps) {
  const {t} = useTranslation(['auth', 'common']);
  const {allowsPlainHttp} = usePlatform();
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const {control, formState, handleSubmit, reset} = useForm({
    resolver: createFormResolver(createSchema(allowsPlainHttp)),
    values: {serverUrl: useServerUrl()},
  });

  function closeSheet() {
    onClose();
    reset();
  }

  const save = useMutation({
    mutationFn: (serverUrl: string) =>
      sessionManager.changeServerUrl(serverUrl),
    onSuccess() {
      closeSheet();
      showToast(t('server.saved'));
    },
  });
  const submitForm = handleSubmit(({serverUrl}) => save.mutate(serverUrl));

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={formState.isDirty}
      title={t('server.title')}
      error={save.error}
      actions={
        <Button
          label={t('common:actions.save')}
          isBusy={save.isPending}
          onPress={submitForm}
        />
      }>
      <TextField
        control={control}
        name="serverUrl"
        label={t('server.field')}
        hint={t('server.explanation')}
        placeholder={t('server.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
