// What the system shows on the app's behalf: its name, its reasons for each permission, and its shortcuts.

const CALENDAR = {
  en: 'Promises looks at when you are busy, so that it can nudge you in a free gap. Your events stay on this device.',
  ar: 'يطّلع «وعود» على أوقات انشغالك لينبّهك في وقت فراغ. تبقى مواعيدك على هذا الجهاز.',
};
const REMINDERS = {
  en: 'Promises keeps your open promises in a list of its own in Reminders, and sees when you tick one off there.',
  ar: 'يحفظ «وعود» وعودك المفتوحة في قائمة خاصة به في التذكيرات، ويعرف متى أنجزت أحدها هناك.',
};

const en = {
  ios: {
    CFBundleDisplayName: 'Promises',
    NSCalendarsUsageDescription: CALENDAR.en,
    NSCalendarsFullAccessUsageDescription: CALENDAR.en,
    NSRemindersUsageDescription: REMINDERS.en,
    NSRemindersFullAccessUsageDescription: REMINDERS.en,
    NSContactsUsageDescription: 'Promises fills in the phone number and email of the contact you pick.',
    NSMicrophoneUsageDescription: 'Promises listens while you dictate a promise.',
    NSSpeechRecognitionUsageDescription: 'Promises turns what you dictate into text.',
    NSCameraUsageDescription: 'Promises reads a promise from the photo you take, on this device.',
    NSPhotoLibraryUsageDescription: 'Promises reads a promise from the picture you pick, on this device.',
    NSFaceIDUsageDescription: 'Promises uses Face ID to unlock your notes and your AI key.',
    NSLocalNetworkUsageDescription: 'Promises reaches a sync, AI or webhook address of yours on this network.',
  },
  android: {
    app_name: 'Promises',
    shortcut_add: 'New promise',
    shortcut_today: 'Due today',
    shortcut_owed: 'Who owes me',
    widget_counts: 'Promise counts',
    widget_promiselist_description: 'What is next, each with a done button',
    widget_promisecounts_description: 'Late and due today, with no titles or names',
  },
};

const ar: typeof en = {
  ios: {
    CFBundleDisplayName: 'وعود',
    NSCalendarsUsageDescription: CALENDAR.ar,
    NSCalendarsFullAccessUsageDescription: CALENDAR.ar,
    NSRemindersUsageDescription: REMINDERS.ar,
    NSRemindersFullAccessUsageDescription: REMINDERS.ar,
    NSContactsUsageDescription: 'يملأ «وعود» رقم الهاتف والبريد من جهة الاتصال التي تختارها.',
    NSMicrophoneUsageDescription: 'يستمع «وعود» إليك وأنت تملي وعدًا.',
    NSSpeechRecognitionUsageDescription: 'يحوّل «وعود» ما تمليه إلى نص.',
    NSCameraUsageDescription: 'يقرأ «وعود» الوعد من الصورة التي تلتقطها، على هذا الجهاز.',
    NSPhotoLibraryUsageDescription: 'يقرأ «وعود» الوعد من الصورة التي تختارها، على هذا الجهاز.',
    NSFaceIDUsageDescription: 'يستخدم «وعود» بصمة الوجه لفتح دفاترك ومفتاح الذكاء الاصطناعي.',
    NSLocalNetworkUsageDescription:
      'يتصل «وعود» بعنوان أدخلته على هذه الشبكة للمزامنة أو الذكاء الاصطناعي أو الويب هوك.',
  },
  android: {
    app_name: 'وعود',
    shortcut_add: 'وعد جديد',
    shortcut_today: 'مستحق اليوم',
    shortcut_owed: 'من وعدني',
    widget_counts: 'أعداد الوعود',
    widget_promiselist_description: 'وعودك التالية، ولكل منها زر إنجاز',
    widget_promisecounts_description: 'المتأخر والمستحق اليوم، بلا عناوين أو أسماء',
  },
};

export const SYSTEM_TEXT = { en, ar };
