import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Button, Sheet } from '@/components/ui';
import { commonStrings } from '@/i18n/common.strings';
import { useColors, useScheme } from '@/theme';
import type { DatePickerProps } from '../services.types';

function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** iOS draws its calendar inline, so it needs a sheet and a confirm button. */
function IosDatePicker({ date, onConfirm, onCancel }: Readonly<DatePickerProps>): ReactElement {
  const [selectedDate, setSelectedDate] = useState(() => parseISO(date));
  return (
    <Sheet
      isOpen
      title={commonStrings.chooseDate}
      onClose={onCancel}
      footer={
        <Button
          label={commonStrings.done}
          onPress={() => onConfirm(toCalendarDate(selectedDate))}
        />
      }
    >
      <DateTimePicker
        display="inline"
        value={selectedDate}
        accentColor={useColors().primary}
        themeVariant={useScheme()}
        onValueChange={(_event, newDate) => setSelectedDate(newDate)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** Android shows a system dialog, which the library opens again whenever a prop changes. */
function AndroidDatePicker({ date, onConfirm, onCancel }: Readonly<DatePickerProps>): ReactElement {
  const [dialog] = useState(() => (
    <DateTimePicker
      value={parseISO(date)}
      onValueChange={(_event, newDate) => onConfirm(toCalendarDate(newDate))}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
