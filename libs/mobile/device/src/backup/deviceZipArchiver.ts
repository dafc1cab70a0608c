import type { ZipArchiver } from '@holdall/services';
import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

export const deviceZipArchiver: ZipArchiver = {
  async createZip(sourceDirectory, zipPath) {
    // Most of an archive is JPEG and PDF data, which a higher level does not shrink.
    await zip(sourceDirectory, zipPath, { compressionLevel: BEST_SPEED });
  },
  listEntries: (zipPath) => listContents(zipPath),
  async extractZip(zipPath, targetDirectory) {
    await unzip(zipPath, targetDirectory);
  },
};
