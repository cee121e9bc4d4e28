import { useState, type ReactElement } from 'react';
import { commonStrings } from '@/i18n/common.strings';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { XStack } from './Stack';
import { BareInput, type BareInputProps } from './TextField';

interface SearchFieldProps extends Omit<BareInputProps, 'onFocus' | 'onBlur'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `soft` on a card, `card` on the background. */
  fill?: 'card' | 'soft';
}

export function SearchField({
  accessibilityLabel,
  fill = 'card',
  ...inputProps
}: Readonly<SearchFieldProps>): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <XStack
      gap="$sm"
      paddingLeft="$lg"
      paddingRight="$xs"
      borderRadius="$pill"
      borderWidth={1.5}
      borderColor={isFocused ? '$accent' : `$${fill}`}
      backgroundColor={`$${fill}`}
    >
      <Icon name="search" size={22} color="muted" />
      <BareInput
        role="searchbox"
        aria-label={accessibilityLabel}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          fill={null}
          accessibilityLabel={commonStrings.clearSearch}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </XStack>
  );
}
