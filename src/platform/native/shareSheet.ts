import Share from 'react-native-share';
import type { ShareSheet } from '../types';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    // On Android, success is also false when the receiving app sets no result.
    const { success } = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
