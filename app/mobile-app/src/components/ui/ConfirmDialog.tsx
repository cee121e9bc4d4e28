import type { ReactElement } from 'react';
import { commonStrings } from '@/i18n/common.strings';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = commonStrings.cancel,
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
}: Readonly<ConfirmDialogProps>): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      testID="confirm-dialog"
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'solid'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="ghost" onPress={onCancel} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
