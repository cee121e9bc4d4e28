import { TextField, type TextFieldProps } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { parseTime } from './parseTime';

type TimeFieldProps = Omit<TextFieldProps, 'value' | 'onChange'> & {
  value: string;
  /** Receives `HH:mm`, or the text as typed if it is not a time. */
  onChange: (value: string) => void;
};

/** A 24-hour field, as in the app. A native time input follows the browser's language instead. */
export function TimeField({ value, onChange, ...props }: Readonly<TimeFieldProps>): ReactElement {
  const [typedText, setTypedText] = useState<string>();
  return (
    <TextField
      {...props}
      autoComplete="off"
      placeholder="HH:mm"
      value={typedText ?? value}
      onChange={({ target }) => {
        setTypedText(target.value);
        onChange(parseTime(target.value) ?? target.value.trim());
      }}
      onBlur={(event) => {
        setTypedText(undefined);
        props.onBlur?.(event);
      }}
    />
  );
}
