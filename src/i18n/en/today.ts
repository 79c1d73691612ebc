export const today = {
  brief: {
    toDeliver_one: '{{count}} to deliver',
    toDeliver_other: '{{count}} to deliver',
    toCollect_one: '{{count}} to collect',
    toCollect_other: '{{count}} to collect',
    late_one: '{{count}} late',
    late_other: '{{count}} late',
    nothing: 'Nothing is due today.',
    gap: 'Your next free gap is at {{time}}.',
  },
};
