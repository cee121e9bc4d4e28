import type { ReactElement } from 'react';
import { Icon, ListRow } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { allowBreaksInThreeWordAddress } from '@/i18n/lineBreaks';
import { formatThreeWordAddress, venueStrings } from '@/i18n/venue.strings';

/** Shows a three-word address, and copies it when pressed. */
export function ThreeWordRow({ address }: Readonly<{ address: string }>): ReactElement {
  const { sharing } = useServices();
  const showToast = useToast();
  const formattedAddress = formatThreeWordAddress(address);

  function copyAddress(): void {
    sharing.copyText(formattedAddress).then(
      () => showToast({ message: venueStrings.threeWordCopied }),
      () => showToast({ message: venueStrings.copyFailed }),
    );
  }

  return (
    <ListRow
      icon="grid-4x4"
      title={allowBreaksInThreeWordAddress(formattedAddress)}
      accessibilityLabel={venueStrings.getCopyLabel(address)}
      subtitle={venueStrings.threeWordHint}
      trailing={<Icon name="content-copy" size={18} color="muted" />}
      onPress={copyAddress}
      testID="three-word-address"
    />
  );
}
