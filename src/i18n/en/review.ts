export const review = {
  title: 'Weekly Review',
  thisWeek: 'This week',
  range: '{{first}} – {{last}}',
  earlier: 'The week before',
  later: 'The week after',
  slipped: 'Slipped',
  wasDue: 'Was due {{day}}',
  chart: 'Closed in the last eight weeks',
  bar: 'Week of {{day}}: {{closed}}',
  mostPostponed: 'Most postponed',
  longestWaits: 'Longest waits',
};
