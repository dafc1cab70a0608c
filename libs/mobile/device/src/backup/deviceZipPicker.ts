import type { ZipPicker } from '@holdall/services';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { deviceFileSystem } from '../core/deviceFileSystem';

// Mail and cloud providers on Android report a ZIP under any of these MIME types.
const ANDROID_ZIP_TYPES = [types.zip, 'application/x-zip-compressed', 'application/octet-stream'];

async function copyPickedFile(uri: string, targetPath: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'export.zip' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  await deviceFileSystem.moveFile(
    decodeURIComponent(copy.localUri.replace('file://', '')),
    targetPath,
  );
}

export const deviceZipPicker: ZipPicker = {
  async pickZip(targetPath) {
    try {
      const [file] = await pick({
        type: Platform.OS === 'android' ? ANDROID_ZIP_TYPES : types.zip,
      });
      await copyPickedFile(file.uri, targetPath);
      return 'picked';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
