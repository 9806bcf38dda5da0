export const accounts = {
  errors: {
    secretLost: "Dayward no longer has this account's credentials. Reconnect it.",
    wrongPassword: 'The server refused this user name and password.',
    appPassword:
      'This mailbox needs an app password. Create one in its security settings and enter it here.',
    noPassword:
      'This mailbox takes no password. It can only be linked by signing in with its provider.',
    tlsRequired:
      'That port offers no encryption of the chosen kind. Dayward connects only over TLS.',
    busy: 'The mail server is busy. Try again in a few minutes.',
    signInEnded: 'The provider no longer accepts this sign-in. Sign in again with this address.',
    signInDenied: 'Access was not granted, so nothing was linked.',
    providerGone: 'Signing in with this provider is no longer offered.',
    providerDown: "The provider's sign-in is not working right now. Try again later.",
    tooMany: 'You can link up to {{most}} mailboxes. Disconnect one first.',
  },
  title: 'Connected Accounts',
  syncNow: 'Sync now',
  needsConnection: 'Accounts can only be changed online.',
  status: {
    connected: 'Connected',
    expired: 'Expired',
    error: 'Error',
  },
  lastSync: 'Last sync: {{when}}',
  progress: 'Reading your mail, newest first: {{percent}}%',
  reconnect: 'Reconnect',
  addMailbox: 'Connect a mailbox',
  addMailboxDetail: 'Any provider with IMAP and SMTP',
  addCalendar: 'Connect a calendar',
  addCalendarDetail: 'CalDAV or an ICS address',
  empty: {
    title: 'Let Dayward fill itself',
    message:
      'With your mail and calendar, it knows who matters, what is waiting and what was promised.',
  },
  disconnect: {
    action: 'Disconnect',
    title: 'Disconnect this account?',
    email:
      'Dayward deletes its credentials for {{label}} and the mail it has synced. The mailbox itself, your contacts and your commitments stay.',
    calendar:
      'Dayward deletes its credentials for {{label}} and the meetings it has synced. The calendar itself and your notes stay.',
  },
  found: {
    title: 'Found in your mail',
    waiting_one: '{{count}} mail is waiting on you',
    waiting_other: '{{count}} mails are waiting on you',
    promises_one: '{{count}} promise to review',
    promises_other: '{{count}} promises to review',
    people_one: '{{count}} person to add as a contact',
    people_other: '{{count}} people to add as contacts',
  },
  connect: {
    title: 'Connect a mailbox',
    address: 'Email address',
    password: 'Mailbox password',
    appPassword: 'App password',
    appPasswordHint:
      '{{name}} does not take your usual password here. Create an app password in its security settings.',
    signInWith: 'Sign in with {{name}}',
    noSignIn:
      '{{name}} takes no password from other apps, and this Dayward server is not set up for its sign-in. Use another mailbox, or ask whoever runs the server.',
    servers: 'Server settings',
    filledIn: 'Filled in for {{name}}',
    username: 'User name',
    imap: 'Receiving (IMAP)',
    smtp: 'Sending (SMTP)',
    bothServers: 'Receiving and sending',
    host: 'Server',
    port: 'Port',
    security: 'Encryption',
    verdict: '{{server}}: {{verdict}}',
    accepted: 'The login works.',
    submit: 'Connect',
    secretNote:
      "Dayward's server keeps your credentials, encrypted, so that it can prepare your brief overnight.",
    readingNote:
      'It reads your Inbox and Sent folders, marks nothing as read, and sends only what you approve.',
  },
  invalid: {
    address: "Enter the mailbox's full address.",
    password: 'Enter the password.',
    username: 'Enter the user name.',
    host: "Enter the server's name.",
    port: '1 to 65535',
  },
  prompt: {
    both: 'Connect mail and calendar',
    email: 'Connect your mailbox',
    calendar: 'Connect your calendar',
    why: 'Your briefs will then know your day.',
  },
};
