import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { sizes, spacing } from '@rambla/tokens';
import { Icon, IconButton, Text, Touchable, XStack, YStack } from '@/components/ui';
import { useServices } from '@/hooks/useAppContext';
import { useCityTimeSelector } from '@/hooks/useCityTime';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { formatLongDate, formatShortDate, itineraryStrings } from '@/i18n/itinerary.strings';

const strings = itineraryStrings.editor;
const BORDER_WIDTH = 1.5;

interface DateFieldProps {
  date: string | null;
  onChange: (date: string | null) => void;
}

export function DateField({ date, onChange }: Readonly<DateFieldProps>): ReactElement {
  const { DatePicker } = useServices();
  const today = useCityTimeSelector((cityTime) => cityTime.date);
  const isCompact = useIsCompactLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = date ? formatLongDate(date) : strings.datePlaceholder;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(pickedDate: string): void {
    setIsPickerOpen(false);
    onChange(pickedDate);
  }

  return (
    <YStack gap={6}>
      <Text variant="meta" weight="bold" aria-hidden>
        {strings.date}
      </Text>
      <XStack
        paddingRight="$xs"
        borderRadius="$input"
        borderWidth={BORDER_WIDTH}
        borderColor="$outline"
        backgroundColor="$card"
      >
        <Touchable
          isCard
          accessibilityLabel={`${strings.date}: ${dateText}`}
          onPress={openPicker}
          style={styles.target}
        >
          <Icon name="event" color="accent" />
          <Text weight="medium" color={date ? 'text' : 'muted'}>
            {date && isCompact ? formatShortDate(date, today) : dateText}
          </Text>
        </Touchable>
        {date && (
          <IconButton
            icon="close"
            color="muted"
            fill={null}
            accessibilityLabel={strings.clearDate}
            onPress={() => onChange(null)}
          />
        )}
      </XStack>
      {isPickerOpen && (
        <DatePicker
          date={date ?? today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control - 2 * BORDER_WIDTH,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
