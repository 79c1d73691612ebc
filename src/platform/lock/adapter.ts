import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { OwnerCheck } from './types';

export const ownerCheck: OwnerCheck = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  passes: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
