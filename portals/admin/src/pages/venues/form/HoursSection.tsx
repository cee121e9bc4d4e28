import { Divider, FormHelperText, Stack } from '@mui/material';
import { WEEK_DAYS } from '@rambla/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Section } from '../../../components/Section';
import { DayHoursRow } from './DayHoursRow';
import type { VenueValues } from './venueEditor';
import { setDayRanges } from './weeklyHoursEdits';

export function HoursSection(): ReactElement {
  const { field, fieldState } = useController<VenueValues, 'openingHours'>({
    name: 'openingHours',
  });
  const periods = field.value;
  const hasHours = periods.length > 0;

  return (
    <Section
      title="Opening hours"
      description={
        hasHours
          ? 'A closing time before the opening time runs past midnight.'
          : 'With no hours at all, the app shows “Hours unknown”.'
      }
    >
      <Stack divider={<Divider />} sx={{ my: -1 }}>
        {WEEK_DAYS.map((day) => (
          <DayHoursRow
            key={day}
            day={day}
            ranges={periods.filter((period) => period.day === day)}
            emptyLabel={hasHours ? 'Closed' : 'Not set'}
            isInvalid={fieldState.invalid}
            onChange={(ranges, days = [day]) => field.onChange(setDayRanges(periods, days, ranges))}
          />
        ))}
      </Stack>
      {fieldState.invalid && (
        <FormHelperText error>
          {fieldState.error?.message ??
            'Enter each opening and closing time as HH:mm, such as 18:30.'}
        </FormHelperText>
      )}
    </Section>
  );
}
