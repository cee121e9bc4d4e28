import { TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldRow } from '../../components/FieldRow';
import { parseTime } from '../../components/parseTime';
import { TimeField } from '../../components/TimeField';
import type { OfferValues } from './offerEditor';

interface DateTimeFieldsProps {
  name: 'startsAt' | 'endsAt';
  dateLabel: string;
  timeLabel: string;
}

export function DateTimeFields(props: Readonly<DateTimeFieldsProps>): ReactElement {
  const { name, dateLabel, timeLabel } = props;
  const { field, fieldState } = useController<OfferValues, typeof name>({ name });
  const hasTimeError =
    fieldState.invalid && field.value.time !== '' && !parseTime(field.value.time);
  const dateError = hasTimeError ? undefined : fieldState.error;
  return (
    <FieldRow template="3fr 2fr">
      <TextField
        type="date"
        label={dateLabel}
        value={field.value.date}
        onChange={({ target }) => field.onChange({ ...field.value, date: target.value })}
        inputRef={field.ref}
        error={Boolean(dateError)}
        helperText={dateError?.message}
        slotProps={{ htmlInput: { max: '2999-12-31' } }}
      />
      <TimeField
        error={hasTimeError}
        helperText={hasTimeError && 'Use HH:mm, such as 18:30.'}
        label={timeLabel}
        value={field.value.time}
        onChange={(time) => field.onChange({ ...field.value, time })}
      />
    </FieldRow>
  );
}
