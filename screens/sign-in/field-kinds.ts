import type { TextInputProps } from 'react-native';

export const emailField: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};
export const passwordField: TextInputProps = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
};
export const newPasswordField: TextInputProps = { ...passwordField, autoComplete: 'new-password' };
export const codeField: TextInputProps = { inputMode: 'numeric', autoComplete: 'one-time-code' };
