function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

/** A directory of the origin private file system, which is the device's disk in the preview. */
export class FileDirectory {
  private readonly handle: Promise<FileSystemDirectoryHandle>;

  constructor(directoryName: string) {
    this.handle = navigator.storage
      .getDirectory()
      .then(root => root.getDirectoryHandle(directoryName, {create: true}));
  }

  /** Returns null if `fileName` does not exist. */
  async readFile(fileName: string): Promise<File | null> {
    const directory = await this.handle;
    return directory
      .getFileHandle(fileName)
      .then(file => file.getFile())
      .catch(ignoreMissingFile);
  }

  /** Replaces the content of `fileName` atomically. */
  async writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
    const directory = await this.handle;
    const file = await directory.getFileHandle(fileName, {create: true});
    const stream = await file.createWritable();
    await stream.write(new Uint8Array(bytes));
    await stream.close();
  }

  async deleteFile(fileName: string): Promise<void> {
    const directory = await this.handle;
    await directory.removeEntry(fileName).catch(ignoreMissingFile);
  }

  async listFiles(): Promise<File[]> {
    const directory = await this.handle;
    const files: File[] = [];
    for await (const fileName of directory.keys()) {
      const file = await this.readFile(fileName);
      if (file) {
        files.push(file);
      }
    }
    return files;
  }
}
