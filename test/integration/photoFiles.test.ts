import {openDevice} from '../support/TestDevice';
import {waitUntil} from '../support/waitUntil';
import {createScenario, serverUrl} from './support/scenario';

let facility, customer, lot, owner, openStaffDevice, photoId;

beforeEach(async () => {
  ({facility, customer, lot, owner, openStaffDevice} = await createScenario(
    {},
  ));
  photoId = await owner.addPhoto(lot.id);
  await owner.runSyncAndTasks();
});

async function viewPhoto(device) {
  const [photo] = await device.listPhotos(lot.id);
  return device.workspace.photoCache.loadPhotoUri(photo);
}

function listFileNames(device) {
  return [...device.platform.photoFiles.files.keys()];
}

test('a sync downloads no photo', async () => {
  const staff = await openStaffDevice();

  await staff.runSyncAndTasks();

  expect(listFileNames(staff)).toEqual([]);
});

test("a removed member's device keeps only the photo that is not uploaded", async () => {
  const staff = await openStaffDevice();
  await viewPhoto(staff);
  const pendingPhotoId = await staff.addPhoto(lot.id);

  await facility.api.members.removeMember(staff.workspace.session.member.id);
  await staff.workspace.sync.requestSync();
  await waitUntil(() => expect(staff.sessionState.status).toBe('signedOut'));

  expect(listFileNames(staff)).toEqual([
    expect.stringContaining(pendingPhotoId),
  ]);
});

describe("a photo that the lot's customer has viewed", () => {
  let device;

  beforeEach(async () => {
    device = await openDevice(serverUrl, customer.phone);
    await viewPhoto(device);
  });

  test('is available offline', async () => {
    device.setConnected(false);

    expect(await viewPhoto(device)).toMatch(/^data:image\/jpeg/);
  });

  test.each([
    ['it is deleted', () => facility.deleteRow('photos', photoId)],
    ['its lot is deleted', () => facility.deleteRow('lots', lot.id)],
    [
      'its lot moves to another customer',
      async () =>
        facility.upsertRow(
          'lots',
          {customerId: (await facility.addCustomer()).id},
          lot.id,
        ),
    ],
  ])('leaves the device when %s', async (_name, changeServer) => {
    await changeServer();

    await device.runSyncAndTasks();

    expect(listFileNames(device)).toEqual([]);
  });

  test('leaves the device on sign-out', async () => {
    await device.sessionManager.signOut(device.workspace);

    expect(listFileNames(device)).toEqual([]);
  });
});
