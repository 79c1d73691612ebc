import { addressOf } from '@/domain/followUp/addressee';
import type { Message } from '@/domain/followUp/messageLinks';
import type { Chronicle } from '@/domain/followUp/chronicle';
import { dayOf, type Instant } from '@/domain/time/days';
import { spokenPromise, type Voice } from './phrases';
import { aboutSeveral } from './several';
import { aboutOne, saysThanks } from './single';

function contentOf(voice: Voice, chronicles: readonly Chronicle[], now: Instant): Message {
  const { t } = voice.words;
  const [chronicle] = chronicles;
  if (!chronicle || chronicles.length > 1)
    return { subject: t('drafts.subjectAlone'), body: aboutSeveral(voice, chronicles, now) };
  const spoken = spokenPromise(voice, chronicle.item);
  return {
    subject: saysThanks(chronicle, spoken) ? t('drafts.thanksSubject') : t('drafts.subject', { what: spoken.noun }),
    body: aboutOne(voice, chronicle, spoken, now),
  };
}

/** A message to one person about one promise of theirs, or several. */
export function draftMessage(manner: Omit<Voice, 'today'>, chronicles: readonly Chronicle[], now: Instant): Message {
  const { words, tone, reader } = manner;
  const { subject, body } = contentOf({ ...manner, today: dayOf(now) }, chronicles, now);
  const name = reader && addressOf(reader, words.language, tone);
  const greeting = name
    ? words.t(`drafts.${tone}.greeting`, { name: words.quote(name) })
    : words.t(`drafts.${tone}.greetingNoName`);
  return {
    subject,
    body: tone === 'formal' ? [greeting, body, words.t('drafts.formal.closing')].join('\n\n') : `${greeting} ${body}`,
  };
}
