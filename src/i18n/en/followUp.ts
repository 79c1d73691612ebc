export const followUp = {
  title: 'Follow up',
  tone: 'Tone',
  tones: { friendly: 'Friendly', firm: 'Firm', formal: 'Formal' },
  language: 'Language of the message',
  languages: { en: 'English', ar: 'العربية' },
  message: 'Message',
  restore: 'Restore the draft',
  copy: 'Copy',
  chatApp: 'Chat app',
  share: 'Share',
  channels: { whatsApp: 'WhatsApp', sms: 'Text message', mail: 'Mail' },
  copied: 'Copied',
  copyFailed: 'The message could not be copied. Select it and copy it yourself.',
  shareFailed: 'Sharing is not available here. Copy the message instead.',
  noApp: {
    whatsApp: 'WhatsApp is not on this device. Copy or share the message instead.',
    sms: 'This device cannot send text messages. Copy or share the message instead.',
    mail: 'No mail app is set up. Copy or share the message instead.',
  },
  missing: {
    phone: 'There is no phone number to send this to.',
    countryCode: 'WhatsApp needs the number with its country code, such as +966.',
    email: 'There is no email address to send this to.',
  },
  editContact: 'Edit contact details',
  chooseThere: 'Choose the recipient in the app',
  closed: 'This promise is already closed.',
  gone: 'This promise was deleted',
  draft: {
    subject: 'Following up: {{title}}',
    onDate: 'on {{date}}',
    atTime: '{{when}} at {{time}}',
    friendly: {
      greeting: 'Hi {{name}}!',
      greetingNoName: 'Hi!',
      i_owe: {
        undated: 'I haven’t forgotten about “{{title}}”. It’s on my list, and I’ll keep you posted.',
        ahead: 'A quick note on “{{title}}”: it’s due {{due}}, and I’m on it.',
        late: 'Sorry for the wait on “{{title}}”. I know it was due {{due}}, and I’ll get to it as soon as I can.',
      },
      owed_to_me: {
        undated: 'Just checking in on “{{title}}”. Any news when you have a moment? Thanks!',
        ahead: 'A friendly reminder that “{{title}}” is due {{due}}. Let me know if you need anything from me.',
        late: 'Just checking in on “{{title}}”, which was due {{due}}. Any news when you have a moment? Thanks!',
      },
    },
    firm: {
      greeting: 'Hello {{name}}.',
      greetingNoName: 'Hello.',
      i_owe: {
        undated: 'I still owe you “{{title}}”. Tell me when you need it by, and I will commit to a date.',
        ahead: 'To confirm: “{{title}}” is due {{due}}, and I will keep to that. Tell me now if anything has changed.',
        late: 'I know “{{title}}” was due {{due}}. The delay is mine. It is now my priority, and I will confirm a new date shortly.',
      },
      owed_to_me: {
        undated: 'I am still waiting on “{{title}}”. Please give me a date for it today.',
        ahead: 'I am counting on “{{title}}”, which is due {{due}}. Please confirm that it is on track.',
        late: 'I am still waiting on “{{title}}”, which was due {{due}}. Please complete it today, or give me a firm date.',
      },
    },
    formal: {
      greeting: 'Dear {{name}},',
      greetingNoName: 'Good day,',
      closing: 'Kind regards',
      i_owe: {
        undated: 'I am writing to confirm that “{{title}}” is in hand. I will inform you once it is complete.',
        ahead: 'I am writing to confirm that “{{title}}” is in hand and is due to be completed {{due}}.',
        late: 'Please accept my apologies for the delay with “{{title}}”, which was due {{due}}. I will complete it at the earliest opportunity.',
      },
      owed_to_me: {
        undated: 'I am writing to enquire about “{{title}}”. I would be grateful to know when I may expect it.',
        ahead:
          'I am writing with regard to “{{title}}”, which is due {{due}}. I would be grateful if you could confirm that this still stands.',
        late: 'I am writing with regard to “{{title}}”, which was due {{due}} and remains outstanding. I would be grateful for an update at your earliest convenience.',
      },
    },
  },
};
