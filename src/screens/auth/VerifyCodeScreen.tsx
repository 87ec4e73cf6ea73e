import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Field, Text} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';
import {otpCodeField} from '../../domain/fieldSchemas';
import {formatPhone} from '../../domain/phone';
import {getErrorCode} from '../../services/AppError';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {preventLineBreaks} from '../../utils/preventLineBreaks';
import {AuthBackButton, AuthHeading, AuthLayout} from './AuthLayout';
import {OTP_CODE_LENGTH, OtpCodeInput} from './OtpCodeInput';
import {isOtpError} from './isOtpError';
import {useCountdown} from './useCountdown';

export function VerifyCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'VerifyCode'>) {
  const {phone, isNewOwner, resendAfterSeconds} = route.params;
  const {t} = useTranslation(['auth', 'common']);
  const sessionManager = useSessionManager();
  const showToast = useToast();
  const {secondCount, restartCountdown} = useCountdown(resendAfterSeconds);
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const verification = useMutation({
    mutationFn: (otpCode: string) =>
      sessionManager.verifyCode({phone, otpCode, isNewOwner}),
    onError(error, otpCode) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'not_invited') {
        navigation.replace('NotInvited', {phone, otpCode});
        return;
      }
      setErrorMessage(errorCode);
      if (isOtpError(error)) {
        setDigits('');
      }
    },
  });

  const resend = useMutation({
    mutationFn: () => sessionManager.requestCode(phone),
    onSuccess(response) {
      changeDigits('');
      restartCountdown(response.resendAfterSeconds);
      showToast(t('code.resent'));
    },
  });

  function submitDigits(text: string) {
    const result = otpCodeField.safeParse(text);
    setErrorMessage(result.error?.issues[0]?.message);
    if (result.success && !verification.isPending) {
      verification.mutate(result.data);
    }
  }

  function changeDigits(nextDigits: string) {
    setDigits(nextDigits);
    setErrorMessage(undefined);
    if (nextDigits.length === OTP_CODE_LENGTH) {
      submitDigits(nextDigits);
    }
  }

  return (
    <AuthLayout topBar={<AuthBackButton onPress={navigation.goBack} />}>
      <AuthHeading
        title={t('code.title')}
        message={t('code.sentTo', {
          phone: preventLineBreaks(formatPhone(phone)),
        })}
      />
      <Field label={t('code.field')} errorMessage={errorMessage}>
        <OtpCodeInput
          label={t('code.field')}
          value={digits}
          hasError={errorMessage !== undefined}
          onChange={changeDigits}
        />
      </Field>
      <Button
        label={t('common:actions.continue')}
        isBusy={verification.isPending}
        onPress={() => submitDigits(digits)}
      />
      {secondCount > 0 ? (
        <Text color="secondaryText" align="center">
          {t('code.resendCountdown', {secondCount})}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('code.resend')}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
      )}
      <ErrorNotice error={resend.error} />
    </AuthLayout>
  );
}
