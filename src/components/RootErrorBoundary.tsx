import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from './states/MessageScreen';

function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <MessageScreen
      illustration="warning"
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
      action={{label: t('actions.retry'), onPress: resetErrorBoundary}}
    />
  );
}

export function RootErrorBoundary({children}: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
  );
}
