import fc from 'fast-check';
import { SEEDED } from '@/testing/clock';
import { personFaults } from '../people/contactDetails';
import { messageLink } from './messageLinks';

const message = { subject: 'A\nB', body: 'x & y\n?' };
const link = (channel, phone, email = null, locale = 'en-GB') =>
  messageLink(channel, message, { phone, email }, locale);

test.each(['+966 50 123-4567', '00966501234567', '\u202a+٩٦٦ (0)٥٠١٢٣٤٥٦٧\u202c'])(
  'WhatsApp gets bare digits from %s',
  (phone) => {
    expect(link('whatsApp', phone)).toEqual({
      url: 'whatsapp://send?phone=966501234567&text=x%20%26%20y%0A%3F',
      recipient: '+966501234567',
      missing: null,
    });
  },
);

test.each([
  ['050 123 4567', 'ar-SA', '+966501234567'],
  ['966501234567', 'en-SA', '+966501234567'],
  ['٠١٠٠ ١٢٣ ٤٥٦٧', 'ar-Arab-EG-u-nu-arab', '+201001234567'],
  ['07400 123456', 'en-GB', '+447400123456'],
  ['050 123 4567', 'en-US', ''],
  ['011 234 5678', 'ar-SA', ''],
  ['050 123 4567', 'ar', ''],
])('for WhatsApp, the local number %s in %s is "%s"', (phone, locale, recipient) => {
  expect(link('whatsApp', phone, null, locale).recipient).toBe(recipient);
});

test('a link with no usable recipient says what is missing', () => {
  expect(link('whatsApp', '050 123 4567').missing).toBe('countryCode');
  expect(link('sms', '050 123 4567').url).toMatch(/^sms:0501234567\?/);
  expect(link('sms', '1&body=other')).toMatchObject({ url: 'sms:?&body=x%20%26%20y%0A%3F', missing: 'phone' });
  expect(messageLink('mail', message, undefined, 'en').missing).toBe('email');
});

test('an address or subject cannot add a mail header', () => {
  expect(link('mail', null, 'sam?bcc=x@example.com').url).toBe(
    'mailto:sam%3Fbcc%3Dx@example.com?subject=A%20B&body=x%20%26%20y%0D%0A%3F',
  );
});

test('any text arrives as it was written', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (body) => {
      const { url } = messageLink('whatsApp', { subject: '', body }, undefined, 'en');
      expect([...new URL(url).searchParams]).toEqual([['text', body]]);
    }),
    SEEDED,
  );
  expect(messageLink('sms', { subject: '', body: '😀\ud83d' }, undefined, 'en').url).toBe(
    'sms:?&body=%F0%9F%98%80%EF%BF%BD',
  );
});

test('a person needs a name, and any phone or email must be usable', () => {
  const faults = (name, phone, email) =>
    personFaults({ names: [name], phones: [phone], emails: [email] }).map(({ fault }) => fault);
  expect(faults('Sam', ' ', ' sam@example.com ')).toEqual([]);
  expect(faults(' ', 'call me', 'a@b.c, d@e.f')).toEqual(['nameMissing', 'phoneInvalid', 'emailInvalid']);
  expect(faults('x'.repeat(81), '', '')).toEqual(['nameTooLong']);
});
