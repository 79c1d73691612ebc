import type { Language } from '../../records/types';

export type Contact = 'call' | 'reply' | 'visit' | 'meet';

/** What a promise is about, in words that can be said to its other party. */
export interface Topic {
  /**
   * An `action` follows "promised to", and a `thing` follows "about". `words` fit no sentence, so they are quoted.
   * It is `none` when the title names nothing but the reader.
   */
  form: 'action' | 'thing' | 'words' | 'none';
  text: string;
  language: Language;
  namesReader: boolean;
  /** The promise is to get in touch, which both languages can say. `text` is then what about. */
  contact?: Contact;
  /** The thing that an action hands over, for a draft in the other language. */
  gist?: string;
  /** The message itself keeps the promise, as with "Ask Sam for the ladder" or "Thank Sam". */
  purpose?: 'asks' | 'thanks';
}

export type Wording = Omit<Topic, 'language' | 'namesReader'>;

export const NO_WORDING: Wording = { form: 'none', text: '' };
