export const mail = {
  title: 'Correspondent',
  message: 'Message',
  check: 'Check for new mail',
  tabs: {
    arrived: 'Arrived',
    waiting: 'Waiting on you',
    handled: 'Handled',
  },
  unlinked: {
    title: 'Connect an email account.',
    message: 'Correspondent then shows what is waiting on you, and sets the rest aside.',
  },
  empty: {
    arrived: {
      title: 'Nothing new',
      message: 'Mail from people that asks nothing of you appears here.',
    },
    waiting: {
      title: 'Nobody is waiting',
      message: 'Questions and requests stay here until you have answered them.',
    },
    handled: {
      title: 'Nothing handled yet',
      message: 'Answered mail, newsletters and auto-replies are set aside here.',
    },
  },
  notSyncing: 'This mailbox is not syncing',
  draftReply: 'Draft reply',
  markHandled: 'Mark handled',
  markWaiting: 'Needs my answer',
  moveBack: 'Move back to Waiting on you',
  moved: {
    waiting: 'Moved to Waiting on you',
    handled: 'Moved to Handled',
  },
  reason: {
    newsletter: 'Newsletter or mailing list',
    notification: 'Automatic notification',
    autoReply: 'Automatic reply',
    bounce: 'A mail of yours was not delivered',
    replied: 'You replied',
    newerMail: 'Followed by a newer mail',
    filed: 'Archived or deleted in your mailbox',
    old: 'Older than 30 days',
    byUser: 'You marked it handled',
  },
  askKeeper: 'Ask Keeper',
  thread: 'Also in this thread',
  you: 'You',
  unknownSender: 'Unknown sender',
  noSubject: 'No subject',
  headers: {
    from: 'From: {{addresses}}',
    to: 'To: {{addresses}}',
    cc: 'Cc: {{addresses}}',
    replyTo: 'Replies go to: {{addresses}}',
  },
  textKept: {
    start: 'This mail is long. The rest is in your mailbox.',
    none: "Dayward has only this mail's headers. Its text is in your mailbox.",
  },
  noNewText: 'This mail has no text of its own. What it quotes or forwards is in your mailbox.',
};
