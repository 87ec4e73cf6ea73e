import {PrintingHost} from '../components/printing/PrintingHost';
import {RootStack} from './RootStack';
import {ThemedNavigationContainer} from './ThemedNavigationContainer';

/** The app once the facility is loaded. A feature's app-wide provider wraps `RootStack` here. */
export function SignedInApp() {
  return (
    <ThemedNavigationContainer>
      <PrintingHost>
        <RootStack />
      </PrintingHost>
    </ThemedNavigationContainer>
  );
}
