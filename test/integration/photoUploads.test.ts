import {MAX_UPLOAD_ATTEMPT_COUNT} from '../../src/services/photos/PhotoUploader';
import {deletePhoto} from '../../src/services/photos/photoRepository';
import {deleteLot} from '../../src/services/repositories/lotRepository';
import {runBackgroundSync} from '../../src/services/session/backgroundSync';
import {prepareReplay} from '../../src/services/sync/resetLocalData';
import {createScenario} from './support/scenario';

let facility, customer, lot, owner, photoId;

beforeEach(async () => {
  ({facility, customer, lot, owner} = await createScenario({}));
  photoId = await owner.addPhoto(lot.id);
});

function interceptUploads(intercept) {
  owner.platform.network.interceptRequest = request =>
    request.url === '/photos' ? intercept() : undefined;
}

async function runUploads(runCount = 1) {
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    await owner.workspace.photoUploader.requestUploads();
  }
}

async function listUploadStates(lotId = lot.id) {
  return (await owner.listPhotos(lotId)).map(photo => photo.uploadState);
}

async function listServerRows(table) {
  const {changes} = await facility.api.sync.pullChanges(null);
  return changes[table].filter(row => !row.deleted);
}

test('an upload gives the photo its remoteId without another pull', async () => {
  await runUploads();

  expect(await owner.listPhotos(lot.id)).toMatchObject([
    {uploadState: 'uploaded', remoteId: expect.any(String)},
  ]);
});

test('a background wake uploads', async () => {
  owner.platform.sqlite.restartProcess();

  await runBackgroundSync(owner.platform);

  expect(await listServerRows('photos')).toMatchObject([{id: photoId}]);
});

test('a payment syncs while an upload is in flight', async () => {
  interceptUploads(async () => {
    await owner.takePayment(customer.id, 60_000);
    await owner.runSync();
  });

  await runUploads();

  expect(await listServerRows('ledgerEntries')).toHaveLength(1);
});

test('a photo waits for its lot', async () => {
  owner.setConnected(false);
  const offlineLot = await owner.takeInLot(customer.id);
  await owner.addPhoto(offlineLot.id);
  owner.setConnected(true);
  await runUploads(MAX_UPLOAD_ATTEMPT_COUNT);
  expect(await listUploadStates(offlineLot.id)).toEqual(['pending']);

  await owner.runSyncAndTasks();

  expect(await listUploadStates(offlineLot.id)).toEqual(['uploaded']);
});

test('an upload repeated after a lost response makes one photo', async () => {
  interceptUploads(jest.fn().mockReturnValueOnce('dropResponse'));

  await runUploads(2);

  expect(await listServerRows('photos')).toHaveLength(1);
  expect(await listUploadStates()).toEqual(['uploaded']);
});

describe('failures', () => {
  test('attempts made offline are not counted', async () => {
    owner.setConnected(false);

    await runUploads(MAX_UPLOAD_ATTEMPT_COUNT);

    expect(await owner.listUnsyncedItems()).toMatchObject([
      {status: 'pending', attempts: 0},
    ]);
  });

  test.each([
    ['a server error', {status: 500}],
    ['a timeout while the server is reachable', 'dropRequest'],
  ])('%s on every attempt fails the photo', async (_name, interception) => {
    interceptUploads(() => interception);

    await runUploads(MAX_UPLOAD_ATTEMPT_COUNT);

    expect(await listUploadStates()).toEqual(['failed']);
  });

  test('Retry allows a full set of attempts again', async () => {
    interceptUploads(() => ({status: 500}));
    await runUploads(MAX_UPLOAD_ATTEMPT_COUNT);
    const [{uploadItemId}] = await owner.listPhotos(lot.id);

    await owner.workspace.outbox.retryItems([uploadItemId]);
    await runUploads(MAX_UPLOAD_ATTEMPT_COUNT - 1);

    expect(await listUploadStates()).toEqual(['pending']);
  });

  test('a file that is no image fails at once, and alone', async () => {
    await owner.addPhoto(lot.id, 'data:image/jpeg;base64,AAAA');
    await owner.addPhoto(lot.id);

    await runUploads();

    expect(await listUploadStates()).toEqual([
      'uploaded',
      'failed',
      'uploaded',
    ]);
  });
});

describe('deletion', () => {
  async function expectNoPhotoAfterSync() {
    await owner.runSyncAndTasks();
    expect(await listServerRows('photos')).toEqual([]);
    expect(await owner.listPhotos(lot.id)).toEqual([]);
    expect(await owner.listUnsyncedItems()).toEqual([]);
    expect(await owner.platform.photoFiles.listFiles()).toEqual([]);
  }

  test('before the upload leaves nothing', async () => {
    await deletePhoto(owner.workspace, photoId);

    await expectNoPhotoAfterSync();
  });

  test('that the upload overtakes leaves nothing', async () => {
    interceptUploads(() => deletePhoto(owner.workspace, photoId));

    await runUploads();

    await expectNoPhotoAfterSync();
  });

  test('that overtakes the upload leaves nothing', async () => {
    interceptUploads(async () => {
      await deletePhoto(owner.workspace, photoId);
      await owner.runSync();
    });

    await runUploads();

    await expectNoPhotoAfterSync();
  });

  test('of the lot is not undone by its pending photo', async () => {
    await deleteLot(owner.workspace, lot.id);

    await owner.runSyncAndTasks();

    expect(await listServerRows('lots')).toEqual([]);
  });
});

describe('a replay', () => {
  beforeEach(async () => {
    await runUploads();
    await prepareReplay(owner.workspace.outbox);
  });

  test('uploads the file again', async () => {
    const recordUpload = jest.fn();
    interceptUploads(recordUpload);

    await owner.runSyncAndTasks();

    expect(recordUpload).toHaveBeenCalledTimes(1);
  });

  test('of an evicted file leaves no unsynced item', async () => {
    owner.platform.photoFiles.files.clear();

    await owner.runSyncAndTasks();

    expect(await owner.listUnsyncedItems()).toEqual([]);
  });
});
