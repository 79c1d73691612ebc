interface ContactCard {
  phone?: string;
  email?: string;
}

export interface Contacts {
  available: boolean;
  /** Shows the system's picker. Only the chosen contact is read. */
  pick(): Promise<ContactCard | 'cancelled' | 'refused'>;
}
