import type { Contacts } from './types';

export const contacts: Contacts = { available: false, pick: async () => 'refused' };
