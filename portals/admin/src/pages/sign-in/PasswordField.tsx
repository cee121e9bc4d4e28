import HideIcon from '@mui/icons-material/VisibilityOffOutlined';
import ShowIcon from '@mui/icons-material/VisibilityOutlined';
import { IconButton, InputAdornment } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '../../components/FormTextField';

interface PasswordFieldProps {
  label: string;
  autoComplete: 'current-password' | 'new-password';
  helperText?: string;
}

/** Edits the `password` value of the enclosing `FormProvider`. */
export function PasswordField(props: Readonly<PasswordFieldProps>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const endAdornment = (
    <InputAdornment position="end">
      <IconButton
        edge="end"
        aria-label={isVisible ? 'Hide' : 'Show'}
        onClick={() => setIsVisible(!isVisible)}
      >
        {isVisible ? <HideIcon /> : <ShowIcon />}
      </IconButton>
    </InputAdornment>
  );
  return (
    <FormTextField
      {...props}
      name="password"
      type={isVisible ? 'text' : 'password'}
      slotProps={{ input: { endAdornment } }}
    />
  );
}
