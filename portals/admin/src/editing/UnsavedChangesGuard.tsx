import { useCallback, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useBeforeUnload, useBlocker } from 'react-router';
import { ConfirmDialog } from '../components/ConfirmDialog';

export function UnsavedChangesGuard(): ReactElement {
  const { isDirty } = useFormState();
  const blocker = useBlocker(({ currentLocation, nextLocation, historyAction }) => {
    const isDeletion = historyAction === 'PUSH' && nextLocation.state?.isDeletion;
    return isDirty && !isDeletion && currentLocation.pathname !== nextLocation.pathname;
  });
  useBeforeUnload(useCallback((event) => isDirty && event.preventDefault(), [isDirty]));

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
