export const reminders = {
  title: 'Apple Reminders',
  listName: 'Promises',
  iosOnly: 'Apple Reminders sync works on iPhone and iPad only.',
  sync: 'Sync with Reminders',
  syncHint: 'Open promises appear in a list named Promises.',
  about:
    'Tick a promise off in either app and it is done in both. Titles and dates go one way, from here to Reminders. If Reminders uses iCloud, the list goes there too. Turning this off leaves the list as it is.',
  needsPro: 'Paused until Pro is back. Nothing was deleted.',
  noAccess: 'Promises is not allowed to use Reminders.',
  openSettings: 'Open Settings',
  failed: 'The list could not be brought up to date. Nothing is lost.',
};
