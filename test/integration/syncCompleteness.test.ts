// Each test is one way for a sync engine to miss a row or to stop syncing.
import {updateCustomer} from '../../src/services/repositories/customerRepository';
import {startSyncTriggers} from '../../src/services/sync/syncTriggers';
import {openDevice} from '../support/TestDevice';
import {waitUntil} from '../support/waitUntil';
import {createScenario, serverUrl} from './support/scenario';

const HOUR_MS = 3_600_000;

function interceptNextRequest({platform: {network}}, interceptRequest) {
  network.interceptRequest = () => {
    network.interceptRequest = null;
    return interceptRequest();
  };
}

afterEach(() => jest.restoreAllMocks());

test('an app kill never leaves the cursor ahead of its page', async () => {
  const {owner, facility, customer} = await createScenario();
  await facility.addPayment(customer, '600');

  for (let callNumber = 1, hasSynced = false; !hasSynced; callNumber++) {
    owner.platform.sqlite.failFromCall(callNumber);
    hasSynced = await owner.workspace.sync.requestSync();
    await owner.restartApp();
  }

  expect(await owner.listAmounts()).toEqual([-60_000]);
});

test('an edit made while a push of the same row is in flight is sent too', async () => {
  const {owner, customer, openOwnerDevice} = await createScenario();
  await updateCustomer(owner.workspace, customer.id, {name: 'Ravi'});
  interceptNextRequest(owner, () =>
    updateCustomer(owner.workspace, customer.id, {name: 'Ravi Thomas'}),
  );

  await owner.runSync();
  await owner.runSync();

  expect(await (await openOwnerDevice()).listRows('customers')).toMatchObject([
    {name: 'Ravi Thomas'},
  ]);
});

test("a customer who gains a lot receives its events from before the device's cursor", async () => {
  const {facility, lot} = await createScenario({stage: 'dried'});
  const secondCustomer = await facility.addCustomer({name: 'Mary K.'});
  const device = await openDevice(serverUrl, secondCustomer.phone);

  await facility.upsertRow('lots', {customerId: secondCustomer.id}, lot.id);
  await device.runSync();

  const events = await device.listRows('stageEvents');
  expect(events.map(event => event.stage)).toEqual([
    'received',
    'drying',
    'dried',
  ]);
});

test('an expired token drops neither a new customer nor the lot that needs it', async () => {
  const {owner, facility, openOwnerDevice} = await createScenario();
  await owner.workspace.api.auth.signOut();
  const customerId = await owner.addCustomer();
  await owner.workspace.sync.requestSync();
  await waitUntil(() => expect(owner.sessionState.status).toBe('signedOut'));

  await owner.signIn(facility.owner.phone);
  await owner.takeInLot(customerId);
  await owner.runSync();

  expect(await (await openOwnerDevice()).listRows('lots')).toMatchObject([
    {customerId},
  ]);
});

test('a failed push is retried without another write', async () => {
  const {owner, customer} = await createScenario();
  await owner.takePayment(customer.id, 60_000);
  const {network} = owner.platform;
  const {sync} = owner.workspace;
  network.interceptRequest = () => ({status: 503});
  const stopTriggers = startSyncTriggers(owner.workspace);
  await sync.waitUntilIdle();

  network.interceptRequest = null;

  await waitUntil(async () =>
    expect(await owner.listUnsyncedItems()).toEqual([]),
  ).finally(stopTriggers);
});

test.each([-1, 1])(
  'a clock that is wrong by %i hour does not stop sync',
  async errorHours => {
    const {owner, customer, openOwnerDevice} = await createScenario();
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => new Date().getTime() + errorHours * HOUR_MS);

    await updateCustomer(owner.workspace, customer.id, {name: 'Ravi Thomas'});
    await owner.runSync();

    expect(await (await openOwnerDevice()).listRows('customers')).toMatchObject(
      [{name: 'Ravi Thomas'}],
    );
  },
);
