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
};
