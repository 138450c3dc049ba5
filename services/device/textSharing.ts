import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { TextSharing } from '../ports';

export const textSharing: TextSharing = {
  // expo-sharing takes files only.
  share: async (message) => void (await Share.share({ message })),
  async shareFile(name, text) {
    // The file stays in the cache: on Android the receiving app reads it after the sheet closes.
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },
};
