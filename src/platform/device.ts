import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

/** Such as `en-GB` or `ar-SA`. */
export const deviceLocale = (): string => getLocales()[0].languageTag;

export function onResume(listener: () => void): void {
  AppState.addEventListener('change', (status) => status === 'active' && listener());
}

export const isInFront = (): boolean => AppState.currentState === 'active';
