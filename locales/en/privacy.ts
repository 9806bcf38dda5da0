export const privacy = {
  title: 'Privacy',
  phone: {
    title: 'On this phone',
    text: "A copy of your records, so that Dayward works offline, and your session in the phone's secure storage. Neither goes into backups. Signing out erases both.",
  },
  server: {
    title: "On Dayward's server",
    text: 'Your records, brief audio, synced mail and meetings, and the text of files that you attach. Mailbox and calendar passwords are encrypted, and no app can read them back. No other user can see any of it.',
  },
  model: {
    title: 'What goes to the AI model',
    text: 'Your chats, attachments, debriefs and scenarios, the records needed to answer them or to word a draft or cue card, news items, and the sentences of mail that look like a promise. The model cannot send or change anything.',
  },
  voice: {
    title: 'Voice',
    text: "The text of each brief goes to the speech server that reads it. Dictation is done by your phone's own speech recognition; Dayward keeps no recording.",
  },
  domains: {
    title: 'Private domains',
    text: 'Mail from or to these domains never reaches the model.',
    label: 'Domain',
    invalid: 'Enter a domain such as example.org.',
    remove: '{{domain}}: remove',
  },
  export: {
    all: 'Export my data',
    allDetail: 'Everything, as a JSON file',
    busy: 'Gathering your records…',
    contacts: 'Export contacts',
    contactsDetail: 'As a vCard file',
  },
  delete: {
    title: 'Delete all data',
    warning:
      'This removes your account and everything in it, from the server and from all your devices. It cannot be undone. Your mailbox and calendar themselves are not touched.',
    prompt: 'Type {{word}} to confirm',
    confirm: 'Delete everything',
  },
  permissions: {
    faceId: 'Dayward uses Face ID to unlock the app.',
    microphone: 'Dayward uses the microphone when you dictate a message or a debrief.',
    speech: 'Dayward turns what you dictate into text.',
    photos: 'Dayward opens the photo that you choose to attach to a chat.',
  },
};
