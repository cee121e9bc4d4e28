import { useMemo, useState } from 'react';
import {
  recordHint,
  solveStep,
  startHunt,
  summarizeHunt,
  type Hunt,
  type HuntProgress,
  type HuntStep,
  type HuntSummary,
} from '@rambla/core';
import { useAccount } from './useAccount';
import { useServices } from './useAppContext';
import { useSaveProgress } from './useProgress';

export interface HuntPlay {
  summary: HuntSummary;
  /** Whether the user has pressed "I'm here" for the current step. */
  hasArrived: boolean;
  /** Whether a correct answer on this visit to the screen led to the current step. */
  hasJustSolved: boolean;
  revealHint(step: HuntStep): void;
  confirmArrival(step: HuntStep): void;
  /** Returns whether `choiceIndex` is correct. */
  submitAnswer(step: HuntStep, choiceIndex: number): boolean;
  startAgain(): void;
}

export function useHuntPlay(hunt: Hunt): HuntPlay {
  const { clock, haptics } = useServices();
  const saveProgress = useSaveProgress();
  const progress = useAccount((state) =>
    state.progress.huntProgress.find(({ huntId }) => huntId === hunt.id),
  );
  const summary = useMemo(() => summarizeHunt(hunt, progress), [hunt, progress]);
  const [arrival, setArrival] = useState<{ stepId: string; attemptNumber: number }>();
  const arrivedStepId =
    arrival?.attemptNumber === (progress?.attemptNumber ?? 1) ? arrival.stepId : undefined;

  function getStartedProgress(): HuntProgress {
    return progress ?? startHunt(hunt, undefined, clock.getNow());
  }

  function saveRecord(record: HuntProgress): void {
    void saveProgress({ huntProgress: [record] });
  }

  return {
    summary,
    hasArrived: arrivedStepId !== undefined && arrivedStepId === summary.currentStep?.id,
    hasJustSolved:
      arrivedStepId !== undefined && Boolean(progress?.solvedStepIds.includes(arrivedStepId)),
    revealHint: (step) => saveRecord(recordHint(getStartedProgress(), step.id)),
    confirmArrival: (step) => {
      const startedProgress = getStartedProgress();
      if (!progress) saveRecord(startedProgress);
      setArrival({ stepId: step.id, attemptNumber: startedProgress.attemptNumber });
    },
    submitAnswer: (step, choiceIndex) => {
      const isCorrect = choiceIndex === step.correctIndex;
      haptics.playFeedback(isCorrect ? 'success' : 'error');
      if (isCorrect) saveRecord(solveStep(hunt, getStartedProgress(), step.id, clock.getNow()));
      return isCorrect;
    },
    startAgain: () => saveRecord(startHunt(hunt, progress, clock.getNow())),
  };
}
