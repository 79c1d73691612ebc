import type { IncomingShares } from './types';

export interface MemoryShares extends IncomingShares {
  /** Waits to be read, as it does when the app is closed. */
  text: string;
  /** Arrives while the app runs. */
  send(text: string): void;
}

export function createMemoryShares(): MemoryShares {
  const listeners: (() => void)[] = [];
  const shares: MemoryShares = {
    text: '',
    read: () => shares.text,
    clear: () => void (shares.text = ''),
    onArrival: (listener) => void listeners.push(listener),
    send(text) {
      shares.text = text;
      listeners.forEach((listener) => listener());
    },
  };
  return shares;
}
