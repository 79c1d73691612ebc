export const APP_ID = 'app.promises.tracker';
export const ICLOUD_CONTAINER = `iCloud.${APP_ID}`;
export const SCHEME = 'promises';
