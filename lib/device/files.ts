import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files } from '../services/files';

export const files: Files = {
  read: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async clear() {
    // The system keeps folders of its own here, and refuses to have some of them deleted.
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
};
