import {act, screen, waitFor} from '@testing-library/react-native';
import {renderApp, renderSignedInApp} from './support/render';
import {pressButton, pressControl} from './support/userActions';

async function openAccountScreen() {
  await pressButton('Open menu');
  await pressButton(/Language, theme, sign out/);
}

test.each(['Sign out', /Switch facility/])(
  '%s is refused with the count of unsynced changes',
  async rowName => {
    const device = await renderSignedInApp();
    await act(() => device.addCustomer());
    await openAccountScreen();

    await pressButton(rowName);

    expect(
      await screen.findByText('1 change has not synced'),
    ).toBeOnTheScreen();
  },
);

test('camera help opens the system settings when access is denied', async () => {
  const {platform} = await renderSignedInApp();
  platform.camera.permissionStatus = 'denied';
  await openAccountScreen();

  await pressButton(/Camera access/);
  await pressButton('Open phone settings');

  await waitFor(() => expect(platform.device.settingsOpenCount).toBe(1));
});

test('the camera status refreshes on return from the system settings', async () => {
  const {platform} = await renderSignedInApp();
  await openAccountScreen();
  await act(async () => platform.device.setForeground(false));

  platform.camera.permissionStatus = 'granted';
  await act(async () => platform.device.setForeground(true));

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const {platform} = await renderApp();
  await pressButton('Language: English');
  await pressControl('radio', 'தமிழ்');
  await screen.unmountAsync();

  await renderApp(platform);

  expect(await screen.findByRole('button', {name: /தமிழ்$/})).toBeOnTheScreen();
});
