import { useState, type ReactElement } from 'react';
import { sizes } from '@rambla/tokens';
import { Button, ConfirmDialog, IconButton } from '@/components/ui';
import { passportStrings as strings } from '@/i18n/passport.strings';

const ACTION_ICON_PROPS = { color: 'accent', fill: 'accentTonal', size: sizes.control } as const;

interface StartAgainButtonProps {
  /** `icon` is for a screen's header, and `actionIcon` for a compact action bar. */
  variant: 'icon' | 'actionIcon' | 'labelled';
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
      {variant !== 'labelled' ? (
        <IconButton
          icon="replay"
          {...(variant === 'actionIcon' && ACTION_ICON_PROPS)}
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
