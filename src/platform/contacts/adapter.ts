// The newer picker gives only an id, and reading that would need access to every contact on iOS too.
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import type { Contacts } from './types';

const preferred = <T extends { isPrimary?: boolean }>(entries: T[] = []): T | undefined =>
  entries.find(({ isPrimary }) => isPrimary) ?? entries[0];

export const contacts: Contacts = {
  available: true,
  async pick() {
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'refused';
    const contact = await presentContactPickerAsync();
    if (!contact) return 'cancelled';
    return { phone: preferred(contact.phoneNumbers)?.number, email: preferred(contact.emails)?.email };
  },
};
