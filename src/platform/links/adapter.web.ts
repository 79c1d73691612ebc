/** Navigation reads the address bar by itself. */
export function onLink(_listener: (link: string) => void): void {}
