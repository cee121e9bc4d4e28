import { FormHelperText, ToggleButton, ToggleButtonGroup } from '@mui/material';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Section } from '../../../components/Section';
import { useCityTime } from '../../../hooks/useCityTime';
import { createOverrideFields, getActiveOverride } from '../statusOverride';
import { DAY_NAMES, OVERRIDE_LABELS, type StatusOverride } from '../venueLabels';
import type { VenueValues } from './venueEditor';

export function TodaySection(): ReactElement {
  const { control, setValue } = useFormContext<VenueValues>();
  const { field, fieldState } = useController({ control, name: 'statusOverride' });
  const statusOverrideDate = useWatch({ control, name: 'statusOverrideDate' }) || undefined;
  const { date, day } = useCityTime();
  const schedule = { openingHours: [], statusOverride: field.value, statusOverrideDate };

  function changeOverride(override: StatusOverride): void {
    const overrideDate = createOverrideFields(override, date).statusOverrideDate ?? '';
    setValue('statusOverrideDate', overrideDate, { shouldDirty: true });
    field.onChange(override);
  }

  return (
    <Section
      title="Today"
      description={`For ${DAY_NAMES[day]} only. The usual hours return at midnight.`}
    >
      <ToggleButtonGroup
        aria-label="Status today"
        value={getActiveOverride(schedule, date)}
        onChange={(_, override) => changeOverride(override ?? getActiveOverride(schedule, date))}
        sx={{ alignSelf: 'flex-start' }}
      >
        {Object.entries(OVERRIDE_LABELS).map(([override, label]) => (
          <ToggleButton key={override} value={override}>
            {label}
          </ToggleButton>
        ))}
      </ToggleButtonGroup>
      {fieldState.error && <FormHelperText error>{fieldState.error.message}</FormHelperText>}
    </Section>
  );
}
