import {runBackgroundSync} from '../../src/services/session/backgroundSync';
import {openDevice} from '../support/TestDevice';
import {createFacility} from '../support/TestFacility';
import {waitUntil} from '../support/waitUntil';
import {serverUrl} from './support/scenario';

let facility, customer, device, notifications;

beforeEach(async () => {
  facility = await createFacility(serverUrl);
  // Without a fallback channel, a push stays in the inbox however long a test takes.
  await facility.updateSettings({
    channels: {push: true, whatsapp: false, sms: false},
  });
  customer = await facility.addCustomer({preferredChannel: 'push'});
  device = await openDevice(serverUrl, customer.phone);
  ({notifications} = device.platform);
  await notifications.requestPermission();
  await device.runSyncAndTasks();
});

function listInboxMessages() {
  return device.workspace.api.push.listMessages();
}

async function sendPush() {
  const lot = await facility.addLot({customerId: customer.id});
  await waitUntil(async () =>
    expect(await listInboxMessages()).toHaveLength(1),
  );
  return lot;
}

test('a background wake displays a push', async () => {
  const lot = await sendPush();
  device.platform.sqlite.restartProcess();

  await runBackgroundSync(device.platform);

  expect(notifications.displayedNotifications).toMatchObject([
    {lotId: lot.id, channelName: 'Lot updates'},
  ]);
});

test('a push that the system did not display is not acknowledged', async () => {
  await sendPush();
  jest.spyOn(notifications, 'displayNotification').mockResolvedValue(false);

  await device.runSyncAndTasks();

  expect(await listInboxMessages()).toHaveLength(1);
});

test('a failed acknowledgement is repeated without a second alert', async () => {
  await sendPush();
  const {network} = device.platform;
  network.interceptRequest = ({url}) =>
    url.endsWith('/acknowledgement') ? 'dropRequest' : undefined;
  await device.runSyncAndTasks();
  network.interceptRequest = null;

  await device.runSyncAndTasks();

  expect(await listInboxMessages()).toEqual([]);
  expect(notifications.displayedNotifications).toHaveLength(1);
});

test('leaving a membership clears its displayed pushes', async () => {
  await sendPush();
  await device.runSyncAndTasks();
  expect(notifications.displayedNotifications).toHaveLength(1);

  await device.sessionManager.signOut(device.workspace);

  expect(notifications.displayedNotifications).toEqual([]);
});

test('a sync without changes makes no push request', async () => {
  const {requests} = device.platform.network;
  const previousCount = requests.length;

  await device.runSyncAndTasks();

  expect(requests.slice(previousCount).map(({url}) => url)).toEqual([
    '/sync/pull',
  ]);
});

test('a device that lost the permission gets an SMS at once', async () => {
  await facility.updateSettings({
    channels: {push: true, whatsapp: false, sms: true},
  });
  notifications.permissionStatus = 'denied';
  await device.runSyncAndTasks();

  await facility.addLot({customerId: customer.id});
  await device.runSync();

  expect(await device.listRows('notificationLogs')).toMatchObject([
    {channel: 'sms'},
  ]);
});
