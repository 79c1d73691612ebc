import { AppState } from 'react-native';

/** Tells how long the app was in the background, each time it comes back. */
export function onReturn(listener: (awayMs: number) => void): void {
  let leftAt: number | null = null;
  AppState.addEventListener('change', (status) => {
    if (status === 'background') leftAt ??= Date.now();
    if (status !== 'active' || leftAt === null) return;
    listener(Date.now() - leftAt);
    leftAt = null;
  });
}
