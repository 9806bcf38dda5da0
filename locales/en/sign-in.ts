export const signIn = {
  errors: {
    email: 'Enter an email address such as name@example.com.',
    wrongPassword: 'The email or password is wrong.',
    emailTaken: 'This address already has an account. Sign in, or ask for a sign-in link.',
    shortPassword: 'Use at least 8 characters.',
    throttled: 'Too many attempts. Wait a few minutes and try again.',
    disabled: 'This account has been disabled.',
    noPassword: 'Enter your password.',
    codeFormat: 'The code has eight digits.',
    codeWrong: 'That link or code is not right. Use the newest mail.',
    codeExpired: 'That link or code has expired or was used. Ask for a new mail.',
    tooManyMails: 'Too many mails were asked for. Use the last one, or try again in an hour.',
    mailFailed: 'The mail could not be sent. Try again in a moment.',
    otherAccount: 'This link is for another account. Sign out in Settings first.',
    brokenLink: 'This link is incomplete. Type the code from the mail instead.',
  },
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  backToSignIn: 'Back to sign-in',
  stillOpening: 'Dayward is taking long to answer. We keep trying.',
  modes: {
    password: {
      title: 'Dayward',
      subtitle: 'Your personal chief of staff',
      submit: 'Sign in',
    },
    register: {
      offer: 'Create an account',
      title: 'Create your account',
      subtitle: 'Your first brief is a minute away.',
      submit: 'Create account',
    },
    link: {
      offer: 'Sign in with a link',
      title: 'No password needed',
      subtitle: "We'll email you a link and a code.",
      submit: 'Send the link',
    },
    reset: {
      offer: 'Forgot your password?',
      title: 'Reset your password',
      subtitle: "We'll email you a link and a code to choose a new one.",
      submit: 'Send the link',
    },
  },
  code: {
    title: 'Check your mail',
    sentTo: 'Open the link that we sent to {{email}}, or type its code here.',
    label: 'Code',
    submit: {
      signIn: 'Sign in',
      reset: 'Save and sign in',
      verify: 'Confirm my address',
    },
    resend: 'Send a new mail',
    resent: 'A new mail is on its way. Only its code works now.',
  },
  link: {
    open: 'Open Dayward',
    otherDevice: 'Is Dayward on another device? Type the code from the mail there.',
  },
  mail: {
    signIn: {
      subject: 'Sign in to Dayward',
      intro: 'Open this link on your phone to sign in.',
    },
    reset: {
      subject: 'Choose a new password',
      intro: 'Open this link on your phone to choose a new Dayward password.',
    },
    verify: {
      subject: 'Confirm your address',
      intro:
        'Welcome to Dayward. Open this link on your phone to confirm that this address is yours.',
    },
    orCode: 'Or type this code in the app:',
    validity:
      'It works once, for {{minutes}} minutes. If you did not ask for it, ignore this mail.',
  },
};
