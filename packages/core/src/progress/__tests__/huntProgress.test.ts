import { describe, expect, it } from 'vitest';
import type { Hunt } from '../../content';
import { recordHint, solveStep, startHunt, summarizeHunt } from '..';

const startTime = new Date('2026-06-01T12:00:00Z');
const finishTime = new Date('2026-06-02T12:00:00Z');

function createHunt(...stepIds: string[]): Hunt {
  const steps = stepIds.map((id, index) => ({
    id,
    order: index + 1,
    clue: 'Clue',
    hint: 'Hint',
    targetLat: 0,
    targetLng: 0,
    question: 'Question',
    choices: ['Yes', 'No'],
    correctIndex: 0,
  }));
  return { id: 'hunt', title: 'Hunt', steps };
}

const hunt = createHunt('a', 'b', 'c');

function solveSteps(...stepIds: string[]) {
  return stepIds.reduce(
    (progress, stepId) => solveStep(hunt, progress, stepId, finishTime),
    startHunt(hunt, undefined, startTime),
  );
}

describe('hunt progress', () => {
  it('begins at the step with the lowest order', () => {
    const reversedHunt = { ...hunt, steps: [...hunt.steps].reverse() };
    expect(summarizeHunt(reversedHunt, undefined).currentStep?.id).toBe('a');
  });

  it('unlocks the next step when one is solved', () => {
    expect(summarizeHunt(hunt, solveSteps('a')).currentStep?.id).toBe('b');
  });

  it('is stamped with the time of the last answer', () => {
    expect(summarizeHunt(hunt, solveSteps('a', 'b', 'c'))).toMatchObject({
      state: 'completed',
      stampedAt: finishTime.toISOString(),
    });
  });

  it('counts a hint once per step', () => {
    const progress = recordHint(recordHint(solveSteps(), 'a'), 'a');
    expect(summarizeHunt(hunt, progress).hintsUsed).toBe(1);
  });

  it('does not reveal the hint of the next step', () => {
    const progress = recordHint(solveSteps('a'), 'a');
    expect(summarizeHunt(hunt, progress).isHintRevealed).toBe(false);
  });

  it('keeps only the stamp when started again', () => {
    const completed = recordHint(solveSteps('a', 'b', 'c'), 'a');
    expect(summarizeHunt(hunt, startHunt(hunt, completed, finishTime))).toMatchObject({
      state: 'inProgress',
      doneCount: 0,
      hintsUsed: 0,
      stampedAt: finishTime.toISOString(),
    });
  });
});

describe("after an editor's change", () => {
  it('never repeats a solved step that was moved', () => {
    expect(summarizeHunt(createHunt('b', 'a', 'c'), solveSteps('a', 'b')).currentStep?.id).toBe(
      'c',
    );
  });

  it('moves on when the current step is deleted', () => {
    expect(summarizeHunt(createHunt('a', 'c'), solveSteps('a')).currentStep?.id).toBe('c');
  });

  it('is completed when the only unsolved step is deleted', () => {
    expect(summarizeHunt(createHunt('a', 'b'), solveSteps('a', 'b')).state).toBe('completed');
  });

  it('is stamped with the time of the last answer when a deletion completes it', () => {
    const summary = summarizeHunt(createHunt('a', 'b'), solveSteps('a', 'b'));
    expect(summary.stampedAt).toBe(finishTime.toISOString());
  });

  it('stays completed when a step is added', () => {
    const summary = summarizeHunt(createHunt('a', 'b', 'c', 'd'), solveSteps('a', 'b', 'c'));
    expect(summary.state).toBe('completed');
  });
});
