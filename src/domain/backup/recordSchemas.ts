import { z } from 'zod';
import { timeOffSchema, workEndSchema } from '../time/workingTimeSchemas';
import type { Lineage } from '../merge/revision';
import { LIMITS } from '../records/limits';
import { NOTE_KINDS, PAPERS } from '../notes/records';
import type { RecordKind, Records } from '../records/kinds';
import { CHANNELS, DIRECTIONS, DRAFT_TONES, LANGUAGES, SOURCES, STATUSES, URGENCIES } from '../records/types';
import type { Settings } from '../records/settings';
import { languageOf } from '../common/text';
import { turnSchema } from '../repeats/schema';
import { clockTime, count, due, id, instant, problem, requiredText, withDefault, writtenTime } from './fieldSchemas';
import { dueFrom } from './isoText';

// How records are spelled in files, both backups and sync.

/** A record as a file holds it: with the time of its last change, but not the device that made it. */
export type Filed<K extends RecordKind> = Omit<Records[K], 'updatedBy'> & {
  id: string;
  updatedAt: number;
  lineage?: Lineage;
};

const optionalText = withDefault(z.string(), null);
const optionalInstant = withDefault(instant, null);
const textList = withDefault(z.array(z.string()), []);

const item = z
  .object({
    id,
    title: requiredText(LIMITS.titleLength),
    personId: optionalText,
    direction: z.enum(DIRECTIONS),
    dueAt: writtenTime.nullish(),
    hasTime: z.boolean().nullish(),
    urgency: withDefault(z.enum(URGENCIES), 'normal'),
    status: withDefault(z.enum(STATUSES), 'open'),
    createdAt: instant,
    completedAt: optionalInstant,
    cancelledAt: optionalInstant,
    updatedAt: optionalInstant,
    postponeCount: withDefault(count, 0),
    source: withDefault(z.enum(SOURCES), 'typed'),
    language: z.enum(LANGUAGES).nullish(),
    note: withDefault(z.string(), ''),
    typedText: withDefault(z.string(), ''),
    remindAt: optionalInstant,
    turn: withDefault(turnSchema, null),
    revisitedAt: optionalInstant,
  })
  .transform(({ hasTime: timed, ...fields }) => {
    const { dueAt, status, completedAt, cancelledAt } = fields;
    const updatedAt = fields.updatedAt ?? completedAt ?? fields.createdAt;
    return Object.assign(fields, {
      dueAt: dueAt ? dueFrom(dueAt, timed) : null,
      completedAt: status === 'done' ? completedAt : null,
      cancelledAt: status === 'cancelled' ? (cancelledAt ?? completedAt ?? updatedAt) : null,
      updatedAt,
      language: fields.language ?? languageOf(fields.title),
    });
  });

const person = z
  .object({
    id,
    name: requiredText(LIMITS.nameLength),
    phone: optionalText,
    email: optionalText,
    aliases: textList,
    otherPhones: textList,
    otherEmails: textList,
    createdAt: withDefault(instant, 0),
    updatedAt: optionalInstant,
  })
  .transform((fields) => ({ ...fields, updatedAt: fields.updatedAt ?? fields.createdAt }));

const postponement = z
  .object({ id, itemId: id, fromDueAt: withDefault(due, null), toDueAt: due, at: instant, updatedAt: optionalInstant })
  .transform((fields) => ({ ...fields, updatedAt: fields.updatedAt ?? fields.at }));

const followUp = z
  .object({
    id,
    itemId: id,
    at: instant,
    tone: z.enum(DRAFT_TONES),
    language: z.enum(LANGUAGES),
    channel: z.enum(CHANNELS),
    dueAt: withDefault(due, null),
    noAnswerAt: withDefault(instant, null),
    updatedAt: optionalInstant,
  })
  .transform((fields) => ({ ...fields, updatedAt: fields.updatedAt ?? fields.at }));

const pastState = z
  .object({
    id,
    itemId: id,
    at: instant,
    dueAt: withDefault(due, null),
    status: z.enum(STATUSES),
    closedAt: optionalInstant,
    updatedAt: optionalInstant,
  })
  .transform((fields) => ({ ...fields, updatedAt: fields.updatedAt ?? fields.at }));

const folder = z.object({ id, name: z.string(), parentId: optionalText, updatedAt: withDefault(instant, 0) });

const note = z
  .object({
    id,
    folderId: optionalText,
    kind: withDefault(z.enum(NOTE_KINDS), 'notebook'),
    paper: withDefault(z.enum(PAPERS), null),
    title: withDefault(z.string(), ''),
    pageCount: count.nullish(),
    strokesJson: z.array(z.string()).nullish(),
    pdfPath: optionalText,
    updatedAt: withDefault(instant, 0),
  })
  .transform(({ pageCount, strokesJson, ...fields }) => ({
    ...fields,
    pageCount: pageCount || strokesJson?.length || 1,
    strokesJson: strokesJson ?? [],
  }));

export const pdfBase64 = z
  .string()
  .max(Math.ceil(LIMITS.pdfBytes / 3) * 4, problem('pdfTooLarge'))
  .refine((text) => text.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(text), problem('invalid'));

const SETTING_VALUES: { [Name in keyof Settings]: z.ZodType<Settings[Name]> } = {
  workingDays: z
    .array(z.int().min(0).max(6))
    .min(1, problem('missing'))
    .transform((days) => [...new Set(days)].sort()),
  workStart: clockTime,
  workEnd: workEndSchema,
  timeOff: timeOffSchema,
  morningBriefAt: clockTime,
  morningBriefEnabled: z.boolean(),
  earlyNudges: z.boolean(),
  uiLanguage: z.enum(LANGUAGES).nullable(),
  arabicDigits: z.boolean(),
  showHijri: z.boolean(),
  ownNames: z.array(requiredText(LIMITS.nameLength)),
};

export const SETTING_NAMES = Object.keys(SETTING_VALUES) as (keyof Settings)[];

export const settingValue = (name: keyof Settings): z.ZodType<Settings[keyof Settings]> => SETTING_VALUES[name];

const setting = z.union(
  SETTING_NAMES.map((name) => z.object({ id: z.literal(name), value: settingValue(name), updatedAt: instant })),
);

export const RECORD_SCHEMAS: { [K in RecordKind]: z.ZodType<Filed<K>> } = {
  item,
  person,
  postponement,
  followUp,
  pastState,
  setting,
  folder,
  note,
  pdf: z.object({ id, base64: pdfBase64, updatedAt: instant }),
};
