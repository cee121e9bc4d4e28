import { useCallback, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useBeforeUnload, useBlocker } from 'react-router';
import { useIsUploadingPhoto } from '../api/photos';
import { ConfirmDialog } from '../components/ConfirmDialog';

export function UnsavedChangesGuard(): ReactElement {
  const { isDirty } = useFormState();
  const hasUnsavedWork = useIsUploadingPhoto() || isDirty;
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isDeletion = historyAction === 'PUSH' && nextLocation.state?.isDeletion;
    return hasUnsavedWork && !isDeletion && currentLocation.pathname !== nextLocation.pathname;
  });
  useBeforeUnload(
    useCallback((event) => hasUnsavedWork && event.preventDefault(), [hasUnsavedWork]),
  );

  return (
    <ConfirmDialog
      isOpen={blocker.state === 'blocked'}
      isDestructive
      title="Leave without saving?"
      message="Your changes on this page will be lost."
      submitLabel="Discard changes"
      cancelLabel="Keep editing"
      onSubmit={() => blocker.proceed?.()}
      onClose={() => blocker.reset?.()}
    />
  );
}
