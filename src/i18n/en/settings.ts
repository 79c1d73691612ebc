export const settings = {
  display: 'Language and look',
  language: 'Language',
  languages: { system: 'Device', en: 'English', ar: 'العربية' },
  arabicDigits: 'Arabic-Indic digits',
  arabicDigitsHint: 'Shows ١٢٣ when the app is in Arabic.',
  theme: 'Theme',
  themes: { system: 'Device', light: 'Light', dark: 'Dark' },
  week: 'Working week',
  oneDay: 'Keep at least one working day.',
  workStart: 'Work starts',
  workEnd: 'Work ends',
  hoursFault: 'Work must start before it ends.',
  onTrack: 'Staying on track',
  data: 'Your data',
  connections: 'Connections',
  privacy: {
    title: 'Privacy',
    local: 'Your promises, people and notes are kept on this device. They can leave it only in these ways:',
    sync: 'Sync, once you turn it on, copies them to the storage you chose.',
    ai: 'Cloud AI, once you set it up, sends the text you ask about to your provider.',
    connections:
      'The Telegram bot, webhooks, Apple Reminders and calendar entries pass on promise details once you turn them on.',
    sharing: 'Backups, exports and follow-up messages go where you send them.',
    system: 'Your device’s own backup, dictation and app store follow its settings.',
  },
  failure: {
    elsewhere: { title: 'Already open in another tab', hint: 'Close the other tab, then restart here.' },
    newer: {
      title: 'Update the app',
      hint: 'Your data was saved by a newer version. Update the app to open it. Nothing was changed.',
    },
    unreadable: {
      title: 'Your data could not be read',
      hint: 'Nothing was changed. Check that there is free storage, then restart.',
    },
    restart: 'Restart',
  },
};
