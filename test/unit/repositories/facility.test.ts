import {
  setChannelEnabled,
  setTemplate,
} from '../../../src/services/repositories/facilityRepository';
import {openOfflineDevice} from '../../support/offlineDevice';

test('two channels that are toggled at once both change', async () => {
  const device = await openOfflineDevice();

  await Promise.all([
    setChannelEnabled(device.workspace, {channel: 'push', isEnabled: true}),
    setChannelEnabled(device.workspace, {channel: 'sms', isEnabled: false}),
  ]);

  expect(await device.listRows('facilities')).toMatchObject([
    {channels: {push: true, sms: false}},
  ]);
});

test('saving an unchanged template queues nothing', async () => {
  const device = await openOfflineDevice();

  await setTemplate(device.workspace, {stage: 'ready', template: null});

  expect(await device.listUnsyncedItems()).toEqual([]);
});
