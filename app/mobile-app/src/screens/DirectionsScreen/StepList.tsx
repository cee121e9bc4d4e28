import { memo, type ReactElement } from 'react';
import { formatDistance, type Route, type RouteProgress, type RouteStep } from '@rambla/core';
import { ListRow, RowGroup, SectionHeading, YStack } from '@/components/ui';
import { directionsStrings, formatInstruction } from '@/i18n/directions.strings';
import { DESTINATION_ICON, getStepIcon } from './getStepIcon';

interface StepRowProps {
  step: RouteStep;
  distance: string;
}

/** Memoised, because a position fix changes only the first row. */
const StepRow = memo(function StepRow({ step, distance }: Readonly<StepRowProps>): ReactElement {
  return (
    <ListRow
      icon={getStepIcon(step)}
      tone={step.kind === 'steps' ? 'reward' : 'accent'}
      title={formatInstruction(step)}
      subtitle={distance}
    />
  );
});

interface StepListProps {
  route: Route;
  progress: RouteProgress;
  destinationName: string;
}

/** Lists the steps that are still ahead, starting with the one being walked. */
export function StepList({
  route,
  progress,
  destinationName,
}: Readonly<StepListProps>): ReactElement {
  return (
    <YStack gap="$md" marginTop="$xs" testID="step-list">
      <SectionHeading title={directionsStrings.stepsHeading} />
      <RowGroup>
        {route.steps.slice(progress.stepIndex).map((step, index) => (
          <StepRow
            key={step.startDistanceMeters}
            step={step}
            distance={formatDistance(
              index === 0 ? progress.stepRemainingMeters : step.distanceMeters,
            )}
          />
        ))}
        <ListRow
          icon={DESTINATION_ICON}
          title={directionsStrings.getFinalInstruction(destinationName)}
        />
      </RowGroup>
    </YStack>
  );
}
