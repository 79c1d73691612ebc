import type { Named } from '@/domain/followUp/addressee';
import { asGerund, inUsersVoice, topicOf, type Topic } from '@/domain/followUp/topic';
import type { DraftTone, Item } from '@/domain/records/types';
import { daysBetween, type Day } from '@/domain/time/days';
import { dueDay, dueTime, type Due } from '@/domain/time/due';
import type { Words } from '../../words';
import { dayInSentence, isOtherYear } from '../dates';

/** What all the sentences of one draft share. `words` is the draft's language, which need not be the app's. */
export interface Voice {
  words: Words;
  tone: DraftTone;
  reader: Named | undefined;
  today: Day;
}

/** A promise as a draft speaks of it. */
export interface Spoken extends Pick<Topic, 'purpose' | 'contact'> {
  form: 'action' | 'thing';
  what: string;
  /** The same, to follow a preposition. */
  noun: string;
  /** The same, to stand alone in a list. */
  line: string;
}

const capitalised = (text: string): string => text.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());

/** Words of the other language cannot join a sentence, so they are quoted, and as they were typed where they can be. */
function inOtherLanguage({ text, gist, contact, purpose, namesReader }: Topic, title: string): string {
  const isReworded = namesReader || contact || purpose || /\b(him|his|hers?)\b/i.test(title);
  return isReworded ? (gist ?? text) : title;
}

export function spokenPromise({ words, tone, reader }: Voice, item: Item): Spoken {
  const { t, quote, language } = words;
  const { direction } = item;
  const you = t(`drafts.you.${tone}`);
  const topicIn = (text: string): Topic => topicOf(text, reader, language === 'ar' ? you : 'ك');
  const asWritten = topicIn(item.title);
  // A title that names its reader is in the user's own words.
  const title = asWritten.namesReader ? item.title : inUsersVoice(item.title, direction);
  const topic = title === item.title ? asWritten : topicIn(title);
  const { contact, purpose } = topic;
  const isForeign = topic.language !== language;
  const text = isForeign ? inOtherLanguage(topic, title) : topic.text;
  const isQuoted = text !== '' && (isForeign || topic.form === 'words');
  const subject = isQuoted ? t('drafts.quoted', { text: quote(text) }) : language === 'en' && text ? quote(text) : text;
  const inTouch = contact && t(`drafts.contact.${direction}.${contact}`, { you });
  const what =
    inTouch && subject
      ? t('drafts.about', { contact: inTouch, what: subject })
      : inTouch || subject || t('drafts.ourAgreement');
  const form = contact || (topic.form === 'action' && !isForeign) ? 'action' : 'thing';
  return {
    form,
    what,
    noun: form === 'action' && language === 'en' ? asGerund(what) : what,
    line: isQuoted && !contact ? quote(capitalised(text)) : capitalised(what),
    contact,
    purpose,
  };
}

/** "tomorrow at 15:00" or "on Thursday 7 January". A formal message always gives the date. */
export function spokenDue({ words, tone, today }: Voice, due: Due, lead: 'on' | 'bare'): string {
  const [day, time] = [dueDay(due), dueTime(due)];
  const date = words.date(day, { weekday: 'long', month: 'long', year: isOtherYear(day, today) });
  const isNear = tone !== 'formal' && Math.abs(daysBetween(today, day)) <= 1;
  const when = isNear ? dayInSentence(words, day, today) : lead === 'on' ? words.t('drafts.onDate', { date }) : date;
  return time ? words.t('drafts.atTime', { when, time: words.time(time) }) : when;
}
