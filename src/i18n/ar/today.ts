import { forms } from './forms';

const promisesThatAre = (side: string): [string, string, string, string, string] => [
  `وعد ${side}`,
  `وعدان ${side}`,
  `{{count}} وعود ${side}`,
  `{{count}} وعدًا ${side}`,
  `{{count}} وعد ${side}`,
];

export const today = {
  brief: {
    ...forms('toDeliver', ...promisesThatAre('عليك')),
    ...forms('toCollect', ...promisesThatAre('لك')),
    ...forms(
      'late',
      'وعد متأخر',
      'وعدان متأخران',
      '{{count}} وعود متأخرة',
      '{{count}} وعدًا متأخرًا',
      '{{count}} وعد متأخر',
    ),
    nothing: 'لا شيء مستحق اليوم.',
    gap: 'أقرب وقت فراغ عند {{time}}.',
  },
};
