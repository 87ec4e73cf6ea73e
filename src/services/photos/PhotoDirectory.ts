import type {PhotoFiles, StoredFile} from '../../types/platform';

const FILE_EXTENSION = '.jpg';

export interface PhotoFile extends StoredFile {
  photoId: string;
}

/** One membership's files. All memberships share a directory, so a name starts with `storageKey`. */
export class PhotoDirectory {
  readonly files: PhotoFiles;
  private readonly prefix: string;

  constructor(files: PhotoFiles, storageKey: string) {
    this.files = files;
    this.prefix = `${storageKey}_`;
  }

  getFileName(photoId: string): string {
    return `${this.prefix}${photoId}${FILE_EXTENSION}`;
  }

  /** Returns null if the photo has no file. */
  getFileUri(photoId: string): Promise<string | null> {
    return this.files.getFileUri(this.getFileName(photoId));
  }

  async listFiles(): Promise<PhotoFile[]> {
    const allFiles = await this.files.listFiles();
    return allFiles
      .filter(file => file.fileName.startsWith(this.prefix))
      .map(file => ({
        ...file,
        photoId: file.fileName.slice(
          this.prefix.length,
          -FILE_EXTENSION.length,
        ),
      }));
  }
}
