import { setStringAsync } from 'expo-clipboard';
import { Linking, Share } from 'react-native';
import type { Messaging } from './types';

export const messaging: Messaging = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
  open: (url) => Linking.openURL(url),
  async share(message) {
    await Share.share({ message }).catch((error: Error) => {
      // A browser reports closing its share sheet as an error.
      if (error.name !== 'AbortError') throw error;
    });
  },
};
