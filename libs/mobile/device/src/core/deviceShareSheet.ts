import type { ShareOutcome, ShareSheet } from '@holdall/services';
import Share, { type ShareOptions } from 'react-native-share';
import { deviceFileSystem } from './deviceFileSystem';

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const deviceShareSheet: ShareSheet = {
  shareText: (text) => openShareSheet({ message: text }),
  shareFile: (path, mimeType) =>
    openShareSheet({ url: deviceFileSystem.getFileUri(path), type: mimeType }),
};
