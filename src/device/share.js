import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** The share sheet. */
export const share = {
  text: (message) => Share.share({ message }),

  /** `type` is a MIME type, and `contents` a string or a Uint8Array. */
  async file({ name, type, contents }) {
    // It stays in the cache, since the chosen app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType: type });
  },

  /** Streams `url` to a file and shares it, for a response that may not fit in memory. */
  async download({ name, type, url, headers }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: type });
  },
};
