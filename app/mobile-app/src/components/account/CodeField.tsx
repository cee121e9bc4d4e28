import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '@rambla/core';
import { fontSizes, sizes, spacing } from '@rambla/tokens';
import { TextField, type TextFieldProps } from '@/components/ui';
import { signInStrings } from '@/i18n/account.strings';
import { fontFamilies } from '@/theme';

interface CodeFieldProps extends Omit<TextFieldProps, 'label'> {
  onChangeText: (digits: string) => void;
}

/** Has no `maxLength`, which would cut a pasted "1234 5678" before its space is removed. */
export function CodeField({ onChangeText, ...fieldProps }: Readonly<CodeFieldProps>): ReactElement {
  return (
    <TextField
      label={signInStrings.code}
      placeholder={'–'.repeat(SIGN_IN_CODE_LENGTH)}
      inputMode="numeric"
      autoComplete="one-time-code"
      maxFontSizeMultiplier={1.2}
      style={styles.input}
      onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.row,
    fontFamily: fontFamilies.bold,
    fontSize: fontSizes.heading,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
