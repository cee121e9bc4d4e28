import { HUNT_ARRIVAL_RADIUS_METERS, MAX_HUNT_STEP_COUNT, type Coordinates } from '@rambla/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { getWaypointError } from '../../waypoints/describeWaypoint';
import { WaypointEditor } from '../../waypoints/WaypointEditor';
import { getStepTitle, type HuntValues, type StepValues } from './huntEditor';
import { StepFields } from './StepFields';

function createStep(id: string, { lat, lng }: Coordinates): StepValues {
  const texts = { clue: '', hint: '', question: '', choices: ['', ''] };
  return { id, targetLat: lat, targetLng: lng, ...texts, correctIndex: null };
}

export function HuntForm(): ReactElement {
  const { control, setValue, trigger } = useFormContext<HuntValues>();
  const { append, move, remove } = useFieldArray({ control, name: 'steps' });
  const steps = useWatch({ control, name: 'steps' });
  const stepErrors = useFormState({ control, name: 'steps' }).errors.steps;

  const waypoints = steps.map((step, index) => ({
    id: step.id,
    title: getStepTitle(step),
    position: { lat: step.targetLat, lng: step.targetLng },
    error: getWaypointError(stepErrors?.[index], stepErrors?.[index]?.targetLat),
  }));

  return (
    <WaypointEditor
      noun="clue"
      waypoints={waypoints}
      maxCount={MAX_HUNT_STEP_COUNT}
      radiusMeters={HUNT_ARRIVAL_RADIUS_METERS}
      listError={(stepErrors?.root ?? stepErrors)?.message}
      renderFields={(index) => <StepFields key={index} index={index} />}
      onAdd={(id, position) => append(createStep(id, position))}
      onMove={(index, { lat, lng }) => {
        setValue(`steps.${index}.targetLat`, lat, { shouldDirty: true });
        setValue(`steps.${index}.targetLng`, lng, { shouldDirty: true });
        void trigger(`steps.${index}.targetLat`);
      }}
      onReorder={move}
      onRemove={remove}
    >
      <Section title="Details">
        <FormTextField control={control} name="title" label="Title" />
      </Section>
    </WaypointEditor>
  );
}
