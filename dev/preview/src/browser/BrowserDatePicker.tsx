import { useState, type ReactElement } from 'react';
import { Button, Sheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common.strings';
import type { DatePickerProps } from '@/services/services.types';
import { fontFamilies, useColors, useScheme } from '@/theme';

export function BrowserDatePicker({
  date,
  onConfirm,
  onCancel,
}: Readonly<DatePickerProps>): ReactElement {
  const [selectedDate, setSelectedDate] = useState(date);
  const colors = useColors();
  return (
    <Sheet
      isOpen
      title={commonStrings.chooseDate}
      onClose={onCancel}
      footer={
        <Button
          label={commonStrings.done}
          isDisabled={selectedDate === ''}
          onPress={() => onConfirm(selectedDate)}
        />
      }
    >
      <input
        type="date"
        aria-label="Date"
        data-testid="date-picker"
        value={selectedDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        style={{
          colorScheme: useScheme(),
          padding: 14,
          border: `1.5px solid ${colors.outline}`,
          borderRadius: 14,
          font: `15px ${fontFamilies.medium}`,
          color: colors.text,
          background: colors.card,
        }}
      />
    </Sheet>
  );
}
