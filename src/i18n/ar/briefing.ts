import { forms } from './forms';

type Forms = [string, string, string, string, string];

/** `say` is given the counted promises, and the pronoun that stands for them. */
const counted = (say: (promises: string, them: string) => string): Forms => [
  say('وعد واحد', 'ه'),
  say('وعدان', 'هما'),
  say('{{count}} وعود', 'ها'),
  say('{{count}} وعدًا', 'ها'),
  say('{{count}} وعد', 'ها'),
];

// Nothing agrees with a person's name, whose gender is not known.
export const briefing = {
  welcomeBack: 'أهلًا بعودتك.',
  start: 'ابدأ بإنجاز {{what}}، {{why}}.',
  startChasing: 'ابدأ بمتابعة {{what}}، {{why}}.',
  startChased: 'ترقّب الرد على متابعتك اليوم بشأن {{what}}، {{why}}.',
  startInGap: 'ابدأ بإنجاز {{what}} في فراغك عند {{time}}، {{why}}.',
  startWhileFree: 'وقتك متاح حتى {{time}}: ابدأ بإنجاز {{what}}، {{why}}.',
  titled: '«{{title}}»',
  withParty: { i_owe: '{{what}} ({{name}})', owed_to_me: '{{what}} مع {{name}}' },
  untitled: { i_owe: 'وعد عليك', owed_to_me: 'وعد لك' },
  why: {
    plain: 'فهو {{state}}',
    urgent: 'فهو عاجل و{{state}}',
    dueToday: 'مستحق اليوم',
    dueAt: 'مستحق عند {{time}}',
    pastItsTime: 'متأخر عن موعده ({{time}})',
  },
  clear: {
    empty: 'لا شيء مستحق اليوم.',
    finished: 'أنجزت كل وعود اليوم.',
    putOff: 'لم يبقَ شيء لليوم.',
    dayOff: 'اليوم عطلتك.',
  },
  ...forms('promises', ...counted((promises) => promises)),
  away: 'تأخّر في غيابك {{promises}}.',
  awayUrgent: 'تأخّر في غيابك {{promises}}، والعاجل منها {{urgent}}.',
  awayNothing: 'لم يتراكم شيء في غيابك.',
  someone: 'شخص واحد',
  someoneInSentence: 'شخص واحد',
  together: {
    ...forms('owed_to_me', ...counted((promises, them) => `لك عند {{name}} ${promises} حتى اليوم: تابع${them} معًا.`)),
    ...forms('i_owe', ...counted((promises, them) => `عليك تجاه {{name}} ${promises} حتى اليوم: أنجز${them} معًا.`)),
  },
  ...forms('daysOff', ...counted((promises, them) => `لديك ${promises} يحلّ موعد${them} في عطلتك.`)),
  heavyTomorrow: 'يومك غدًا مزدحم، ففيه {{promises}}.',
  gap: 'لديك فراغ من {{from}} إلى {{to}} يصلح لإنجاز {{what}}.',
  freeNow: 'وقتك متاح حتى {{to}}، فاغتنمه لإنجاز {{what}}.',
  load: 'في المجمل: {{parts}}.',
  ...forms('toDeliver', ...counted((promises) => `${promises} عليك`)),
  ...forms('toCollect', ...counted((promises) => `${promises} لك`)),
  ...forms(
    'late',
    'وعد متأخر',
    'وعدان متأخران',
    '{{count}} وعود متأخرة',
    '{{count}} وعدًا متأخرًا',
    '{{count}} وعد متأخر',
  ),
  ...forms('next', ...counted((promises, them) => `التالي: ${promises} موعد${them} {{day}}.`)),
};
