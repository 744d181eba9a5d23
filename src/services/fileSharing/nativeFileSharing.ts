import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from './FileSharing';

export const nativeFileSharing: FileSharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ name, mimeType, base64 }, message) {
    // The library's FileProvider exposes the cache directory, and the path becomes part of a URL.
    const path = `${CachesDirectoryPath}/${name.replace(/[^\w.-]/g, '_')}`;
    await writeFile(path, base64, 'base64');
    await Share.open({ url: `file://${path}`, type: mimeType, message, failOnCancel: false });
  },
};
