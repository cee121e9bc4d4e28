import type { ReactElement } from 'react';
import { Icon, ListRow } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { formatThreeWordAddress, venueStrings } from '@/i18n/venue.strings';

const ZERO_WIDTH_SPACE = '\u200b';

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
      // Lets a line break between the words, instead of inside one.
      title={formattedAddress.replaceAll('.', `.${ZERO_WIDTH_SPACE}`)}
      accessibilityLabel={venueStrings.getCopyLabel(address)}
      subtitle={venueStrings.threeWordHint}
      trailing={<Icon name="content-copy" size={18} color="muted" />}
      onPress={copyAddress}
      testID="three-word-address"
    />
  );
}
