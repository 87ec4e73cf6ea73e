import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Screen, ScreenScrollView} from './layout/Screen';
import {EmptyState} from './states/EmptyState';

function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <Screen background="card">
      <ScreenScrollView>
        <EmptyState
          illustration="warning"
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{label: t('actions.retry'), onPress: resetErrorBoundary}}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function RootErrorBoundary({children}: PropsWithChildren) {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
  );
}
