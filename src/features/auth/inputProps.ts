/** Keyboards and autofill hints. React Native maps `autoComplete` to iOS content types. */
import type { TextInputProps } from 'react-native';

export const emailInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  keyboardType: 'email-address',
  // The iOS keychain pairs a password with a `username` field, not with an e-mail field.
  textContentType: 'username',
} satisfies TextInputProps;

/** Makes the return key call `focusNextField` without closing the keyboard. */
export function getNextFieldProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
