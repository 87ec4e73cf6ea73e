import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {pickTextFile} from '../../src/platform/textFilePicker';
import {files, resetFileSystem} from './fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemMock'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));

function selectFile(bytes, size = bytes.length) {
  pick.mockResolvedValue([{uri: 'content://7', name: 'dues.csv', size}]);
  keepLocalCopy.mockImplementation(async () => {
    files.set('/caches/picked.txt', bytes);
    return [{status: 'success', localUri: 'file:///caches/picked.txt'}];
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

test('reads a file of exactly the maximum size as UTF-8', async () => {
  selectFile(Buffer.from('ഏലം'));

  expect(await pickTextFile(9)).toEqual({
    status: 'picked',
    fileName: 'dues.csv',
    text: 'ഏലം',
  });
});

test('deletes its copy of the file', async () => {
  selectFile(Buffer.from('name'));

  await pickTextFile(100);

  expect(files.size).toBe(0);
});

test('reports a cancel', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickTextFile(100)).toEqual({status: 'cancelled'});
});

test('refuses a large file without copying it', async () => {
  selectFile(Buffer.from('name'));

  expect(await pickTextFile(3)).toEqual({status: 'tooLarge'});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('refuses a large file whose provider reports no size', async () => {
  selectFile(Buffer.from('name'), null);

  expect(await pickTextFile(3)).toEqual({status: 'tooLarge'});
});

test.each([
  ['latin1', 'José'],
  ['utf16le', 'Jose'],
])('refuses a file in %s', async (encoding, text) => {
  selectFile(Buffer.from(text, encoding));

  expect(await pickTextFile(100)).toEqual({status: 'notUtf8'});
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('No activity'));

  await expect(pickTextFile(100)).rejects.toThrow('No activity');
});

test('rejects when the copy fails', async () => {
  selectFile(Buffer.from('name'));
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

  await expect(pickTextFile(100)).rejects.toThrow('ENOSPC');
});
