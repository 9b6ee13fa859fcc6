import { authText } from '@/i18n/auth';

export const emailFieldProps = {
  name: 'email',
  label: authText.email,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS offers saved passwords only beside a "username" field.
  textContentType: 'username',
} as const;

export const newPasswordFieldProps = {
  name: 'password',
  hint: authText.passwordHint,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;

export const codeFieldProps = {
  name: 'code',
  label: authText.code,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;

/** Keeps the keyboard open when the return key moves to the next field. */
export const nextFieldProps = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
