import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField, IconButton, type TextFieldProps } from '@/components/ui';
import { signInStrings } from '@/i18n/account.strings';

interface PasswordFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: Readonly<PasswordFieldProps<Values, Output>>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'visibility-off' : 'visibility'}
          color="muted"
          fill={null}
          accessibilityLabel={isVisible ? signInStrings.hidePassword : signInStrings.showPassword}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
