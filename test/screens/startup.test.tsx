import {act, screen} from '@testing-library/react-native';
import {Text} from '../../src/components';
import {RootErrorBoundary} from '../../src/components/RootErrorBoundary';
import {createSignedInPlatform} from '../support/offlineDevice';
import {renderApp, renderComponent, renderSignedInApp} from './support/render';
import {buildErrorResponse, stubServer} from './support/stubServer';
import {pressButton} from './support/userActions';

function createPlatformBeforeFirstSync() {
  return createSignedInPlatform({facilities: []});
}

test('the first sync shows its progress', async () => {
  const platform = await createPlatformBeforeFirstSync();
  platform.network.setConnected(true);
  platform.network.interceptRequest = () => new Promise(() => {});

  await renderApp(platform);

  expect(
    await screen.findByRole('progressbar', {name: 'Download progress'}),
  ).toBeOnTheScreen();
});

test('the first sync asks for a connection while offline', async () => {
  await renderApp(await createPlatformBeforeFirstSync());

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('the first sync names a server failure', async () => {
  const platform = await createPlatformBeforeFirstSync();
  platform.network.setConnected(true);
  stubServer(platform, {
    '/sync/pull': buildErrorResponse(503, 'service_unavailable'),
  });

  await renderApp(platform);

  expect(
    await screen.findByText(/The server is not available/),
  ).toBeOnTheScreen();
});

test('the app schedules a sync for background wakes', async () => {
  const {network, backgroundTasks} = (await renderSignedInApp()).platform;
  const previousCount = network.requests.length;

  await act(() => backgroundTasks.runScheduledTask());

  expect(network.requests.slice(previousCount)).toMatchObject([
    {url: '/sync/pull'},
  ]);
});

describe('a database that failed to open at first', () => {
  async function renderStorageFailure() {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const platform = await createSignedInPlatform();
    platform.sqlite.failFromCall(1);
    await renderApp(platform);
    await screen.findByText('Elakka can’t open its records');
    consoleWarn.mockRestore();
    platform.sqlite.restartProcess();
    return platform;
  }

  test('opens on Retry', async () => {
    await renderStorageFailure();

    await pressButton('Retry');

    expect(
      await screen.findByRole('heading', {name: 'Lots'}),
    ).toBeOnTheScreen();
  });

  test('opens when the app enters the foreground', async () => {
    const {device} = await renderStorageFailure();

    await act(async () => device.setForeground(false));
    await act(async () => device.setForeground(true));

    expect(
      await screen.findByRole('heading', {name: 'Lots'}),
    ).toBeOnTheScreen();
  });
});

test('Retry renders the app again after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn<React.ReactNode, []>(() => {
    throw new Error('Render failed');
  });
  await renderComponent(
    <RootErrorBoundary>
      <Content />
    </RootErrorBoundary>,
  );
  consoleError.mockRestore();

  Content.mockImplementation(() => <Text>Recovered</Text>);
  await pressButton('Retry');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
