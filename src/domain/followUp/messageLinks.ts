import { dialled, isEmail } from '../people/contactDetails';
import { international } from '../people/phoneNumbers';
import type { Channel, Person } from '../records/types';

export type LinkChannel = Exclude<Channel, 'copy' | 'share'>;

export interface Message {
  subject: string;
  body: string;
}

export interface MessageLink {
  url: string;
  /** As the other app is given it. Empty when it is `missing`. */
  recipient: string;
  /** Why the link names no recipient. The other app then asks for one. */
  missing: 'phone' | 'countryCode' | 'email' | null;
}

// encodeURIComponent throws on half an emoji, which cutting a title short can leave.
const encode = (text: string): string => encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd'));

/** A link into an installed app. None is a web address, which would hand the text to a server. */
export function messageLink(
  channel: LinkChannel,
  { subject, body }: Message,
  person: Pick<Person, 'phone' | 'email'> | undefined,
  locale: string,
): MessageLink {
  const [phone, email] = [dialled(person?.phone ?? ''), person?.email ?? ''];
  switch (channel) {
    case 'whatsApp': {
      const number = phone && international(phone, locale);
      return {
        url: `whatsapp://send?${number ? `phone=${number}&` : ''}text=${encode(body)}`,
        recipient: number ? `+${number}` : '',
        missing: number ? null : phone ? 'countryCode' : 'phone',
      };
    }
    case 'sms':
      // iOS looks for `&body` and Android for a query, so this form suits both.
      return {
        url: `sms:${phone ?? ''}?&body=${encode(body)}`,
        recipient: phone ?? '',
        missing: phone ? null : 'phone',
      };
    case 'mail': {
      const address = isEmail(email) ? email.split('@').map(encode).join('@') : '';
      const query = `subject=${encode(subject.replace(/\s+/g, ' '))}&body=${encode(body.replace(/\r?\n/g, '\r\n'))}`;
      return { url: `mailto:${address}?${query}`, recipient: address && email, missing: address ? null : 'email' };
    }
  }
}
