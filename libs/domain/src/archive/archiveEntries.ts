import { BackupError } from './backupError';

/** A JSON document is parsed in memory. 10,000 typical cards take about 20 MB. */
const MAX_ENTRY_BYTES = 200_000_000;
const MAX_EXTRACTED_BYTES = 16_000_000_000;
const MAX_ENTRY_COUNT = 200_000;

/** "/etc/hosts", "a/../b", "a\b" */
const UNSAFE_PATH = /^\/|(^|\/)\.\.(\/|$)|\\/;

export interface ZipEntry {
  path: string;
  /** The uncompressed size in bytes. */
  size: number;
}

/** Checks a new ZIP: when storage runs low, the system deletes staged files from the cache. */
export function assertCompleteZip(entries: ZipEntry[], expectedEntries: ZipEntry[]): void {
  const sizesByPath = new Map(entries.map(({ path, size }) => [path, size]));
  for (const { path, size } of expectedEntries) {
    if (sizesByPath.get(path) !== size) {
      throw new BackupError(
        'diskFull',
        `ZIP entry "${path}" has size ${sizesByPath.get(path)}; expected ${size}`,
      );
    }
  }
}

/** Checks the directory of an untrusted ZIP, before anything is extracted. */
export function assertValidZipEntries(entries: ZipEntry[]): void {
  if (!entries.some(({ path }) => path === 'manifest.json')) {
    throw new BackupError('notAnArchive', 'The ZIP has no manifest.json');
  }
  if (entries.some(({ path }) => UNSAFE_PATH.test(path))) {
    throw new BackupError('damaged', 'A ZIP entry has a path outside the target directory');
  }
  const totalBytes = entries.reduce((sum, { size }) => sum + size, 0);
  if (
    entries.length > MAX_ENTRY_COUNT ||
    totalBytes > MAX_EXTRACTED_BYTES ||
    entries.some(({ size }) => size > MAX_ENTRY_BYTES)
  ) {
    throw new BackupError(
      'tooLarge',
      `The ZIP exceeds a size limit: ${entries.length} entries, ${totalBytes} bytes`,
    );
  }
}
