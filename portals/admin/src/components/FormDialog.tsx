import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
} from '@mui/material';
import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { toRem } from '../theme/units';

export interface FormDialogProps {
  isOpen: boolean;
  title: string;
  submitLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  isDestructive?: boolean;
  /** Whether Escape and a click on the backdrop call `onClose`. */
  isDismissible?: boolean;
  isWide?: boolean;
  error?: Error | null;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog(props: Readonly<FormDialogProps>): ReactElement {
  const { isOpen, title, submitLabel, cancelLabel = 'Cancel', isWide } = props;
  const { isBusy, isDestructive, isDismissible = true, error, onSubmit, onClose } = props;

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles events out of portals, into a form that renders this dialog.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <Dialog
      open={isOpen}
      onClose={isDismissible && !isBusy ? onClose : undefined}
      slotProps={{ paper: { sx: { maxWidth: toRem(isWide ? 600 : 444) } } }}
    >
      <Stack component="form" noValidate onSubmit={handleSubmit} sx={{ minHeight: 0 }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Stack spacing={2}>
            {props.children}
            {error && <Alert severity="error">{error.message}</Alert>}
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button onClick={onClose} disabled={isBusy}>
            {cancelLabel}
          </Button>
          <Button
            type="submit"
            variant="contained"
            color={isDestructive ? 'error' : 'primary'}
            loading={isBusy}
          >
            {submitLabel}
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
