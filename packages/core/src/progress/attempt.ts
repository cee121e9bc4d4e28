import type { Attempt } from './progress.schema';

export type ProgressState = 'notStarted' | 'inProgress' | 'completed';

/** What trails and hunts have in common. Counts refer to the current stops or steps only. */
export interface ProgressSummary {
  state: ProgressState;
  doneCount: number;
  totalCount: number;
  /** The first completion in any attempt: the date of the stamp in the passport. */
  stampedAt: string | undefined;
}

export function sortByOrder<Item extends { order: number }>(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => a.order - b.order);
}

/** Starts the first attempt, or the one after `previous`, which keeps its stamp. */
export function createAttempt(
  previous: Attempt | undefined,
  stampedAt: string | undefined,
  now: Date,
): Attempt {
  return {
    attemptNumber: (previous?.attemptNumber ?? 0) + 1,
    startedAt: now.toISOString(),
    previouslyCompletedAt: stampedAt,
  };
}

/** `completedAt` is absent if a merge, or an editor's deletion, completed the attempt. */
function getCompletionInstant(attempt: Attempt): string {
  return attempt.completedAt ?? attempt.lastProgressAt ?? attempt.startedAt;
}

export function recordCompletion<Item extends Attempt>(attempt: Item): Item {
  return { ...attempt, completedAt: getCompletionInstant(attempt) };
}

export function summarizeAttempt(
  attempt: Attempt | undefined,
  isCompleted: boolean,
): Pick<ProgressSummary, 'state' | 'stampedAt'> {
  if (!attempt) return { state: 'notStarted', stampedAt: undefined };
  if (!isCompleted) return { state: 'inProgress', stampedAt: attempt.previouslyCompletedAt };
  const stampedAt = attempt.previouslyCompletedAt ?? getCompletionInstant(attempt);
  return { state: 'completed', stampedAt };
}
