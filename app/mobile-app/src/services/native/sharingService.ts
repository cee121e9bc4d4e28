import { Share } from 'react-native';
import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharingService } from '../services.types';

/** A shared file outlives the share sheet, because the receiving app may read it later. */
function getSharedFilesDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharingService: SharingService = {
  copyText: async (text) => void (await setStringAsync(text)),
  shareText: async (message) => void (await Share.share({ message })),
  async shareJsonFile(fileName, json) {
    const file = new File(getSharedFilesDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async deleteSharedFiles() {
    const directory = getSharedFilesDirectory();
    if (directory.exists) directory.delete();
  },
};
