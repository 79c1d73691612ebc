export const recovery = {
  troubles: {
    elsewhere: { title: 'Already open in another tab', hint: 'Close the other tab, then restart here.' },
    newer: {
      title: 'Update the app',
      hint: 'Your data was saved by a newer version. Update the app to open it. Nothing was changed.',
    },
    full: { title: 'Storage is full', hint: 'Nothing was lost. Free some space on this device, then restart.' },
    damaged: {
      title: 'Your data is damaged',
      hint: 'Repair copies all that can still be read into a new file. The damaged one is kept as it is.',
    },
    unreadable: {
      title: 'Your data could not be read',
      hint: 'Nothing was changed. Check that there is free storage, then restart. If that does not help, repair: it deletes nothing.',
    },
  },
  outcomes: {
    whole: { title: 'Repaired', hint: 'Everything was recovered.' },
    partial: {
      title: 'Partly recovered',
      hint: 'Promises recovered: {{items}}. To bring back the rest, open Settings, then merge a backup or sync.',
    },
    empty: {
      title: 'No promises could be read',
      hint: 'To bring them back, open Settings, then import a backup or set up sync.',
    },
  },
  damageMet: 'Some of your data is damaged. Repair restarts the app and deletes nothing.',
  full: 'Storage is full, so nothing was saved. Free some space, then try again.',
  repair: 'Repair',
  restart: 'Restart',
};
