import { MenuItem } from '@mui/material';
import { MAX_TRAIL_STOP_COUNT, TRAIL_CHECK_IN_RADIUS_METERS, TRAIL_THEMES } from '@rambla/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useMissingVenueIds } from '../../api/records';
import { FieldRow } from '../../components/FieldRow';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { getWaypointError } from '../../waypoints/describeWaypoint';
import { WaypointEditor } from '../../waypoints/WaypointEditor';
import { StopFields } from './StopFields';
import { getStopTitle, THEME_LABELS, type TrailValues } from './trailEditor';

const MISSING_VENUE_WARNING =
  'This stop’s venue is no longer listed. Unlink it or remove the stop.';

export function TrailForm(): ReactElement {
  const { control, setValue, trigger } = useFormContext<TrailValues>();
  const { append, move, remove } = useFieldArray({ control, name: 'stops' });
  const stops = useWatch({ control, name: 'stops' });
  const stopErrors = useFormState({ control, name: 'stops' }).errors.stops;
  const missingVenueIds = useMissingVenueIds(stops.map(({ venueId }) => venueId));

  const waypoints = stops.map((stop, index) => ({
    id: stop.id,
    title: getStopTitle(stop),
    position: { lat: stop.lat, lng: stop.lng },
    warning: missingVenueIds.includes(stop.venueId) ? MISSING_VENUE_WARNING : undefined,
    error: getWaypointError(stopErrors?.[index], stopErrors?.[index]?.lat),
  }));

  return (
    <WaypointEditor
      noun="stop"
      waypoints={waypoints}
      maxCount={MAX_TRAIL_STOP_COUNT}
      radiusMeters={TRAIL_CHECK_IN_RADIUS_METERS}
      listError={(stopErrors?.root ?? stopErrors)?.message}
      renderFields={(index) => <StopFields key={index} index={index} />}
      onAdd={(id, position, venue) =>
        append({ id, venueId: venue?.id ?? '', name: venue?.name ?? '', ...position, text: '' })
      }
      onMove={(index, { lat, lng }) => {
        setValue(`stops.${index}.lat`, lat, { shouldDirty: true });
        setValue(`stops.${index}.lng`, lng, { shouldDirty: true });
        void trigger(`stops.${index}.lat`);
      }}
      onReorder={move}
      onRemove={remove}
    >
      <Section title="Details">
        <FieldRow template="3fr 2fr">
          <FormTextField control={control} name="title" label="Title" />
          <FormTextField select control={control} name="theme" label="Theme">
            {TRAIL_THEMES.map((theme) => (
              <MenuItem key={theme} value={theme}>
                {THEME_LABELS[theme]}
              </MenuItem>
            ))}
          </FormTextField>
        </FieldRow>
        <FormTextField
          control={control}
          name="description"
          label="Description"
          multiline
          minRows={2}
        />
      </Section>
    </WaypointEditor>
  );
}
