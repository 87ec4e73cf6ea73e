import {useMutation} from '@tanstack/react-query';
import type {CountryCode} from 'libphonenumber-js';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod/v3';
import {Button, ErrorNotice, Notice, PhoneField} from '../../components';
import {useServerUrl, useSessionManager} from '../../context/SessionContext';
import {createField} from '../../domain/fieldSchemas';
import {
  DEFAULT_COUNTRY,
  formatShortPhone,
  parsePhone,
} from '../../domain/phone';
import {getErrorCode} from '../../services/AppError';
import {createFormResolver} from '../../utils/createFormResolver';
import {CountryCodeButton} from './CountryCodeButton';

interface PhoneFormProps {
  initialPhone: string | undefined;
  onCodeSent(phone: string, resendAfterSeconds: number): void;
  onEditServerUrl(): void;
}

export function PhoneForm({
  initialPhone = '',
  onCodeSent,
  onEditServerUrl,
}: PhoneFormProps) {
  const {t} = useTranslation('auth');
  const sessionManager = useSessionManager();
  const serverUrl = useServerUrl();
  const [country, setCountry] = useState(DEFAULT_COUNTRY);
  const {control, handleSubmit, setValue} = useForm({
    resolver: createFormResolver(
      z.object({phone: createField(text => parsePhone(text, country))}),
    ),
    defaultValues: {phone: formatShortPhone(initialPhone)},
  });
  const hasCallingCode = useWatch({control, name: 'phone'}).includes('+');

  const request = useMutation({
    mutationFn: (phone: string) => sessionManager.requestCode(phone),
    onSuccess: (response, phone) =>
      onCodeSent(phone, response.resendAfterSeconds),
  });

  function editServerUrl() {
    request.reset();
    onEditServerUrl();
  }

  const submitForm = handleSubmit(({phone}) => {
    if (serverUrl === '') {
      editServerUrl();
    } else if (!request.isPending) {
      request.mutate(phone);
    }
  });

  function selectCountry(nextCountry: CountryCode | null) {
    if (nextCountry === null) {
      setValue('phone', '+');
      return;
    }
    setCountry(nextCountry);
    if (hasCallingCode) {
      setValue('phone', '');
    }
  }

  return (
    <>
      <PhoneField
        control={control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        autoComplete="tel"
        leading={
          <CountryCodeButton
            country={hasCallingCode ? null : country}
            onChange={selectCountry}
          />
        }
        onSubmitEditing={submitForm}
      />
      {request.error &&
      getErrorCode(request.error) === 'network_unreachable' ? (
        <Notice
          tone="error"
          message={t('server.unreachable', {serverUrl})}
          action={{label: t('server.change'), onPress: editServerUrl}}
        />
      ) : (
        <ErrorNotice error={request.error} />
      )}
      <Button
        label={t('signIn.sendCode')}
        isBusy={request.isPending}
        onPress={submitForm}
      />
    </>
  );
}
