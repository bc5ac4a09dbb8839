import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ExportFiles, ShareSheet } from '@/core/platform/sharing';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const exportFiles: ExportFiles = {
  createFile(fileName) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      uri: file.uri,
      appendBytes: (bytes) => handle.writeBytes(bytes),
      close: () => handle.close(),
    };
  },
  deleteAllFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
