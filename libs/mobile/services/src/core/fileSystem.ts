export interface ByteRange {
  offset: number;
  length: number;
}

/** Paths are absolute, ASCII and have no URI scheme. No method creates a file's parent directory. */
export interface FileSystem {
  /** Durable, private storage. The path changes when iOS updates the app; never store it. */
  getDataDirectory(): string;
  /** The system may empty it. Android shares files from this directory only. */
  getCacheDirectory(): string;
  /** Returns the URI that an image view or another service loads `path` from. */
  getFileUri(path: string): string;
  hasPath(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns the names of the direct children. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing ancestors too, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** `range` must be non-empty and inside the file. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `targetPath` must not exist: iOS rejects and Android overwrites. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist: iOS rejects and Android overwrites. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree, and accepts a missing path. */
  deletePath(path: string): Promise<void>;
}
