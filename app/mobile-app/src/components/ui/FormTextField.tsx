import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Readonly<FormTextFieldProps<Values, Output>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
