import {FakePhotoFiles} from '../../../test/fakes/FakePhotoFiles';
import {FileDirectory} from './FileDirectory';

/** Copies the in-memory photos to disk, so that they survive a reload. */
export class PersistentPhotoFiles extends FakePhotoFiles {
  private readonly directory = new FileDirectory('photos');

  async loadFiles(): Promise<void> {
    for (const file of await this.directory.listFiles()) {
      // A reload during a file's first write leaves it empty.
      if (file.size > 0) {
        const bytes = new Uint8Array(await file.arrayBuffer());
        this.files.set(file.name, {bytes, modifiedAt: file.lastModified});
      }
    }
  }

  async importFile(sourceUri: string, fileName: string): Promise<void> {
    await super.importFile(sourceUri, fileName);
    await this.saveFile(fileName);
  }

  async downloadFile(
    url: string,
    headers: Record<string, string>,
    fileName: string,
  ): Promise<void> {
    await super.downloadFile(url, headers, fileName);
    await this.saveFile(fileName);
  }

  async deleteFile(fileName: string): Promise<void> {
    await super.deleteFile(fileName);
    await this.directory.deleteFile(fileName);
  }

  private saveFile(fileName: string): Promise<void> {
    return this.directory.writeFile(fileName, this.files.get(fileName)!.bytes);
  }
}
