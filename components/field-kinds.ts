import type { TextInputProps } from 'react-native';

/** Left exactly as it is typed. */
export const verbatimField: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};
export const urlField: TextInputProps = { ...verbatimField, inputMode: 'url' };
export const addressField: TextInputProps = { ...verbatimField, inputMode: 'email' };
export const ownAddressField: TextInputProps = { ...addressField, autoComplete: 'email' };
export const passwordField: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
};
export const newPasswordField: TextInputProps = { ...passwordField, autoComplete: 'new-password' };
export const codeField: TextInputProps = { inputMode: 'numeric', autoComplete: 'one-time-code' };
