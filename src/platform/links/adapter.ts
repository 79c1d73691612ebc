import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/**
 * Hears each link once, beginning with one that came before any JavaScript ran. The system keeps the last link across
 * a restart of the JavaScript, so each is cleared as it is taken.
 */
export function onLink(listener: (link: string) => void): void {
  const take = (link: string | null): void => {
    clearInitialURL();
    if (link) listener(link);
  };
  addEventListener('url', ({ url }) => take(url));
  take(getLinkingURL());
}
