import { setStringAsync } from 'expo-clipboard';
import { Linking, Share, type ShareAction } from 'react-native';
import type { Messaging } from './types';

export const messaging: Messaging = {
  async copy(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  },
  open: (url) => Linking.openURL(url),
  share: (message) =>
    Share.share({ message }).then(
      (result?: ShareAction) => result?.action !== 'dismissedAction',
      (error: Error) => {
        // A browser reports closing its share sheet as an error.
        if (error.name !== 'AbortError') throw error;
        return false;
      },
    ),
};
