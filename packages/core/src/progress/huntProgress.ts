import type { Hunt, HuntStep } from '../content';
import type { Coordinates } from '../geo';
import {
  createAttempt,
  recordCompletion,
  sortByOrder,
  summarizeAttempt,
  type ProgressSummary,
} from './attempt';
import type { HuntProgress } from './progress.schema';

export interface HuntSummary extends ProgressSummary {
  /** The first unsolved step. A completed hunt has none. */
  currentStep: HuntStep | undefined;
  isHintRevealed: boolean;
  hintsUsed: number;
}

export function getStepTarget(step: HuntStep): Coordinates {
  return { lat: step.targetLat, lng: step.targetLng };
}

export function summarizeHunt(hunt: Hunt, progress: HuntProgress | undefined): HuntSummary {
  const unsolvedSteps = sortByOrder(hunt.steps).filter(
    (step) => !progress?.solvedStepIds.includes(step.id),
  );
  // A step that an editor adds later does not revoke a completion.
  const isCompleted = unsolvedSteps.length === 0 || progress?.completedAt !== undefined;
  const currentStep = isCompleted ? undefined : unsolvedSteps[0];
  const hintedStepIds = progress?.hintedStepIds ?? [];
  return {
    ...summarizeAttempt(progress, isCompleted),
    doneCount: hunt.steps.length - unsolvedSteps.length,
    totalCount: hunt.steps.length,
    currentStep,
    isHintRevealed: currentStep !== undefined && hintedStepIds.includes(currentStep.id),
    hintsUsed: hintedStepIds.length,
  };
}

/** Creates the first attempt, or the attempt after `previous`. */
export function startHunt(hunt: Hunt, previous: HuntProgress | undefined, now: Date): HuntProgress {
  const { stampedAt } = summarizeHunt(hunt, previous);
  return {
    ...createAttempt(previous, stampedAt, now),
    huntId: hunt.id,
    title: hunt.title,
    solvedStepIds: [],
    hintedStepIds: [],
  };
}

export function recordHint(progress: HuntProgress, stepId: string): HuntProgress {
  return { ...progress, hintedStepIds: [...new Set([...progress.hintedStepIds, stepId])] };
}

export function solveStep(
  hunt: Hunt,
  progress: HuntProgress,
  stepId: string,
  now: Date,
): HuntProgress {
  const solvedStepIds = [...new Set([...progress.solvedStepIds, stepId])];
  const updatedProgress = { ...progress, solvedStepIds, lastProgressAt: now.toISOString() };
  return hunt.steps.every((step) => solvedStepIds.includes(step.id))
    ? recordCompletion(updatedProgress)
    : updatedProgress;
}
