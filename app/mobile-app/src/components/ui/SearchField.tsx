import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@rambla/tokens';
import { commonStrings } from '@/i18n/common.strings';
import { useColors } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareInput, type BareInputProps } from './TextField';

interface SearchFieldProps extends Omit<BareInputProps, 'onFocus' | 'onBlur'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `soft` on a card, `card` on the background. */
  fill?: 'card' | 'soft';
}

const ClearButton = memo(function ClearButton({
  onChangeText,
}: Readonly<Pick<SearchFieldProps, 'onChangeText'>>): ReactElement {
  return (
    <IconButton
      icon="close"
      color="muted"
      fill={null}
      accessibilityLabel={commonStrings.clearSearch}
      onPress={() => onChangeText('')}
    />
  );
});

export function SearchField({
  accessibilityLabel,
  fill = 'card',
  ...inputProps
}: Readonly<SearchFieldProps>): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors[fill], borderColor: colors[isFocused ? 'accent' : fill] },
      ]}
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
      {inputProps.value !== '' && <ClearButton onChangeText={inputProps.onChangeText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
});
