import {
  openAccountScreen,
  openOutboxScreen,
} from '../e2e/support/accountActions';
import {test} from '../e2e/support/fixtures';
import {takeInLot} from '../e2e/support/lotActions';
import {createFailedItem} from '../e2e/support/outboxActions';
import {getButton} from '../e2e/support/pageActions';
import {captureState} from './support/captureState';
import {captureReadStates} from './support/databaseStates';

test('empty outbox', async ({page, device, facility}) => {
  await device.signIn(facility.owner);
  await openOutboxScreen(device);
  await captureState(page, 'outbox/empty');

  await device.setAirplaneMode(true);
  await captureState(page, 'outbox/offline');
});

test('unsynced work', async ({page, device, facility}) => {
  await createFailedItem(device, facility);
  await device.setAirplaneMode(true);
  await takeInLot(page, 'Ravi T.', '128.5');
  await getButton(page, 'Back').click();

  await openAccountScreen(device);
  await getButton(page, 'Sign out').click();
  await captureState(page, 'account/sign-out-refused');

  await getButton(page, 'See changes').click();
  await captureState(page, 'outbox/list');
  await captureState(
    page,
    'outbox/failed-item',
    page.getByText('Marked as Dried · 52 kg'),
  );

  await getButton(page, 'Discard').click();
  await captureState(page, 'outbox/discard');
});

test('the outbox before its data', async ({device, facility}) => {
  await device.signIn(facility.owner);
  await captureReadStates(device, 'outbox/', () => openOutboxScreen(device));
});
