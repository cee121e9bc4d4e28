import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog, IconButton } from '@/components/ui';
import { passportStrings as strings } from '@/i18n/passport.strings';

interface StartAgainButtonProps {
  /** `icon` is for a screen's header and a compact action bar. */
  variant: 'icon' | 'labelled';
  isFloating?: boolean;
  onConfirm: () => void;
}

export function StartAgainButton({
  variant,
  isFloating,
  onConfirm,
}: Readonly<StartAgainButtonProps>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const askToConfirm = (): void => setIsConfirming(true);
  return (
    <>
      {variant === 'icon' ? (
        <IconButton
          icon="replay"
          isFloating={isFloating}
          accessibilityLabel={strings.startAgain}
          onPress={askToConfirm}
        />
      ) : (
        <Button
          label={strings.startAgain}
          variant="soft"
          style={{ flex: 1 }}
          onPress={askToConfirm}
        />
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        title={strings.startAgainTitle}
        message={strings.startAgainMessage}
        confirmLabel={strings.startAgain}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
    </>
  );
}
