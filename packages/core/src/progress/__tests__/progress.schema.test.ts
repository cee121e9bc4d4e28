import { expect, it } from 'vitest';
import { progressSchema } from '../progress.schema';

const VALID_ATTEMPT = {
  trailId: 'trail',
  attemptNumber: 1,
  startedAt: '2026-01-01T00:00:00Z',
  visitedStopIds: ['stop'],
};

it('reports one issue for a list with many invalid items', () => {
  const invalidAttempt = { ...VALID_ATTEMPT, visitedStopIds: ['stop', '', ''] };
  const trailProgress = [VALID_ATTEMPT, invalidAttempt, invalidAttempt];
  const { error } = progressSchema.safeParse({ trailProgress, huntProgress: [] });

  expect(error?.issues).toMatchObject([{ path: ['trailProgress', 1, 'visitedStopIds', 1] }]);
});
