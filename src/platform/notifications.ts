import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import type {
  Event,
  Notification,
  NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {LocalNotification, Notifications} from '../types/platform';

const CHANNEL_ID = 'lot-updates';

function isAuthorized(settings: NotificationSettings): boolean {
  return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function canDisplayNotifications(): Promise<boolean> {
  return (
    isAuthorized(await notifee.getNotificationSettings()) &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** Android renders a notification's text as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function displayNotification({
  id,
  title,
  body,
  channelName,
  lotId,
}: LocalNotification): Promise<boolean> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  if (!(await canDisplayNotifications())) {
    return false;
  }
  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: {lotId},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)},
    },
    ios: {sound: 'default'},
  });
  return true;
}

/** Listens from now on, and keeps a tap that arrives before the app has subscribed. */
function listenForTaps(): Notifications['subscribeToTaps'] {
  const listeners = new Set<(lotId: string) => void>();
  let lastNotificationId: string | undefined;
  let pendingLotId: string | null = null;

  function deliverPendingTap() {
    const lotId = pendingLotId;
    if (lotId !== null && listeners.size > 0) {
      pendingLotId = null;
      listeners.forEach(listener => listener(lotId));
    }
  }

  function recordTap({id, data}: Notification) {
    // The tap that launches the app arrives both as an event and as the initial notification.
    if (id !== lastNotificationId && typeof data?.lotId === 'string') {
      lastNotificationId = id;
      pendingLotId = data.lotId;
      deliverPendingTap();
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS && detail.notification) {
      recordTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPendingTap();
    notifee.getInitialNotification().then(
      initial => initial && recordTap(initial.notification),
      error => console.warn('getInitialNotification failed', error),
    );
    return () => {
      listeners.delete(listener);
    };
  };
}

/** Call it once, while the bundle loads: it registers notifee's background event handler. */
export function createNotifications(): Notifications {
  return {
    displayNotification,
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToTaps: listenForTaps(),
    // Android reports a permission that was never requested as denied.
    async getPermissionStatus() {
      return (await canDisplayNotifications()) ? 'granted' : 'denied';
    },
    async requestPermission() {
      const settings = await notifee.requestPermission();
      return isAuthorized(settings) ? 'granted' : 'denied';
    },
  };
}
