import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontSizes, sizes } from '@rambla/tokens';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { fontFamilies, useColors, useScheme } from '@/theme';
import { XStack, YStack } from './Stack';
import { Text } from './Text';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed `TextInput` without a frame. Its parent draws the focus indicator. */
export function BareInput({ style, ...inputProps }: Readonly<BareInputProps>): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

export interface TextFieldProps extends BareInputProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: Readonly<TextFieldProps>): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? '$accent' : '$outline';
  useVoiceOverAnnouncement(errorMessage);

  return (
    <YStack gap={6}>
      <Text variant="meta" weight="bold" aria-hidden>
        {label}
      </Text>
      <XStack
        paddingLeft="$lg"
        paddingRight={trailing ? '$xs' : '$lg'}
        borderRadius="$input"
        borderWidth={1.5}
        borderColor={errorMessage ? '$closed' : validBorderColor}
        backgroundColor="$card"
      >
        <BareInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </XStack>
      {errorMessage ? (
        <Text variant="meta" color="closed" role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      ) : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: fontSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
