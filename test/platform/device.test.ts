import {AppState} from 'react-native';
import {getUniqueId} from 'react-native-device-info';
import HapticFeedback from 'react-native-haptic-feedback';
import {device} from '../../src/platform/device';

jest.mock('react-native-device-info', () => ({getUniqueId: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

function reportAppStates(states) {
  const reportedValues = [];
  device.subscribeToForeground(value => reportedValues.push(value));
  const [, nativeListener] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => nativeListener(state));
  return reportedValues;
}

test('returns the unique id of the device', async () => {
  getUniqueId.mockResolvedValue('dd96dec43fb81c97');

  expect(await device.getDeviceId()).toBe('dd96dec43fb81c97');
});

test('rejects when the id cannot be read', async () => {
  getUniqueId.mockRejectedValue(new Error('Keychain is locked'));

  await expect(device.getDeviceId()).rejects.toThrow('locked');
});

test('triggers the success haptic', () => {
  device.triggerHapticFeedback();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('notificationSuccess');
});

test('reports a move to the background and back', () => {
  expect(reportAppStates(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('does not report a system prompt as a move to the background', () => {
  expect(reportAppStates(['inactive', 'active'])).toEqual([]);
});
