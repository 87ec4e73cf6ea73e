import {renderAsync, screen} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../../App';
import {AppProviders} from '../../../src/components/AppProviders';
import {FacilityProvider} from '../../../src/context/FacilityContext';
import {WorkspaceProvider} from '../../../src/context/WorkspaceContext';
import {getSessionManager} from '../../../src/services/session/SessionManager';
import type {Role} from '../../../src/types/entities';
import {createFakePlatform} from '../../fakes/createFakePlatform';
import {TestDevice} from '../../support/TestDevice';
import {parseLocalTime, type SyncedRows} from '../../support/entityBuilders';
import {
  createSignedInPlatform,
  openOfflineDevice,
} from '../../support/offlineDevice';

// `findBy` and `waitFor` advance this clock, so no result depends on the date or the machine's speed.
beforeEach(() => {
  jest.useFakeTimers({
    now: parseLocalTime('2027-01-08 18:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

// No native view reports the insets in Jest; the app's own provider inherits these.
const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 24, right: 0, bottom: 16, left: 0},
};

function renderInWindow(element: ReactElement) {
  return renderAsync(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      {element}
    </SafeAreaProvider>,
  );
}

/** Starts the whole app. The default `platform` is a fresh install. */
export async function renderApp(platform = createFakePlatform()) {
  await renderInWindow(<App platform={platform} />);
  const device = new TestDevice(platform);
  device.sessionManager = getSessionManager(platform);
  return device;
}

/** Starts the whole app offline on the home screen of `role`, with `rows` already synced. */
export async function renderSignedInApp(
  rows: SyncedRows = {},
  role: Role = 'owner',
) {
  const device = await renderApp(await createSignedInPlatform(rows, role));
  await screen.findByRole('button', {name: 'Open menu'});
  return device;
}

/** Renders a component that needs neither a session nor a navigator. */
export function renderComponent(element: ReactElement) {
  return renderInWindow(
    <AppProviders platform={createFakePlatform()}>{element}</AppProviders>,
  );
}

/** Renders a component that reads the facility or the database, without a navigator. */
export async function renderInFacility(
  element: ReactElement,
  rows: SyncedRows = {},
) {
  const device = await openOfflineDevice(rows);
  await renderInWindow(
    <AppProviders platform={device.platform}>
      <WorkspaceProvider workspace={device.workspace}>
        <FacilityProvider fallback={null}>{element}</FacilityProvider>
      </WorkspaceProvider>
    </AppProviders>,
  );
  return device;
}
