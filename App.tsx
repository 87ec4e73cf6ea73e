import {AppProviders} from './src/components/AppProviders';
import {RootErrorBoundary} from './src/components/RootErrorBoundary';
import {SessionProvider} from './src/context/SessionContext';
import {SessionRouter} from './src/navigation/SessionRouter';
import type {Platform} from './src/types/platform';

export default function App({platform}: {platform: Platform}) {
  return (
    <AppProviders platform={platform}>
      <RootErrorBoundary>
        <SessionProvider platform={platform}>
          <SessionRouter />
        </SessionProvider>
      </RootErrorBoundary>
    </AppProviders>
  );
}
