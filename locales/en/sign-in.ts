export const signIn = {
  errors: {
    email: 'Enter an email address such as name@example.com.',
    wrongPassword: 'The email or password is wrong.',
    emailTaken: 'This address already has an account. Sign in, or ask for a sign-in link.',
    shortPassword: 'Use at least 8 characters.',
    throttled: 'Too many attempts. Wait a few minutes and try again.',
    disabled: 'This account has been disabled.',
    noPassword: 'Enter your password.',
  },
  email: 'Email',
  password: 'Password',
  submit: 'Sign in',
  tagline: 'Your personal chief of staff',
};
