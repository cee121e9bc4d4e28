import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { FormDialog, type FormDialogProps } from './FormDialog';

interface ConfirmDialogProps extends Omit<FormDialogProps, 'children'> {
  message: string;
}

export function ConfirmDialog({ message, ...props }: Readonly<ConfirmDialogProps>): ReactElement {
  return (
    <FormDialog {...props}>
      <Typography color="textSecondary">{message}</Typography>
    </FormDialog>
  );
}
