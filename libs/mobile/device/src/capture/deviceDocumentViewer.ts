import type { DocumentViewer } from '@holdall/services';
import { errorCodes, isErrorWithCode, viewDocument } from '@react-native-documents/viewer';
import { deviceFileSystem } from '../core/deviceFileSystem';

/** Quick Look on iOS, and another app on Android. */
export const deviceDocumentViewer: DocumentViewer = {
  async openDocument(path, mimeType) {
    try {
      await viewDocument({ uri: deviceFileSystem.getFileUri(path), mimeType });
      return 'opened';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        return 'noViewer';
      }
      throw error;
    }
  },
};
