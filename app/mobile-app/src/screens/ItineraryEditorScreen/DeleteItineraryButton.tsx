import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { itineraryStrings } from '@/i18n/itinerary.strings';

const strings = itineraryStrings.editor;

interface DeleteItineraryButtonProps {
  name: string;
  onDelete: () => void;
}

export function DeleteItineraryButton({
  name,
  onDelete,
}: Readonly<DeleteItineraryButtonProps>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={strings.delete}
        icon="delete-outline"
        variant="destructiveGhost"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={strings.deleteTitle}
        message={strings.getDeleteMessage(name)}
        confirmLabel={strings.deleteConfirm}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
