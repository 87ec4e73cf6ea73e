import {createScenario} from './support/scenario';

const TEMPORARY_FAULTS = [
  {name: 'a lost request', interception: 'dropRequest'},
  {name: 'a lost response', interception: 'dropResponse'},
  {name: 'a 503', interception: {status: 503}},
  {name: 'a 408', interception: {status: 408}},
  {name: 'a 429', interception: {status: 429}},
  {
    name: 'a Wi-Fi login page',
    interception: {status: 200, body: '<html>Log in</html>'},
  },
];

async function pushPaymentThrough(interception) {
  const scenario = await createScenario();
  const {owner, customer} = scenario;
  await owner.takePayment(customer.id, 60_000);
  owner.platform.network.interceptRequest = () => interception;
  await owner.workspace.sync.requestSync();
  owner.platform.network.interceptRequest = null;
  return scenario;
}

test.each(TEMPORARY_FAULTS)(
  '$name leaves the item queued',
  async ({interception}) => {
    const {owner} = await pushPaymentThrough(interception);

    expect(await owner.listUnsyncedItems()).toMatchObject([
      {status: 'pending', attempts: 1, lastError: null},
    ]);
  },
);

test('a push repeated after a lost response records the payment once', async () => {
  const {owner, openOwnerDevice} = await pushPaymentThrough('dropResponse');

  await owner.runSync();

  expect(await (await openOwnerDevice()).listAmounts()).toEqual([-60_000]);
});

test('any other 4xx fails the item', async () => {
  const {owner} = await pushPaymentThrough({status: 413});

  expect(await owner.listUnsyncedItems()).toMatchObject([
    {status: 'failed', lastError: 'body_too_large'},
  ]);
});

test('a lot taken in offline survives a restart and reaches a second device', async () => {
  const {owner, customer, openStaffDevice} = await createScenario();
  owner.setConnected(false);
  const {id, code} = await owner.takeInLot(customer.id);

  await owner.restartApp();
  await owner.runSync();

  expect(await (await openStaffDevice()).listRows('lots')).toMatchObject([
    {id, code, rawGrams: 250_000},
  ]);
});

test('a failed item blocks only its own children', async () => {
  const {owner, customer} = await createScenario();
  const failedCustomerId = await owner.addCustomer();
  owner.platform.network.interceptRequest = () => ({status: 400});
  await owner.workspace.sync.requestSync();
  owner.platform.network.interceptRequest = null;
  const blockedPaymentId = await owner.takePayment(failedCustomerId, 10_000);
  await owner.takePayment(customer.id, 20_000);

  await owner.runSync();

  expect(await owner.listUnsyncedItems()).toMatchObject([
    {rowId: failedCustomerId, status: 'failed'},
    {rowId: blockedPaymentId, status: 'pending', lastError: 'parent_missing'},
  ]);
});

test('a sync with no changes tells no screen to refresh', async () => {
  const {owner} = await createScenario();
  const listener = jest.fn();
  owner.workspace.database.changes.subscribe(listener);

  await owner.runSync();

  expect(listener).not.toHaveBeenCalled();
});
