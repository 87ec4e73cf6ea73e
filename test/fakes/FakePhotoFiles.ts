import axios from 'axios';
import {fromByteArray, toByteArray} from 'base64-js';
import type {Network, PhotoFiles, StoredFile} from '../../src/types/platform';

interface PhotoFile {
  bytes: Uint8Array;
  modifiedAt: number;
}

/** An in-memory photo directory whose URIs are base64 `data:` URIs. */
export class FakePhotoFiles implements PhotoFiles {
  readonly files = new Map<string, PhotoFile>();
  isDiskFull = false;

  private readonly network: Network;

  constructor(network: Network) {
    this.network = network;
  }

  writeFile(fileName: string, bytes: Uint8Array): void {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left for fileName=${fileName}`);
    }
    if (!this.files.has(fileName)) {
      this.files.set(fileName, {bytes, modifiedAt: Date.now()});
    }
  }

  async importFile(sourceUri: string, fileName: string): Promise<void> {
    const [, base64] = sourceUri.split(';base64,');
    if (base64 === undefined) {
      throw new Error(`ENOENT: sourceUri=${sourceUri} is not a data URI`);
    }
    this.writeFile(fileName, toByteArray(base64));
  }

  async downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<void> {
    const response = await axios.get<ArrayBuffer>(url, {
      adapter: this.network.httpAdapter,
      headers,
      responseType: 'arraybuffer',
      validateStatus: status => status === 200,
    });
    const contentType = String(response.headers['content-type']);
    if (!contentType.startsWith('image/')) {
      throw new Error(`Expected an image, received ${contentType}`);
    }
    this.writeFile(fileName, new Uint8Array(response.data));
  }

  async getFileUri(fileName: string): Promise<string | null> {
    const file = this.files.get(fileName);
    return file ? `data:image/jpeg;base64,${fromByteArray(file.bytes)}` : null;
  }

  async appendFileToForm(
    form: FormData,
    fieldName: string,
    fileName: string,
  ): Promise<void> {
    const file = this.files.get(fileName);
    if (!file) {
      throw new Error(`ENOENT: no photo with fileName=${fileName}`);
    }
    const blob = new Blob([new Uint8Array(file.bytes)], {type: 'image/jpeg'});
    form.append(fieldName, blob, fileName);
  }

  async listFiles(): Promise<StoredFile[]> {
    return [...this.files].map(([fileName, {bytes, modifiedAt}]) => ({
      fileName,
      byteCount: bytes.length,
      modifiedAt,
    }));
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }
}
