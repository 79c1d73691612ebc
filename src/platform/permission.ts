import type { PermissionResponse } from 'expo';

export type Permission = 'granted' | 'unasked' | 'refused' | 'unavailable';

/** Android reports a permission that it never asked for as denied, so only `canAskAgain` tells the two apart. */
export const permissionIn = ({ granted, canAskAgain }: PermissionResponse): Permission =>
  granted ? 'granted' : canAskAgain ? 'unasked' : 'refused';
