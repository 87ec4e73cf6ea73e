import {readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import type {PickedTextFile} from '../types/platform';
import {convertUriToPath} from './filePaths';

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: Android apps label CSV files with many different MIME types.
    const [pickedDocument] = await pick();
    return pickedDocument;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked.txt'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked file: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export async function pickTextFile(
  maxByteCount: number,
): Promise<PickedTextFile> {
  const pickedDocument = await pickDocument();
  if (!pickedDocument) {
    return {status: 'cancelled'};
  }
  if ((pickedDocument.size ?? 0) > maxByteCount) {
    return {status: 'tooLarge'};
  }
  const path = await copyToCache(pickedDocument.uri);
  try {
    // Some document providers report no size before the copy.
    if ((await stat(path)).size > maxByteCount) {
      return {status: 'tooLarge'};
    }
    const text = await readFile(path, 'utf8');
    // Invalid UTF-8 decodes to U+FFFD, and UTF-16 contains NUL bytes.
    return text.includes('\uFFFD') || text.includes('\0')
      ? {status: 'notUtf8'}
      : {status: 'picked', fileName: pickedDocument.name ?? '', text};
  } finally {
    await unlink(path);
  }
}
