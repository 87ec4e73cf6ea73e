import {useTheme} from '@rneui/themed';
import type {PropsWithChildren} from 'react';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ActionBarProvider} from '../context/ActionBarContext';
import {AppearanceProvider} from '../context/AppearanceContext';
import {ClockProvider} from '../context/ClockContext';
import {ModalQueueProvider} from '../context/ModalQueueContext';
import {PlatformProvider} from '../context/PlatformContext';
import type {Platform} from '../types/platform';
import {ToastProvider} from './overlays/ToastProvider';

function ThemedStatusBar() {
  const {mode} = useTheme().theme;
  return (
    <StatusBar barStyle={mode === 'dark' ? 'light-content' : 'dark-content'} />
  );
}

/** Everything that the components need, with or without a session. */
export function AppProviders({
  platform,
  children,
}: PropsWithChildren<{platform: Platform}>) {
  return (
    <PlatformProvider platform={platform}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <ThemedStatusBar />
          <ClockProvider>
            <ModalQueueProvider>
              <ActionBarProvider>
                <ToastProvider>{children}</ToastProvider>
              </ActionBarProvider>
            </ModalQueueProvider>
          </ClockProvider>
        </AppearanceProvider>
      </SafeAreaProvider>
    </PlatformProvider>
  );
}
