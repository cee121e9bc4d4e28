import { TextField } from '@mui/material';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FieldRow } from '../../components/FieldRow';
import type { OfferValues } from './offerEditor';

interface DateTimeFieldsProps {
  name: 'startsAt' | 'endsAt';
  dateLabel: string;
  timeLabel: string;
}

export function DateTimeFields(props: Readonly<DateTimeFieldsProps>): ReactElement {
  const { name, dateLabel, timeLabel } = props;
  const { field, fieldState } = useController<OfferValues, typeof name>({ name });
  return (
    <FieldRow template="3fr 2fr">
      <TextField
        type="date"
        label={dateLabel}
        value={field.value.date}
        onChange={({ target }) => field.onChange({ ...field.value, date: target.value })}
        inputRef={field.ref}
        error={fieldState.invalid}
        helperText={fieldState.error?.message}
        slotProps={{ htmlInput: { max: '2999-12-31' } }}
      />
      <TextField
        type="time"
        label={timeLabel}
        value={field.value.time}
        onChange={({ target }) => field.onChange({ ...field.value, time: target.value })}
      />
    </FieldRow>
  );
}
