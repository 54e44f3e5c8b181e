import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** The file stays in the cache: on Android, the receiving app can read it after the sheet closes. */
async function shareFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export const sharing = {
  shareText: (message) => Share.share({ message }),
  shareFile,
};
