import axios from 'axios';
import type {Network, PhotoFiles} from '../../../src/types/platform';
import {switchStore} from '../switches';
import {FileDirectory} from './FileDirectory';

const directory = new FileDirectory('photos');

// A file keeps one URI, as on a phone, so that `Image` does not load it again.
const urisByFileName = new Map<string, string>();

async function writePhotoFile(fileName: string, content: Blob): Promise<void> {
  if (switchStore.getState().isDiskFull) {
    throw new Error(`ENOSPC: no space left on device, write '${fileName}'`);
  }
  await directory.writeFile(fileName, content);
  urisByFileName.delete(fileName);
}

export function createPhotoFiles(network: Network): PhotoFiles {
  return {
    async importFile(sourceUri, fileName) {
      const response = await fetch(sourceUri);
      await writePhotoFile(fileName, await response.blob());
    },

    async downloadFile(url, headers, fileName) {
      const {data} = await axios.get<Blob>(url, {
        adapter: network.httpAdapter,
        headers,
        responseType: 'blob',
        validateStatus: status => status === 200,
      });
      if (!data.type.startsWith('image/')) {
        throw new Error(
          `Expected an image for ${fileName}, got '${data.type}'`,
        );
      }
      await writePhotoFile(fileName, data);
    },

    async getFileUri(fileName) {
      const file = await directory.readFile(fileName);
      // A new file is empty until its first write completes.
      if (!file?.size) {
        return null;
      }
      const uri = urisByFileName.get(fileName) ?? URL.createObjectURL(file);
      urisByFileName.set(fileName, uri);
      return uri;
    },

    async appendFileToForm(form, fieldName, fileName) {
      const file = await directory.readFile(fileName);
      if (!file) {
        throw new Error(`ENOENT: no such file '${fileName}'`);
      }
      form.append(fieldName, file);
    },

    async listFiles() {
      const files = await directory.listFiles();
      return files.map(file => ({
        fileName: file.name,
        byteCount: file.size,
        modifiedAt: file.lastModified,
      }));
    },

    async deleteFile(fileName) {
      urisByFileName.delete(fileName);
      await directory.deleteFile(fileName);
    },
  };
}
