import { TextField, type TextFieldProps } from '@mui/material';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'name' | 'label'> & {
  /** Defaults to the control of the enclosing `FormProvider`. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- the context and output types vary by resolver
  control?: Control<Values, any, any>;
  name: FieldPath<Values>;
  label: string;
};

export function FormTextField<Values extends FieldValues>(
  props: Readonly<FormTextFieldProps<Values>>,
): ReactElement {
  const { control, name, helperText, ...textFieldProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, ...fieldProps } = field;
  return (
    <TextField
      autoComplete="off"
      {...fieldProps}
      {...textFieldProps}
      value={value ?? ''}
      inputRef={ref}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
    />
  );
}
