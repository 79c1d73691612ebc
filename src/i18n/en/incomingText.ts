export const incomingText = {
  tooLong: 'That text is over {{limit}} characters, so it was not kept. Try a shorter part of it.',
  waiting_one: '{{count}} capture to confirm',
  waiting_other: '{{count}} captures to confirm',
  from: { share: 'Shared', assistant: 'From the voice assistant', bot: 'From the chat bot' },
  review: 'Review',
  showMore: 'Show more',
  discarded: 'Capture discarded',
  dictate: 'Dictate',
  stop: 'Stop listening',
  consent: {
    title: 'Send your voice to be transcribed?',
    ios: 'This device may not be able to transcribe this language by itself, so what you say may be sent to Apple.',
    android:
      'This device cannot transcribe this language by itself, so what you say would be sent to its speech service, usually Google.',
    web: 'This browser cannot transcribe this language by itself, so what you say would be sent to its maker’s speech service.',
    allow: 'Allow and dictate',
  },
  failure: {
    denied: 'Dictation needs the microphone and speech recognition. Allow them in Settings, or type instead.',
    unavailable: 'Dictation is not available here in this language. Type instead, or use the keyboard’s microphone.',
    silence: 'Nothing was heard. Tap Dictate and speak again.',
    offline: 'The speech service could not be reached. Check the connection, or type instead.',
    failed: 'Dictation stopped. Try again, or type instead.',
  },
};
