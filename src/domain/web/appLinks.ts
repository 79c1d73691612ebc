/** The link that opens a route's path, such as `today`, from outside the app. */
export const appLink = (path: string): string => `promises://${path}`;

export const pathOfLink = (link: string): string => link.replace(appLink(''), '');

export const itemPath = (id: string): string => `item/${encodeURIComponent(id)}`;
