// An in-memory @dr.pogodin/react-native-fs that is as strict as its iOS implementation.
import {posix} from 'node:path';

export const files = new Map<string, Buffer>();
const directories = new Set<string>();

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const downloadFile = jest.fn();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

function getBytes(path: string): Buffer {
  const bytes = files.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: ${path}`);
  }
  return bytes;
}

function requireDirectory(path: string) {
  if (!directories.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function exists(path) {
  return files.has(path) || directories.has(path);
}

export async function mkdir(path) {
  directories.add(path);
}

export async function stat(path) {
  return {size: getBytes(path).length};
}

export async function readFile(path, encoding) {
  return getBytes(path).toString(encoding);
}

export async function writeFile(path, text, encoding?) {
  files.set(path, Buffer.from(text, encoding));
}

export async function unlink(path) {
  if (!files.delete(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
}

export async function moveFile(sourcePath, targetPath) {
  requireDirectory(posix.dirname(targetPath));
  if (files.has(targetPath)) {
    throw new Error(`EEXIST: ${targetPath}`);
  }
  files.set(targetPath, getBytes(sourcePath));
  files.delete(sourcePath);
}

export async function readDir(directory) {
  requireDirectory(directory);
  return [...files]
    .filter(([path]) => posix.dirname(path) === directory)
    .map(([path, bytes]) => ({
      name: posix.basename(path),
      size: bytes.length,
      mtime: new Date(5000),
    }));
}
