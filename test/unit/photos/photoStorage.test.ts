import {PhotoDirectory} from '../../../src/services/photos/PhotoDirectory';
import {addPhotos} from '../../../src/services/photos/photoRepository';
import {pruneFiles} from '../../../src/services/photos/pruneFiles';
import {getPhotoDirectory} from '../../../src/services/session/membershipDatabase';
import {SAMPLE_PHOTO_URI} from '../../fakes/samplePhoto';
import {buildCustomer, buildLot, LOT_ID} from '../../support/entityBuilders';
import {openOfflineDevice} from '../../support/offlineDevice';

const DOWNLOADED_IDS = ['older', 'newer'];
const FILE_BYTE_COUNT = 100_000;

let device, photoFiles, directory;

beforeEach(async () => {
  device = await openOfflineDevice({
    customers: [buildCustomer()],
    lots: [buildLot({id: LOT_ID})],
    photos: DOWNLOADED_IDS.map(id => ({
      id,
      changeSequence: 1,
      lotId: LOT_ID,
      remoteId: id,
      deleted: false,
      takenAt: 0,
    })),
  });
  ({photoFiles} = device.platform);
  directory = getPhotoDirectory(
    device.platform,
    device.workspace.session.member,
  );
  DOWNLOADED_IDS.forEach((id, index) =>
    photoFiles.files.set(directory.getFileName(id), {
      bytes: new Uint8Array(FILE_BYTE_COUNT),
      modifiedAt: index,
    }),
  );
});

async function listStoredIds() {
  return (await directory.listFiles()).map(file => file.photoId);
}

function pruneCache(options) {
  return pruneFiles(directory, device.workspace.database, options);
}

async function addPhotoWithStatus(status) {
  const photoId = await device.addPhoto(LOT_ID);
  await device.workspace.database.runTransaction(transaction =>
    transaction.executeSql('UPDATE outboxItems SET status = ?', [status]),
  );
  return photoId;
}

describe('a full cache', () => {
  test('evicts the oldest download', async () => {
    await pruneCache({maxByteCount: FILE_BYTE_COUNT});

    expect(await listStoredIds()).toEqual(['newer']);
  });

  test('keeps an old download that was just displayed', async () => {
    await pruneCache({
      maxByteCount: FILE_BYTE_COUNT,
      accessTimes: new Map([['older', Date.now()]]),
    });

    expect(await listStoredIds()).toEqual(['older']);
  });

  test("evicts downloads before the device's own uploads", async () => {
    const photoId = await addPhotoWithStatus('retained');

    await pruneCache({
      maxByteCount: FILE_BYTE_COUNT,
      accessTimes: new Map([[photoId, 0]]),
    });

    expect(await listStoredIds()).toEqual([photoId]);
  });

  test.each(['pending', 'failed'])('keeps a %s upload', async status => {
    const photoId = await addPhotoWithStatus(status);

    await pruneCache({maxByteCount: 0});

    expect(await listStoredIds()).toEqual([photoId]);
  });

  test("keeps another membership's file", async () => {
    const fileName = new PhotoDirectory(photoFiles, 'other').getFileName('id');
    await photoFiles.importFile(SAMPLE_PHOTO_URI, fileName);

    await pruneCache({maxByteCount: 0});

    expect([...photoFiles.files.keys()]).toEqual([fileName]);
  });
});

test('a prune keeps the file of a photo that is being added', async () => {
  const [photoId] = await Promise.all([
    device.addPhoto(LOT_ID),
    device.workspace.photoCache.pruneFiles(),
  ]);

  expect(await listStoredIds()).toContain(photoId);
});

test('a full disk queues no upload', async () => {
  photoFiles.isDiskFull = true;

  await expect(device.addPhoto(LOT_ID)).rejects.toThrow('ENOSPC');

  expect(await device.listUnsyncedItems()).toEqual([]);
});

test('a draft saved twice is one photo', async () => {
  const draft = {id: 'draft', uri: SAMPLE_PHOTO_URI};

  await addPhotos(device.workspace, LOT_ID, [draft, draft]);

  expect(await device.listUnsyncedItems()).toHaveLength(1);
});

test('an unreadable image does not stop the next one', async () => {
  const result = await addPhotos(device.workspace, LOT_ID, [
    {id: 'missing', uri: 'file:///missing.jpg'},
    {id: 'readable', uri: SAMPLE_PHOTO_URI},
  ]);

  expect(result).toEqual({failedCount: 1});
  expect(await device.listUnsyncedItems()).toHaveLength(1);
});

test('an upload whose file is missing fails with a reason', async () => {
  await device.addPhoto(LOT_ID);
  photoFiles.files.clear();

  await device.workspace.photoUploader.requestUploads();

  expect(await device.listUnsyncedItems()).toMatchObject([
    {status: 'failed', lastError: 'invalid_image'},
  ]);
});
