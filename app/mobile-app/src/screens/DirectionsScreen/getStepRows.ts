import { formatDistance, type Route, type RouteProgress } from '@rambla/core';
import type { IconName } from '@/components/ui';
import { directionsStrings, formatInstruction } from '@/i18n/directions.strings';
import type { Tone } from '@/theme';
import { DESTINATION_ICON, getStepIcon } from './getStepIcon';

export interface StepRow {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

/** Returns the steps that are still ahead, from the one being walked to the arrival. */
export function getStepRows(
  route: Route,
  progress: RouteProgress,
  destinationName: string,
): StepRow[] {
  const rows = route.steps.slice(progress.stepIndex).map((step, index): StepRow => ({
    id: String(step.startDistanceMeters),
    icon: getStepIcon(step),
    tone: step.kind === 'steps' ? 'reward' : 'accent',
    title: formatInstruction(step),
    subtitle: formatDistance(index === 0 ? progress.stepRemainingMeters : step.distanceMeters),
  }));
  const title = directionsStrings.getFinalInstruction(destinationName);
  return [...rows, { id: 'arrival', icon: DESTINATION_ICON, tone: 'accent', title }];
}
