import {runBackgroundSync} from '../../src/services/session/backgroundSync';
import {openMembershipDatabase} from '../../src/services/session/membershipDatabase';
import {startSyncTriggers} from '../../src/services/sync/syncTriggers';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {TestDevice} from '../support/TestDevice';
import {createFacility} from '../support/TestFacility';
import {waitUntil} from '../support/waitUntil';
import {createScenario, serverUrl} from './support/scenario';

async function syncUntilSignedOut(device) {
  await device.workspace.sync.requestSync();
  await waitUntil(() => expect(device.sessionState.status).toBe('signedOut'));
}

async function removeStaffWithUnsyncedCustomer() {
  const {owner, facility, openStaffDevice} = await createScenario();
  const staff = await openStaffDevice();
  const {member} = staff.workspace.session;
  const customerId = await staff.addCustomer('Mercy Joseph');
  await facility.api.members.removeMember(member.id);
  await syncUntilSignedOut(staff);
  return {owner, facility, staff, member, customerId};
}

test('an expired token keeps the outbox for the next sign-in', async () => {
  const {owner, facility, customer, openOwnerDevice} = await createScenario();
  await owner.takePayment(customer.id, 60_000);
  await owner.workspace.api.auth.signOut();
  await syncUntilSignedOut(owner);

  await owner.signIn(facility.owner.phone);

  expect(await (await openOwnerDevice()).listAmounts()).toEqual([-60_000]);
});

test("a removed member's device keeps only its own unsynced work", async () => {
  const {staff, member} = await removeStaffWithUnsyncedCustomer();

  const {database} = await openMembershipDatabase(staff.platform, member);

  expect(await database.selectRows('SELECT name FROM customers')).toEqual([
    {name: 'Mercy Joseph'},
  ]);
});

test("a new invite lets a removed member's work sync", async () => {
  const {owner, facility, staff, member, customerId} =
    await removeStaffWithUnsyncedCustomer();

  await facility.addStaff({phone: member.phone});
  await staff.signIn(member.phone);
  await owner.runSync();

  expect(await owner.findRow('customers', customerId)).toMatchObject({
    name: 'Mercy Joseph',
  });
});

test('signing out with unsynced work is refused with the count', async () => {
  const {owner, customer} = await createScenario();
  await owner.takePayment(customer.id, 60_000);

  await expect(
    owner.sessionManager.signOut(owner.workspace),
  ).rejects.toMatchObject({itemCount: 1});
});

test('signing out deletes the database', async () => {
  const {owner, facility} = await createScenario();

  await owner.sessionManager.signOut(owner.workspace);

  expect(
    await openMembershipDatabase(owner.platform, facility.owner),
  ).toMatchObject({isNew: true});
});

test('switching deletes the database of a membership that was removed meanwhile', async () => {
  const {owner, facility} = await createScenario();
  const {phone} = facility.owner;
  const otherFacility = await createFacility(serverUrl);
  const {id: otherMemberId} = await otherFacility.addStaff({phone});
  const switchMembership = memberId =>
    owner.sessionManager.switchMembership(owner.workspace, memberId);
  await switchMembership(otherMemberId);
  await switchMembership(facility.owner.id);
  await otherFacility.api.members.removeMember(otherMemberId);

  await switchMembership(facility.owner.id);

  expect(owner.platform.sqlite.listFileNames()).toHaveLength(1);
});

test('a token that survived a reinstall is discarded', async () => {
  const {owner} = await createScenario();
  const reinstalled = new TestDevice(
    createFakePlatform({secureStorage: owner.platform.secureStorage}),
  );

  await reinstalled.sessionManager.restoreSession();

  expect(reinstalled.sessionState.status).toBe('signedOut');
});

test('a keychain read error is not a sign-out', async () => {
  const {owner} = await createScenario();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest
    .spyOn(owner.platform.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  await owner.restartApp();
  const statusAfterError = owner.sessionState.status;

  await owner.sessionManager.restoreSession();

  expect([statusAfterError, owner.sessionState.status]).toEqual([
    'storageFailed',
    'signedIn',
  ]);
});

test('a background wake syncs without a React tree', async () => {
  const {owner, customer, openOwnerDevice} = await createScenario();
  await owner.takePayment(customer.id, 60_000);
  owner.platform.sqlite.restartProcess();

  await runBackgroundSync(owner.platform);

  expect(await (await openOwnerDevice()).listAmounts()).toEqual([-60_000]);
});

test("another device's change arrives through the WebSocket signal", async () => {
  const {owner, facility, customer} = await createScenario();
  const stopTriggers = startSyncTriggers(owner.workspace);
  await owner.runSync();

  await facility.addPayment(customer, '600');

  await waitUntil(async () =>
    expect(await owner.listAmounts()).toEqual([-60_000]),
  ).finally(stopTriggers);
});
