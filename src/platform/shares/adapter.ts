import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import type { IncomingShares } from './types';

// The library's resolving calls would fetch a shared link, so only the raw values are read.
export const incomingShares: IncomingShares | null = {
  read() {
    const texts = getSharedPayloads().filter(({ shareType }) => shareType === 'text' || shareType === 'url');
    return [...new Set(texts.map(({ value }) => value))].join('\n');
  },
  clear: clearSharedPayloads,
  onArrival(listener) {
    Linking.addEventListener('url', ({ url }) => url.includes('://expo-sharing') && listener());
  },
};
