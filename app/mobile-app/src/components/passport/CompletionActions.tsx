import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { passportStrings } from '@/i18n/passport.strings';
import { StartAgainButton } from './StartAgainButton';

interface CompletionActionsProps {
  onStartAgain: () => void;
  onPassportPress: () => void;
}

/** The action bar of a finished trail or hunt. */
export function CompletionActions({
  onStartAgain,
  onPassportPress,
}: Readonly<CompletionActionsProps>): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <StartAgainButton variant={isCompact ? 'actionIcon' : 'labelled'} onConfirm={onStartAgain} />
      <Button label={passportStrings.open} style={{ flex: 1 }} onPress={onPassportPress} />
    </>
  );
}
