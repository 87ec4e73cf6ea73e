import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifications} from '../../src/platform/notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {HIGH: 4},
  AndroidStyle: {BIGTEXT: 1},
  AuthorizationStatus: {DENIED: 0, AUTHORIZED: 1},
  EventType: {DISMISSED: 0, PRESS: 1},
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const NOTIFICATION = {
  id: 'message-1',
  title: 'Green Valley',
  body: 'L-0142 is ready',
  channelName: 'Lot updates',
  lotId: 'lot-1',
};
const TAP_DETAIL = {notification: {id: 'message-1', data: {lotId: 'lot-1'}}};
const TAP_EVENT = {type: EventType.PRESS, detail: TAP_DETAIL};
let notifications;

function subscribeToTaps() {
  const lotIds = [];
  notifications.subscribeToTaps(lotId => lotIds.push(lotId));
  return lotIds;
}

function emitEvent(registerHandler, event) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent(event);
}

beforeEach(() => {
  jest.resetAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifications = createNotifications();
});

test.each([
  ['granted', AuthorizationStatus.AUTHORIZED],
  ['denied', AuthorizationStatus.DENIED],
])('reports a %s permission', async (expectedStatus, authorizationStatus) => {
  notifee.requestPermission.mockResolvedValue({authorizationStatus});

  expect(await notifications.requestPermission()).toBe(expectedStatus);
});

test.each([
  ['granted', AuthorizationStatus.AUTHORIZED, false],
  ['denied', AuthorizationStatus.DENIED, false],
  ['denied', AuthorizationStatus.AUTHORIZED, true],
])(
  'the status is %s for authorizationStatus=%d and isChannelBlocked=%s',
  async (expectedStatus, authorizationStatus, isChannelBlocked) => {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
  },
);

test('displays a notification that carries its lot', async () => {
  expect(await notifications.displayNotification(NOTIFICATION)).toBe(true);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    body: 'L-0142 is ready',
    data: {lotId: 'lot-1'},
  });
});

test.each([
  ['android', 'A &amp; &lt;B><br>C'],
  ['ios', 'A & <B>\nC'],
])(
  'keeps markup characters as text on %s',
  async (operatingSystem, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);

    await notifications.displayNotification({
      ...NOTIFICATION,
      body: 'A & <B>\nC',
    });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      expectedBody,
    );
  },
);

test('resolves to false without permission', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await notifications.displayNotification(NOTIFICATION)).toBe(false);
});

test('resolves to false when the channel is blocked', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await notifications.displayNotification(NOTIFICATION)).toBe(false);
});

test('rejects when the display fails', async () => {
  notifee.displayNotification.mockRejectedValue(new Error('Invalid icon'));

  await expect(notifications.displayNotification(NOTIFICATION)).rejects.toThrow(
    'Invalid icon',
  );
});

test('reports a tap in the foreground', async () => {
  const lotIds = subscribeToTaps();

  await emitEvent(notifee.onForegroundEvent, TAP_EVENT);

  expect(lotIds).toEqual(['lot-1']);
});

test('ignores a dismissal', async () => {
  const lotIds = subscribeToTaps();

  await emitEvent(notifee.onForegroundEvent, {
    ...TAP_EVENT,
    type: EventType.DISMISSED,
  });

  expect(lotIds).toEqual([]);
});

test('keeps a background tap for the first subscriber only', async () => {
  await emitEvent(notifee.onBackgroundEvent, TAP_EVENT);

  expect([subscribeToTaps(), subscribeToTaps()]).toEqual([['lot-1'], []]);
});

test('reports the tap that launched the app once', async () => {
  const initialNotification = Promise.resolve(TAP_DETAIL);
  notifee.getInitialNotification.mockReturnValue(initialNotification);

  const lotIds = subscribeToTaps();
  await initialNotification;
  expect(lotIds).toEqual(['lot-1']);
  await emitEvent(notifee.onBackgroundEvent, TAP_EVENT);

  expect(lotIds).toEqual(['lot-1']);
});
