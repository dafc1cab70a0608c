import type { ZipPicker } from '@holdall/services';
import { pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { isPickerCancellation, transferDocument } from '../capture/deviceFilePicker';
import { deviceFileSystem } from '../core/deviceFileSystem';

// Mail and cloud providers on Android report a ZIP under any of these MIME types.
const ANDROID_ZIP_TYPES = [types.zip, 'application/x-zip-compressed', 'application/octet-stream'];

export const deviceZipPicker: ZipPicker = {
  async pickZip(targetPath) {
    try {
      const [file] = await pick({
        type: Platform.OS === 'android' ? ANDROID_ZIP_TYPES : types.zip,
      });
      await transferDocument(deviceFileSystem, file.uri, targetPath);
      return 'picked';
    } catch (error) {
      if (isPickerCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
