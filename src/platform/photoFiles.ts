import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {DownloadResultT} from '@dr.pogodin/react-native-fs';
import {AxiosHeaders} from 'axios';
import type {PhotoFiles} from '../types/platform';
import {generateId} from '../utils/generateId';
import {convertPathToUri, convertUriToPath, joinPath} from './filePaths';

const PHOTO_DIRECTORY = joinPath(DocumentDirectoryPath, 'photos');
const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

function getPhotoPath(fileName: string): string {
  return joinPath(PHOTO_DIRECTORY, fileName);
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function storePhoto(sourcePath: string, fileName: string): Promise<void> {
  const path = getPhotoPath(fileName);
  // The database that refers to the photos is not backed up either.
  await mkdir(PHOTO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
  // A photo never changes, so a stored file is kept. iOS refuses to move onto one.
  if (await exists(path)) {
    await deleteIfPresent(sourcePath);
  } else {
    await moveFile(sourcePath, path);
  }
}

async function downloadImage(
  url: string,
  headers: Record<string, string>,
  path: string,
): Promise<void> {
  const response = await new Promise<DownloadResultT>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      // After an interruption that iOS could resume, the library's promise never settles.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });
  const contentType = AxiosHeaders.from(response.headers).get('Content-Type');
  if (response.statusCode !== 200 || !`${contentType}`.startsWith('image/')) {
    throw new Error(
      `Expected an image from ${url}, received status ${response.statusCode} with ${contentType}`,
    );
  }
}

export const photoFiles: PhotoFiles = {
  importFile: (sourceUri, fileName) =>
    storePhoto(convertUriToPath(sourceUri), fileName),

  async downloadFile(url, headers, fileName) {
    const temporaryPath = joinPath(CachesDirectoryPath, generateId());
    try {
      await downloadImage(url, headers, temporaryPath);
      await storePhoto(temporaryPath, fileName);
    } finally {
      await deleteIfPresent(temporaryPath);
    }
  },

  async getFileUri(fileName) {
    const path = getPhotoPath(fileName);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },

  async appendFileToForm(form, fieldName, fileName) {
    const uri = await photoFiles.getFileUri(fileName);
    // React Native would report the missing file as a network error.
    if (!uri) {
      throw new Error(`No photo with fileName=${fileName}`);
    }
    form.append(fieldName, {uri, name: fileName, type: 'image/jpeg'});
  },

  async listFiles() {
    const entries = (await exists(PHOTO_DIRECTORY))
      ? await readDir(PHOTO_DIRECTORY)
      : [];
    return entries.map(entry => ({
      fileName: entry.name,
      byteCount: entry.size,
      modifiedAt: entry.mtime?.getTime() ?? 0,
    }));
  },

  async deleteFile(fileName) {
    await deleteIfPresent(getPhotoPath(fileName));
  },
};
