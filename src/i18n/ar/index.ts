import { ai } from './ai';
import { assistant } from './assistant';
import { backup } from './backup';
import { briefing } from './briefing';
import { calendar } from './calendar';
import { capture } from './capture';
import { common } from './common';
import { drafts } from './drafts';
import { followUp } from './followUp';
import { hijri } from './hijri';
import { integrations } from './integrations';
import { item } from './item';
import { ledger } from './ledger';
import { notes } from './notes';
import { nudges } from './nudges';
import { incomingText } from './incomingText';
import { people } from './people';
import { pro } from './pro';
import { recovery } from './recovery';
import { reminders } from './reminders';
import { repeat } from './repeat';
import { review } from './review';
import { scan } from './scan';
import { settings } from './settings';
import { sync } from './sync';
import { timeOff } from './timeOff';
import { today } from './today';
import { widgets } from './widgets';

export const ar = {
  ai,
  assistant,
  backup,
  briefing,
  calendar,
  capture,
  common,
  drafts,
  followUp,
  hijri,
  integrations,
  item,
  ledger,
  notes,
  nudges,
  incomingText,
  people,
  pro,
  recovery,
  reminders,
  repeat,
  review,
  scan,
  settings,
  sync,
  timeOff,
  today,
  widgets,
};
