import { oneOf, rule, type Term } from '../grammar/terms';
import type { DayReading } from '../when/reading';
import { hijriDate } from './dates';
import { feastDay } from './feasts';

/** A day named by the Hijri calendar or by a feast. */
export const hijriDay: Term<DayReading> = rule`${oneOf(hijriDate, feastDay)}`((day) => ({ day, isHijri: true }));
