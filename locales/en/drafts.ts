export const drafts = {
  needsConnection: 'Go online to prepare a draft.',
  errors: {
    decided: 'This draft has already been approved or rejected.',
    changed:
      'This draft changed after you saw it, so it was not sent. Read it again, then approve.',
    senderChanged:
      'This draft would now leave from {{address}}, so it was not sent. Approve again if that is right.',
    noRecipient: "Add the recipient's email address first.",
    badAddress: '“{{address}}” is not an email address.',
    tooManyCc: 'A draft can have up to {{most}} addresses in Cc.',
    empty: 'Write the message first.',
    notApproved: 'Only an approved draft can be sent.',
    unverified:
      'To send, connect your mailbox, or confirm your address by signing in once with an emailed link.',
    dailyCap:
      'Dayward sends up to {{most}} mails a day for you. Connect your mailbox, or approve this tomorrow.',
    private: 'This mail involves a domain that you keep away from the assistant.',
    maybeSent:
      'This mail may have been sent: the mail server never confirmed it. Check with the recipient before you retry.',
    interrupted: 'Sending was interrupted before it began. Nothing was sent.',
    login: 'Your mailbox refused the login. Reconnect it in Connected Accounts, then retry.',
    unreachable: 'No secure connection to the mail server could be made. Nothing was sent.',
    deferred:
      "The mail server can't take this mail right now. Nothing was sent. Retry in a few minutes.",
    recipientRefused: 'The mail server refused the recipient. Check the address, then retry.',
    refused: 'The mail server refused this mail. Nothing was sent.',
  },
  template: {
    subject: 'Checking in',
    formal: {
      greeting: 'Hello {{name}},',
      closing: 'Kind regards,',
      reply: 'Thank you for your message.',
      reminder: 'I am following up on “{{topic}}”. Could you let me know where it stands?',
      update: 'A brief update on “{{topic}}”: it is still on my list. Thank you for your patience.',
      followup: 'I am following up on “{{topic}}”. I would be glad to hear your thoughts.',
      reconnect: 'I hope you are well. Would you have time to catch up in the coming weeks?',
    },
    informal: {
      greeting: 'Hi {{name}},',
      closing: 'Best,',
      reply: 'Thanks for your message.',
      reminder: 'Just checking in on “{{topic}}”. Could you let me know where it stands?',
      update: "A quick update on “{{topic}}”: it's still on my list. Thanks for bearing with me.",
      followup: "Following up on “{{topic}}”. I'd love to hear your thoughts.",
      reconnect: 'I hope all is well. Do you have time to catch up in the next few weeks?',
    },
  },
};
