import { comingFeasts, type FeastName } from '../hijri/feasts';
import { addDays, type Day } from './days';
import type { TimeOff } from './workingTime';

const DAYS_OF_NOTICE = 7;
const RAMADAN_HOURS = { workStart: '10:00', workEnd: '15:00' };

/** Where both feasts are public holidays. */
const REGIONS =
  'AE AF AL AZ BD BF BH BN DJ DZ EG EH GM GN ID IQ IR JO KG KM KW LB LY MA ML MR MV MY NE NG OM PK PS QA SA SD SL SN SO SY TD TJ TM TN TR UZ XK YE';

/** `locale` is a language tag, such as `en-SA`. */
export const keepsFeasts = (language: string, locale: string): boolean =>
  language === 'ar' ||
  /^ar\b/.test(locale) ||
  locale.split(/[-_]/).some((part, index) => index > 0 && REGIONS.split(' ').includes(part));

export interface FeastOffer {
  name: FeastName;
  period: TimeOff;
}

/** Each feast that is under way or next, as it is usually taken: shorter hours in Ramadan, and al-Adha from the day of Arafah. */
export const feastPeriods = (today: Day): FeastOffer[] =>
  comingFeasts(today).map(({ name, from, to }) => ({
    name,
    period:
      name === 'ramadan'
        ? { from, to, hours: RAMADAN_HOURS }
        : { from: name === 'adha' ? addDays(from, -1) : from, to },
  }));

/** The feast that starts within a week, unless it is provided for, or is the one that started on `answered`. */
export function feastToOffer(today: Day, timeOff: readonly TimeOff[], answered: Day | null): FeastOffer | undefined {
  const isProvidedFor = ({ from, to, hours }: TimeOff): boolean =>
    timeOff.some((set) => set.from <= to && set.to >= from && !set.hours === !hours);
  return feastPeriods(today).find(
    ({ period }) =>
      period.from >= today &&
      period.from <= addDays(today, DAYS_OF_NOTICE) &&
      period.from !== answered &&
      !isProvidedFor(period),
  );
}
