// react-native-fs takes plain paths. The other modules take percent-encoded file URIs.

export function joinPath(directory: string, fileName: string): string {
  if (fileName.includes('/') || /^\.*$/.test(fileName)) {
    throw new Error(`fileName must name one file, received "${fileName}"`);
  }
  return `${directory}/${fileName}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
