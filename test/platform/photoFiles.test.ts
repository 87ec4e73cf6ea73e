import {photoFiles} from '../../src/platform/photoFiles';
import {
  downloadFile,
  files,
  resetFileSystem,
  writeFile,
} from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));

const PHOTO_PATH = '/documents/photos/a.jpg';

async function importPhoto() {
  await writeFile('/caches/new photo.jpg', 'jpeg');
  await photoFiles.importFile('file:///caches/new%20photo.jpg', 'a.jpg');
}

/** `finishDownload` runs after the native module has written the body. */
function downloadPhoto(finishDownload) {
  downloadFile.mockImplementation(options => ({
    promise: writeFile(options.toFile, 'body').then(() =>
      finishDownload(options),
    ),
  }));
  return photoFiles.downloadFile('https://elakka.test/photos/a', {}, 'a.jpg');
}

beforeEach(resetFileSystem);

test('moves an imported file into the photo directory', async () => {
  await importPhoto();

  expect([...files.keys()]).toEqual([PHOTO_PATH]);
});

test('keeps the photo when an import is repeated', async () => {
  await importPhoto();

  await photoFiles.importFile('file:///caches/new%20photo.jpg', 'a.jpg');

  expect([...files.keys()]).toEqual([PHOTO_PATH]);
});

test('rejects the import of a missing file', async () => {
  await expect(
    photoFiles.importFile('file:///missing.jpg', 'a.jpg'),
  ).rejects.toThrow('ENOENT');
});

test.each(['content-type', 'Content-Type'])(
  'stores a download with an image %s',
  async headerName => {
    await downloadPhoto(() => ({
      statusCode: 200,
      headers: {[headerName]: 'image/jpeg'},
    }));

    expect([...files.keys()]).toEqual([PHOTO_PATH]);
  },
);

test.each([
  [403, 'image/jpeg'],
  [200, 'text/html'],
])('stores nothing from status %i with %s', async (statusCode, contentType) => {
  const response = {statusCode, headers: {'content-type': contentType}};

  await expect(downloadPhoto(() => response)).rejects.toThrow(
    'Expected an image',
  );
  expect(files.size).toBe(0);
});

test('stores nothing from a download that fails midway', async () => {
  await expect(
    downloadPhoto(() => Promise.reject(new Error('timeout'))),
  ).rejects.toThrow('timeout');
  expect(files.size).toBe(0);
});

test('rejects a download that iOS only reports as resumable', async () => {
  await expect(
    downloadPhoto(options => new Promise(() => options.resumable())),
  ).rejects.toThrow('interrupted');
});

test('appends a photo to a form as a file part', async () => {
  const form = {append: jest.fn()};
  await importPhoto();

  await photoFiles.appendFileToForm(form, 'file', 'a.jpg');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: `file://${PHOTO_PATH}`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('refuses to append a missing photo', async () => {
  await expect(
    photoFiles.appendFileToForm(new FormData(), 'file', 'a.jpg'),
  ).rejects.toThrow('fileName=a.jpg');
});

test('lists no files before the directory exists', async () => {
  expect(await photoFiles.listFiles()).toEqual([]);
});

test('lists the size and time of each photo', async () => {
  await importPhoto();

  expect(await photoFiles.listFiles()).toEqual([
    {fileName: 'a.jpg', byteCount: 4, modifiedAt: 5000},
  ]);
});

test('has no URI for a deleted photo', async () => {
  await importPhoto();

  await photoFiles.deleteFile('a.jpg');

  expect(await photoFiles.getFileUri('a.jpg')).toBeNull();
});

test('accepts the deletion of a missing photo', async () => {
  await expect(photoFiles.deleteFile('a.jpg')).resolves.toBeUndefined();
});

test.each(['', '..', '../elakka.db'])(
  'refuses the file name "%s"',
  async fileName => {
    await expect(photoFiles.deleteFile(fileName)).rejects.toThrow(
      'must name one file',
    );
  },
);
