import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';
import {useSessionManager} from '../../context/SessionContext';
import {useToast} from '../../context/ToastContext';
import {formatPhone} from '../../domain/phone';
import {getErrorCode} from '../../services/AppError';
import type {AuthScreenProps} from '../../types/navigation/auth';
import {preventLineBreaks} from '../../utils/preventLineBreaks';
import {AuthBackButton, AuthLayout} from './AuthLayout';
import {isOtpError} from './isOtpError';

export function NotInvitedScreen({
  navigation,
  route,
}: AuthScreenProps<'NotInvited'>) {
  const {phone, otpCode} = route.params;
  const {t} = useTranslation(['auth', 'errors']);
  const sessionManager = useSessionManager();
  const showToast = useToast();

  /** Reuses the code that led here, and requests another only if it is no longer valid. */
  async function repeatVerification({isNewOwner}: {isNewOwner: boolean}) {
    try {
      await sessionManager.verifyCode({phone, otpCode, isNewOwner});
    } catch (error) {
      if (!isOtpError(error)) {
        throw error;
      }
      const {resendAfterSeconds} = await sessionManager.requestCode(phone);
      navigation.replace('VerifyCode', {phone, isNewOwner, resendAfterSeconds});
    }
  }

  const {mutate, isPending, variables} = useMutation({
    mutationFn: repeatVerification,
    onError(error) {
      const errorCode = getErrorCode(error);
      const message =
        errorCode === 'not_invited'
          ? t('notInvited.stillNotInvited')
          : t(`errors:${errorCode}`);
      showToast(message, {isError: true});
    },
  });

  return (
    <AuthLayout
      topBar={<AuthBackButton onPress={navigation.goBack} />}
      alternative={{
        question: t('signIn.newOwnerQuestion'),
        label: t('signIn.setUpFacility'),
        isBusy: isPending && variables.isNewOwner,
        onPress: () => mutate({isNewOwner: true}),
      }}>
      <EmptyState
        illustration="people"
        title={t('errors:not_invited')}
        message={t('notInvited.message', {
          phone: preventLineBreaks(formatPhone(phone)),
        })}
        action={{
          label: t('notInvited.checkAgain'),
          isBusy: isPending && !variables.isNewOwner,
          onPress: () => mutate({isNewOwner: false}),
        }}
      />
    </AuthLayout>
  );
}
