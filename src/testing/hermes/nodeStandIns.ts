// Takes the place of each module that only Node can load.

declare const FILES: Record<string, string>;

export const readFileSync = (path: string) => FILES[path];

export const readdirSync = (folder: string) =>
  Object.keys(FILES).flatMap((path) => (path.startsWith(`${folder}/`) ? path.slice(folder.length + 1) : []));

// Jest's `expect` asks for these two.
export const isPromise = (value) => typeof value?.then === 'function';
export const pluralize = (word: string, count: number) => `${count} ${word}(s)`;

export default undefined;
