import type { Instant } from '../../time/days';
import type { ParsedPromise } from '../types';
import type { TextReading } from '.';

const NOTHING: ParsedPromise = {
  title: '',
  person: null,
  personFound: null,
  personChoices: [],
  direction: 'i_owe',
  directionGuessed: true,
  cue: null,
  day: null,
  time: null,
  zone: null,
  otherDay: null,
  repeat: null,
  remindAt: null,
  saidInHijri: false,
  urgency: 'normal',
  language: 'en',
  note: '',
  marks: [],
};

/** The reading of no text, which lets Capture open before the grammar has been loaded. */
export const blankReading = (writtenAt: Instant): TextReading => ({
  rows: [
    {
      key: '',
      typed: '',
      sentence: '',
      start: 0,
      isPromise: true,
      joinedKeys: [],
      message: null,
      writtenAt,
      isStamped: false,
      promise: NOTHING,
      readWithout: () => NOTHING,
    },
  ],
  speakers: [],
});
