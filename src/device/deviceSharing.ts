import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileViewer, ShareSheet } from '../services/sharing';
import { hasErrorCode } from './hasErrorCode';
import { getStorageUri } from './storageUris';

export const deviceShareSheet: ShareSheet = {
  shareFile: ({ path, mimeType }) => shareAsync(getStorageUri(path), { mimeType }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};

export const deviceFileViewer: FileViewer = {
  async openFile({ path, mimeType }) {
    try {
      await viewDocument({ uri: getStorageUri(path), mimeType });
      return 'opened';
    } catch (error) {
      if (hasErrorCode(error, [errorCodes.UNABLE_TO_OPEN_FILE_TYPE])) return 'unsupported';
      throw error;
    }
  },
};
