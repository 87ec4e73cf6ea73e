import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import {externalApps} from '../../src/platform/externalApps';
import {files} from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const PHONE = '+919000000101';

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('opens the dialer', async () => {
  await externalApps.openDialer(PHONE);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919000000101');
});

test.each([
  ['android', 'sms:+919000000101?body=A%20%26%20B'],
  ['ios', 'sms:+919000000101&body=A%20%26%20B'],
])('composes an SMS on %s', async (operatingSystem, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);

  await externalApps.composeSms(PHONE, 'A & B');

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('composes a WhatsApp message to the digits of the number', async () => {
  await externalApps.composeWhatsAppMessage(PHONE, '₹5');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'whatsapp://send?phone=919000000101&text=%E2%82%B95',
  );
});

test('rejects when WhatsApp is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(
    externalApps.composeWhatsAppMessage(PHONE, 'Hello'),
  ).rejects.toThrow('Unable to open URL');
});

test('resolves when the user cancels the iOS call prompt', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);

  await expect(externalApps.openDialer(PHONE)).resolves.toBeUndefined();
});

test('shares text without treating a cancel as an error', async () => {
  await externalApps.shareText('Statement');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'Statement',
    failOnCancel: false,
  });
});

test('writes a shared CSV file as UTF-8 with its byte-order mark', async () => {
  await externalApps.shareCsvFile('lots.csv', '\uFEFFഏ');

  expect(files.get('/caches/lots.csv').toString('hex')).toBe('efbbbfe0b48f');
});

test('shares a CSV file by its encoded URI', async () => {
  await externalApps.shareCsvFile('unit #2.csv', 'code');

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({url: 'file:///caches/unit%20%232.csv'}),
  );
});

test('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(externalApps.shareText('Hello')).rejects.toThrow(
    'not_available',
  );
});
